export type InStoreRoutes = Record<never, never>;
