import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { formatIdentifier } from '../../../utils/format';
import { useProfile } from '../../profile/hooks/useProfile';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { identifier } = useProfile().data;
  const deletion = useDeleteAccount();

  return (
    <ConfirmSheet
      isDestructive
      title={t('privacy.deletion.confirmTitle')}
      message={t('privacy.deletion.confirmMessage', {
        identifier: formatIdentifier(identifier),
      })}
      confirmLabel={t('privacy.deletion.confirm')}
      cancelLabel={t('privacy.deletion.keep')}
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
