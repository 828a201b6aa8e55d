import { SettingsScreen } from '../features/admin/screens/SettingsScreen';
import { AttachmentViewerScreen } from '../features/attachments/screens/AttachmentViewerScreen';
import { HandoverScreen } from '../features/handover/screens/HandoverScreen';
import { DeliveryScreen } from '../features/production/screens/DeliveryScreen';
import { useProfile } from '../features/profile/hooks/useProfile';
import { QueueScreen } from '../features/queue/screens/QueueScreen';
import { SearchScreen } from '../features/queue/screens/SearchScreen';
import { ReviewScreen } from '../features/review/screens/ReviewScreen';
import { administrationScreens } from './administrationScreens';
import { mediaScreenOptions, screenOptions, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

export function StaffNavigator() {
  const { role } = useProfile().data;
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Delivery" component={DeliveryScreen} />
      <Stack.Screen
        name="AttachmentViewer"
        component={AttachmentViewerScreen}
        options={mediaScreenOptions}
      />
      {role === 'admin' && administrationScreens}
    </Stack.Navigator>
  );
}

function StaffTabs() {
  return (
    <Tabs.Navigator
      screenOptions={screenOptions}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Queue" component={QueueScreen} />
      <Tabs.Screen name="Handover" component={HandoverScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
