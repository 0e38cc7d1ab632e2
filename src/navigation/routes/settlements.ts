import type { SettlementsRoutes } from '../../types/routes/settlements';
import type { RouteTable } from '../RouteTable';

export const settlementsRoutes: RouteTable<SettlementsRoutes> = {};
