import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { MapScreen } from '../screens/Map/MapScreen';
import { MyPackagesScreen } from '../screens/MyPackages/MyPackagesScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ScannerScreen } from '../screens/Scanner/ScannerScreen';
import type { TabParamList } from './routes.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="MyPackages" getComponent={() => MyPackagesScreen} />
      <Tab.Screen name="Scanner" getComponent={() => ScannerScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
