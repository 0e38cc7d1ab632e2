import type { TeamRoutes } from '../../types/routes/team';
import type { RouteTable } from '../RouteTable';

export const teamRoutes: RouteTable<TeamRoutes> = {};
