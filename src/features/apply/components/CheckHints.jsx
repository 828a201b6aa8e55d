import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import {
  convertToOfficeTime,
  formatWithPattern,
  getToday,
} from '../../../utils/dates';
import { useOffice } from '../../catalog/hooks/useOffice';
import { useProfile } from '../../profile/hooks/useProfile';
import { listCheckHints } from '../utils/checkHints';
import { IconListItem } from './IconListItem';
import { WarningCard } from './WarningCard';

/** Tells the resident what the automatic checks would flag. It never blocks the submission. */
export function CheckHints({ draft }) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const officeDate = getOfficeDate(useOffice().data);
  const hints = listCheckHints({ draft, profile, officeDate });
  if (hints.length === 0) return null;

  return (
    <WarningCard title={t('apply.hints.title')}>
      {hints.map(hint => (
        <IconListItem key={hint} icon="flag-outline" iconColor="warning">
          {t(`apply.hints.${hint}`)}
        </IconListItem>
      ))}
      <Text variant="bodySmall" color="warning">
        {t('apply.hints.canSubmit')}
      </Text>
    </WarningCard>
  );
}

function getOfficeDate(office) {
  return office
    ? formatWithPattern(convertToOfficeTime(Date.now(), office), 'yyyy-MM-dd')
    : getToday();
}
