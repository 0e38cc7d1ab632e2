import type { SettingsRoutes } from '../../types/routes/settings';
import type { RouteTable } from '../RouteTable';

export const settingsRoutes: RouteTable<SettingsRoutes> = {};
