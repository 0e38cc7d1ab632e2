export type SettlementsRoutes = Record<never, never>;
