import { useRef } from 'react';

// expo-camera repeats a code that stays in view at least every 500 ms.
const OUT_OF_VIEW_TIMEOUT_MS = 2000;

/**
 * Returns a scan handler that calls `onScan` once for each time a code is presented.
 * A code that is still in view after its handover would otherwise read as already used.
 */
export function useScanDeduplication({ isPaused, onScan }) {
  const lastScan = useRef(null);

  return function handleScan(payload) {
    const now = Date.now();
    const isRepeat =
      lastScan.current?.payload === payload &&
      (isPaused || now - lastScan.current.seenAt < OUT_OF_VIEW_TIMEOUT_MS);

    if (isRepeat) {
      lastScan.current.seenAt = now;
    } else if (!isPaused) {
      lastScan.current = { payload, seenAt: now };
      onScan(payload);
    }
  };
}
