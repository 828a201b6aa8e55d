import { selectByReason } from '../../catalog/utils/selectByReason';

/**
 * Lists the attachment slots that apply to the draft's reason, required ones first.
 * `statusesByKind` comes from useSlotStatuses; an empty slot has no status.
 */
export function listSlots({ documentType, reason }, statusesByKind = {}) {
  const buildSlots = (definitions, isOptional) =>
    selectByReason(definitions, reason).map(definition => ({
      definition,
      isOptional,
      status: statusesByKind[definition.kind],
    }));
  return [
    ...buildSlots(documentType.requiredAttachments, false),
    ...buildSlots(documentType.optionalAttachments, true),
  ];
}

/** A queued file fills its slot, so that a slow or retrying upload does not hold the resident on the step. */
export function isSlotFilled({ status }) {
  return status !== undefined;
}

export function isSlotMissing(slot) {
  return !slot.isOptional && !isSlotFilled(slot);
}

/** True when the slot has a file that the server lacks. Submitting would leave that file out. */
export function isSlotUnsent(slot) {
  return isSlotFilled(slot) && slot.status !== 'uploaded';
}
