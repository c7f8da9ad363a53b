import {toBase64} from '@exodus/bytes/base64.js';
import {utils, write} from 'xlsx';

import {describeImportIssues} from './errors';
import {getStockHeader, IMPORT_HEADERS, type ImportType} from './fields';
import type {ImportPlan} from './plan';
import type {ImportCell} from './readFile';

const ISSUE_HEADER = 'Import problem';
const MAX_CELL_LENGTH = 32_767;
const COLUMN_WIDTH = 20;

/** Returns a base64 XLSX file. Unlike CSV, it keeps leading zeros when opened, and its text never runs as a formula. */
function writeWorkbook(sheetName: string, rows: (string | number | Date)[][]): string {
  const sheet = utils.aoa_to_sheet(rows, {dense: true, UTC: true, dateNF: 'yyyy-mm-dd'});
  sheet['!cols'] = rows[0]?.map(() => ({wch: COLUMN_WIDTH}));
  const workbook = utils.book_new(sheet, sheetName);
  return toBase64(write(workbook, {type: 'buffer', bookType: 'xlsx', compression: true}));
}

function toCellValue(cell: ImportCell = ''): string | number | Date {
  if (typeof cell === 'string') {
    return cell.slice(0, MAX_CELL_LENGTH);
  }
  // As text, the date would pass for a code when the file is imported again.
  if (cell.value instanceof Date) {
    return cell.value;
  }
  // A percent sign or a leading zero is part of the value.
  return /%|^0\d/.test(cell.text) ? cell.text : cell.value;
}

/** Returns a base64 XLSX file of the failed rows, each with its issues first, to fix and import again. */
export function createFailedRowsFile({headers, rows}: ImportPlan): string {
  const failedRows = rows.filter(row => row.status === 'error');
  const columnCount = failedRows.reduce((count, {cells}) => Math.max(count, cells.length), headers.length);
  const columnIndexes = Array.from({length: columnCount}, (_, index) => index).filter(
    index => headers[index] !== ISSUE_HEADER,
  );
  return writeWorkbook('Failed rows', [
    [ISSUE_HEADER, ...columnIndexes.map(index => headers[index] ?? '')],
    ...failedRows.map(({rowNumber, cells, issues}) => [
      describeImportIssues(rowNumber, issues),
      ...columnIndexes.map(index => toCellValue(cells[index])),
    ]),
  ]);
}

function listTemplateHeaders(type: ImportType, warehouseNames: readonly string[]): string[] {
  const {products, customers, suppliers, prices} = IMPORT_HEADERS;
  const contactFields = ['name', 'phone', 'email', 'address'] as const;
  const productFields = [
    'sku',
    'name',
    'barcode',
    'category',
    'unit',
    'salePrice',
    'avgCost',
    'taxRateBp',
    'reorderLevel',
  ] as const;
  const customerFields = [
    ...contactFields,
    'taxId',
    'creditLimit',
    'paymentTermsDays',
    'openingBalance',
    'dueDate',
  ] as const;
  const stockHeaders = warehouseNames.length > 1 ? warehouseNames.map(getStockHeader) : [products.openingQty];
  return {
    products: [...productFields.map(field => products[field]), ...stockHeaders],
    customers: customerFields.map(field => customers[field]),
    suppliers: contactFields.map(field => suppliers[field]),
    prices: Object.values(prices),
  }[type];
}

/** Returns a base64 XLSX file with the headers of `type`. It has no sample row, which could be imported by mistake. */
export function createTemplateFile(type: ImportType, warehouseNames: readonly string[]): string {
  return writeWorkbook(type, [listTemplateHeaders(type, warehouseNames)]);
}
