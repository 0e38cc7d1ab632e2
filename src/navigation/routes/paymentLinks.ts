import type { PaymentLinksRoutes } from '../../types/routes/paymentLinks';
import type { RouteTable } from '../RouteTable';

export const paymentLinksRoutes: RouteTable<PaymentLinksRoutes> = {};
