import { i18n } from '../../../i18n';
import { formatShortDate } from '../../../utils/dates';
import { getErrorMessage } from '../../../utils/errors';
import { joinWithDots } from '../../../utils/format';
import { formatFileSize } from './formatFileSize';

/** Returns the name of the status of a slot that is not empty. */
export function getStatusText({ status, file }, isOnline) {
  if (status === 'mustReplace') {
    return i18n.t('attachments.status.mustReplace', {
      date: formatShortDate(file.uploadedAt),
    });
  }
  const isWaitingOffline = status === 'waiting' && !isOnline;
  return i18n.t(`attachments.status.${isWaitingOffline ? 'offline' : status}`);
}

/** Returns the status with the progress or the size, as in "Uploading · 64%". */
export function describeSlot(slotState, isOnline) {
  const { status, file } = slotState;
  return joinWithDots(
    getStatusText(slotState, isOnline),
    status === 'uploading' &&
      `${Math.round(getSentFraction(slotState) * 100)}%`,
    status === 'uploaded' && formatFileSize(file.sizeBytes),
  );
}

export function getSentFraction({ file, transfer }) {
  return transfer.bytesSent / file.sizeBytes;
}

export function getFileErrorMessage(code) {
  return i18n.t(`attachments.errors.${code}`, {
    defaultValue: getErrorMessage({ code }),
  });
}
