import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AssetHistoryType } from '../constants/assets';
import type { NoteActionType, TicketPhotoType } from '../constants/tickets';
import type { QueryFilter, Schemas } from '../types/api';
import type { AssetReference } from '../types/assets';
import type { PlanTarget } from '../types/maintenance';

export type AuthRoutes = {
  SignIn: undefined;
  ForgotPassword: { accountName: string };
  SetPassword: { accountName: string; isResetRequested?: boolean };
};

export type TabRoutes = {
  Messages: undefined;
  Assets: undefined;
  Report: undefined;
  Statistics: undefined;
  Me: undefined;
};

type AssetSearchPurpose = 'report' | 'open_asset';

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Scanner: { purpose: AssetSearchPurpose };
  AssetPicker: { purpose?: AssetSearchPurpose; initialSearch?: string } | undefined;
  ReportForm: { asset: AssetReference };
  RepairProgress: undefined;

  TicketDetail: { ticketId: string };
  /** `version` is the one that was on screen when the user chose the action. */
  RecordRepair: { ticketId: string; version: number };
  TicketAction: { ticketId: string; version: number; type: NoteActionType };
  TicketComment: { ticketId: string };
  TicketPhotos: { ticketId: string; photoType: TicketPhotoType };

  AssetDetail: { assetId: string };
  AssetForm: { assetId: string } | undefined;
  AssetHistory: { asset: AssetReference; type: AssetHistoryType };
  DocumentUpload: {
    asset?: AssetReference;
    docType?: 'contract';
    contractNo?: string;
    /** The contract's assets, which the picker offers first. */
    coveredAssets?: AssetReference[];
  };
  DocumentAssetPicker: { coveredAssets?: AssetReference[] };
  Contracts: undefined;

  Approvals: undefined;
  MyRequests: undefined;
  TransferRequestForm: { asset: AssetReference };
  ScrapRequestForm: { asset: AssetReference };
  TransferRequestDetail: { requestId: string };
  ScrapRequestDetail: { requestId: string };

  Maintenance: undefined;
  MaintenanceTask: { taskId: string };
  MaintenanceTargetPicker: undefined;
  MaintenancePlanForm: { planId: string } | PlanTarget;

  Account: undefined;
  ChangePassword: undefined;
  People: { segment: 'people' | 'departments' } | undefined;
  PersonDetail: { userId: string };
  PersonForm: { account: Omit<Schemas['Account'], 'hasPassword'> } | undefined;
  SetupCode: { account: Schemas['AccountWithSetupCode'] };
  DepartmentForm: { department: Schemas['Department'] } | undefined;
  /** The parameters are the result of `SettingPicker`. */
  HospitalSettings: MainRoutes['SettingPicker'] | undefined;
  SettingPicker: { name: 'timeZone' | 'currency'; value: string };

  AssetImport: undefined;
  /** Labels for one asset, or for the assets that match `filter`, which `description` words. */
  Labels: { asset: AssetReference } | { filter: QueryFilter<'/assets'>; description: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type ScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<MainRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<MainRoutes>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends MainRoutes {}
  }
}
