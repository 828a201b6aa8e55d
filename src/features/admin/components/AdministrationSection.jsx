import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionLabel } from '../../../components';
import { useOfficeStatus } from '../../report/hooks/useOfficeStatus';

export function AdministrationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = useOfficeStatus().data?.refundDueCount;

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
            subtitle: t('admin.refundsDue', { dueCount }),
          })}
        />
      </Card>
    </>
  );
}
