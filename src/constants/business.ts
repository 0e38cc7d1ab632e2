import type { Status } from '../components/ui';
import type { BusinessType, LegalField, ProfileStep, Verification } from '../services/api';
import type { Entry } from './entries';

export const BUSINESS_TYPE_LABELS: Record<BusinessType, string> = {
  sole_trader: 'Sole trader',
  partnership: 'Partnership',
  company: 'Limited company',
  non_profit: 'Non-profit',
};

export const LEGAL_FIELD_LABELS: Record<LegalField, string> = {
  legalName: 'Legal name',
  businessType: 'Business type',
  registrationNumber: 'Registration number',
  streetAddress: 'Street address',
  city: 'Town or city',
};

export const VERIFICATION_STATUSES: Record<Verification['state'], Status> = {
  not_submitted: { label: 'Not verified', tone: 'neutral' },
  in_review: { label: 'In review', tone: 'warning' },
  verified: { label: 'Verified', tone: 'brand' },
  rejected: { label: 'Not approved', tone: 'danger' },
};

/** `shortLabel` completes the sentence "Next: …" on Home's banner. */
export const PROFILE_STEPS: Record<ProfileStep['key'], Entry & { shortLabel: string }> = {
  name: {
    label: 'Your name',
    shortLabel: 'your name',
    description: 'So your team knows who did what',
    icon: 'person',
    tone: 'info',
    route: 'Profile',
  },
  business_details: {
    label: 'Business details',
    shortLabel: 'business details',
    description: 'Legal name, type and address',
    icon: 'storefront',
    tone: 'warning',
    route: 'BusinessDetails',
  },
  pin: {
    label: 'PIN',
    shortLabel: 'your PIN',
    description: 'Confirms money going out',
    icon: 'dialpad',
    tone: 'purple',
    route: 'Pin',
  },
  settlement_account: {
    label: 'Settlement account',
    shortLabel: 'settlement account',
    description: 'The bank account we pay you into',
    icon: 'account-balance',
    tone: 'info',
    route: 'SettlementAccounts',
  },
};
