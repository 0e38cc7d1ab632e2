import type { InStoreRoutes } from '../../types/routes/inStore';
import type { RouteTable } from '../RouteTable';

export const inStoreRoutes: RouteTable<InStoreRoutes> = {};
