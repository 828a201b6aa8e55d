import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../../components';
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
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        aria-label={`${t('common.retry')}: ${label}`}
        onPress={onRetry}
      />
    </Row>
  );
}
