import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../components';
import { useApi } from '../../../runtime/RuntimeContext';
import { removeUserFromDevice } from '../../../store/authThunks';
import { useProfile } from '../../profile/hooks/useProfile';
import { deleteAccount } from '../api/privacyApi';
import { deletionBlockersKey } from './useDeletionBlockers';

/** A mutation that erases the account on the server and then on the phone. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { uid, profileComplete } = useProfile().data;
  const signOutReason = profileComplete
    ? 'deletionUnconfirmed'
    : 'newAccountDeletionUnconfirmed';

  return useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: async () => {
      await dispatch(removeUserFromDevice({ uid }));
      showToast(t('privacy.deletion.done'));
    },
    onError: async error => {
      if (error.code === 'account_deletion_blocked')
        queryClient.invalidateQueries({ queryKey: deletionBlockersKey });
      // An expired sign-in and a retry after a lost response both get 401, so the account may still exist.
      if (error.status === 401)
        await dispatch(removeUserFromDevice({ uid, signOutReason }));
    },
  });
}
