import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card, ConfirmSheet, ListRow } from '../../../components';
import { signOut } from '../../../store/authThunks';
import { formatIdentifier } from '../../../utils/format';
import { useProfile } from '../hooks/useProfile';

/** Offers to sign out or to delete the account. */
export function LeaveSetupSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { identifier } = useProfile().data;

  function openDeletion() {
    onClose();
    navigation.navigate('DeleteNewAccount');
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('profile.setup.leaveTitle')}
      message={t('profile.setup.leaveMessage', {
        identifier: formatIdentifier(identifier),
      })}
      confirmLabel={t('auth.signOut.action')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      <Card>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('privacy.deletion.title')}
          subtitle={t('profile.setup.deleteHint')}
          onPress={openDeletion}
        />
      </Card>
    </ConfirmSheet>
  );
}
