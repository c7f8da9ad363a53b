import {maxBy} from 'es-toolkit';

import {ImportFileError} from './errors';
import type {ImportType} from './fields';
import {countMatchedFields, MAX_HEADER_LENGTH} from './headers';
import {
  createRowLimitError,
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_ROWS,
  type ImportCell,
  type ImportSheet,
} from './readFile';
import {hasUnreadableText} from './values';

export interface ImportRow {
  /** The row's number in a spreadsheet program, from 1. */
  rowNumber: number;
  cells: ImportCell[];
}

export interface ImportTable {
  type: ImportType;
  sheetName: string;
  headers: string[];
  /** The rows under the header that are not empty. */
  rows: ImportRow[];
}

function listHeaders(cells: readonly ImportCell[]): string[] {
  const headers = cells.map(cell => getCellText(cell).slice(0, MAX_HEADER_LENGTH));
  while (headers[headers.length - 1] === '') {
    headers.pop();
  }
  return headers;
}

/** Counts known headers. The number of filled cells breaks ties, so that unknown headers still beat a title. */
function scoreHeaderRow(type: ImportType, cells: readonly ImportCell[]): number {
  const headers = listHeaders(cells).filter(Boolean);
  return countMatchedFields(type, headers) + headers.length / (headers.length + 1);
}

/** The parser returns everything after a quote that is never closed as one cell. */
function isUnclosedQuote(cell: ImportCell): boolean {
  const text = getCellText(cell);
  return text.startsWith('"') && /[\r\n]/.test(text) && text.split('"').length % 2 === 0;
}

/** Returns the table under the likeliest header row of `sheets`. Pass a single sheet to choose it. */
export function findImportTable(type: ImportType, sheets: readonly ImportSheet[]): ImportTable {
  const candidates = sheets.flatMap(sheet =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, rowIndex) => ({sheet, cells, rowIndex})),
  );
  const header = maxBy(candidates, ({cells}) => scoreHeaderRow(type, cells));
  if (!header) {
    throw new ImportFileError('empty', 'The file is empty.');
  }
  const {sheet, rowIndex} = header;
  const headers = listHeaders(header.cells);
  if (headers.some(hasUnreadableText)) {
    throw new ImportFileError(
      'unreadable',
      'The file has an unknown text encoding. Save it again as CSV UTF-8 or XLSX.',
    );
  }
  if (sheet.isDelimited && sheet.rows[sheet.rows.length - 1]?.some(isUnclosedQuote)) {
    const message = `Row ${sheet.rows.length} opens a quotation mark that is never closed. Close or remove it.`;
    throw new ImportFileError('unclosedQuote', message);
  }
  const rows = sheet.rows
    .map((cells, index) => ({rowNumber: index + 1, cells}))
    .filter(({cells}, index) => index > rowIndex && cells.some(cell => cell !== ''));
  if (rows.length === 0) {
    throw new ImportFileError('empty', 'The file has no rows under its header.');
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    throw createRowLimitError();
  }
  return {type, sheetName: sheet.name, headers, rows};
}
