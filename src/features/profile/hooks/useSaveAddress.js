import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../runtime/RuntimeContext';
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
        upsertAddress(addresses, savedAddress),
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

function upsertAddress(addresses, savedAddress) {
  const isSaved = address => address.id === savedAddress.id;
  return addresses.some(isSaved)
    ? addresses.map(address => (isSaved(address) ? savedAddress : address))
    : [...addresses, savedAddress];
}
