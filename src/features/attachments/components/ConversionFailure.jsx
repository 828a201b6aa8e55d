import { useTranslation } from 'react-i18next';
import { RetryButton, SectionLabel, Text } from '../../../components';

export function ConversionFailure({ label, sourceButtons, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('attachments.conversion.failed')}
      </Text>
      <RetryButton itemName={label} onPress={onRetry} />
      <SectionLabel>{t('attachments.conversion.addAnother')}</SectionLabel>
      {sourceButtons}
    </>
  );
}
