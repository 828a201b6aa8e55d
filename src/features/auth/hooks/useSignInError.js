import { useState } from 'react';
import { useCountdown } from './useCountdown';

/** Holds the latest failed request. A 429 counts down its Retry-After and then clears itself. */
export function useSignInError() {
  const [error, setError] = useState(null);
  const { remainingSeconds, isRunning, startCountdown } = useCountdown();
  const hasWaitEnded = error?.retryAfterSeconds > 0 && !isRunning;

  function reportError(newError) {
    setError(newError);
    startCountdown(newError?.retryAfterSeconds ?? 0);
  }

  return {
    error: hasWaitEnded ? null : error,
    waitSeconds: remainingSeconds,
    reportError,
    clearError: () => reportError(null),
  };
}
