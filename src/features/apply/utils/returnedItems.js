import { findUploadedAttachment } from '../../attachments/utils/attachmentFiles';
import { listDraftFields } from './fieldRules';

const PROFILE_ITEM_PREFIX = 'profile:';

export function findReturnEvent({ events }) {
  return events.filter(event => event.toState === 'Returned').pop();
}

export function listReturnedFields(application) {
  return listDraftFields(application).filter(({ key }) =>
    application.returnedItems.includes(`field:${key}`),
  );
}

export function listReturnedProfileKeys({ returnedItems }) {
  return returnedItems
    .filter(item => item.startsWith(PROFILE_ITEM_PREFIX))
    .map(item => item.slice(PROFILE_ITEM_PREFIX.length));
}

/** Returns the flagged `slots`. `isReplaced` is true once a file was uploaded after the return. */
export function listReturnedSlots(application, slots) {
  const returnTime = Date.parse(findReturnEvent(application).at);
  return slots
    .filter(({ definition }) =>
      application.returnedItems.includes(`attachment:${definition.kind}`),
    )
    .map(slot => {
      const attachment = findUploadedAttachment(
        application.attachments,
        slot.definition.kind,
      );
      const isReplaced =
        Boolean(attachment) && Date.parse(attachment.uploadedAt) > returnTime;
      return { ...slot, isReplaced };
    });
}
