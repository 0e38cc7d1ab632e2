export type InvoicesRoutes = Record<never, never>;
