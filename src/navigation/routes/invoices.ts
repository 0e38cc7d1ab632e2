import type { InvoicesRoutes } from '../../types/routes/invoices';
import type { RouteTable } from '../RouteTable';

export const invoicesRoutes: RouteTable<InvoicesRoutes> = {};
