import { z } from 'zod';
import {
  allowBlank,
  countrySchema,
  createLineSchema,
  emailSchema,
  searchSchema,
  timestampSchema,
} from '../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';

export const MAX_NAME_LENGTH = 100;

export const customerInputSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH, 'Enter the customer’s name.'),
  email: allowBlank(emailSchema),
  phone: allowBlank(z.string().max(40)),
  country: countrySchema,
});
export type CustomerInput = z.output<typeof customerInputSchema>;

/** A client-generated `id` makes a repeated request return the first customer. */
export const newCustomerSchema = customerInputSchema.extend({ id: z.uuid().optional() });
export type NewCustomer = z.output<typeof newCustomerSchema>;

export const customerQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type CustomerQuery = z.output<typeof customerQuerySchema>;

export const customerSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    country: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Customer' });
export type Customer = z.input<typeof customerSchema>;

export const customerPageSchema = createPageSchema(customerSchema);
