import { AddStaffMemberScreen } from '../features/admin/screens/AddStaffMemberScreen';
import { DocumentTypesScreen } from '../features/admin/screens/DocumentTypesScreen';
import { OfficeDetailsScreen } from '../features/admin/screens/OfficeDetailsScreen';
import { OfficeScreen } from '../features/admin/screens/OfficeScreen';
import { StaffMemberScreen } from '../features/admin/screens/StaffMemberScreen';
import { StaffScreen } from '../features/admin/screens/StaffScreen';
import { OfficeReportScreen } from '../features/report/screens/OfficeReportScreen';
import { RefundsScreen } from '../features/report/screens/RefundsScreen';
import { Stack } from './navigators';
import { TypeEditorNavigator } from './TypeEditorNavigator';

export const administrationScreens = (
  <Stack.Group>
    {/* From iOS 26 the back swipe starts anywhere, so it would take over a drag across the chart. */}
    <Stack.Screen
      name="OfficeReport"
      component={OfficeReportScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Refunds" component={RefundsScreen} />
    <Stack.Screen name="DocumentTypes" component={DocumentTypesScreen} />
    <Stack.Screen name="DocumentType" component={TypeEditorNavigator} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
    <Stack.Screen name="AddStaffMember" component={AddStaffMemberScreen} />
    <Stack.Screen name="Office" component={OfficeScreen} />
    <Stack.Screen name="OfficeDetails" component={OfficeDetailsScreen} />
  </Stack.Group>
);
