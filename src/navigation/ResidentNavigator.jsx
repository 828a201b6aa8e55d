import { CanEditOfflineContext } from '../components';
import { ApplicationPrefetcher } from '../features/applications/components/ApplicationPrefetcher';
import { ApplicationDetailScreen } from '../features/applications/screens/ApplicationDetailScreen';
import { ApplicationsScreen } from '../features/applications/screens/ApplicationsScreen';
import { PickupScreen } from '../features/applications/screens/PickupScreen';
import { ReceiptScreen } from '../features/applications/screens/ReceiptScreen';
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
import { FulfilmentScreen } from '../features/fulfilment/screens/FulfilmentScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { usePaymentReturn } from '../features/payment/hooks/usePaymentReturn';
import { PaymentScreen } from '../features/payment/screens/PaymentScreen';
import { AccessLogScreen } from '../features/privacy/screens/AccessLogScreen';
import { DeleteAccountScreen } from '../features/privacy/screens/DeleteAccountScreen';
import { DownloadDataScreen } from '../features/privacy/screens/DownloadDataScreen';
import { AddressesScreen } from '../features/profile/screens/AddressesScreen';
import { EditAddressScreen } from '../features/profile/screens/EditAddressScreen';
import { EditProfileScreen } from '../features/profile/screens/EditProfileScreen';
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
            <Stack.Screen
              name="ApplicationDetail"
              component={ApplicationDetailScreen}
            />
            <Stack.Screen name="Fix" component={FixScreen} />
            <Stack.Screen name="Pickup" component={PickupScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen
              name="Notifications"
              component={NotificationsScreen}
            />
            <Stack.Screen
              name="PrivacyNotice"
              component={PrivacyNoticeScreen}
            />
            <Stack.Group screenLayout={renderOnlineOnlyLayout}>
              <Stack.Screen name="Payment" component={PaymentScreen} />
              <Stack.Screen name="Fulfilment" component={FulfilmentScreen} />
              <Stack.Screen name="EditProfile" component={EditProfileScreen} />
              <Stack.Screen name="Addresses" component={AddressesScreen} />
              <Stack.Screen name="EditAddress" component={EditAddressScreen} />
              <Stack.Screen name="AccessLog" component={AccessLogScreen} />
              <Stack.Screen
                name="DownloadData"
                component={DownloadDataScreen}
              />
              <Stack.Screen
                name="DeleteAccount"
                component={DeleteAccountScreen}
              />
            </Stack.Group>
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

// These screens queue nothing offline, so their banner must not promise a sync.
function renderOnlineOnlyLayout({ children }) {
  return (
    <CanEditOfflineContext value={false}>{children}</CanEditOfflineContext>
  );
}

function ResidentTabs() {
  usePaymentReturn();
  return (
    <Tabs.Navigator
      screenOptions={screenOptions}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Apply" component={ApplyScreen} />
      <Tabs.Screen name="Applications" component={ApplicationsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
