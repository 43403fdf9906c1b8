import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { usePushNotifications } from '../hooks/useNotifications';
import { usePhotoStartup } from '../hooks/usePhotoStartup';
import { useSaveDefaultSite } from '../hooks/useSites';
import { EquipmentScreen } from '../screens/equipment/EquipmentScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  usePushNotifications();
  usePhotoStartup();
  useSaveDefaultSite();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Tasks" component={TasksScreen} />
      <Tabs.Screen name="Report" component={ReportScreen} />
      <Tabs.Screen name="Equipment" component={EquipmentScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
