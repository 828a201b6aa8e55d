import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { useApi } from '../../../runtime/RuntimeContext';
import { playErrorHaptic, playSuccessHaptic } from '../../../utils/haptics';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';
import { lookUpPickupCode } from '../api/handoverApi';
import { parseQrPayload } from '../utils/pickupCode';

// A code that is already in view must not replace the result before the officer has seen it.
const MIN_RESULT_DURATION_MS = 1500;

/**
 * The state of one handover: `lookupMutation` reads a code and `collectMutation` consumes it.
 * `source` is `camera`, `keyboard` or `foreignQrCode`, and null while the scanner waits for a code.
 */
export function useHandover() {
  const api = useApi();
  const [source, setSource] = useState(null);
  const lookupMutation = useMutation({
    mutationFn: pickupCode => lookUpPickupCode(api, pickupCode),
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });
  const { data: application, variables: pickupCode } = lookupMutation;
  const collectMutation = useApplicationAction(application?.id, 'collect', {
    onSuccess: playSuccessHaptic,
  });
  const isCollected = collectMutation.isSuccess;
  const hasShownResult = useHasElapsed(MIN_RESULT_DURATION_MS, isCollected);

  function restartHandover(newSource) {
    // The sheet shows the request's result, so it stays open until the request settles.
    if (collectMutation.isPending) return;
    lookupMutation.reset();
    collectMutation.reset();
    setSource(newSource);
  }

  function lookUpPayload(payload) {
    const scannedCode = parseQrPayload(payload);
    // Only the next resident's code replaces a completed handover.
    if (isCollected && (!scannedCode || scannedCode === pickupCode)) return;

    if (scannedCode) {
      restartHandover('camera');
      lookupMutation.mutate(scannedCode);
    } else {
      setSource('foreignQrCode');
      playErrorHaptic();
    }
  }

  return {
    source,
    lookupMutation,
    collectMutation,
    canScan: source === null || hasShownResult,
    lookUpPayload,
    confirmHandover: collectedBy =>
      collectMutation.mutate({ pickupCode, collectedBy }),
    startTyping: () => restartHandover('keyboard'),
    resumeScanning: () => restartHandover(null),
  };
}
