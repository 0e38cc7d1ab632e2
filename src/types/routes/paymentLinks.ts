export type PaymentLinksRoutes = Record<never, never>;
