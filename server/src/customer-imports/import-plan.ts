import { setImmediate } from 'node:timers/promises';
import { buildCustomerColumns, type CustomerColumns } from '../customers/customers.service.js';
import type { Executor } from '../database/database.js';
import type { OmittedRow } from './customer-imports.schemas.js';
import { loadDuplicateIndex } from './duplicates.js';
import { readCustomer } from './read-customer.js';
import { readSheet, type Sheet } from './read-sheet.js';

/** Phone validation is slow enough that a whole file in one turn would stall other requests. */
const ROWS_PER_EVENT_LOOP_TURN = 100;
const MAX_HEADING_LENGTH = 40;
const EXPORT_HEADER = 'Name,Email,Phone,Country,Added';

type ValidRow = CustomerColumns & { rowNumber: number };

export interface ParsedFile {
  validRows: ValidRow[];
  rejectedRows: OmittedRow[];
  ignoredHeadings: string[];
  /** Each row of Tillwell's own export is a distinct customer, even where two share an email. */
  isOwnExport: boolean;
}

export interface ImportPlan {
  addedRows: ValidRow[];
  duplicateRows: OmittedRow[];
  rejectedRows: OmittedRow[];
}

function listIgnoredHeadings({ headings, columnIndexes, rows }: Sheet): string[] {
  const usedIndexes = new Set(Object.values(columnIndexes).flat());
  const filledIndexes = new Set<number>();
  for (const { cells } of rows) {
    cells
      .slice(0, headings.length)
      .forEach((cell, index) => cell.trim() && filledIndexes.add(index));
  }
  return headings.flatMap((heading, index) =>
    filledIndexes.has(index) && !usedIndexes.has(index)
      ? heading.trim().slice(0, MAX_HEADING_LENGTH).toWellFormed() || `Column ${index + 1}`
      : [],
  );
}

export async function parseFile(bytes: Buffer, defaultCountry: string): Promise<ParsedFile> {
  const sheet = readSheet(bytes);
  const validRows: ValidRow[] = [];
  const rejectedRows: OmittedRow[] = [];
  for (const [index, { rowNumber, cells }] of sheet.rows.entries()) {
    const reading = readCustomer(sheet, cells, defaultCountry);
    if ('customer' in reading) {
      validRows.push({ rowNumber, ...buildCustomerColumns(reading.customer) });
    } else {
      rejectedRows.push({ rowNumber, ...reading });
    }
    if (index % ROWS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  return {
    validRows,
    rejectedRows,
    ignoredHeadings: listIgnoredHeadings(sheet),
    isOwnExport: sheet.headings.join() === EXPORT_HEADER,
  };
}

export async function planImport(
  executor: Executor,
  businessId: string,
  { validRows, rejectedRows, isOwnExport }: ParsedFile,
): Promise<ImportPlan> {
  const duplicates = await loadDuplicateIndex(executor, businessId, validRows);
  const plan: ImportPlan = { addedRows: [], duplicateRows: [], rejectedRows };
  for (const row of validRows) {
    const reason = duplicates.findDuplicateReason(row);
    if (reason) {
      plan.duplicateRows.push({ rowNumber: row.rowNumber, name: row.name, reason });
      continue;
    }
    plan.addedRows.push(row);
    if (!isOwnExport) {
      duplicates.addContact(row, `row ${row.rowNumber}`);
    }
  }
  return plan;
}
