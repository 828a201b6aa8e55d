import { i18n } from '../../../i18n';
import { formatWithPattern, isCalendarDate } from '../../../utils/dates';
import { formatInGroups } from '../../../utils/format';
import { IDENTITY_CARD_AGE } from '../../apply/utils/checkHints';
import { FEMALE_DAY_OFFSET } from '../../profile/utils/nik';

const explainersByCheckName = {
  birthDate: ({ applicant }) => explainBirthDate(applicant),
  adultAge: ({ applicant }) => explainAge('adultAge', applicant.birthDate),
  childAge: ({ formData }) => explainAge('childAge', formData.childBirthDate),
  duplicate: ({ applicant, autoCheck }) =>
    i18n.t('review.checks.duplicate.explanation', {
      reference: autoCheck.duplicateReference,
      nik: formatInGroups(applicant.nik),
    }),
};

/** Returns text with the values that the failed check `checkName` compared. */
export function explainFlag(checkName, application) {
  return explainersByCheckName[checkName](application);
}

function explainBirthDate({ nik, birthDate }) {
  const digits = nik.slice(6, 12);
  const nikDate = formatEncodedDate(digits);
  return i18n.t(
    nikDate
      ? 'review.checks.birthDate.explanation'
      : 'review.checks.birthDate.invalidDate',
    { digits, nikDate, birthDate: formatDate(birthDate) },
  );
}

/** Formats DDMMYY with a two-digit year, because a NIK holds no century. Returns null for an invalid date. */
function formatEncodedDate(digits) {
  const [encodedDay, month, year] = digits.match(/\d\d/g);
  const isFemale = Number(encodedDay) > FEMALE_DAY_OFFSET;
  const day = Number(encodedDay) - (isFemale ? FEMALE_DAY_OFFSET : 0);
  const date = `20${year}-${month}-${String(day).padStart(2, '0')}`;
  return isCalendarDate(date) ? formatWithPattern(date, 'd MMM ’yy') : null;
}

function explainAge(checkName, birthDate) {
  // setUTCFullYear moves 29 February to 1 March, which is when the server counts the age as reached.
  const birthday = new Date(birthDate);
  birthday.setUTCFullYear(birthday.getUTCFullYear() + IDENTITY_CARD_AGE);
  return i18n.t(`review.checks.${checkName}.explanation`, {
    birthDate: formatDate(birthDate),
    birthday: formatDate(birthday.toISOString().slice(0, 10)),
  });
}

function formatDate(calendarDate) {
  return formatWithPattern(calendarDate, 'd MMM yyyy');
}
