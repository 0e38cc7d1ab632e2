import { z } from 'zod';

export const PERMISSIONS = [
  'payment.view',
  'invoice.view',
  'customer.view',
  'location.view',
  'transaction.view',
  'report.view',
  'balance.view',
  'settlement.view',
  'transfer.create',
  'transfer.approve',
  'deposit.create',
  'top_up.create',
  'refund.create',
  'customer.manage',
  'invoice.manage',
  'payment_link.manage',
  'tap.accept',
  'settlement.manage',
  'location.manage',
  'terminal.request',
  'team.manage',
  'role.manage',
  'business.manage',
  'audit.view',
  'business.delete',
  'owner.manage',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const OWNER_ONLY_PERMISSIONS: readonly Permission[] = ['business.delete', 'owner.manage'];

export const permissionSchema = z.enum(PERMISSIONS).meta({ id: 'Permission' });
