import { useTranslation } from 'react-i18next';
import {
  Icon,
  QueryContent,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { AddAddressButton } from '../../profile/components/AddAddressButton';
import { AddressSummary } from '../../profile/components/AddressSummary';

/** `selection` is the result of useAddressSelection. */
export function AddressOptions({ selection }) {
  const { t } = useTranslation();
  return (
    <QueryContent
      query={selection.addressesQuery}
      skeleton={<AddressSkeleton />}
    >
      {addresses => (
        <>
          {addresses.length === 0 && (
            <Text color="textSecondary">{t('fulfilment.noAddress')}</Text>
          )}
          {addresses.map(address => (
            <AddressOption
              key={address.id}
              address={address}
              isSelected={address.id === selection.addressId}
              onPress={() => selection.selectAddress(address.id)}
            />
          ))}
          <AddAddressButton
            isCompact
            variant="secondary"
            addressCount={addresses.length}
            onPress={selection.addAddress}
          />
        </>
      )}
    </QueryContent>
  );
}

function AddressOption({ address, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Row align="flex-start">
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'selected' : 'controlBorder'}
        />
        <AddressSummary address={address} />
      </Row>
    </Touchable>
  );
}

function AddressSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="30%" />
      <SkeletonBlock width="50%" />
      <SkeletonBlock width="85%" />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.surfaceMuted },
}));
