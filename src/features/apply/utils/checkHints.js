import { getAgeInYears } from '../../../utils/dates';
import { matchesBirthDate } from '../../profile/utils/nik';

export const IDENTITY_CARD_AGE = 17;
const EVER_MARRIED_STATUSES = ['married', 'divorced', 'widowed'];

/** Names what the server's automatic checks would flag on `officeDate`, a YYYY-MM-DD date. */
export function listCheckHints({ draft, profile, officeDate }) {
  const { code } = draft.documentType;
  const { maritalStatus, childBirthDate = officeDate } = draft.formData;
  const hasCardAge = birthDate =>
    getAgeInYears(birthDate, officeDate) >= IDENTITY_CARD_AGE;

  const flagsByHint = {
    nikMismatch: !matchesBirthDate(profile.nik, profile.birthDate),
    applicantUnderAge:
      code === 'KTP' &&
      !hasCardAge(profile.birthDate) &&
      !EVER_MARRIED_STATUSES.includes(maritalStatus),
    childOverAge: code === 'KIA' && hasCardAge(childBirthDate),
  };
  return Object.keys(flagsByHint).filter(hint => flagsByHint[hint]);
}
