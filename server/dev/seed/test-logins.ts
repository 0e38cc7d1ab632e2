import type { BuiltInRoleKey } from '../../src/access/built-in-roles.js';

export const TEST_PASSWORD = 'tillwell-dev';
export const TEST_PIN = '2580';

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

/** The team of Okafor Textiles. */
export const TEAM_LOGINS: Record<BuiltInRoleKey, TestLogin> = {
  owner: { email: 'owner@okafor.example', displayName: 'Amara Okafor', description: 'Owner' },
  admin: { email: 'admin@okafor.example', displayName: 'Chidi Eze', description: 'Admin' },
  finance: {
    email: 'finance@okafor.example',
    displayName: 'Ọláyínká Ṣóbọ̀wálé',
    description: 'Finance, in both businesses',
  },
  sales: { email: 'sales@okafor.example', displayName: 'Halima Musa', description: 'Sales' },
  viewer: { email: 'viewer@okafor.example', displayName: 'Kwabena Ɔpɔku', description: 'Viewer' },
};

export const PARTNER_LOGIN: TestLogin = {
  email: 'tunde@studio.example',
  displayName: 'Tunde Bakare',
  description: 'Owner of Tunde Studio (@tunde-studio)',
};
