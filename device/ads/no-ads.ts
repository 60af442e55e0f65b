// The stand-in: it always answers "no ad", and never touches the network.
import { observable } from '@/lib/observable';
import type { AdSlot } from './types';

export const noAds: AdSlot = {
  hidden: observable(true),
  show: () => () => undefined,
  Banner: () => null,
};
