import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useOffice } from '../../catalog/hooks/useOffice';
import { HolidaysSection } from '../components/HolidaysSection';
import { OfficeSkeleton } from '../components/OfficeSkeleton';
import { OfficeSummary } from '../components/OfficeSummary';
import { OpeningHoursSection } from '../components/OpeningHoursSection';
import { isOfficeConfigured } from '../utils/officeValues';

export function OfficeScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOffice();
  const editDetails = () => navigation.navigate('OfficeDetails');

  function renderOffice(office) {
    // The API saves hours and holidays only together with an address.
    if (!isOfficeConfigured(office)) {
      return (
        <EmptyState
          icon="business-outline"
          title={t('admin.office.emptyTitle')}
          message={t('admin.office.emptyMessage')}
          action={{ label: t('admin.office.addDetails'), onPress: editDetails }}
        />
      );
    }
    return (
      <>
        <OfficeSummary office={office} onEdit={editDetails} />
        <OpeningHoursSection office={office} />
        <HolidaysSection office={office} />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('admin.office.title')} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<OfficeSkeleton />}>
        {renderOffice}
      </QueryContent>
    </Screen>
  );
}
