// Subscribes a component to an observable value, or to a part of one.
import { useSyncExternalStore } from 'react';
import type { Readable } from '@/lib/observable';

export function useReadable<T>(source: Readable<T>): T {
  return useSyncExternalStore(source.subscribe, source.get);
}

/** Renders again only when the part changes, so `select` must not build a new object. */
export function usePart<T, Part>(source: Readable<T>, select: (value: T) => Part): Part {
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}
