import { SettingsScreen } from '../features/admin/screens/SettingsScreen';
import { AttachmentViewerScreen } from '../features/attachments/screens/AttachmentViewerScreen';
import { mediaScreenOptions, screenOptions, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

export function StaffNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen
        name="AttachmentViewer"
        component={AttachmentViewerScreen}
        options={mediaScreenOptions}
      />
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
