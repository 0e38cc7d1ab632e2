export type CustomersRoutes = {
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerEditor: { customerId?: string } | undefined;
};
