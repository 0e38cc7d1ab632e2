import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';
import { subjectSchema } from '../common/subject.js';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';
import { AUDIT_CATEGORIES } from './audit.tables.js';

export const auditQuerySchema = pageQuerySchema.extend({
  category: z.enum(AUDIT_CATEGORIES).optional(),
  actorId: z.uuid().optional(),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

const auditEntrySchema = z
  .object({
    id: z.uuid(),
    category: z.enum(AUDIT_CATEGORIES),
    action: z.string(),
    summary: z.string(),
    actorName: z.string(),
    /** The member or invited address that the action affected. */
    targetName: z.string().nullable(),
    subject: subjectSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.input<typeof auditEntrySchema>;

export const auditPageSchema = createPageSchema(auditEntrySchema);
