import type { Routes } from '../../types/routes';
import type { RouteTable } from '../RouteTable';
import { authRoutes } from './auth';
import { homeRoutes } from './home';
import { settingsRoutes } from './settings';
import { teamRoutes } from './team';
import { customersRoutes } from './customers';
import { invoicesRoutes } from './invoices';
import { paymentLinksRoutes } from './paymentLinks';
import { transactionsRoutes } from './transactions';
import { settlementsRoutes } from './settlements';
import { transfersRoutes } from './transfers';
import { topUpsRoutes } from './topUps';
import { inStoreRoutes } from './inStore';
import { reportsRoutes } from './reports';

export const routes: RouteTable<Routes> = {
  ...authRoutes,
  ...homeRoutes,
  ...settingsRoutes,
  ...teamRoutes,
  ...customersRoutes,
  ...invoicesRoutes,
  ...paymentLinksRoutes,
  ...transactionsRoutes,
  ...settlementsRoutes,
  ...transfersRoutes,
  ...topUpsRoutes,
  ...inStoreRoutes,
  ...reportsRoutes,
};
