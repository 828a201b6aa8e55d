import { useTranslation } from 'react-i18next';
import { Button, Card, Column, ListRow, Screen } from '../../../components';
import { useDrafts } from '../../apply/hooks/useDrafts';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { PreferencesSection } from '../../preferences/components/PreferencesSection';
import { PrivacySection } from '../../privacy/components/PrivacySection';
import { AccountHeader } from '../components/AccountHeader';
import { useAddresses } from '../hooks/useAddresses';
import { useProfile } from '../hooks/useProfile';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const addressesQuery = useAddresses();
  const drafts = useDrafts();
  const refetchAccount = () =>
    Promise.all([profileQuery.refetch(), addressesQuery.refetch()]);

  const editButton = (
    <Button
      isCompact
      variant="secondary"
      label={t('common.edit')}
      aria-label={t('profile.edit.title')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  return (
    <Screen onRefresh={refetchAccount}>
      <Column gap="lg">
        <AccountHeader account={profileQuery.data} trailing={editButton} />
        <Card gap="xs">
          <ListRow
            icon="location-outline"
            title={t('profile.addresses.title')}
            value={addressesQuery.data?.length}
            onPress={() => navigation.navigate('Addresses')}
          />
          <ListRow
            icon="create-outline"
            title={t('profile.drafts')}
            value={drafts.length}
            onPress={() => navigation.navigate('Drafts')}
          />
        </Card>
      </Column>
      <PreferencesSection />
      <PrivacySection />
      <SignOutButton />
    </Screen>
  );
}
