export type CustomersRoutes = Record<never, never>;
