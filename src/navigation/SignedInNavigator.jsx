import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useLiveUpdates } from '../features/applications/hooks/useLiveUpdates';
import { AccountLoadingScreen } from '../features/auth/screens/AccountLoadingScreen';
import { useLanguageSync } from '../features/preferences/hooks/useLanguageSync';
import { useProfile } from '../features/profile/hooks/useProfile';
import { useStartup } from '../features/startup/hooks/useStartup';
import { ProfileSetupNavigator } from './ProfileSetupNavigator';
import { ResidentNavigator } from './ResidentNavigator';
import { StaffNavigator } from './StaffNavigator';

export function SignedInNavigator() {
  const startupQuery = useStartup();
  const cachedProfile = useQueryClient().getQueryData(queryKeys.profile);
  useLiveUpdates({
    isEnabled: !startupQuery.isPending,
    changeCursor: startupQuery.data?.changeCursor,
  });

  // RoleNavigator would request the profile that the startup response is about to supply.
  if (startupQuery.isPending && !cachedProfile)
    return <AccountLoadingScreen query={startupQuery} />;
  return <RoleNavigator />;
}

function RoleNavigator() {
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  useLanguageSync();

  if (!profile) return <AccountLoadingScreen query={profileQuery} />;
  if (profile.role !== 'resident') return <StaffNavigator />;
  if (!profile.profileComplete) return <ProfileSetupNavigator />;
  return <ResidentNavigator />;
}
