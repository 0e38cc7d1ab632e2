export type HomeRoutes = {
  Home: undefined;
  Menu: undefined;
};
