import Big from 'big.js';
import {chunk} from 'es-toolkit';

import type {DecimalSeparator} from '../decimalInput';
import {roundQty} from '../quantity';
import {checkColumns, type ColumnMapping} from './columns';
import {NUMERIC_FIELDS, type ImportType} from './fields';
import {inferDecimalSeparator} from './numbers';
import {createCustomerPlanner, createSupplierPlanner} from './planContacts';
import {failRow, skipRow, type ImportOptions, type ImportRowStatus, type RowOutcome, type RowPlanner} from './planning';
import {createPricePlanner} from './planPrices';
import {createProductPlanner} from './planProducts';
import {getCellText} from './readFile';
import {RowReader} from './RowReader';
import type {ImportRow, ImportTable} from './table';
import {inferDateOrder, type DateOrder} from './values';

const CHUNK_ROW_COUNT = 250;
/** The part of the progress that the first pass over the rows stands for. */
const INFERENCE_SHARE = 0.2;
const MAX_FOOTER_ROWS = 3;
const TOTAL_LABEL = /^(grand )?totals?:?$/i;

const PLANNER_FACTORIES: Record<ImportType, (options: ImportOptions) => RowPlanner> = {
  products: createProductPlanner,
  customers: createCustomerPlanner,
  suppliers: createSupplierPlanner,
  prices: createPricePlanner,
};

export type PlannedRow = ImportRow & RowOutcome;

/** The stock and balances are those that the import adds. */
export interface ImportTotals {
  rowCounts: Record<ImportRowStatus, number>;
  /** Imported rows that have a warning. */
  warningCount: number;
  /** Rows that `generateSkus` would give a SKU. */
  missingSkuCount: number;
  openingQty: number;
  /** At cost. */
  stockValue: number;
  /** What customers owe, and the credit that they hold. Both are positive. */
  openingDebt: number;
  openingCredit: number;
}

export interface ImportPlan {
  headers: string[];
  /** The headers of the columns that are not imported. */
  ignoredHeaders: string[];
  /** One entry for each row of the table. */
  rows: PlannedRow[];
  totals: ImportTotals;
}

/** Awaited between chunks of rows, with progress from 0 to 1. The app yields to the UI here, and throws to cancel. */
export type ChunkListener = (progress: number) => void | Promise<void>;

function getOnlyValue<Value>(values: ReadonlySet<Value | null>): Value | null {
  const [value = null, otherValue] = [...values].filter(candidate => candidate !== null);
  return otherValue === undefined ? value : null;
}

/** Returns the decimal separator and the date order on which the table's unambiguous values agree, or null. */
async function inferNotation(
  chunks: readonly ImportRow[][],
  mapping: ColumnMapping,
  onChunk: ChunkListener,
): Promise<{decimalSeparator: DecimalSeparator | null; dateOrder: DateOrder | null}> {
  const separators = new Set<DecimalSeparator | null>();
  const dateOrders = new Set<DateOrder | null>();
  for (const [chunkIndex, rows] of chunks.entries()) {
    mapping.forEach((column, columnIndex) => {
      if (column && NUMERIC_FIELDS.includes(column.field)) {
        rows.forEach(({cells}) => separators.add(inferDecimalSeparator(cells[columnIndex])));
      } else if (column?.field === 'dueDate') {
        rows.forEach(({cells}) => dateOrders.add(inferDateOrder(cells[columnIndex])));
      }
    });
    await onChunk((chunkIndex + 1) / chunks.length);
  }
  return {decimalSeparator: getOnlyValue(separators), dateOrder: getOnlyValue(dateOrders)};
}

/** A record can be named "Total" too, but then another of its cells is a word rather than a figure. */
function isTotalsRow({cells}: ImportRow): boolean {
  const [label = '', ...otherTexts] = cells.filter(Boolean).map(getCellText);
  return TOTAL_LABEL.test(label) && !otherTexts.some(text => /\p{L}/u.test(text) && !/\d/.test(text));
}

