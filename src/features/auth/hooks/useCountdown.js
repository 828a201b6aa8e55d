import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down to a deadline, so that time spent in another app is counted too. */
export function useCountdown(initialSeconds = 0) {
  const [deadline, setDeadline] = useState(
    () => Date.now() + initialSeconds * 1000,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
        ),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function startCountdown(seconds) {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, isRunning, startCountdown };
}
