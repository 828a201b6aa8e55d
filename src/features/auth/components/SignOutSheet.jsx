import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../../components';
import { signOut } from '../../../store/authThunks';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      isDestructive
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
