// Everything that lives as long as the app does, made once and reached through one context.
import { createContext, use } from 'react';
import { type Wording, WORDINGS } from '@/constants/wording';
import { createAdSlot } from '@/device/ads/slot';
import type { AdSlot } from '@/device/ads/types';
import { createBilling } from '@/device/billing/billing';
import type { Billing } from '@/device/billing/types';
import { currentDay } from '@/device/clock';
import { newId } from '@/device/ids';
import { deviceLanguage } from '@/device/language';
import { photoFolder } from '@/device/photos/folder';
import { deviceStorage } from '@/device/storage';
import type { Day } from '@/lib/dates/day';
import type { Language } from '@/lib/model/choices';
import { type Observable, observable } from '@/lib/observable';
import { type Actions, createActions } from '@/store/actions';
import { createFeedback, type Feedback } from '@/store/feedback';
import { createFinder, type Finder } from '@/store/finder';
import { createStore, type Store } from '@/store/store';

export interface Runtime {
  language: Language;
  wording: Wording;
  today: Observable<Day>;
  store: Store;
  actions: Actions;
  finder: Finder;
  feedback: Feedback;
  adSlot: AdSlot;
  billing: Billing;
  isSheetOpen: Observable<boolean>;
  /** The height of the bars and buttons along the bottom, which a toast must clear. */
  bottomClearance: Observable<number>;
}

export function createRuntime(): Runtime {
  const language = deviceLanguage();
  const wording = WORDINGS[language];
  const today = observable(currentDay());
  const feedback = createFeedback(wording);
  const onWriteFailed = (): void => feedback.fail(wording.common.writeFailed);
  const store = createStore({
    storage: deviceStorage,
    photoFolder,
    newId,
    language,
    onWriteFailed,
  });
  return {
    language,
    wording,
    today,
    store,
    feedback,
    actions: createActions(store, newId, language),
    finder: createFinder(store, today),
    adSlot: createAdSlot(),
    billing: createBilling(),
    isSheetOpen: observable(false),
    bottomClearance: observable(0),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
}
