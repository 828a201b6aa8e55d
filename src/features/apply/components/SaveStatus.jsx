import { useTranslation } from 'react-i18next';
import { FooterHint } from '../../../components';
import { useIsDraftSynced } from '../hooks/useIsDraftSynced';

export function SaveStatus({ applicationId }) {
  const { t } = useTranslation();
  return useIsDraftSynced(applicationId) ? (
    <FooterHint icon="cloud-done-outline">{t('apply.wizard.saved')}</FooterHint>
  ) : (
    <FooterHint icon="checkmark-done">
      {t('apply.wizard.savedOnPhone')}
    </FooterHint>
  );
}
