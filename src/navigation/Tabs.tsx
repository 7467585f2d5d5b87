import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAlertTaps } from '../features/alerts/useAlertTaps';
import { useCheckInOffer } from '../features/checkIn/useCheckInOffer';
import { useSyncExplanation } from '../features/reminders/useSyncExplanation';
import { BasketScreen } from '../screens/BasketScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { TodayScreen } from '../screens/TodayScreen';
import type { TabRoutes } from '../types/routes';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The tabs stay mounted under every other screen, so what can interrupt the user is watched here. */
export function Tabs() {
  useAlertTaps();
  useCheckInOffer();
  useSyncExplanation();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Basket" component={BasketScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
