import {dateSchema} from '../schemas';
import {CellError} from './errors';
import {getCellText, type ImportCell} from './readFile';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#+)$/;
/** Spreadsheets replace the digits of a number after the 15th with zeros. */
const MAX_EXACT_CODE = 1e15;
const TRUE_WORDS = ['yes', 'y', 'true', '1', 'x', 'active'];
const FALSE_WORDS = ['no', 'n', 'false', '0', 'inactive', 'archived', 'draft'];
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

export type DateOrder = 'dayFirst' | 'monthFirst';

/** True when `text` holds the replacement character, which a decoder writes for bytes in another encoding, or NUL. */
export function hasUnreadableText(text: string): boolean {
  return text.includes('\ufffd') || text.includes('\0');
}

/** Throws for a cell that no field can use. */
export function checkCell(cell: ImportCell): void {
  const text = getCellText(cell);
  if (hasUnreadableText(text)) {
    throw new CellError('unreadableText', 'has unreadable characters. Save the file as CSV UTF-8 or XLSX.');
  }
  if (FORMULA_ERROR.test(text)) {
    throw new CellError('formulaError', 'is a spreadsheet error, not a value.');
  }
}

/**
 * Removes the `="…"` and `'` with which exports keep a spreadsheet from converting a value.
 * Throws for a date cell, which is what a spreadsheet makes of text such as `3-15`.
 */
export function parseTextCell(cell: ImportCell): string {
  if (typeof cell === 'object' && cell.value instanceof Date) {
    throw new CellError(
      'unexpectedDate',
      'is stored as a date, so a spreadsheet may have changed what was typed. Format the column as Text and enter it again.',
    );
  }
  return getCellText(cell)
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@]|\d+$)/, '')
    .replace(/\r\n?/g, '\n');
}

export function rejectScientificNotation(text: string): void {
  if (SCIENTIFIC_NOTATION.test(text)) {
    throw new CellError(
      'scientificNotation',
      'is in scientific notation, so a spreadsheet may have dropped digits. Format the column as Text and enter it again.',
    );
  }
}

/** Reads a SKU, barcode, phone number or similar, keeping leading zeros. */
export function parseCodeCell(cell: ImportCell): string {
  const text = parseTextCell(cell);
  if (typeof cell === 'string') {
    rejectScientificNotation(text);
  } else if (Math.abs(Number(cell.value)) >= MAX_EXACT_CODE) {
    throw new CellError(
      'scientificNotation',
      'has more digits than a spreadsheet keeps in a number. Format the column as Text and enter it again.',
    );
  }
  // A number format may add leading zeros or dashes, which count, or an exponent or separators, which do not.
  return typeof cell === 'object' && /[E.,]/i.test(text) ? String(cell.value) : text;
}

export function parseBooleanCell(cell: ImportCell): boolean {
  const word = getCellText(cell).toLowerCase();
  if (!TRUE_WORDS.includes(word) && !FALSE_WORDS.includes(word)) {
    throw new CellError('invalidValue', 'is not Yes or No.');
  }
  return TRUE_WORDS.includes(word);
}

/** Reads payment terms such as `30`, `Net 30` or `30 days`. */
export function parseDayCountCell(cell: ImportCell): number {
  const text = getCellText(cell);
  if (/^(cod|cash|due on receipt)$/i.test(text)) {
    return 0;
  }
  const match = /^(?:net\s*)?(\d{1,3})(?:[.,]00?)?(?:\s*days?)?$/i.exec(text);
  if (!match) {
    throw new CellError('invalidValue', 'is not a number of days.');
  }
  return Number(match[1]);
}

function splitDate(text: string): {dayFirst: string; monthFirst: string} {
  const monthNumber = MONTH_NAMES.findIndex(name => text.toLowerCase().includes(name)) + 1;
  const numbers = text.replace(/[T ]\d{1,2}:.*$/, '').match(/\d+/g) ?? [];
  const [first, second, third] = numbers.map(part => part.padStart(2, '0'));
  if (monthNumber > 0 && numbers.length === 2) {
    const date = `${second}-${String(monthNumber).padStart(2, '0')}-${first}`;
    return {dayFirst: date, monthFirst: date};
  }
  if (first?.length === 4) {
    const date = [first, second, third].join('-');
    return {dayFirst: date, monthFirst: date};
  }
  return {dayFirst: `${third}-${second}-${first}`, monthFirst: `${third}-${first}-${second}`};
}

function isDate(text: string): boolean {
  return dateSchema.safeParse(text).success;
}

/** Returns the only order in which `cell` is a date, or null when both or neither fit. */
export function inferDateOrder(cell: ImportCell | undefined): DateOrder | null {
  const {dayFirst, monthFirst} = splitDate(getCellText(cell));
  return isDate(dayFirst) === isDate(monthFirst) ? null : isDate(dayFirst) ? 'dayFirst' : 'monthFirst';
}

/** Returns `YYYY-MM-DD`. `fileOrder` settles a date such as 01/02/2026. */
export function parseDateCell(cell: ImportCell, fileOrder: DateOrder | null): string {
  const readings = splitDate(getCellText(cell));
  const order = inferDateOrder(cell) ?? fileOrder;
  const date = readings[order ?? 'dayFirst'];
  if (!isDate(date)) {
    throw new CellError('invalidValue', 'is not a date. Write it as YYYY-MM-DD.');
  }
  if (!order && date !== readings.monthFirst) {
    throw new CellError('ambiguousDate', `could be ${date} or ${readings.monthFirst}. Write it as YYYY-MM-DD.`);
  }
  return date;
}
