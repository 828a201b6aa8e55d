import { useTranslation } from 'react-i18next';
import { RetryButton, Row, Text } from '../../../components';
import { getFileErrorMessage } from '../utils/describeSlot';

export function UploadFailure({ label, transfer, onRetry }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Text fill variant="bodySmall" color="textSecondary">
        {transfer.retryAt
          ? t('attachments.retriesAutomatically')
          : getFileErrorMessage(transfer.errorCode)}
      </Text>
      <RetryButton itemName={label} onPress={onRetry} />
    </Row>
  );
}
