import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useProfile } from '../libs/hooks/useProfile';
import { DeleteAccountScreen } from '../screens/Account/DeleteAccountScreen';
import { AddMachineScreen } from '../screens/AddMachine/AddMachineScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { BusinessReportScreen } from '../screens/BusinessReport/BusinessReportScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { HowItWorksScreen } from '../screens/HowItWorks/HowItWorksScreen';
import { ComplaintScreen } from '../screens/Inspectorates/ComplaintScreen';
import { InspectoratesScreen } from '../screens/Inspectorates/InspectoratesScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LicencesScreen } from '../screens/Legal/LicencesScreen';
import { MachineDetailScreen } from '../screens/MachineDetail/MachineDetailScreen';
import { MachineListScreen } from '../screens/MachineList/MachineListScreen';
import { ModerationScreen } from '../screens/Moderation/ModerationScreen';
import { NearbyAlertsScreen } from '../screens/NearbyAlerts/NearbyAlertsScreen';
import { InboxScreen } from '../screens/Notifications/InboxScreen';
import { NotificationSettingsScreen } from '../screens/Notifications/NotificationSettingsScreen';
import { PackageDetailScreen } from '../screens/PackageDetail/PackageDetailScreen';
import { PackageListScreen } from '../screens/PackageList/PackageListScreen';
import { PickupRouteScreen } from '../screens/PickupRoute/PickupRouteScreen';
import { EditPackageScreen } from '../screens/PostPackage/EditPackageScreen';
import { PostPackageScreen } from '../screens/PostPackage/PostPackageScreen';
import { EditProfileScreen } from '../screens/Profile/EditProfileScreen';
import { LogReturnScreen } from '../screens/Returns/LogReturnScreen';
import { ReturnHistoryScreen } from '../screens/Returns/ReturnHistoryScreen';
import { SuggestProductScreen } from '../screens/Scanner/SuggestProductScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { MapDataProvider } from '../store/map/MapDataProvider';
import { RootStack, STACK_SCREEN_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';

const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};

/** Metro inlines imports at their use, so `getComponent` evaluates a screen when it first opens. */
export function SignedInNavigator() {
  const { isModerator } = useProfile();
  return (
    <MapDataProvider>
      <RootStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen
          name="PackageList"
          getComponent={() => PackageListScreen}
        />
        <RootStack.Screen
          name="PackageDetail"
          getId={({ params }) => params.packageId}
          getComponent={() => PackageDetailScreen}
        />
        <RootStack.Screen
          name="PostPackage"
          getComponent={() => PostPackageScreen}
          options={FORM_SCREEN_OPTIONS}
        />
        <RootStack.Screen
          name="EditPackage"
          getComponent={() => EditPackageScreen}
          options={FORM_SCREEN_OPTIONS}
        />
        <RootStack.Screen
          name="Conversation"
          getId={({ params }) => params.packageId}
          getComponent={() => ConversationScreen}
        />
        <RootStack.Screen
          name="PickupRoute"
          getComponent={() => PickupRouteScreen}
        />
        <RootStack.Screen
          name="NearbyAlerts"
          getComponent={() => NearbyAlertsScreen}
        />
        <RootStack.Screen
          name="MachineList"
          getComponent={() => MachineListScreen}
        />
        <RootStack.Screen
          name="MachineDetail"
          getComponent={() => MachineDetailScreen}
        />
        <RootStack.Screen
          name="AddMachine"
          getComponent={() => AddMachineScreen}
        />
        <RootStack.Screen
          name="LogReturn"
          getComponent={() => LogReturnScreen}
        />
        <RootStack.Screen
          name="ReturnHistory"
          getComponent={() => ReturnHistoryScreen}
        />
        <RootStack.Screen
          name="SuggestProduct"
          getComponent={() => SuggestProductScreen}
        />
        <RootStack.Screen
          name="Inspectorates"
          getComponent={() => InspectoratesScreen}
        />
        <RootStack.Screen
          name="Complaint"
          getComponent={() => ComplaintScreen}
        />
        <RootStack.Screen name="Inbox" getComponent={() => InboxScreen} />
        <RootStack.Screen
          name="NotificationSettings"
          getComponent={() => NotificationSettingsScreen}
        />
        <RootStack.Screen
          name="BusinessReport"
          getComponent={() => BusinessReportScreen}
        />
        <RootStack.Screen
          name="EditProfile"
          getComponent={() => EditProfileScreen}
        />
        <RootStack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <RootStack.Screen
          name="BlockedUsers"
          getComponent={() => BlockedUsersScreen}
        />
        <RootStack.Screen
          name="HowItWorks"
          getComponent={() => HowItWorksScreen}
        />
        <RootStack.Screen name="Licences" getComponent={() => LicencesScreen} />
        <RootStack.Screen name="Legal" getComponent={() => LegalScreen} />
        <RootStack.Screen
          name="DeleteAccount"
          getComponent={() => DeleteAccountScreen}
        />
        {isModerator && (
          <RootStack.Screen
            name="Moderation"
            getComponent={() => ModerationScreen}
          />
        )}
      </RootStack.Navigator>
    </MapDataProvider>
  );
}
