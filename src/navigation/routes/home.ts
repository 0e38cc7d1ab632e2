import type { HomeRoutes } from '../../types/routes/home';
import type { RouteTable } from '../RouteTable';

export const homeRoutes: RouteTable<HomeRoutes> = {
  Home: { load: () => import('../../screens/home/HomeScreen'), path: '' },
  Menu: { load: () => import('../../screens/home/MenuScreen'), path: 'menu' },
};
