import { CanEditOfflineContext } from '../components';
import { PrivacyNoticeScreen } from '../features/auth/screens/PrivacyNoticeScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { screenOptions, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

export function ResidentNavigator() {
  return (
    <CanEditOfflineContext value={true}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={ResidentTabs} />
        <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      </Stack.Navigator>
    </CanEditOfflineContext>
  );
}

function ResidentTabs() {
  return (
    <Tabs.Navigator
      screenOptions={screenOptions}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
