import type { Permission, PermissionInfo } from '../services/api';
import { togglePermission } from './permissions';

function createEntry(permission: Permission, requires: Permission[] = []): PermissionInfo {
  return {
    permission,
    requires,
    group: 'Group',
    label: permission,
    isAlwaysGranted: false,
    isOwnerOnly: false,
  };
}

const VIEW_CUSTOMERS = createEntry('customer.view');
const VIEW_INVOICES = createEntry('invoice.view', ['customer.view']);
const MANAGE_INVOICES = createEntry('invoice.manage', ['invoice.view', 'customer.view']);
const CATALOGUE = [VIEW_CUSTOMERS, VIEW_INVOICES, MANAGE_INVOICES, createEntry('tap.accept')];
const ALL_PERMISSIONS = CATALOGUE.map(({ permission }) => permission);

test('granting a permission grants its prerequisites', () => {
  expect(togglePermission(CATALOGUE, [], MANAGE_INVOICES)).toEqual([
    'customer.view',
    'invoice.view',
    'invoice.manage',
  ]);
});

test('withdrawing a prerequisite withdraws only what requires it', () => {
  expect(togglePermission(CATALOGUE, ALL_PERMISSIONS, VIEW_CUSTOMERS)).toEqual(['tap.accept']);
});

test('withdrawing a permission keeps its prerequisites', () => {
  expect(togglePermission(CATALOGUE, ALL_PERMISSIONS, MANAGE_INVOICES)).toEqual([
    'customer.view',
    'invoice.view',
    'tap.accept',
  ]);
});
