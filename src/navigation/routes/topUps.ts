import type { TopUpsRoutes } from '../../types/routes/topUps';
import type { RouteTable } from '../RouteTable';

export const topUpsRoutes: RouteTable<TopUpsRoutes> = {};
