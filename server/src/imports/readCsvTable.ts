import { CsvError, type Info, parse } from 'csv-parse/sync';

import { createFieldError } from '../http/HttpError';

/** `headers` lists the accepted spellings; the first is the one that error messages name. */
export type CsvColumn = { headers: [string, ...string[]]; isRequired: boolean };

/** `rowNumber` counts from 1, as a spreadsheet does. An absent optional column reads as ''. */
export type CsvRow<Key extends string> = { rowNumber: number; cells: Record<Key, string> };

type CsvRecord = { record: string[]; info: Info };

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function findColumnIndexes(record: string[], column: CsvColumn): number[] {
  const headers = column.headers.map(normalizeHeader);
  return record.flatMap((cell, index) => (headers.includes(normalizeHeader(cell)) ? [index] : []));
}

function parseRecords(text: string, delimiter: string, isHeaderSearch: boolean): CsvRecord[] {
  try {
    return parse(text, {
      delimiter,
      bom: true,
      info: true,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      ...(isHeaderSearch && { to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true }),
    }) as unknown as CsvRecord[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createFieldError(
      'text',
      `Row ${Number(error.records) + 1} has an unmatched quotation mark`,
    );
  }
}

/**
 * Reads the rows below the header of a CSV file, whatever its delimiter, title rows, empty rows,
 * column order and header case. A fault is thrown as a field error on `text`.
 */
export function readCsvTable<Key extends string>(
  text: string,
  columns: Record<Key, CsvColumn>,
  maxRowCount: number,
): CsvRow<Key>[] {
  if (/[\0\uFFFD]/.test(text)) {
    throw createFieldError('text', 'This file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  const columnEntries = Object.entries<CsvColumn>(columns);
  const requiredColumns = Object.values<CsvColumn>(columns).filter((column) => column.isRequired);
  function isHeader({ record }: CsvRecord): boolean {
    return requiredColumns.every((column) => findColumnIndexes(record, column).length > 0);
  }

  const delimiter = DELIMITERS.find((candidate) =>
    parseRecords(text, candidate, true).some(isHeader),
  );
  const records = delimiter === undefined ? [] : parseRecords(text, delimiter, false);
  const header = records.find(isHeader);
  if (header === undefined) {
    const headerNames = requiredColumns.map((column) => column.headers[0]).join(', ');
    throw createFieldError('text', `No header row was found with the columns: ${headerNames}`);
  }

  const columnIndexes = columnEntries.map(([key, column]) => {
    const [index = -1, duplicateIndex] = findColumnIndexes(header.record, column);
    if (duplicateIndex !== undefined) {
      throw createFieldError(
        'text',
        `Row ${header.info.records} has two columns for ${column.headers[0]}`,
      );
    }
    return { key, index };
  });

  const dataRecords = records
    .slice(header.info.records)
    .filter(({ record }) => record.some((cell) => cell.trim() !== ''));
  if (dataRecords.length > maxRowCount) {
    throw createFieldError('text', `A file can have at most ${maxRowCount} rows`);
  }

  return dataRecords.map(({ record, info }) => {
    if (record.slice(header.record.length).some((cell) => cell !== '')) {
      throw createFieldError('text', `Row ${info.records} has more cells than the header row`);
    }
    const cells = columnIndexes.map(({ key, index }) => [key, record[index]?.trim() ?? '']);
    return { rowNumber: info.records, cells: Object.fromEntries(cells) };
  });
}
