// Chooses the store. A phone release has none until an adapter is put here, and grants nothing.
import { Platform } from 'react-native';
import type { Billing } from './types';

const unavailable = async (): Promise<{ outcome: 'unavailable' }> => ({ outcome: 'unavailable' });

export function createBilling(): Billing {
  if (__DEV__ || Platform.OS === 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import is always bundled
    return (require('./test-store') as typeof import('./test-store')).createTestStore();
  }
  return { getPrice: unavailable, buy: unavailable, restore: unavailable };
}
