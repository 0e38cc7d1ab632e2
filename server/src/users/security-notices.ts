import type { Mail } from '../mail/mail.service.js';

const RECOVERY_ADVICE =
  'If it wasn’t you, open Tillwell and choose Sign in, then Forgot password. Resetting your password signs out every other device.';

const NOTICES = {
  signed_in: {
    subject: 'New sign-in to your Tillwell account',
    description: 'A device has just signed in to your account.',
  },
  password_changed: {
    subject: 'Your Tillwell password was changed',
    description: 'Your password has been changed, and your other devices have been signed out.',
  },
  pin_set: {
    subject: 'Your Tillwell PIN was set',
    description: 'Your account now has a PIN, which confirms transfers and other payments out.',
  },
  pin_changed: {
    subject: 'Your Tillwell PIN was changed',
    description: 'Your PIN has been changed. The old one no longer works.',
  },
  pin_locked: {
    subject: 'Your Tillwell PIN is locked',
    description: 'A wrong PIN was entered too many times, so your PIN is locked for a while.',
  },
};

type SecurityEvent = keyof typeof NOTICES;

/** Builds an email that is sent whatever the user's email preferences are. */
export function createSecurityNotice(to: string, event: SecurityEvent, rows?: Mail['rows']): Mail {
  const { subject, description } = NOTICES[event];
  return {
    to,
    subject,
    heading: subject,
    paragraphs: [`${description} If that was you, there’s nothing to do.`, RECOVERY_ADVICE],
    rows,
    footnote: 'We always send security emails. They can’t be turned off.',
  };
}
