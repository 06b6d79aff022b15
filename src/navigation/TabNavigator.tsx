import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import MessagesScreen from '../screens/messages/MessagesScreen';
import MileageScreen from '../screens/mileage/MileageScreen';
import PatientsScreen from '../screens/patients/PatientsScreen';
import TodayScreen from '../screens/schedule/TodayScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import TabBar from './TabBar';
import { useMountedTabCount } from './useMountedTabCount';

const TABS = [
  { name: 'Today', component: TodayScreen },
  { name: 'Patients', component: PatientsScreen },
  { name: 'Messages', component: MessagesScreen },
  { name: 'Mileage', component: MileageScreen },
  { name: 'Settings', component: SettingsScreen },
] as const;

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function TabNavigator() {
  const mountedCount = useMountedTabCount(TABS.length);
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ lazy: index >= mountedCount }}
        />
      ))}
    </Tab.Navigator>
  );
}
