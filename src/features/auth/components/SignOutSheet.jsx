import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../../components';
import { signOut } from '../../../store/authThunks';
import { UnsyncedWorkCard } from '../../apply/components/UnsyncedWorkCard';
import { useUnsyncedWork } from '../../apply/hooks/useUnsyncedWork';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unsyncedWork = useUnsyncedWork();
  const hasUnsyncedWork = unsyncedWork.length > 0;
  const textKey = hasUnsyncedWork ? 'apply.unsynced' : 'auth.signOut';
  return (
    <ConfirmSheet
      isDestructive
      title={t('auth.signOut.title')}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.action`)}
      cancelLabel={t('auth.signOut.stay')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {hasUnsyncedWork && <UnsyncedWorkCard unsyncedWork={unsyncedWork} />}
    </ConfirmSheet>
  );
}
