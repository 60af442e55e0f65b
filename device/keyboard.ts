// How much of the screen the keyboard covers; null while it is down. A browser never reports one.
import { Keyboard, Platform } from 'react-native';
import type { Readable } from '@/lib/observable';

// Android sends only the "Did" events.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

let height: number | null = null;

export const keyboardHeight: Readable<number | null> = {
  get: () => height,
  subscribe(listener) {
    const report = (next: number | null): void => {
      height = next;
      listener();
    };
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, (event) => report(event.endCoordinates.height)),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => report(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
