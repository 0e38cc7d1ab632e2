import type { Entry } from './entries';

export interface SettingsEntry extends Entry {
  /** Hides the row unless the user is in a business, or the entry point passed a `Billing`. */
  requires?: 'business' | 'billing';
}

/** A row with a `permission` is hidden from a user who has no business. */
export const SETTINGS_SECTIONS: { title: string; entries: SettingsEntry[] }[] = [
  {
    title: 'Business',
    entries: [
      {
        label: 'Business details',
        icon: 'storefront',
        route: 'BusinessDetails',
        permission: 'business.manage',
      },

      {
        label: 'Verification',
        icon: 'verified-user',
        tone: 'info',
        route: 'Verification',
        permission: 'business.manage',
      },
      {
        label: 'Settlement accounts',
        icon: 'account-balance',
        route: 'SettlementAccounts',
        permission: 'settlement.view',
      },
      {
        label: 'Your role',
        icon: 'badge',
        tone: 'warning',
        route: 'Membership',
        requires: 'business',
      },

      {
        label: 'Approval policy',
        icon: 'rule',
        tone: 'purple',
        route: 'ApprovalPolicy',
        permission: 'business.manage',
      },

      {
        label: 'Invoice reminders',
        icon: 'alarm',
        tone: 'warning',
        route: 'InvoiceReminders',
        permission: 'business.manage',
      },

      { label: 'Fees', icon: 'percent', route: 'Fees', requires: 'business' },
      {
        label: 'Plan',
        icon: 'workspace-premium',
        tone: 'purple',
        route: 'Plan',
        permission: 'business.manage',
        requires: 'billing',
      },
    ],
  },
  {
    title: 'Security',
    entries: [
      { label: 'Password', icon: 'lock', tone: 'info', route: 'ChangePassword' },
      { label: 'PIN', icon: 'dialpad', tone: 'purple', route: 'Pin' },
      { label: 'Biometrics', icon: 'fingerprint', route: 'Biometrics' },
      { label: 'Signed-in devices', icon: 'devices', tone: 'warning', route: 'Devices' },
    ],
  },
  {
    title: 'Notifications',
    entries: [
      { label: 'Email notifications', icon: 'mail', tone: 'info', route: 'EmailPreferences' },
    ],
  },
  {
    title: 'Your data',
    entries: [
      {
        label: 'Delete this business',
        icon: 'domain-disabled',
        tone: 'danger',
        route: 'DeleteBusiness',
        permission: 'business.delete',
      },
      {
        label: 'Delete your account',
        icon: 'person-remove',
        tone: 'danger',
        route: 'DeleteAccount',
      },
    ],
  },
];
