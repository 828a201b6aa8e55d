import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down to a deadline, so that time spent in another app is counted too. */
export function useCountdown(initialSeconds = 0) {
  const [deadline, setDeadline] = useState(
    () => Date.now() + initialSeconds * SECOND_MS,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    let timer;

    // Runs each time the displayed second changes.
    function updateRemainingSeconds() {
      const remainingMs = Math.max(0, deadline - Date.now());
      setRemainingSeconds(Math.ceil(remainingMs / SECOND_MS));
      if (remainingMs > 0) {
        timer = setTimeout(
          updateRemainingSeconds,
          remainingMs % SECOND_MS || SECOND_MS,
        );
      }
    }

    updateRemainingSeconds();
    return () => clearTimeout(timer);
  }, [deadline]);

  function startCountdown(seconds) {
    setDeadline(Date.now() + seconds * SECOND_MS);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, isRunning: remainingSeconds > 0, startCountdown };
}