/** Returns the `rowNumber` of the totals row, which only a footer of single cells may follow, or Infinity. */
function findTotalsRowNumber(rows: readonly ImportRow[]): number {
  const row = rows
    .slice(-MAX_FOOTER_ROWS - 1)
    .reverse()
    .find(candidate => isTotalsRow(candidate) || candidate.cells.filter(Boolean).length > 1);
  return row && isTotalsRow(row) ? row.rowNumber : Infinity;
}

function planRow(row: RowReader, totalsRowNumber: number, planRecord: RowPlanner): RowOutcome {
  const {headers} = row.layout;
  if (headers.every((header, index) => row.getText(index) === header)) {
    return skipRow(row, 'It repeats the header.');
  }
  if (row.rowNumber >= totalsRowNumber) {
    return skipRow(row, row.rowNumber === totalsRowNumber ? 'It holds the totals.' : 'It is a note under the totals.');
  }
  if (row.cells.slice(headers.length).some(Boolean)) {
    const message =
      'It has more cells than the header. Remove the extra ones, or in a CSV file put quotation marks around values that contain the separator.';
    row.addError('extraCells', null, message);
    return failRow(row);
  }
  return planRecord(row);
}

export function calculateImportTotals(rows: readonly PlannedRow[]): ImportTotals {
  const totals: ImportTotals = {
    rowCounts: {create: 0, update: 0, unchanged: 0, skipped: 0, error: 0},
    warningCount: 0,
    missingSkuCount: 0,
    openingQty: 0,
    stockValue: 0,
    openingDebt: 0,
    openingCredit: 0,
  };
  for (const {status, issues, line} of rows) {
    totals.rowCounts[status] += 1;
    totals.warningCount += Number(line !== undefined && issues.length > 0);
    totals.missingSkuCount += Number(issues.some(({code}) => code === 'missingSku'));
    if (line?.op === 'saveProduct') {
      for (const {qty} of line.payload.openingStock ?? []) {
        totals.openingQty = roundQty(totals.openingQty + qty);
        totals.stockValue += new Big(qty)
          .times(line.payload.avgCost ?? 0)
          .round()
          .toNumber();
      }
    }
    if (line?.op === 'saveCustomer' && line.openingBalance) {
      const {amount} = line.openingBalance;
      totals[amount > 0 ? 'openingDebt' : 'openingCredit'] += Math.abs(amount);
    }
  }
  return totals;
}

/** Decides what each row of `table` does to the existing records. It writes nothing. */
export async function planImport(
  table: ImportTable,
  mapping: ColumnMapping,
  options: ImportOptions,
  onChunk: ChunkListener = () => {},
): Promise<ImportPlan> {
  const {type, headers} = table;
  checkColumns(type, headers, mapping);
  const planRecord = PLANNER_FACTORIES[type](options);
  const chunks = chunk(table.rows, CHUNK_ROW_COUNT);
  const notation = await inferNotation(chunks, mapping, progress => onChunk(progress * INFERENCE_SHARE));
  const decimalSeparator = options.decimalSeparator ?? notation.decimalSeparator;
  const layout = {
    headers,
    rows: table.rows,
    mapping,
    columnIndexByField: new Map(mapping.flatMap((column, index) => (column ? [[column.field, index] as const] : []))),
    format: {currency: options.business.currency, decimalSeparator},
    dateOrder: notation.dateOrder,
  };

  const totalsRowNumber = findTotalsRowNumber(table.rows);
  const rows: PlannedRow[] = [];
  for (const chunkRows of chunks) {
    for (const tableRow of chunkRows) {
      const row = new RowReader(layout, tableRow);
      rows.push({rowNumber: row.rowNumber, cells: row.cells, ...planRow(row, totalsRowNumber, planRecord)});
    }
    await onChunk(INFERENCE_SHARE + ((1 - INFERENCE_SHARE) * rows.length) / table.rows.length);
  }
  const ignoredHeaders = headers.filter((header, index) => header && !mapping[index]);
  return {headers, ignoredHeaders, rows, totals: calculateImportTotals(rows)};
}
