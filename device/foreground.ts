// Whether the app is on screen.
import { AppState } from 'react-native';
import type { Readable } from '@/lib/observable';

export const inForeground: Readable<boolean> = {
  get: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
