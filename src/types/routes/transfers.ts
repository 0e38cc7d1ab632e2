export type TransfersRoutes = Record<never, never>;
