import { z } from 'zod';
import { searchSchema } from '../common/schemas.js';

export const customerExportQuerySchema = z.object({ search: searchSchema });
export type CustomerExportQuery = z.output<typeof customerExportQuerySchema>;
