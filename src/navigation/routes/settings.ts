import type { SettingsRoutes } from '../../types/routes/settings';
import type { RouteTable } from '../RouteTable';

export const settingsRoutes: RouteTable<SettingsRoutes> = {
  Settings: {
    load: () => import('../../screens/settings/SettingsScreen'),
    access: 'signedIn',
    path: 'settings',
  },
  Profile: {
    load: () => import('../../screens/settings/ProfileScreen'),
    access: 'signedIn',
    path: 'settings/profile',
  },
  ChangePassword: {
    load: () => import('../../screens/settings/ChangePasswordScreen'),
    access: 'signedIn',
    path: 'settings/password',
  },
  Pin: {
    load: () => import('../../screens/settings/PinScreen'),
    access: 'signedIn',
    path: 'settings/pin',
  },
  ResetPin: { load: () => import('../../screens/settings/ResetPinScreen'), access: 'signedIn' },
  Biometrics: {
    load: () => import('../../screens/settings/BiometricsScreen'),
    access: 'signedIn',
    path: 'settings/biometrics',
  },
  Devices: {
    load: () => import('../../screens/settings/DevicesScreen'),
    access: 'signedIn',
    path: 'settings/devices',
  },
  Notifications: {
    load: () => import('../../screens/notifications/NotificationsScreen'),
    path: 'notifications',
  },
  EmailPreferences: {
    load: () => import('../../screens/notifications/EmailPreferencesScreen'),
    access: 'signedIn',
    path: 'settings/emails',
  },
  Fees: { load: () => import('../../screens/settings/FeesScreen'), path: 'settings/fees' },
  DeleteAccount: {
    load: () => import('../../screens/settings/DeleteAccountScreen'),
    access: 'signedIn',
    path: 'settings/delete-account',
  },
  DeleteBusiness: {
    load: () => import('../../screens/settings/DeleteBusinessScreen'),
    permission: 'business.delete',
    path: 'settings/delete-business',
  },
  Plan: {
    load: () => import('../../screens/settings/PlanScreen'),
    permission: 'business.manage',
    path: 'settings/plan',
  },
};
