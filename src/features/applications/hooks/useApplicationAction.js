import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { performAction } from '../api/applicationsApi';
import {
  invalidateApplication,
  storeApplication,
} from '../utils/applicationCache';

/**
 * A mutation that posts its variables as the body of `action`.
 * Repeating a failed request reuses its Idempotency-Key, so a lost response cannot act twice.
 */
export function useApplicationAction(
  applicationId,
  action,
  { onSuccess } = {},
) {
  const { adapters, api } = useRuntime();
  const queryClient = useQueryClient();
  const lastAttempt = useRef(null);

  function getIdempotencyKey(body) {
    const fingerprint = JSON.stringify([applicationId, action, body]);
    if (lastAttempt.current?.fingerprint !== fingerprint) {
      lastAttempt.current = {
        fingerprint,
        idempotencyKey: adapters.crypto.generateId(),
      };
    }
    return lastAttempt.current.idempotencyKey;
  }

  return useMutation({
    mutationFn: body =>
      performAction(api, {
        applicationId,
        action,
        body,
        idempotencyKey: getIdempotencyKey(body),
      }),
    onSuccess: application => {
      lastAttempt.current = null;
      storeApplication(queryClient, application);
      return onSuccess?.(application);
    },
    onError: error => {
      if (error.status === 409)
        invalidateApplication(queryClient, applicationId);
    },
  });
}
