import { useQueryClient } from '@tanstack/react-query';
import { Screen } from '../../../components';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { PreferencesSection } from '../../preferences/components/PreferencesSection';
import { AccountHeader } from '../../profile/components/AccountHeader';
import { useProfile } from '../../profile/hooks/useProfile';
import { AdministrationSection } from '../components/AdministrationSection';
import { SetupChecklist } from '../components/SetupChecklist';
import { StaffHeroCard } from '../components/StaffHeroCard';

export function SettingsScreen() {
  const queryClient = useQueryClient();
  const profile = useProfile().data;
  return (
    <Screen onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <AccountHeader account={profile} />
      <StaffHeroCard role={profile.role} />
      {profile.role === 'admin' && (
        <>
          <SetupChecklist />
          <AdministrationSection />
        </>
      )}
      <PreferencesSection />
      <SignOutButton />
    </Screen>
  );
}
