import { parse } from 'csv-parse/sync';
import type { TestMember } from './accounts.js';

/** Downloads `/exports/<path>` and returns its rows, keyed by column heading. */
export async function downloadCsv(member: TestMember, path: string, query = {}) {
  const { text } = await member.api.get(`/exports/${path}`, query).expect(200);
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}

/** Sums a column of two-decimal amounts, in minor units. Blank cells count as zero. */
export function sumCsvColumn(rows: Record<string, string>[], heading: string) {
  return rows.reduce((sum, row) => sum + Number(row[heading]!.replace('.', '')), 0);
}
