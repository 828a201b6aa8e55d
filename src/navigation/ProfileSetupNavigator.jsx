import { PrivacyNoticeScreen } from '../features/auth/screens/PrivacyNoticeScreen';
import { DeleteNewAccountScreen } from '../features/privacy/screens/DeleteNewAccountScreen';
import { useSetupForms } from '../features/profile/hooks/useSetupForms';
import { SetupIdentityScreen } from '../features/profile/screens/SetupIdentityScreen';
import { SetupResidenceScreen } from '../features/profile/screens/SetupResidenceScreen';
import { screenOptions, Stack } from './navigators';

/** Owns both forms, so that their values outlive a step that is popped. */
export function ProfileSetupNavigator() {
  const forms = useSetupForms();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SetupIdentity">
        {({ navigation }) => (
          <SetupIdentityScreen
            navigation={navigation}
            form={forms.identityForm}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="SetupResidence">
        {() => <SetupResidenceScreen {...forms} />}
      </Stack.Screen>
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen
        name="DeleteNewAccount"
        component={DeleteNewAccountScreen}
      />
    </Stack.Navigator>
  );
}
