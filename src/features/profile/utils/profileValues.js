import { formatIdentifier } from '../../../utils/format';

export const IDENTITY_FIELDS = ['fullName', 'nik', 'kkNumber', 'birthDate'];
export const RESIDENCE_FIELDS = ['district', 'village', 'addressLine', 'phone'];

/** Returns form values for the fields `names`. A missing phone defaults to the sign-in number. */
export function getProfileValues(
  profile,
  names = [...IDENTITY_FIELDS, ...RESIDENCE_FIELDS],
) {
  const { identifier } = profile;
  const signInPhone = identifier.includes('@') ? '' : identifier;
  const values = {
    ...profile,
    phone: formatIdentifier(profile.phone ?? signInPhone),
  };
  return Object.fromEntries(names.map(name => [name, values[name] ?? '']));
}
