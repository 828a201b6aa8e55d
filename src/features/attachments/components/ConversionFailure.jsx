import { useTranslation } from 'react-i18next';
import { Button, SectionLabel, Text } from '../../../components';

export function ConversionFailure({ label, sourceButtons, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('attachments.conversion.failed')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        aria-label={`${t('common.retry')}: ${label}`}
        onPress={onRetry}
      />
      <SectionLabel>{t('attachments.conversion.addAnother')}</SectionLabel>
      {sourceButtons}
    </>
  );
}
