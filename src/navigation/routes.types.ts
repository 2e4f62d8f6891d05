import type { ContainerCounts } from '@kapsel/domain/containers';
import type { Coordinates } from '@kapsel/domain/geo';
import type { Machine } from '@kapsel/domain/machines';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Map: { layer: 'packages' | 'machines' } | undefined;
  MyPackages: { segment: 'posted' | 'reserved' } | undefined;
  Scanner: undefined;
  Profile: undefined;
};

export type RootParamList = {
  Welcome: undefined;
  VerifyCode: { email: string; challengeId: string };
  LoadingProfile: undefined;
  CreateProfile: undefined;
  Legal: { document: 'terms' | 'privacy' };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  PackageList: { center: Coordinates };
  PackageDetail: { packageId: string };
  PostPackage:
    { repostPackageId?: string; counts?: ContainerCounts } | undefined;
  EditPackage: { packageId: string };
  Conversation: { packageId: string };
  PickupRoute: undefined;
  NearbyAlerts: undefined;

  MachineList: { center: Coordinates };
  MachineDetail: { machineId: string };
  AddMachine: undefined;
  LogReturn: { machineId?: string; packageId?: string } | undefined;
  ReturnHistory: undefined;

  SuggestProduct: { barcode: string };
  Inspectorates: undefined;
  Complaint: { machineId: string };
  Moderation: { machine: Machine } | undefined;

  Inbox: undefined;
  NotificationSettings: undefined;
  BusinessReport: undefined;
  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  HowItWorks: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Route extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Route>;

export type TabScreenProps<Route extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Route>,
    RootScreenProps<'Tabs'>
  >;

type AppParamList = RootParamList;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
