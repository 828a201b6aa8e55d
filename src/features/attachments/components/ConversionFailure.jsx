import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components';
import { RetryRow } from './RetryRow';

export function ConversionFailure({ label, sourceButtons, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <RetryRow
        label={label}
        message={t('attachments.conversion.failed')}
        onRetry={onRetry}
      />
      <SectionLabel>{t('attachments.conversion.addAnother')}</SectionLabel>
      {sourceButtons}
    </>
  );
}
