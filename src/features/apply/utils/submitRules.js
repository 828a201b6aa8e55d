import { listDraftFields, listInvalidFields } from './fieldRules';
import { isSlotMissing, isSlotUnsent } from './slots';

/** A child's data needs the consent of a parent or guardian. */
export function isForChild(draft) {
  return listDraftFields(draft).some(field => field.key === 'childName');
}

/** Returns the first reason why `draft` cannot be submitted, or null. */
export function findSubmitBlocker({ draft, slots, refusal }) {
  if (refusal) return 'refused';
  if (listInvalidFields(draft).length > 0) return 'formIncomplete';
  if (slots.some(isSlotMissing)) return 'attachmentsMissing';
  return findUploadBlocker(slots);
}

/** `returnedSlots` come from listReturnedSlots. */
export function findResubmitBlocker(returnedSlots) {
  const needsReplacement = slot => !slot.isReplaced && !isSlotUnsent(slot);
  if (returnedSlots.some(needsReplacement)) return 'replacementsMissing';
  return findUploadBlocker(returnedSlots);
}

function findUploadBlocker(slots) {
  if (slots.some(slot => slot.status === 'failed')) return 'uploadFailed';
  return slots.some(isSlotUnsent) ? 'uploadsPending' : null;
}
