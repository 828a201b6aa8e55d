import { i18n } from '../../../i18n';

const ADDRESS_FIELDS = [
  'label',
  'recipient',
  'line',
  'village',
  'district',
  'postalCode',
];

/** Returns the form values of `address`, or empty ones without it. */
export function getAddressValues(address) {
  return Object.fromEntries(
    ADDRESS_FIELDS.map(name => [name, address?.[name] ?? '']),
  );
}

/** Returns the AddressInput of the home that `profile` names. */
export function buildHomeAddress(profile, postalCode) {
  return {
    label: i18n.t('profile.address.homeLabel'),
    recipient: profile.fullName,
    line: profile.addressLine,
    village: profile.village,
    district: profile.district,
    postalCode,
  };
}

/** Returns the village's postal code, or an empty string when `districts` has none. */
export function findPostalCode(districts, { district, village }) {
  const villages = districts?.find(({ name }) => name === district)?.villages;
  return villages?.find(({ name }) => name === village)?.postalCode ?? '';
}
