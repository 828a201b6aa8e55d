import { Screen } from '../../../components';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { PreferencesSection } from '../../preferences/components/PreferencesSection';
import { AccountHeader } from '../../profile/components/AccountHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <AccountHeader />
      <PreferencesSection />
      <SignOutButton />
    </Screen>
  );
}
