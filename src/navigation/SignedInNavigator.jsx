import { Column, QueryContent, Screen } from '../components';
import { useLiveUpdates } from '../features/applications/hooks/useLiveUpdates';
import { SignOutButton } from '../features/auth/components/SignOutButton';
import { useLanguageSync } from '../features/preferences/hooks/useLanguageSync';
import { useProfile } from '../features/profile/hooks/useProfile';
import { ProfileSetupNavigator } from './ProfileSetupNavigator';
import { ResidentNavigator } from './ResidentNavigator';
import { StaffNavigator } from './StaffNavigator';

export function SignedInNavigator() {
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  useLiveUpdates();
  useLanguageSync();

  if (!profile) {
    const isBlocked = profileQuery.isError || profileQuery.isPaused;
    return (
      <Screen footer={isBlocked && <SignOutButton />}>
        <Column fill justify={isBlocked ? 'center' : 'flex-start'}>
          <QueryContent query={profileQuery} />
        </Column>
      </Screen>
    );
  }
  if (profile.role !== 'resident') return <StaffNavigator />;
  if (!profile.profileComplete) return <ProfileSetupNavigator />;
  return <ResidentNavigator />;
}
