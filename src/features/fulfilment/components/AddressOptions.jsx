import { useTranslation } from 'react-i18next';
import {
  Column,
  ErrorNotice,
  Icon,
  Notice,
  RetryButton,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonButton,
  Text,
  Touchable,
} from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { AddAddressButton } from '../../profile/components/AddAddressButton';
import { AddressSummary } from '../../profile/components/AddressSummary';

/** `selection` is the result of useAddressSelection. */
export function AddressOptions({ selection }) {
  const { t } = useTranslation();
  const addresses = selection.addressesQuery.data;
  if (!addresses) return <AddressLoadStatus query={selection.addressesQuery} />;
  return (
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

// QueryContent's states are cards, which do not fit inside an OptionCard.
function AddressLoadStatus({ query }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={t('fulfilment.addressesOffline')}
      />
    );
  }
  if (!query.isError) return <AddressSkeleton />;
  return (
    <>
      <ErrorNotice error={query.error} />
      <RetryButton onPress={query.refetch} />
    </>
  );
}

function AddressSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      <Row align="flex-start" style={styles.option}>
        <SkeletonBlock width={20} height={20} />
        <Column fill gap="sm">
          <SkeletonBlock width="30%" height={16} />
          <SkeletonBlock width="50%" />
          <SkeletonBlock width="90%" />
        </Column>
      </Row>
      <SkeletonButton />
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
