// Starts the app: the window, the clock, then the saved data.
import { useEffect, useState } from 'react';
import { watchDay } from '@/device/clock';
import { clearSharedFiles } from '@/device/share';
import { claimStorage, dressWindow, type Obstacle } from '@/device/window';
import type { LoadState } from '@/store/store';
import { useRuntime } from './runtime';
import { useReadable } from './use-readable';

export function useLaunch(): LoadState | { phase: 'blocked'; obstacle: Obstacle } {
  const { store, today, language, feedback, wording } = useRuntime();
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const state = useReadable(store.loadState);
  const newlySetAside = state.phase === 'ready' ? state.launch.newlySetAside : 0;

  useEffect(() => {
    dressWindow(language);
    void claimStorage(setObstacle).then(store.load);
    clearSharedFiles().catch(() => undefined);
    return watchDay(today.set);
  }, [store, today, language]);

  useEffect(() => {
    if (newlySetAside > 0)
      void feedback.ask({
        title: wording.launch.crashTitle,
        body: wording.launch.setAside(newlySetAside),
      });
  }, [newlySetAside, feedback, wording]);

  return obstacle && state.phase === 'loading' ? { phase: 'blocked', obstacle } : state;
}
