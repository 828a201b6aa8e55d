import { formatLongDate } from '../../../utils/dates';
import { formatIdentifier, formatInGroups } from '../../../utils/format';

const formattersByKey = {
  nik: formatInGroups,
  kkNumber: formatInGroups,
  birthDate: formatLongDate,
  phone: formatIdentifier,
};

/** Returns the display text of the profile or applicant field `key`. */
export function formatProfileValue(key, value) {
  const formatValue = formattersByKey[key];
  return formatValue ? formatValue(value) : value;
}
