import { Column, Text } from '../../../components';
import { localizeText } from '../../../i18n';
import { formatOpeningHours } from '../../catalog/utils/openingHours';

export function PickupDetails({ office }) {
  return (
    <Column gap="none">
      <Text variant="bodyStrong">{localizeText(office.name)}</Text>
      {office.address ? <Text>{office.address}</Text> : null}
      <Text variant="bodySmall" color="textSecondary">
        {formatOpeningHours(office.hours)}
      </Text>
    </Column>
  );
}
