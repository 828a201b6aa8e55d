import { useRef } from 'react';

// expo-camera repeats a code that stays in view at least every 500 ms.
const OUT_OF_VIEW_TIMEOUT_MS = 2000;

/**
 * Returns a scan handler that calls `onScan` once for each time a code is presented.
 * A code that is still in view after its handover would otherwise read as already used.
 */
export function useScanDeduplication({ isPaused, onScan }) {
  // iOS reports every code in a frame, so the payloads of two codes alternate.
  const scanTimesByPayload = useRef(new Map());

  return function handleScan(payload) {
    const now = Date.now();
    const lastScanTime = scanTimesByPayload.current.get(payload);
    const isFirstScan = lastScanTime === undefined;
    if (isPaused && isFirstScan) return;

    scanTimesByPayload.current.set(payload, now);
    const isNewlyInView =
      isFirstScan || now - lastScanTime >= OUT_OF_VIEW_TIMEOUT_MS;
    if (isNewlyInView && !isPaused) onScan(payload);
  };
}
