import { Column, Text } from '../../../components';
import { formatAddress } from '../utils/formatAddress';

/** Fills the free width of a Row. */
export function AddressSummary({ address }) {
  return (
    <Column fill gap="none">
      <Text variant="bodyStrong">{address.label}</Text>
      <Text>{address.recipient}</Text>
      <Text variant="bodySmall" color="textSecondary">
        {formatAddress(address)}
      </Text>
    </Column>
  );
}
