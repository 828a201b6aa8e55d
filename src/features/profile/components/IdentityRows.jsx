import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components';
import { formatProfileValue } from '../utils/formatProfileValue';

const IDENTITY_KEYS = ['fullName', 'nik', 'birthDate'];

/** `applicant` is a profile, or an application's snapshot of one. */
export function IdentityRows({ applicant }) {
  const { t } = useTranslation();
  return IDENTITY_KEYS.map(key => (
    <DetailRow
      key={key}
      label={t(`domain.profileFields.${key}`)}
      value={formatProfileValue(key, applicant[key])}
    />
  ));
}
