import { useTranslation } from 'react-i18next';
import { Column, Icon, ListRow } from '../../../components';
import { localizeText } from '../../../i18n';
import { useOffice } from '../../catalog/hooks/useOffice';
import {
  getOpeningStatus,
  listOpeningHours,
} from '../../catalog/utils/openingHours';
import { showOfficeOnMap } from '../utils/contactLinks';

/** Where and when a document can be collected. */
export function OfficeRows() {
  const office = useOffice().data;
  if (!office) return null;
  return (
    <Column gap="sm">
      <LocationRow office={office} />
      <ListRow
        icon="time-outline"
        title={getOpeningStatus(office).label}
        subtitle={listOpeningHours(office.hours).join('\n')}
      />
    </Column>
  );
}

function LocationRow({ office }) {
  const { t } = useTranslation();
  const name = localizeText(office.name);
  if (!office.address) return <ListRow icon="location-outline" title={name} />;
  return (
    <ListRow
      icon="location-outline"
      title={name}
      subtitle={office.address}
      accessibilityHint={t('applications.contact.mapHint')}
      trailing={<Icon name="navigate-outline" color="accent" />}
      onPress={() => showOfficeOnMap(office)}
    />
  );
}
