export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  JoinTeam: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  NoBusiness: undefined;
};
