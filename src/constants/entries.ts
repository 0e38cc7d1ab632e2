import type { Permission } from '../services/api';
import type { Tone } from '../theme';
import type { IconName } from '../types/icons';
import type { ParameterlessRouteName } from '../types/routes';

/** A control that opens a route. It is hidden from a member who lacks `permission`. */
export interface Entry {
  label: string;
  icon: IconName;
  route: ParameterlessRouteName;
  /** Any one permission of a list suffices. */
  permission?: Permission | Permission[];
  tone?: Tone;
  description?: string;
}

export const BOTTOM_BAR_ENTRIES: (Entry & { isRaised?: boolean })[] = [
  { label: 'Home', icon: 'home', route: 'Home' },
  { label: 'Transactions', icon: 'swap-vert', route: 'Transactions', permission: 'payment.view' },

  { label: 'Scan', icon: 'qr-code-scanner', route: 'Scan', isRaised: true },

  { label: 'Invoices', icon: 'receipt-long', route: 'Invoices', permission: 'invoice.view' },

  { label: 'Menu', icon: 'menu', route: 'Menu' },
];

/** Home's tiles after the featured "Request payment". */
export const QUICK_ACTION_ENTRIES: Entry[] = [
  {
    label: 'Transfer',
    icon: 'send',
    tone: 'info',
    route: 'Transfer',
    permission: 'transfer.create',
  },

  {
    label: 'Tap to Pay',
    icon: 'contactless',
    tone: 'purple',
    route: 'TapToPay',
    permission: 'tap.accept',
  },

  {
    label: 'Airtime & data',
    icon: 'signal-cellular-alt',
    tone: 'warning',
    route: 'TopUp',
    permission: 'top_up.create',
  },
];

export const REQUEST_PAYMENT_ENTRIES: Entry[] = [
  {
    label: 'Invoice',
    description: 'Bill a customer for items or work',
    icon: 'receipt-long',
    tone: 'brand',
    route: 'InvoiceEditor',
    permission: 'invoice.manage',
  },

  {
    label: 'Payment link',
    description: 'One link that many people can pay',
    icon: 'link',
    tone: 'info',
    route: 'PaymentLinkEditor',
    permission: 'payment_link.manage',
  },

  {
    label: 'Quick charge',
    description: 'Show a QR code for an amount',
    icon: 'qr-code-2',
    tone: 'purple',
    route: 'QuickCharge',
    permission: 'payment_link.manage',
  },
];

export const MENU_SECTIONS: { title: string; entries: Entry[] }[] = [
  {
    title: 'Get paid',
    entries: [
      {
        label: 'Customers',
        icon: 'people',
        tone: 'brand',
        route: 'Customers',
        permission: 'customer.view',
      },

      {
        label: 'Payment links',
        icon: 'link',
        tone: 'info',
        route: 'PaymentLinks',
        permission: 'payment.view',
      },

      {
        label: 'Repeat invoices',
        icon: 'autorenew',
        tone: 'purple',
        route: 'RepeatInvoices',
        permission: 'invoice.view',
      },
    ],
  },
  {
    title: 'Send',
    entries: [
      {
        label: 'Scheduled',
        icon: 'event',
        tone: 'info',
        route: 'Schedules',
        permission: ['transfer.create', 'transfer.approve'],
      },

      {
        label: 'Recipients',
        icon: 'contacts',
        tone: 'brand',
        route: 'Recipients',
        permission: 'transfer.create',
      },

      {
        label: 'Airtime & data',
        icon: 'signal-cellular-alt',
        tone: 'warning',
        route: 'TopUps',
        permission: 'top_up.create',
      },
    ],
  },
  {
    title: 'In store',
    entries: [
      {
        label: 'Tap to Pay',
        icon: 'contactless',
        tone: 'purple',
        route: 'TapToPay',
        permission: 'tap.accept',
      },

      {
        label: 'Terminals',
        icon: 'point-of-sale',
        tone: 'brand',
        route: 'Terminals',
        permission: 'location.view',
      },

      {
        label: 'Locations',
        icon: 'storefront',
        tone: 'warning',
        route: 'Locations',
        permission: 'location.view',
      },
    ],
  },
  {
    title: 'Business',
    entries: [
      {
        label: 'Balances',
        icon: 'account-balance-wallet',
        tone: 'purple',
        route: 'Balances',
        permission: 'balance.view',
      },

      {
        label: 'Settlements',
        icon: 'account-balance',
        tone: 'warning',
        route: 'Settlements',
        permission: 'settlement.view',
      },

      {
        label: 'Reports',
        icon: 'bar-chart',
        tone: 'brand',
        route: 'Reports',
        permission: 'report.view',
      },

      { label: 'Team', icon: 'badge', tone: 'info', route: 'Team', permission: 'team.manage' },
      { label: 'Roles', icon: 'tune', tone: 'purple', route: 'Roles', permission: 'role.manage' },
      {
        label: 'Activity log',
        icon: 'history',
        tone: 'warning',
        route: 'AuditLog',
        permission: 'audit.view',
      },
    ],
  },
];

/**
 * True for a top screen: one that shows the bottom bar and has no back button. The same route with
 * parameters, such as a filter, is an ordinary pushed screen.
 */
export function isBottomBarRoute({ name, params }: { name: string; params?: object }): boolean {
  return (
    params === undefined &&
    BOTTOM_BAR_ENTRIES.some((entry) => entry.route === name && !entry.isRaised)
  );
}
