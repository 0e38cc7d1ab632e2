import type { PaymentLinksRoutes } from '../../types/routes/paymentLinks';
import type { RouteTable } from '../RouteTable';

export const paymentLinksRoutes: RouteTable<PaymentLinksRoutes> = {
  PaymentLinks: {
    load: () => import('../../screens/paymentLinks/PaymentLinksScreen'),
    permission: 'payment.view',
    path: 'payment-links',
  },
  PaymentLinkDetail: {
    load: () => import('../../screens/paymentLinks/PaymentLinkDetailScreen'),
    path: 'payment-links/:linkId',
  },
  PaymentLinkEditor: {
    load: () => import('../../screens/paymentLinks/PaymentLinkEditorScreen'),
    permission: 'payment_link.manage',
    path: 'payment-links/new',
  },
  QuickCharge: {
    load: () => import('../../screens/paymentLinks/QuickChargeScreen'),
    permission: 'payment_link.manage',
    path: 'quick-charges/new',
  },
  QuickChargeDetail: {
    load: () => import('../../screens/paymentLinks/QuickChargeDetailScreen'),
    permission: 'payment_link.manage',
    path: 'quick-charges/:chargeId',
  },
};
