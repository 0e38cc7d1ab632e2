export type TransactionsRoutes = Record<never, never>;
