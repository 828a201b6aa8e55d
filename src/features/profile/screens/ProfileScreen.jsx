import { Screen } from '../../../components';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { PreferencesSection } from '../../preferences/components/PreferencesSection';
import { AccountHeader } from '../components/AccountHeader';

export function ProfileScreen() {
  return (
    <Screen>
      <AccountHeader />
      <PreferencesSection />
      <SignOutButton />
    </Screen>
  );
}
