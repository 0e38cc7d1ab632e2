export type CustomersRoutes = {
  Customers: undefined;
  CustomerImport: undefined;
  CustomerDetail: { customerId: string };
  CustomerEditor: { customerId?: string } | undefined;
};
