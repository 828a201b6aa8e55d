import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../../runtime/RuntimeContext';
import { playErrorHaptic, playSuccessHaptic } from '../../../utils/haptics';
import { lookUpPickupCode } from '../api/handoverApi';
import { parseQrPayload } from '../utils/pickupCode';

/**
 * The lookup of one code. It is a mutation, so the resident's identity enters no query cache.
 * `source` is `camera`, `keyboard` or `foreignQrCode`, and null while the scanner waits for a code.
 */
export function useCodeLookup() {
  const api = useApi();
  const [source, setSource] = useState(null);
  const mutation = useMutation({
    mutationFn: pickupCode => lookUpPickupCode(api, pickupCode),
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });

  function lookUpPayload(payload) {
    const pickupCode = parseQrPayload(payload);
    if (pickupCode) {
      setSource('camera');
      mutation.mutate(pickupCode);
    } else {
      setSource('foreignQrCode');
      playErrorHaptic();
    }
  }

  function restartLookup(newSource) {
    mutation.reset();
    setSource(newSource);
  }

  return {
    source,
    mutation,
    lookUpPayload,
    startTyping: () => restartLookup('keyboard'),
    resumeScanning: () => restartLookup(null),
  };
}
