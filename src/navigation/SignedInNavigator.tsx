import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useLiveUpdates } from '../api/live/useLiveUpdates';
import { useWorkingSet } from '../api/useWorkingSet';
import { StockAlerts } from '../components/stock/StockAlerts';
import { StorePromptProvider } from '../components/stores/StorePrompt';
import type { Routes, ScreenMap } from '../types/routes';
import { accountScreens } from './screenMaps/account';
import { agendaScreens } from './screenMaps/agenda';
import { clientsScreens } from './screenMaps/clients';
import { fieldWorkScreens } from './screenMaps/fieldWork';
import { financeScreens } from './screenMaps/finance';
import { homeScreens } from './screenMaps/home';
import { ordersScreens } from './screenMaps/orders';
import { quotesScreens } from './screenMaps/quotes';
import { reportsScreens } from './screenMaps/reports';
import { stockScreens } from './screenMaps/stock';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS: ScreenMap = {
  ...accountScreens,
  ...agendaScreens,
  ...clientsScreens,
  ...fieldWorkScreens,
  ...financeScreens,
  ...homeScreens,
  ...ordersScreens,
  ...quotesScreens,
  ...reportsScreens,
  ...stockScreens,
};

export function SignedInNavigator(): ReactNode {
  useWorkingSet();
  useLiveUpdates();
  return (
    <StorePromptProvider>
      <StockAlerts />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </StorePromptProvider>
  );
}
