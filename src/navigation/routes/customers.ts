import type { CustomersRoutes } from '../../types/routes/customers';
import type { RouteTable } from '../RouteTable';

export const customersRoutes: RouteTable<CustomersRoutes> = {};
