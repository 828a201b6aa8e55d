import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FadeIn, Notice } from '../../../components';
import { matchesBirthDate } from '../utils/nik';
import { REGISTRY_NUMBER_LENGTH } from '../utils/profileRules';

/** A NIK survives a corrected birth date, so a mismatch is a hint and never a field error. */
export function BirthDateHint({ control }) {
  const { t } = useTranslation();
  const [nik, birthDate] = useWatch({ control, name: ['nik', 'birthDate'] });
  const canCompare = nik.length === REGISTRY_NUMBER_LENGTH && birthDate !== '';
  if (!canCompare || matchesBirthDate(nik, birthDate)) return null;

  return (
    <FadeIn>
      <Notice
        role="status"
        aria-live="polite"
        tone="warning"
        title={t('profile.mismatch.title')}
        message={t('profile.mismatch.message')}
      />
    </FadeIn>
  );
}
