import { z } from 'zod';

export const importFileSchema = z.object({ contentBase64: z.base64('Choose a CSV file.') });
export type ImportFile = z.output<typeof importFileSchema>;

/** The client-generated `id` makes a repeated request return the first result. */
export const importConfirmationSchema = importFileSchema.extend({ id: z.uuid() });
export type ImportConfirmation = z.output<typeof importConfirmationSchema>;

export const importResultSchema = z
  .object({ addedCount: z.int(), duplicateCount: z.int(), rejectedCount: z.int() })
  .meta({ id: 'CustomerImportResult' });
export type ImportResult = z.input<typeof importResultSchema>;

const addedRowSchema = z.object({
  rowNumber: z.int(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  country: z.string(),
});

const omittedRowSchema = z.object({ rowNumber: z.int(), name: z.string(), reason: z.string() });
export type OmittedRow = z.input<typeof omittedRowSchema>;

/** The counts cover the whole file. Each list of rows holds its first 500. */
export const importPreviewSchema = importResultSchema
  .extend({
    addedRows: z.array(addedRowSchema),
    duplicateRows: z.array(omittedRowSchema),
    rejectedRows: z.array(omittedRowSchema),
    /** Columns that hold data which is not imported. */
    ignoredHeadings: z.array(z.string()),
  })
  .meta({ id: 'CustomerImportPreview' });
export type ImportPreview = z.input<typeof importPreviewSchema>;
