import { CsvError, parse, type Options } from 'csv-parse/sync';
import { Problem } from '../common/problem.js';
import { FILE_TOO_LARGE_MESSAGE, IMPORT_LIMITS } from '../portable/import-limits.js';
import { hasNameColumn, matchHeadings, type ColumnIndexes } from './headings.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32_768;
const HEADER_SEARCH_ROW_COUNT = 30;
/** Bounds the parsing of rows that hold only delimiters, which do not count as customers. */
const MAX_RECORD_COUNT = 5 * IMPORT_LIMITS.rowCount;

const SAVE_ADVICE =
  'In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV.';

const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
};

interface SheetRow {
  /** As a spreadsheet numbers it: empty rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
}

interface Header {
  delimiter: string;
  /** The header's position among the records, which exclude empty lines. */
  recordIndex: number;
  headings: string[];
  columnIndexes: ColumnIndexes;
}

export interface Sheet extends Header {
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

function createFileProblem(code: string, message: string): Problem {
  return Problem.invalidField('contentBase64', message, code);
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileProblem('file_not_utf8', `This isn’t a CSV file in UTF-8. ${SAVE_ADVICE}`);
  }
}

function countFields({ columnIndexes }: Header): number {
  return Object.values(columnIndexes).filter((indexes) => indexes.length > 0).length;
}

/** Returns the delimiter and the early row that together name the most fields. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...PARSE_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    }).map((headings, recordIndex) => ({
      delimiter,
      recordIndex,
      headings,
      columnIndexes: matchHeadings(headings),
    })),
  );
  const [header] = candidates.sort((first, second) => countFields(second) - countFields(first));
  if (!header || !hasNameColumn(header.columnIndexes)) {
    throw createFileProblem(
      'name_column_missing',
      'We couldn’t find a Name column. Put the headings Name, Email, Phone and Country in the first row.',
    );
  }
  return header;
}

function parseRows(text: string, { delimiter, recordIndex }: Header): SheetRow[] {
  const rows: SheetRow[] = [];
  try {
    parse(text, {
      ...PARSE_OPTIONS,
      delimiter,
      on_record: (cells, { records, empty_lines }) => {
        if (records > recordIndex + 1 && cells.some((cell) => cell.trim())) {
          rows.push({ rowNumber: records + empty_lines, cells });
        }
        if (rows.length > IMPORT_LIMITS.rowCount || records > MAX_RECORD_COUNT) {
          throw createFileProblem(
            'too_many_rows',
            `This file has more than ${IMPORT_LIMITS.rowCount.toLocaleString('en')} rows. Delete any empty rows, or split it and import each part.`,
          );
        }
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    throw createFileProblem(
      'malformed_csv',
      `Row ${rowNumber} has a quotation mark (") that isn’t closed. Remove it and choose the file again.`,
    );
  }
  return rows;
}

/** Throws a 422 problem that names the cause if `bytes` is not a table of customers. */
export function readSheet(bytes: Buffer): Sheet {
  if (bytes.length > IMPORT_LIMITS.sizeBytes) {
    throw createFileProblem('file_too_large', FILE_TOO_LARGE_MESSAGE);
  }
  const text = decodeText(bytes);
  if (text.includes('\0')) {
    throw createFileProblem('file_not_text', `This isn’t a plain CSV file. ${SAVE_ADVICE}`);
  }
  if (!text.trim()) {
    throw createFileProblem('file_empty', 'This file is empty.');
  }
  const header = findHeader(text);
  const rows = parseRows(text, header);
  if (rows.length === 0) {
    throw createFileProblem('file_empty', 'This file has headings but no customers below them.');
  }
  return { ...header, rows };
}
