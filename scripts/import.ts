import {randomUUID} from 'node:crypto';
import {readFile, stat, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';

import {
  checkImportFileSize,
  createFailedRowsFile,
  findImportTable,
  IMPORT_TYPES,
  ImportRun,
  listImportFields,
  matchColumns,
  parseInput,
  planImport,
  readImportFile,
  type ColumnMapping,
  type ImportTable,
} from '@cratewell/domain';
import {z} from 'zod';

import {requireProject, runCommand} from './command';
import {formatJsonReport, formatTextReport} from './importReport';
import type {ImportTarget} from './importTarget';

const USAGE = `Usage: npm run import -- --type ${IMPORT_TYPES.join('|')} (--business ID [--dry-run] | --currency CODE --dry-run)
  [--generate-skus] [--decimal-separator .|,] [--separator CHARACTER] [--sheet NAME] [--price-list NAME]
  [--column HEADER=FIELD[:WAREHOUSE]|ignore]... [--failed-rows FILE.xlsx] [--json] FILE`;

const ARGUMENTS = {
  type: {type: 'string'},
  business: {type: 'string'},
  currency: {type: 'string'},
  'dry-run': {type: 'boolean', default: false},
  'generate-skus': {type: 'boolean'},
  'decimal-separator': {type: 'string'},
  separator: {type: 'string'},
  sheet: {type: 'string'},
  'price-list': {type: 'string'},
  column: {type: 'string', multiple: true},
  'failed-rows': {type: 'string'},
  json: {type: 'boolean'},
} as const;

const choicesSchema = z.object({
  type: z.enum(IMPORT_TYPES),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code')
    .optional(),
  'decimal-separator': z.enum(['.', ',']).optional(),
  separator: z.string().length(1).optional(),
});

/** Applies one `--column HEADER=FIELD[:WAREHOUSE]` argument to `mapping`. */
function correctColumn(mapping: ColumnMapping, table: ImportTable, target: ImportTarget, correction: string): void {
  const [, header = '', fieldName, warehouseName] = /^(.+)=(\w+)(?::(.+))?$/.exec(correction) ?? [];
  const columnIndex = table.headers.lastIndexOf(header);
  const fields = listImportFields(table.type).map(({field}) => field);
  const field = fields.find(candidate => candidate === fieldName);
  const warehouse = warehouseName ? target.warehouses.find(({name}) => name === warehouseName) : target.warehouses[0];
  if (columnIndex < 0 || (!field && fieldName !== 'ignore') || (field === 'openingQty' && !warehouse)) {
    throw new Error(
      `--column ${correction} must name a header of the file, one of ${fields.join(', ')} or ignore, and an active warehouse.`,
    );
  }
  mapping[columnIndex] = field ? {field, ...(field === 'openingQty' && {warehouseId: warehouse?.id})} : null;
}

async function getTarget(table: ImportTable, businessId?: string, currency?: string): Promise<ImportTarget> {
  if (!businessId) {
    const business = {currency: currency ?? '', defaultTaxRateBp: 0};
    return {business, existing: {}, warehouses: [{id: 'dry-run', name: 'Warehouse'}]};
  }
  requireProject();
  // Loaded here, so that a dry run without a business does not load the Admin SDK.
  const {loadImportTarget} = await import('./importTarget');
  const target = await loadImportTarget(businessId, table.type);
  if (currency && currency !== target.business.currency) {
    throw new Error(`--currency ${currency} differs from the business's currency ${target.business.currency}.`);
  }
  return target;
}

runCommand(async () => {
  const {values, positionals} = parseArgs({options: ARGUMENTS, allowPositionals: true});
  const [path] = positionals;
  const isDryRun = values['dry-run'];
  if (!path || positionals.length > 1 || !values.type || !(values.business || (isDryRun && values.currency))) {
    throw new Error(USAGE);
  }
  const {type, currency, separator, 'decimal-separator': decimalSeparator} = parseInput(choicesSchema, values);

  checkImportFileSize((await stat(path)).size);
  const allSheets = readImportFile({name: path, bytes: await readFile(path)}, separator);
  const sheets = allSheets.filter(({name}) => name === (values.sheet ?? name));
  if (sheets.length === 0) {
    throw new Error(`--sheet must be one of: ${allSheets.map(({name}) => name).join(', ')}.`);
  }
  const table = findImportTable(type, sheets);
  if (sheets.length > 1) {
    console.error(`Reading sheet ${table.sheetName} of ${sheets.length}; --sheet selects another.`);
  }
  const target = await getTarget(table, values.business, currency);
  const mapping = matchColumns(type, table.headers, target.warehouses, target.business.currency);
  values.column?.forEach(correction => correctColumn(mapping, table, target, correction));

  const {business, existing, postOperation} = target;
  const plan = await planImport(table, mapping, {
    business,
    existing,
    decimalSeparator,
    createId: randomUUID,
    generateSkus: values['generate-skus'],
    priceListId: existing.priceLists?.find(({id, name}) => [id, name].includes(values['price-list'] ?? ''))?.id,
  });
  const result = postOperation && !isDryRun ? await new ImportRun(plan, randomUUID).post(postOperation) : plan;
  if (values['failed-rows'] && result.totals.rowCounts.error > 0) {
    await writeFile(values['failed-rows'], createFailedRowsFile(result), 'base64');
  }
  console.log(values.json ? formatJsonReport(result) : formatTextReport(result, business.currency, isDryRun));
});
