import { ListRow } from '../../../components';
import { localizeText } from '../../../i18n';
import { useOffice } from '../../catalog/hooks/useOffice';
import {
  formatOpeningHours,
  getOpeningStatus,
} from '../../catalog/utils/openingHours';

/** Where and when a document can be collected. */
export function OfficeRows() {
  const office = useOffice().data;
  if (!office) return null;
  return (
    <>
      <ListRow
        icon="location-outline"
        title={localizeText(office.name)}
        subtitle={office.address}
      />
      <ListRow
        icon="time-outline"
        title={getOpeningStatus(office).label}
        subtitle={formatOpeningHours(office.hours)}
      />
    </>
  );
}
