import type {ImportRowStatus, ImportType} from '@cratewell/domain';

import {formatCount} from './common';

export const importTypes: Record<ImportType, {name: string; title: string; detail: string; hint: string}> = {
  products: {
    name: 'Products',
    title: 'Import products',
    detail: 'Prices, costs, barcodes and stock',
    hint: 'Exports from Square, Loyverse, Shopify and WooCommerce work as they are. A known SKU updates that product, and a blank cell keeps its value.',
  },
  customers: {
    name: 'Customers',
    title: 'Import customers',
    detail: 'Credit limits and opening balances',
    hint: 'A known customer is updated, and a blank cell keeps its value. Opening balances are paid like invoices and don’t count as revenue.',
  },
  suppliers: {
    name: 'Suppliers',
    title: 'Import suppliers',
    detail: 'Names and contact details',
    hint: 'A known supplier is updated, and a blank cell keeps its value.',
  },
  prices: {
    name: 'Prices',
    title: 'Import prices',
    detail: 'A price list’s prices and breaks',
    hint: 'Each row adds or replaces one price, by SKU. Prices that the file doesn’t mention stay.',
  },
};

export const importStepNames = {file: 'File', columns: 'Columns', preview: 'Preview', result: 'Import'};

export const plannedStatusNames: Record<ImportRowStatus, string> = {
  create: 'New',
  update: 'To update',
  unchanged: 'Unchanged',
  skipped: 'Skipped',
  error: 'To fix',
};

export const postedStatusNames: Record<ImportRowStatus, string> = {
  create: 'Added',
  update: 'Updated',
  unchanged: 'Unchanged',
  skipped: 'Skipped',
  error: 'Failed',
};

export const imports = {
  stepOf: (stepNumber: number, stepCount: number): string => `Step ${stepNumber} of ${stepCount}`,
  offline: 'You’re offline. You can check a file now, and import it once you’re connected.',

  chooseType: 'What are you bringing in?',
  priceList: 'Price list',
  priceListRequired: 'Choose the list that receives these prices',
  noPriceLists: 'Prices go into a price list, and you have none yet.',
  addPriceList: 'Add one',
  fileTitle: 'Your spreadsheet',
  fileFormats: 'XLSX, XLS, CSV or TSV, up to 25 MB and 100,000 rows.',
  previewPromise: 'Nothing is saved until you’ve seen the preview.',
  chooseFile: 'Choose file',
  getTemplate: 'Get a template',
  templateAction: 'share the template',
  templateName: (typeName: string): string => `${typeName} template`,
  readAction: 'read the file',
  reading: 'Reading the file',

  columnsHint: 'Check what each column holds. Tap one to change it.',
  fileColumn: 'Column in your file',
  samples: 'First values',
  importsAs: 'Imports as',
  leftOut: 'Left out',
  chooseWarehouse: 'Choose a warehouse',
  columnName: (columnNumber: number): string => `Column ${columnNumber}`,
  columnQuestion: (header: string): string => `What is in “${header}”?`,
  stockIn: (warehouseName: string): string => `Stock in ${warehouseName}`,
  sheet: 'Sheet',
  sheetName: (name: string): string => `Sheet: ${name}`,
  separator: 'Separator',
  separators: {automatic: 'Separator: automatic', comma: 'Commas', semicolon: 'Semicolons', tab: 'Tabs', bar: 'Bars'},
  fileSummary: (fileName: string, rowCount: number): string => `${formatCount(rowCount, 'row')} in ${fileName}`,
  noColumns: 'No columns',
  otherFile: 'Other file',
  preview: 'Preview',
  previewAction: 'check the file',
  checking: 'Checking every row',

  rows: 'Rows',
  allRows: 'All rows',
  withWarnings: 'With warnings',
  filterLabel: (name: string, rowCount: number): string => `${name} (${rowCount.toLocaleString()})`,
  row: 'Row',
  rowName: (rowNumber: number): string => `Row ${rowNumber}`,
  record: 'Name',
  status: 'Status',
  amountHeaders: {products: 'Price', customers: 'Balance', suppliers: '', prices: 'Price'},
  cost: (amount: string): string => `Cost ${amount}`,
  stock: (qty: string): string => `Stock ${qty}`,
  creditLimit: (amount: string): string => `Limit ${amount}`,
  fromQty: (qty: string): string => `From ${qty}`,
  changes: (fieldNames: readonly string[]): string => `Changes: ${fieldNames.join(', ')}`,
  issue: (column: string | null, message: string): string => (column ? `${column}: ${message}` : message),
  noRows: 'No rows',
  totalsTitle: 'Check against your old system',
  postedTotalsTitle: 'Brought in',
  openingQty: 'Opening stock, units',
  stockValue: 'Stock value at cost',
  openingDebt: 'Owed by customers',
  openingCredit: 'Customers’ credit',
  leftOutColumns: (headers: readonly string[]): string => `Left out: ${headers.join(', ')}`,
  optionsTitle: 'Fix several rows at once',
  generateSkus: 'Generate missing SKUs',
  generateSkusHint: 'Made from each product’s name',
  decimalSeparator: 'How does this file write numbers?',
  decimalSeparators: {point: '1,234.50', comma: '1.234,50'},
  willFail: (rowCount: number): string =>
    `${formatCount(rowCount, 'row')} can’t be imported. You can import the rest now and fix ${rowCount === 1 ? 'it' : 'them'} afterwards.`,
  nothingToImport: 'There is nothing to import: no row would add or change anything.',
  importRows: (rowCount: number): string => `Import ${formatCount(rowCount, 'row')}`,

  importAction: 'import the file',
  importing: 'Importing',
  importingMessage: 'Keep this screen open until it finishes.',
  percent: (fraction: number): string => `${Math.round(fraction * 100)}%`,
  pausedTitle: 'Import paused',
  pausedMessage: (cause: string): string => `${cause} It goes on from where it stopped, and nothing is added twice.`,
  resume: 'Resume',

  imported: (rowCount: number): string => `${formatCount(rowCount, 'row')} imported`,
  failed: (rowCount: number): string =>
    `${formatCount(rowCount, 'row')} failed. Get the failed rows as a spreadsheet, fix them there and import that file.`,
  getFailedRows: 'Get failed rows',
  failedRowsAction: 'share the failed rows',
  failedRowsName: (typeName: string): string => `${typeName} failed rows`,
  importAnother: 'Import another',

  leaveQuestion: {
    title: 'Leave this import?',
    message: 'Nothing has been imported yet.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  },
  stopQuestion: {
    title: 'Stop importing?',
    message: 'Rows already imported stay. Import the same file again later to add the rest.',
    confirmLabel: 'Stop',
    cancelLabel: 'Keep importing',
    isDestructive: true,
  },
};
