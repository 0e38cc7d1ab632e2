import type { Mail } from '../mail/mail.service.js';

const RETENTION_NOTE =
  'The law requires us to keep the records of payments, invoices and transfers. They no longer say who on the team made them.';

export function createRequestReceivedMail(to: string): Mail {
  const heading = 'We’ve received your deletion request';
  return {
    to,
    subject: heading,
    heading,
    paragraphs: [
      'Your Tillwell account is closed, and you’ve been signed out everywhere. We’ll write once more when your details have been erased.',
    ],
  };
}

export function createUserDeletedMail(to: string): Mail {
  const heading = 'Your Tillwell account has been deleted';
  return {
    to,
    subject: heading,
    heading,
    paragraphs: [
      'We’ve erased your name, email address, phone number, password and PIN.',
      RETENTION_NOTE,
    ],
    footnote: 'This is our last email. You can sign up with this address again at any time.',
  };
}

export function createBusinessDeletedMail(to: string, businessName: string): Mail {
  const heading = `${businessName} has been deleted`;
  return {
    to,
    subject: heading,
    heading,
    paragraphs: [
      'An owner deleted this business from Tillwell. Its invoices and payment links can no longer be paid, and its scheduled transfers have ended.',
      'Your own account and any other businesses are unchanged.',
    ],
  };
}
