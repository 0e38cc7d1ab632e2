import type { CustomersRoutes } from '../../types/routes/customers';
import type { RouteTable } from '../RouteTable';

export const customersRoutes: RouteTable<CustomersRoutes> = {
  Customers: {
    load: () => import('../../screens/customers/CustomersScreen'),
    permission: 'customer.view',
    path: 'customers',
  },
  CustomerImport: {
    load: () => import('../../screens/customers/CustomerImportScreen'),
    permission: 'customer.manage',
    path: 'customers/import',
  },
  CustomerDetail: {
    load: () => import('../../screens/customers/CustomerDetailScreen'),
    permission: 'customer.view',
    path: 'customers/:customerId',
  },
  CustomerEditor: {
    load: () => import('../../screens/customers/CustomerEditorScreen'),
    permission: 'customer.manage',
    path: 'customers/new',
  },
};
