import { useQueryClient } from '@tanstack/react-query';
import { Screen } from '../../../components';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { useOffice } from '../../catalog/hooks/useOffice';
import { PreferencesSection } from '../../preferences/components/PreferencesSection';
import { AccountHeader } from '../../profile/components/AccountHeader';
import { useProfile } from '../../profile/hooks/useProfile';
import { AdministrationSection } from '../components/AdministrationSection';
import { SetupChecklist } from '../components/SetupChecklist';
import { StaffHeroCard } from '../components/StaffHeroCard';

export function SettingsScreen() {
  const queryClient = useQueryClient();
  const profile = useProfile().data;
  const isAdministrator = profile.role === 'admin';
  // An administrator's office arrives with useOfficeStatus.
  const office = useOffice({ enabled: !isAdministrator }).data;
  return (
    <Screen onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <AccountHeader account={profile} />
      <StaffHeroCard role={profile.role} office={office} />
      {isAdministrator && (
        <>
          <SetupChecklist office={office} />
          <AdministrationSection />
        </>
      )}
      <PreferencesSection />
      <SignOutButton />
    </Screen>
  );
}
