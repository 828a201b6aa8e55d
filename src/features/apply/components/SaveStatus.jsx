import { useTranslation } from 'react-i18next';
import { FooterHint } from '../../../components';
import { useSaveStatus } from '../hooks/useSaveStatus';

const iconsByStatus = {
  saved: 'cloud-done-outline',
  savedOnPhone: 'checkmark-done',
  notSaved: 'alert-circle-outline',
};

export function SaveStatus({ applicationId }) {
  const { t } = useTranslation();
  const status = useSaveStatus(applicationId);
  return (
    <FooterHint icon={iconsByStatus[status]}>
      {t(`apply.wizard.${status}`)}
    </FooterHint>
  );
}
