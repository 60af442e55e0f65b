// True for the length of a double tap after something appears.
import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

export function useJustAppeared(isShown: boolean): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [isShown]);
  return isShown && !isSettled;
}
