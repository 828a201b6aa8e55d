import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../../components';

export function RetryRow({ label, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Text fill variant="bodySmall" color="textSecondary">
        {message}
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
