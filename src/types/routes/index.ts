import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes, AuthRoutes } from './account';
import type { AgendaRoutes } from './agenda';
import type { ClientRoutes } from './clients';
import type { FieldWorkRoutes } from './fieldWork';
import type { FinanceRoutes } from './finance';
import type { HomeRoutes } from './home';
import type { OrderRoutes, OrdersTabParams } from './orders';
import type { QuoteRoutes } from './quotes';
import type { ReportRoutes } from './reports';
import type { StockRoutes } from './stock';

export type TabRoutes = {
  Home: undefined;
  Orders: OrdersTabParams | undefined;
  Agenda: undefined;
  Clients: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AgendaRoutes &
  AuthRoutes &
  ClientRoutes &
  FieldWorkRoutes &
  FinanceRoutes &
  HomeRoutes &
  OrderRoutes &
  QuoteRoutes &
  ReportRoutes &
  StockRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>;

/** A feature's stack screens, by route name. */
export type ScreenMap = {
  [Name in keyof Routes]?: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
