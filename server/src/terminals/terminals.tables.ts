import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { locations } from '../locations/locations.tables.js';

export const TERMINAL_STATUSES = [
  'requested',
  'approved',
  'shipped',
  'active',
  'rejected',
] as const;

export const REQUEST_STATUSES = ['requested', 'approved', 'shipped', 'rejected'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** The unit of an operator's decision. Its terminals share its status until each is activated. */
export const terminalRequests = pgTable(
  'terminal_requests',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    quantity: integer().notNull(),
    deliveryAddress: text().notNull(),
    rejectionReason: text(),
    requestedAt: column.instant().notNull(),
    approvedAt: column.instant(),
    rejectedAt: column.instant(),
    shippedAt: column.instant(),
  },
  (table) => [index().on(table.status, table.requestedAt), index().on(table.businessId)],
);

export const terminals = pgTable(
  'terminals',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    requestId: uuid()
      .notNull()
      .references(() => terminalRequests.id),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    status: text({ enum: TERMINAL_STATUSES }).notNull(),
    /** Null until the terminal is shipped. */
    serial: text(),
    /** `serial` without separators, which is how typed and reported serials are compared. */
    serialKey: text().unique(),
    activatedAt: column.instant(),
  },
  (table) => [
    index().on(table.businessId),
    index().on(table.requestId),
    index().on(table.locationId),
  ],
);

export type TerminalRequestRow = typeof terminalRequests.$inferSelect;
