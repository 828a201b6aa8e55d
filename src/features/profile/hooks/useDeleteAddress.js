import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../runtime/RuntimeContext';
import { deleteAddress } from '../api/addressesApi';
import { addressesKey } from './useAddresses';

export function useDeleteAddress(addressId, { onSuccess }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      deleteAddress(api, addressId).catch(error => {
        // Another device, or an attempt whose response was lost, has already deleted it.
        if (error.code !== 'not_found') throw error;
      }),
    onSuccess: () => {
      queryClient.setQueryData(addressesKey, addresses =>
        addresses.filter(address => address.id !== addressId),
      );
      onSuccess();
    },
  });
}
