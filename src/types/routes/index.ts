import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthRoutes } from './auth';
import type { HomeRoutes } from './home';
import type { SettingsRoutes } from './settings';
import type { TeamRoutes } from './team';
import type { CustomersRoutes } from './customers';
import type { InvoicesRoutes } from './invoices';
import type { PaymentLinksRoutes } from './paymentLinks';
import type { TransactionsRoutes } from './transactions';
import type { SettlementsRoutes } from './settlements';
import type { TransfersRoutes } from './transfers';
import type { TopUpsRoutes } from './topUps';
import type { InStoreRoutes } from './inStore';
import type { ReportsRoutes } from './reports';

/** The parameters of every route, by route name. */
export type Routes = AuthRoutes &
  HomeRoutes &
  SettingsRoutes &
  TeamRoutes &
  CustomersRoutes &
  InvoicesRoutes &
  PaymentLinksRoutes &
  TransactionsRoutes &
  SettlementsRoutes &
  TransfersRoutes &
  TopUpsRoutes &
  InStoreRoutes &
  ReportsRoutes;

type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

/** A route that can be opened by its name alone. */
export type ParameterlessRouteName = {
  [Name in RouteName]: undefined extends Routes[Name] ? Name : never;
}[RouteName];

/** A route name with parameters of the matching type. */
export type RouteTarget = { [Name in RouteName]: { name: Name; params: Routes[Name] } }[RouteName];
