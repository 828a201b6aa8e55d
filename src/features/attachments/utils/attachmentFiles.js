import { localizeText } from '../../../i18n';
import { selectByReason } from '../../catalog/utils/selectByReason';

/**
 * An uploaded Attachment, or a queued Upload (which has `fileName`), with its slot's label.
 * @typedef {{ id: string, kind: string, label: string, mime: string, sizeBytes: number, fileName?: string }} AttachmentFile
 */

export function findUploadedAttachment(attachments, kind) {
  return attachments.find(
    attachment => attachment.kind === kind && attachment.status === 'uploaded',
  );
}

/**
 * Lists the uploaded files of the slots that apply to the application's reason, in slot order.
 * @returns {AttachmentFile[]}
 */
export function listAttachmentFiles({ attachments, documentType, reason }) {
  const definitions = selectByReason(
    [...documentType.requiredAttachments, ...documentType.optionalAttachments],
    reason,
  );
  return definitions.flatMap(({ kind, label }) => {
    const attachment = findUploadedAttachment(attachments, kind);
    return attachment ? { ...attachment, label: localizeText(label) } : [];
  });
}
