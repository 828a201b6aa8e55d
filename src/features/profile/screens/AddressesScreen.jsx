import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FadeIn,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenTitle,
} from '../../../components';
import { AddAddressButton } from '../components/AddAddressButton';
import { AddressCard } from '../components/AddressCard';
import { AddressesSkeleton } from '../components/AddressesSkeleton';
import { DeleteAddressSheet } from '../components/DeleteAddressSheet';
import { useAddresses } from '../hooks/useAddresses';

export function AddressesScreen({ navigation }) {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();
  const addressCount = addressesQuery.data?.length ?? 0;
  const [addressToDelete, setAddressToDelete] = useState(null);
  const openEditor = addressId =>
    navigation.navigate('EditAddress', { addressId });

  function renderAddresses(addresses) {
    if (addresses.length === 0) {
      return (
        <EmptyState
          icon="location-outline"
          title={t('profile.addresses.emptyTitle')}
          message={t('profile.addresses.emptyMessage')}
          action={{
            icon: 'add',
            label: t('profile.addresses.add'),
            onPress: () => openEditor(),
          }}
        />
      );
    }
    return addresses.map(address => (
      <FadeIn key={address.id}>
        <AddressCard
          address={address}
          onEdit={() => openEditor(address.id)}
          onDelete={() => setAddressToDelete(address)}
        />
      </FadeIn>
    ));
  }

  const footer = addressCount > 0 && (
    <AddAddressButton
      addressCount={addressCount}
      onPress={() => openEditor()}
    />
  );
  return (
    <Screen
      header={<ScreenHeader />}
      footer={footer}
      onRefresh={addressesQuery.refetch}
    >
      <ScreenTitle
        title={t('profile.addresses.heading')}
        subtitle={t('profile.addresses.subtitle')}
      />
      <QueryContent query={addressesQuery} skeleton={<AddressesSkeleton />}>
        {renderAddresses}
      </QueryContent>
      {addressToDelete && (
        <DeleteAddressSheet
          address={addressToDelete}
          onClose={() => setAddressToDelete(null)}
        />
      )}
    </Screen>
  );
}
