import { CodeEntryScreen } from '../features/auth/screens/CodeEntryScreen';
import { PrivacyNoticeScreen } from '../features/auth/screens/PrivacyNoticeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { screenOptions, Stack } from './navigators';

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
