import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import {
  convertToOfficeTime,
  formatWithPattern,
  getToday,
} from '../../../utils/dates';
import { useOffice } from '../../catalog/hooks/useOffice';
import { useProfile } from '../../profile/hooks/useProfile';
import { listCheckHints } from '../utils/checkHints';

/** Tells the resident what the automatic checks would flag. It never blocks the submission. */
export function CheckHints({ draft }) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const officeDate = getOfficeDate(useOffice().data);
  const hints = listCheckHints({ draft, profile, officeDate });
  if (hints.length === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="bulb-outline"
      title={hints.map(hint => t(`apply.hints.${hint}`)).join(' ')}
      message={t('apply.hints.canSubmit')}
    />
  );
}

function getOfficeDate(office) {
  return office
    ? formatWithPattern(convertToOfficeTime(Date.now(), office), 'yyyy-MM-dd')
    : getToday();
}
