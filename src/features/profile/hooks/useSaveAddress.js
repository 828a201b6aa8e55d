import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../runtime/RuntimeContext';
import { upsertItem } from '../../../utils/arrays';
import { createAddress, updateAddress } from '../api/addressesApi';
import { addressesKey } from './useAddresses';

/** A mutation that takes an AddressInput. Without `addressId` it creates the address. */
export function useSaveAddress(addressId, { onSuccess, onError }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input =>
      addressId
        ? updateAddress(api, addressId, input)
        : createAddress(api, input),
    onSuccess: savedAddress => {
      queryClient.setQueryData(addressesKey, addresses =>
        upsertItem(addresses, savedAddress, 'id'),
      );
      onSuccess();
    },
    onError,
    // A request whose response was lost may have saved an address too.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: addressesKey });
    },
  });
}
