import { CanEditOfflineContext } from '../components';
import { ApplicationPrefetcher } from '../features/applications/components/ApplicationPrefetcher';
import { DraftSyncProvider } from '../features/apply/components/DraftSyncProvider';
import { StartApplicationProvider } from '../features/apply/components/StartApplicationProvider';
import { ApplyScreen } from '../features/apply/screens/ApplyScreen';
import { DraftsScreen } from '../features/apply/screens/DraftsScreen';
import { FixScreen } from '../features/apply/screens/FixScreen';
import { WizardScreen } from '../features/apply/screens/WizardScreen';
import { useUploadQueue } from '../features/attachments/hooks/useUploadQueue';
import { AttachmentViewerScreen } from '../features/attachments/screens/AttachmentViewerScreen';
import { CameraScreen } from '../features/attachments/screens/CameraScreen';
import { PrivacyNoticeScreen } from '../features/auth/screens/PrivacyNoticeScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { mediaScreenOptions, screenOptions, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

export function ResidentNavigator() {
  useUploadQueue();
  return (
    <CanEditOfflineContext value={true}>
      <ApplicationPrefetcher />
      <DraftSyncProvider>
        <StartApplicationProvider>
          <Stack.Navigator screenOptions={screenOptions}>
            <Stack.Screen name="Tabs" component={ResidentTabs} />
            <Stack.Screen name="Wizard" component={WizardScreen} />
            <Stack.Screen name="Drafts" component={DraftsScreen} />
            <Stack.Screen name="Fix" component={FixScreen} />
            <Stack.Screen
              name="PrivacyNotice"
              component={PrivacyNoticeScreen}
            />
            <Stack.Group screenOptions={mediaScreenOptions}>
              <Stack.Screen name="Camera" component={CameraScreen} />
              <Stack.Screen
                name="AttachmentViewer"
                component={AttachmentViewerScreen}
              />
            </Stack.Group>
          </Stack.Navigator>
        </StartApplicationProvider>
      </DraftSyncProvider>
    </CanEditOfflineContext>
  );
}

function ResidentTabs() {
  return (
    <Tabs.Navigator
      screenOptions={screenOptions}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Apply" component={ApplyScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
