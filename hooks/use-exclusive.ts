// Lets one task run at a time, so that a double tap does its job once.
import { useRef, useState } from 'react';

export interface Exclusive {
  isBusy: boolean;
  run(task: () => Promise<unknown>): void;
}

export function useExclusive(): Exclusive {
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const mark = (running: boolean): void => {
    isRunning.current = running;
    setBusy(running);
  };
  return {
    isBusy,
    run(task) {
      if (isRunning.current) return;
      mark(true);
      void task().finally(() => mark(false));
    },
  };
}
