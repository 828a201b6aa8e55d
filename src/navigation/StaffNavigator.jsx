import { SettingsScreen } from '../features/admin/screens/SettingsScreen';
import { screenOptions, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

export function StaffNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
    </Stack.Navigator>
  );
}

function StaffTabs() {
  return (
    <Tabs.Navigator
      screenOptions={screenOptions}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
