import {BASIS_POINTS, getCurrencyDecimals, toMajorUnits, type Business} from '@cratewell/domain';
import {chunk, delay} from 'es-toolkit';
import {utils, write, type CellObject} from 'xlsx';

import type {Formatter} from '../format/Formatter';
import type {FileService, PrintableDocument} from '../services/types';
import {toFileName} from './fileName';
import {renderPageDocument} from './pageDocument';

/** Day 0 of spreadsheet date serial numbers. */
const SPREADSHEET_EPOCH_MS = Date.parse('1899-12-30');
const DAY_MS = 24 * 60 * 60 * 1000;
const ROWS_PER_CHUNK = 5000;
const MAX_COLUMN_WIDTH = 50;
const WIDTH_SAMPLE_ROW_COUNT = 200;

/** `money` takes minor units, `percent` basis points and `date` `YYYY-MM-DD`. Codes are `text`. */
export type ExportColumn<Row> = {
  header: string;
  /** Left off the PDF, which has room for about eight columns. */
  isSpreadsheetOnly?: boolean;
} & (
  | {type: 'text' | 'date'; getValue(row: Row): string | null}
  | {type: 'money' | 'number' | 'percent'; getValue(row: Row): number | null}
);

export interface ExportTable<Row> {
  title: string;
  /** The filter or period, shown on the PDF. */
  subtitle?: string;
  columns: readonly ExportColumn<Row>[];
}

/** Text goes into string cells, which a spreadsheet never evaluates as a formula. */
function toCell<Row>(column: ExportColumn<Row>, row: Row, currency: string): CellObject | null {
  const value = column.getValue(row);
  if (typeof value !== 'number') {
    if (value === null) {
      return null;
    }
    return column.type === 'date'
      ? {t: 'n', v: (Date.parse(value) - SPREADSHEET_EPOCH_MS) / DAY_MS, z: 'yyyy-mm-dd'}
      : {t: 's', v: value, z: '@'};
  }
  if (column.type === 'money') {
    return {t: 'n', v: toMajorUnits(value, currency), z: `#,##${(0).toFixed(getCurrencyDecimals(currency))}`};
  }
  return column.type === 'percent' ? {t: 'n', v: value / BASIS_POINTS, z: '0.00%'} : {t: 'n', v: value};
}

export function isNumericColumn<Row>({type}: ExportColumn<Row>): boolean {
  return type !== 'text' && type !== 'date';
}

export function formatCell<Row>(column: ExportColumn<Row>, row: Row, format: Formatter): string {
  const value = column.getValue(row);
  if (typeof value !== 'number') {
    return value !== null && column.type === 'date' ? format.formatFullDate(value) : (value ?? '');
  }
  if (column.type === 'money') {
    return format.formatMoney(value);
  }
  return column.type === 'percent' ? format.formatPercent(value) : format.formatQty(value);
}

type SharedFile = Parameters<FileService['shareFile']>[0];

/** Names an XLSX workbook for the share sheet. */
export function toSpreadsheetFile(title: string, base64: string): SharedFile {
  return {
    fileName: `${toFileName(title)}.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    base64,
  };
}

/** Yields to the event loop after each chunk of rows, so that the screen can show what `onProgress` reports. */
export async function buildSpreadsheet<Row>(
  {title, columns}: ExportTable<Row>,
  rows: readonly Row[],
  format: Formatter,
  onProgress: (rowCount: number) => void,
): Promise<SharedFile> {
  const sheet = utils.aoa_to_sheet([columns.map(column => column.header)], {dense: true});
  let rowCount = 0;
  for (const chunkRows of chunk(rows, ROWS_PER_CHUNK)) {
    const cells = chunkRows.map(row => columns.map(column => toCell(column, row, format.currency)));
    utils.sheet_add_aoa(sheet, cells, {origin: rowCount + 1});
    rowCount += chunkRows.length;
    onProgress(rowCount);
    await delay(0);
  }
  const sampleRows = rows.slice(0, WIDTH_SAMPLE_ROW_COUNT);
  sheet['!cols'] = columns.map(column => ({
    wch: Math.min(
      Math.max(column.header.length, ...sampleRows.map(row => formatCell(column, row, format).length)) + 2,
      MAX_COLUMN_WIDTH,
    ),
  }));
  const base64 = write(utils.book_new(sheet), {type: 'base64', bookType: 'xlsx', compression: true});
  return toSpreadsheetFile(`${title} ${format.getToday()}`, base64);
}

export function renderTableDocument<Row>(
  {title, subtitle, columns}: ExportTable<Row>,
  rows: readonly Row[],
  business: Business,
  format: Formatter,
): PrintableDocument {
  const pageColumns = columns.filter(column => !column.isSpreadsheetOnly);
  return renderPageDocument(business, {
    title,
    number: subtitle ?? format.formatFullDate(format.getToday()),
    tables: [
      {
        columns: pageColumns.map(column => ({header: column.header, isNumeric: isNumericColumn(column)})),
        rows: rows.map(row => pageColumns.map(column => formatCell(column, row, format))),
      },
    ],
  });
}
