export type TopUpsRoutes = Record<never, never>;
