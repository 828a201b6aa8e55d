import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../runtime/RuntimeContext';
import { updateProfile } from '../api/profileApi';
import { getProfileValues } from '../utils/profileValues';
import { useProfile } from './useProfile';

/** A mutation that takes some or all fields of ProfileInput. The other fields keep their values. */
export function useUpdateProfile({ onSuccess, onError } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  const profile = useProfile().data;
  return useMutation({
    mutationFn: changes =>
      updateProfile(api, { ...getProfileValues(profile), ...changes }),
    onSuccess: async savedProfile => {
      // A slow refetch that began before the save would restore the old profile and reopen setup.
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, savedProfile);
      onSuccess?.();
    },
    onError,
  });
}
