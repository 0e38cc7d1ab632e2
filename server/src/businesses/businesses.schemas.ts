import { z } from 'zod';
import {
  countrySchema,
  createLineSchema,
  currencySchema,
  timeZoneSchema,
} from '../common/schemas.js';

export const businessNameSchema = createLineSchema(100, 'Enter your business name.');

export const newBusinessSchema = z.object({
  businessName: businessNameSchema,
  country: countrySchema,
  currency: currencySchema,
  timeZone: timeZoneSchema,
});
export type NewBusiness = z.output<typeof newBusinessSchema>;
