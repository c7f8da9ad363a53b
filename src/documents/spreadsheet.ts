import {BASIS_POINTS, getCurrencyDecimals, toMajorUnits} from '@cratewell/domain';
import {toBase64} from '@exodus/bytes/base64.js';
import {CFB, utils, write, type CellObject, type ColInfo} from 'xlsx';

import type {Formatter} from '../format/Formatter';
import type {SharedFile} from '../services/types';
import {toFileName} from './fileName';
import {formatCell, type ExportColumn, type ExportTable} from './tableExport';

/** The library builds a workbook in memory, at about 10 kB a row, so a longer list is split. */
export const MAX_WORKBOOK_ROW_COUNT = 10_000;
/** Day 0 of spreadsheet date serial numbers. */
const SPREADSHEET_EPOCH_MS = Date.parse('1899-12-30');
const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_COLUMN_WIDTH = 50;
const WIDTH_SAMPLE_ROW_COUNT = 200;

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

/** Names an XLSX workbook for the share sheet. */
export function toSpreadsheetFile(title: string, base64: string): SharedFile {
  return {
    fileName: `${toFileName(title)}.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    base64,
  };
}

function createZip(contentsByFileName: readonly [string, Uint8Array][]): Uint8Array {
  const archive = CFB.utils.cfb_new();
  for (const [fileName, content] of contentsByFileName) {
    CFB.utils.cfb_add(archive, fileName, content, {mt: new Date()});
  }
  return CFB.write(archive, {fileType: 'zip', type: 'buffer'});
}

/** Takes a list's rows page by page. Only one workbook's cells are held uncompressed, and no row is retained. */
export class SpreadsheetWriter<Row> {
  private readonly workbooks: Uint8Array[] = [];
  private readonly columnWidths: number[];
  private cellRows: (CellObject | null)[][] = [];

  constructor(
    private readonly table: ExportTable<Row>,
    private readonly format: Formatter,
  ) {
    this.columnWidths = table.columns.map(({header}) => header.length);
  }

  get isSplit(): boolean {
    return this.workbooks.length > 0;
  }

  addRows(rows: readonly Row[]): this {
    for (const row of rows) {
      if (this.cellRows.length === MAX_WORKBOOK_ROW_COUNT) {
        this.workbooks.push(this.writeWorkbook());
      }
      if (this.cellRows.length < WIDTH_SAMPLE_ROW_COUNT) {
        this.widenColumns(row);
      }
      this.cellRows.push(this.table.columns.map(column => toCell(column, row, this.format.currency)));
    }
    return this;
  }

  /** Returns one XLSX file, or above `MAX_WORKBOOK_ROW_COUNT` rows, a ZIP file of numbered ones. */
  finish(): SharedFile {
    const title = `${this.table.title} ${this.format.getToday()}`;
    const lastWorkbook = this.writeWorkbook();
    if (!this.isSplit) {
      return toSpreadsheetFile(title, toBase64(lastWorkbook));
    }
    // The library stores entry names as single bytes, so they hold no users' text.
    const zip = createZip(
      [...this.workbooks, lastWorkbook].map((bytes, index) => [
        `part-${String(index + 1).padStart(2, '0')}.xlsx`,
        bytes,
      ]),
    );
    return {fileName: `${toFileName(title)}.zip`, mimeType: 'application/zip', base64: toBase64(zip)};
  }

  private widenColumns(row: Row): void {
    this.table.columns.forEach((column, index) => {
      this.columnWidths[index] = Math.max(this.columnWidths[index] ?? 0, formatCell(column, row, this.format).length);
    });
  }

  /** Compresses the buffered rows, and empties the buffer. */
  private writeWorkbook(): Uint8Array {
    const sheet = utils.aoa_to_sheet([this.table.columns.map(({header}) => header), ...this.cellRows], {dense: true});
    sheet['!cols'] = this.columnWidths.map((width): ColInfo => ({wch: Math.min(width + 2, MAX_COLUMN_WIDTH)}));
    this.cellRows = [];
    // The library's own base64 encoder allocates a string for each character.
    return write(utils.book_new(sheet), {type: 'buffer', bookType: 'xlsx', compression: true});
  }
}
