export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  NoBusiness: undefined;
};
