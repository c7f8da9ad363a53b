import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {maxBy} from 'es-toolkit';
import {read, utils, type CellObject, type ParsingOptions, type WorkBook, type WorkSheet} from 'xlsx';

import {ImportFileError} from './errors';
import {IMPORT_TYPES} from './fields';
import {countMatchedFields} from './headers';

export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;
/** The header must be among this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const ROW_READ_LIMIT = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT + 1;
const WORKBOOK_FILE_NAME = /\.(xlsx|xlsm|xlsb|xls|ods)$/i;
/** The earliest wins a tie, so the comma, which values hold most often, is last. */
const SEPARATORS = ['\t', ';', '|', ','];
/** `raw` leaves text as it is, so that `00123` and `13,75` reach the value parsers unchanged. */
const PARSING_OPTIONS = {dense: true, raw: true, sheetRows: ROW_READ_LIMIT, cellFormula: false, cellHTML: false};

/** Text, a workbook's numeric cell with the text that its format displays, or its date cell with `YYYY-MM-DD`. */
export type ImportCell = string | {value: number | Date; text: string};

export interface ImportSheet {
  name: string;
  /** True for CSV and TSV, where a stray quote swallows the rows after it. */
  isDelimited: boolean;
  rows: ImportCell[][];
}

export function getCellText(cell: ImportCell | undefined): string {
  return typeof cell === 'object' ? cell.text : (cell ?? '');
}

/** Refuses a file by its size. Call it before loading the bytes. */
export function checkImportFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportFileError('tooLarge', 'The file is larger than 25 MB. Split it and import each part.');
  }
}

export function createRowLimitError(): ImportFileError {
  return new ImportFileError('tooManyRows', 'The file has more than 100,000 rows. Split it and import each part.');
}

function toImportCell(cell: CellObject | undefined): ImportCell {
  if (cell?.t === 'e') {
    return cell.w ?? '#VALUE!';
  }
  if (cell?.v instanceof Date) {
    const text = cell.v.toJSON()?.slice(0, 10);
    return text ? {value: cell.v, text} : '#VALUE!';
  }
  if (typeof cell?.v === 'number') {
    return {value: cell.v, text: (cell.w ?? String(cell.v)).trim()};
  }
  return String(cell?.v ?? '').trim();
}

function readRows(sheet: WorkSheet): ImportCell[][] {
  if (utils.decode_range(sheet['!ref'] ?? 'A1').e.r + 1 >= ROW_READ_LIMIT) {
    throw createRowLimitError();
  }
  const sparseRows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  return Array.from(sparseRows, row => Array.from(row ?? [], toImportCell));
}

/** `content` is delimited text, or the bytes of a workbook. */
function parseWorkbook(content: string | Uint8Array, options: ParsingOptions): WorkBook {
  try {
    return read(content, {...PARSING_OPTIONS, ...options});
  } catch {
    throw new ImportFileError(
      'unreadable',
      'The file cannot be read. It may be damaged or have a password. Save it again as XLSX or CSV UTF-8.',
    );
  }
}

/** Counts the known headers that `separator` yields. The number of rows that it splits breaks ties. */
function scoreSeparator(text: string, separator: string): number {
  const {Sheets} = parseWorkbook(text, {type: 'string', FS: separator, sheetRows: HEADER_SEARCH_ROW_COUNT});
  const rows = Object.values(Sheets).flatMap(readRows).slice(0, HEADER_SEARCH_ROW_COUNT);
  const fieldCounts = rows.flatMap(cells => IMPORT_TYPES.map(type => countMatchedFields(type, cells.map(getCellText))));
  const splitRowCount = rows.filter(cells => cells.length > 1).length;
  return Math.max(0, ...fieldCounts) + splitRowCount / (splitRowCount + 1);
}

/** The library's own guess is the most frequent character, which decimal commas and commas in names outnumber. */
function inferSeparator(text: string): string | undefined {
  return maxBy(SEPARATORS, separator => scoreSeparator(text, separator));
}

function parseDelimitedFile(bytes: Uint8Array, separator: string | undefined): WorkBook {
  const text = legacyHookDecode(bytes);
  return parseWorkbook(text, {type: 'string', FS: separator ?? inferSeparator(text)});
}

/** Reads every sheet of a file. The extension of `name` selects the format; `separator` replaces the inferred one. */
export function readImportFile(file: {name: string; bytes: Uint8Array}, separator?: string): ImportSheet[] {
  checkImportFileSize(file.bytes.length);
  const isDelimited = !WORKBOOK_FILE_NAME.test(file.name);
  const {Sheets} = isDelimited
    ? parseDelimitedFile(file.bytes, separator)
    : parseWorkbook(file.bytes, {type: 'array', cellDates: true});
  return Object.entries(Sheets).map(([name, sheet]) => ({name, isDelimited, rows: readRows(sheet)}));
}
