import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLocalNotifications } from '../components/notifications/useLocalNotifications';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  // Here and not higher: a notification that launched the app needs a mounted navigator.
  useLocalNotifications();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Agenda" component={AgendaScreen} />
      <Tabs.Screen name="Clients" component={ClientsScreen} />
    </Tabs.Navigator>
  );
}
