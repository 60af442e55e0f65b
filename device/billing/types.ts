// The store that sells Remove Ads.
import type { Observable } from '@/lib/observable';

export const BILLING_OUTCOMES = ['success', 'cancelled', 'unavailable'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export type BillingResult<T> =
  ({ outcome: 'success' } & T) | { outcome: 'cancelled' | 'unavailable' };

export interface Billing {
  getPrice(): Promise<BillingResult<{ price: string }>>;
  buy(): Promise<BillingResult<{ token: string }>>;
  /** `cancelled` also stands for "nothing to restore". */
  restore(): Promise<BillingResult<{ token: string }>>;
  /** Only on the test store: what it will answer. */
  testOutcome?: Observable<BillingOutcome>;
}
