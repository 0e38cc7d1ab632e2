import type { AuthRoutes } from '../../types/routes/auth';
import type { RouteTable } from '../RouteTable';

export const authRoutes: RouteTable<AuthRoutes> = {
  Welcome: { load: () => import('../../screens/auth/WelcomeScreen'), access: 'signedOut' },
  SignUp: {
    load: () => import('../../screens/auth/SignUpScreen'),
    access: 'signedOut',
    path: 'sign-up',
  },
  JoinTeam: {
    load: () => import('../../screens/auth/JoinTeamScreen'),
    access: 'signedOut',
    path: 'join',
  },
  ResetPassword: {
    load: () => import('../../screens/auth/ResetPasswordScreen'),
    access: 'signedOut',
  },
  SignIn: {
    load: () => import('../../screens/auth/SignInScreen'),
    access: 'signedOut',
    path: 'sign-in',
  },
  NoBusiness: { load: () => import('../../screens/auth/NoBusinessScreen'), access: 'noBusiness' },
};
