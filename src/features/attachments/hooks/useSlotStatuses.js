import { shallowEqual, useSelector } from 'react-redux';
import { selectUnsentStatuses } from '../utils/uploadSelectors';

/**
 * Returns each slot's status by kind; an empty slot has no entry.
 * A slot with an unsent replacement has the replacement's status.
 * @returns {Record<string, 'preparing' | 'waiting' | 'uploading' | 'failed' | 'uploaded'>}
 */
export function useSlotStatuses(applicationId, attachments) {
  const unsentStatuses = useSelector(
    state => selectUnsentStatuses(state, applicationId),
    shallowEqual,
  );
  const uploadedStatuses = Object.fromEntries(
    attachments
      .filter(({ status }) => status === 'uploaded')
      .map(({ kind }) => [kind, 'uploaded']),
  );
  return { ...uploadedStatuses, ...unsentStatuses };
}
