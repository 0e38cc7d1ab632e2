import type { NotificationCategory } from '../services/api';
import type { Tone } from '../theme';
import type { IconName } from '../types/icons';

interface CategoryDetails {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const NOTIFICATION_CATEGORIES: Record<NotificationCategory, CategoryDetails> = {
  payments: {
    label: 'Payments',
    description: 'Money in, and refunds',
    icon: 'south-west',
    tone: 'brand',
  },
  settlements: {
    label: 'Settlements',
    description: 'Payouts to your bank',
    icon: 'account-balance',
    tone: 'warning',
  },
  transfers: {
    label: 'Transfers',
    description: 'Transfers, schedules and airtime',
    icon: 'send',
    tone: 'info',
  },
  approvals: {
    label: 'Approvals',
    description: 'Requests and their answers',
    icon: 'fact-check',
    tone: 'purple',
  },
  business: {
    label: 'Business',
    description: 'Team, verification and terminals',
    icon: 'storefront',
    tone: 'brand',
  },
  security: {
    label: 'Security',
    description: 'Always on: sign-ins, password, PIN and bank account changes',
    icon: 'shield',
    tone: 'danger',
  },
};
