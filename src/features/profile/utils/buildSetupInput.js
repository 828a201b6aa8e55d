import { buildHomeAddress } from './addressValues';

/** Converts the values of both setup steps to a ProfileInput. */
export function buildSetupInput({
  deliveryOption,
  homePostalCode,
  deliveryAddress,
  ...profile
}) {
  const addressesByOption = {
    none: undefined,
    home: buildHomeAddress(profile, homePostalCode),
    other: deliveryAddress,
  };
  return { ...profile, deliveryAddress: addressesByOption[deliveryOption] };
}
