import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAddresses } from '../../profile/hooks/useAddresses';

/** Selects one of the saved addresses: one just added, else the one chosen, else the first. */
export function useAddressSelection(initialAddressId) {
  const navigation = useNavigation();
  const addressesQuery = useAddresses();
  const addresses = addressesQuery.data ?? [];
  const [choice, setChoice] = useState({ addressId: initialAddressId });
  const selectedAddress =
    addresses[choice.addedIndex] ??
    addresses.find(({ id }) => id === choice.addressId) ??
    addresses[0];

  // The list is oldest first, so a new address takes the next index.
  function addAddress() {
    setChoice({ addressId: selectedAddress?.id, addedIndex: addresses.length });
    navigation.navigate('EditAddress');
  }

  return {
    addressesQuery,
    addressId: selectedAddress?.id,
    selectAddress: addressId => setChoice({ addressId }),
    addAddress,
  };
}
