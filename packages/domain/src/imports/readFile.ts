import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {read, utils, type CellObject, type WorkBook, type WorkSheet} from 'xlsx';

import {ImportFileError} from './errors';

export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;
/** The header must be among this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const ROW_READ_LIMIT = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT + 1;
const WORKBOOK_FILE_NAME = /\.(xlsx|xlsm|xlsb|xls|ods)$/i;

/** Text, or a workbook's numeric cell with the text that its format displays. */
export type ImportCell = string | {value: number; text: string};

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
    return cell.v.toJSON()?.slice(0, 10) ?? '#VALUE!';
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

function parseWorkbook(bytes: Uint8Array, isDelimited: boolean, separator?: string): WorkBook {
  // `raw` leaves text as it is, so that `00123` and `13,75` reach the value parsers unchanged.
  const options = {dense: true, raw: true, sheetRows: ROW_READ_LIMIT, cellFormula: false, cellHTML: false};
  try {
    return isDelimited
      ? read(legacyHookDecode(bytes), {...options, type: 'string', FS: separator})
      : read(bytes, {...options, type: 'array', cellDates: true});
  } catch {
    throw new ImportFileError(
      'unreadable',
      'The file cannot be read. It may be damaged or have a password. Save it again as XLSX or CSV UTF-8.',
    );
  }
}

/** Reads every sheet of a file. The extension of `name` selects the format; `separator` overrides the library's guess. */
export function readImportFile(file: {name: string; bytes: Uint8Array}, separator?: string): ImportSheet[] {
  checkImportFileSize(file.bytes.length);
  const isDelimited = !WORKBOOK_FILE_NAME.test(file.name);
  const {Sheets} = parseWorkbook(file.bytes, isDelimited, separator);
  return Object.entries(Sheets).map(([name, sheet]) => ({name, isDelimited, rows: readRows(sheet)}));
}
