import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify';
import { CURRENCIES, type CurrencyCode } from '../common/currencies.js';
import { formatDecimal } from '../portable/money-text.js';

/** Options for one csv-stringify field. Without them, `-150.00` would be escaped as a formula. */
type AmountCell = { value: string; escape_formulas: false };

/** Each column's heading, with the function that fills its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | AmountCell | null | undefined>;

export function createAmountCell(amountMinor: number, currency: CurrencyCode): AmountCell {
  return {
    value: formatDecimal(amountMinor, CURRENCIES[currency].decimalPlaces),
    escape_formulas: false,
  };
}

/** Streams `rows` as fast as the client reads them. The byte order mark makes Excel read UTF-8. */
export function createCsvFile<Row>(
  fileName: string,
  columns: CsvColumns<Row>,
  rows: AsyncIterable<Row>,
): StreamableFile {
  const cellGetters = Object.values(columns);
  const records = Readable.from(rows).map((row: Row) => cellGetters.map((getCell) => getCell(row)));
  const stringifier = stringify({
    bom: true,
    header: true,
    columns: Object.keys(columns),
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    cast: { object: (cell) => cell as AmountCell },
  });
  return new StreamableFile(records.compose(stringifier), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}
