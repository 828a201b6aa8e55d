import { useEffect, useState } from 'react';

/** Returns true once `isRunning` has been true for `durationMs`. */
export function useHasElapsed(durationMs, isRunning = true) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [durationMs, isRunning]);
  return isRunning && hasElapsed;
}
