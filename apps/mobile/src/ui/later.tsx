import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

const NOTICEABLE_MS = 400;

/** Whether a wait has gone on for long enough to show. A spinner for every short one would flicker, and lengthen it. */
export function useIsLongWait(isWaiting: boolean): boolean {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsLong(true), NOTICEABLE_MS);
    return () => (clearTimeout(timer), setIsLong(false));
  }, [isWaiting]);
  return isWaiting && isLong;
}

/** The far end of a screen, drawn once its top is showing. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
