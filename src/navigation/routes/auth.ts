import type { AuthRoutes } from '../../types/routes/auth';
import type { RouteTable } from '../RouteTable';

export const authRoutes: RouteTable<AuthRoutes> = {
  Welcome: { load: () => import('../../screens/auth/WelcomeScreen'), access: 'signedOut' },
  SignIn: {
    load: () => import('../../screens/auth/SignInScreen'),
    access: 'signedOut',
    path: 'sign-in',
  },
  NoBusiness: { load: () => import('../../screens/auth/NoBusinessScreen'), access: 'noBusiness' },
};
