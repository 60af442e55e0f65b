// The web build has no ads.
import { noAds } from './no-ads';
import type { AdSlot } from './types';

export const createAdSlot = (): AdSlot => noAds;
