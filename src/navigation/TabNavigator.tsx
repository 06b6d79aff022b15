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

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="Mileage" component={MileageScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
