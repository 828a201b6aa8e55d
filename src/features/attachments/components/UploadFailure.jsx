import { useTranslation } from 'react-i18next';
import { getFileErrorMessage } from '../utils/describeSlot';
import { RetryRow } from './RetryRow';

export function UploadFailure({ label, transfer, onRetry }) {
  const { t } = useTranslation();
  const message = transfer.retryAt
    ? t('attachments.retriesAutomatically')
    : getFileErrorMessage(transfer.errorCode);
  return <RetryRow label={label} message={message} onRetry={onRetry} />;
}
