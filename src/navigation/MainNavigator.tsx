import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { NavigationRoot } from './NavigationRoot';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useProfileSync } from '../hooks/queries/auth';
import { DepartmentFormScreen } from '../screens/administration/DepartmentFormScreen';
import { HospitalSettingsScreen } from '../screens/administration/HospitalSettingsScreen';
import { PeopleScreen } from '../screens/administration/PeopleScreen';
import { PersonDetailScreen } from '../screens/administration/PersonDetailScreen';
import { PersonFormScreen } from '../screens/administration/PersonFormScreen';
import { SettingPickerScreen } from '../screens/administration/SettingPickerScreen';
import { SetupCodeScreen } from '../screens/administration/SetupCodeScreen';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { MyRequestsScreen } from '../screens/approvals/MyRequestsScreen';
import { ScrapRequestDetailScreen } from '../screens/approvals/ScrapRequestDetailScreen';
import { ScrapRequestFormScreen } from '../screens/approvals/ScrapRequestFormScreen';
import { TransferRequestDetailScreen } from '../screens/approvals/TransferRequestDetailScreen';
import { TransferRequestFormScreen } from '../screens/approvals/TransferRequestFormScreen';
import { AssetDetailScreen } from '../screens/assets/AssetDetailScreen';
import { AssetFormScreen } from '../screens/assets/AssetFormScreen';
import { AssetHistoryScreen } from '../screens/assets/AssetHistoryScreen';
import { ContractsScreen } from '../screens/documents/ContractsScreen';
import { DocumentAssetPickerScreen } from '../screens/documents/DocumentAssetPickerScreen';
import { DocumentUploadScreen } from '../screens/documents/DocumentUploadScreen';
import { AssetImportScreen } from '../screens/inventory/AssetImportScreen';
import { LabelsScreen } from '../screens/inventory/LabelsScreen';
import { MaintenancePlanFormScreen } from '../screens/maintenance/MaintenancePlanFormScreen';
import { MaintenanceScreen } from '../screens/maintenance/MaintenanceScreen';
import { MaintenanceTargetPickerScreen } from '../screens/maintenance/MaintenanceTargetPickerScreen';
import { MaintenanceTaskScreen } from '../screens/maintenance/MaintenanceTaskScreen';
import { AccountScreen } from '../screens/profile/AccountScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { RepairProgressScreen } from '../screens/progress/RepairProgressScreen';
import { AssetPickerScreen } from '../screens/report/AssetPickerScreen';
import { ReportFormScreen } from '../screens/report/ReportFormScreen';
import { ScannerScreen } from '../screens/report/ScannerScreen';
import { RecordRepairScreen } from '../screens/tickets/RecordRepairScreen';
import { TicketActionScreen } from '../screens/tickets/TicketActionScreen';
import { TicketCommentScreen } from '../screens/tickets/TicketCommentScreen';
import { TicketDetailScreen } from '../screens/tickets/TicketDetailScreen';
import { TicketPhotosScreen } from '../screens/tickets/TicketPhotosScreen';

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainNavigator(): ReactNode {
  useProfileSync();
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="AssetPicker" component={AssetPickerScreen} />
        <Stack.Screen name="ReportForm" component={ReportFormScreen} />

        <Stack.Screen name="RepairProgress" component={RepairProgressScreen} />

        <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
        <Stack.Screen name="RecordRepair" component={RecordRepairScreen} />
        <Stack.Screen name="TicketAction" component={TicketActionScreen} />
        <Stack.Screen name="TicketComment" component={TicketCommentScreen} />
        <Stack.Screen name="TicketPhotos" component={TicketPhotosScreen} />

        <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
        <Stack.Screen name="AssetForm" component={AssetFormScreen} />
        <Stack.Screen name="AssetHistory" component={AssetHistoryScreen} />

        <Stack.Screen name="DocumentUpload" component={DocumentUploadScreen} />
        <Stack.Screen name="DocumentAssetPicker" component={DocumentAssetPickerScreen} />
        <Stack.Screen name="Contracts" component={ContractsScreen} />

        <Stack.Screen name="Approvals" component={ApprovalsScreen} />
        <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
        <Stack.Screen name="TransferRequestForm" component={TransferRequestFormScreen} />
        <Stack.Screen name="ScrapRequestForm" component={ScrapRequestFormScreen} />
        <Stack.Screen name="TransferRequestDetail" component={TransferRequestDetailScreen} />
        <Stack.Screen name="ScrapRequestDetail" component={ScrapRequestDetailScreen} />

        <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
        <Stack.Screen name="MaintenanceTask" component={MaintenanceTaskScreen} />
        <Stack.Screen name="MaintenanceTargetPicker" component={MaintenanceTargetPickerScreen} />
        <Stack.Screen name="MaintenancePlanForm" component={MaintenancePlanFormScreen} />

        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />

        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
        <Stack.Screen name="PersonForm" component={PersonFormScreen} />
        <Stack.Screen name="SetupCode" component={SetupCodeScreen} />
        <Stack.Screen name="DepartmentForm" component={DepartmentFormScreen} />
        <Stack.Screen name="HospitalSettings" component={HospitalSettingsScreen} />
        <Stack.Screen name="SettingPicker" component={SettingPickerScreen} />

        <Stack.Screen name="AssetImport" component={AssetImportScreen} />
        <Stack.Screen name="Labels" component={LabelsScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
