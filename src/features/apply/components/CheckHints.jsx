import { useTranslation } from 'react-i18next';
import { NoticeCard, Text } from '../../../components';
import {
  convertToOfficeTime,
  formatWithPattern,
  getToday,
} from '../../../utils/dates';
import { useOffice } from '../../catalog/hooks/useOffice';
import { useProfile } from '../../profile/hooks/useProfile';
import { listCheckHints } from '../utils/checkHints';
import { IconListItem } from './IconListItem';

/** Tells the resident what the automatic checks would flag. It never blocks the submission. */
export function CheckHints({ draft }) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const officeDate = getOfficeDate(useOffice().data);
  const hints = listCheckHints({ draft, profile, officeDate });
  if (hints.length === 0) return null;

  return (
    <NoticeCard tone="warning" title={t('apply.hints.title')}>
      {hints.map(hint => (
        <IconListItem key={hint} icon="flag-outline" iconColor="warning">
          {t(`apply.hints.${hint}`)}
        </IconListItem>
      ))}
      <Text variant="bodySmall" color="warning">
        {t('apply.hints.canSubmit')}
      </Text>
    </NoticeCard>
  );
}

function getOfficeDate(office) {
  return office
    ? formatWithPattern(convertToOfficeTime(Date.now(), office), 'yyyy-MM-dd')
    : getToday();
}
