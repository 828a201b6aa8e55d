import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api/queryOptions';
import { Card, ListRow, SectionLabel } from '../../../components';
import { useRefunds } from '../../report/hooks/useRefunds';

export function AdministrationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refundsQuery = useRefunds('due');
  const dueCount = getPagedItems(refundsQuery).length;
  const dueCountText = refundsQuery.hasNextPage ? `${dueCount}+` : dueCount;

  return (
    <>
      <SectionLabel>{t('admin.title')}</SectionLabel>
      <Card gap="xs">
        <ListRow
          icon="bar-chart-outline"
          title={t('report.title')}
          onPress={() => navigation.navigate('OfficeReport')}
        />
        <ListRow
          icon="documents-outline"
          title={t('admin.types.title')}
          onPress={() => navigation.navigate('DocumentTypes')}
        />
        <ListRow
          icon="people-outline"
          title={t('admin.staff.title')}
          onPress={() => navigation.navigate('Staff')}
        />
        <ListRow
          icon="business-outline"
          title={t('admin.office.title')}
          onPress={() => navigation.navigate('Office')}
        />
        <ListRow
          icon="arrow-undo-outline"
          title={t('report.refunds.title')}
          onPress={() => navigation.navigate('Refunds')}
          {...(dueCount > 0 && {
            tone: 'warning',
            subtitle: t('admin.refundsDue', { dueCountText }),
          })}
        />
      </Card>
    </>
  );
}
