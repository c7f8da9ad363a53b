import {groupBy, memoize} from 'es-toolkit';

import {foldText} from '../search';
import {ImportFileError} from './errors';
import {listImportFields, type ImportField, type ImportType} from './fields';

export interface ImportColumn {
  field: ImportField;
  /** For `openingQty`: the warehouse that receives the stock. Absent until one is chosen. */
  warehouseId?: string;
}

/** What each column of a table holds, by column index. A null column is not imported. */
export type ColumnMapping = (ImportColumn | null)[];

interface NamedRecord {
  id: string;
  name: string;
}

interface HeaderMatch {
  field: ImportField;
  /** The index of the alias; lower is preferred. */
  rank: number;
  /** The shop, warehouse, currency or unit after the alias, as in `Price [Main Street]`. */
  qualifier: string | null;
}

const QUALIFIED_HEADER = /^([^[(]+)[[(](.+)[\])]\W*$/;
/** Square puts the shop's name after the header without brackets. */
const SQUARE_STOCK_HEADER = /^(current[\s_]*quantity)[\s_]+(.+)$/i;

/** One of these fields must be mapped, from each group. */
const REQUIRED_FIELDS: Record<ImportType, ImportField[][]> = {
  products: [['sku', 'name']],
  customers: [['name', 'company', 'firstName', 'lastName']],
  suppliers: [['name', 'company', 'firstName', 'lastName']],
  prices: [['sku'], ['unitPrice']],
};

/** `?` and `%` are kept: WooCommerce's "In stock?" is no quantity, and "Tax" is no rate. */
function normalizeHeader(header: string): string {
  return foldText(header).replace(/[^\p{L}\p{N}\p{M}?%]/gu, '');
}

const getAliasIndex = memoize(
  (type: ImportType) =>
    new Map(
      listImportFields(type).flatMap(({field, headers}) =>
        headers.map((header, rank) => [normalizeHeader(header), {field, rank}] as const),
      ),
    ),
);

export function matchHeader(type: ImportType, header: string): HeaderMatch | null {
  const aliasIndex = getAliasIndex(type);
  const exactMatch = aliasIndex.get(normalizeHeader(header));
  if (exactMatch) {
    return {...exactMatch, qualifier: null};
  }
  const [, alias = '', qualifier = ''] = QUALIFIED_HEADER.exec(header) ?? SQUARE_STOCK_HEADER.exec(header) ?? [];
  const qualifiedMatch = aliasIndex.get(normalizeHeader(alias));
  return qualifiedMatch ? {...qualifiedMatch, qualifier} : null;
}

/** Returns the records with exactly that name, or else those that differ only in case, accents and punctuation. */
export function listByName<Named extends {name: string}>(records: readonly Named[], name: string): Named[] {
  const exactMatches = records.filter(record => record.name === name);
  return exactMatches.length > 0
    ? exactMatches
    : records.filter(record => normalizeHeader(record.name) === normalizeHeader(name));
}

/** Returns the best of one field's matches. Equal headers are all kept, so that `checkColumns` asks for a choice. */
function selectMatches<Match extends HeaderMatch>(matches: Match[]): Match[] {
  const bestRank = Math.min(...matches.map(match => match.rank));
  const bestMatches = matches.filter(match => match.rank === bestRank);
  const plainMatches = bestMatches.filter(match => match.qualifier === null);
  return plainMatches.length > 0 ? plainMatches : bestMatches.slice(0, 1);
}

/**
 * Proposes a mapping from the headers. A stock column goes to the warehouse that it names, or to
 * `warehouses[0]` when it is the only stock column or that is the only warehouse.
 */
export function matchColumns(
  type: ImportType,
  headers: readonly string[],
  warehouses: readonly NamedRecord[],
): ColumnMapping {
  const matches = headers.flatMap((header, columnIndex) => {
    const match = matchHeader(type, header);
    return match ? [{...match, columnIndex}] : [];
  });
  const mapping: ColumnMapping = headers.map(() => null);
  for (const fieldMatches of Object.values(groupBy(matches, match => match.field))) {
    // A plain stock column beside columns per warehouse is their total.
    const warehouseMatches = fieldMatches.filter(match => match.field === 'openingQty' && match.qualifier !== null);
    const selectedMatches = warehouseMatches.length > 0 ? warehouseMatches : selectMatches(fieldMatches);
    const defaultWarehouse = selectedMatches.length === 1 || warehouses.length === 1 ? warehouses[0] : undefined;
    for (const {field, qualifier, columnIndex} of selectedMatches) {
      const namedWarehouses = qualifier ? listByName(warehouses, qualifier) : [];
      const warehouse = namedWarehouses.length > 1 ? undefined : (namedWarehouses[0] ?? defaultWarehouse);
      mapping[columnIndex] = field === 'openingQty' ? {field, warehouseId: warehouse?.id} : {field};
    }
  }
  return mapping;
}

/** Throws an `ImportFileError` unless `mapping` is complete and unambiguous. */
export function checkColumns(type: ImportType, headers: readonly string[], mapping: ColumnMapping): void {
  const fields = mapping.map(column => column?.field);
  for (const alternatives of REQUIRED_FIELDS[type]) {
    if (!alternatives.some(field => fields.includes(field))) {
      const names = listImportFields(type).filter(({field}) => alternatives.includes(field));
      const expectedHeaders = names.map(({headers: [header]}) => `“${header}”`).join(' or ');
      const foundHeaders = headers.slice(0, 10).join(' | ').slice(0, 200);
      throw new ImportFileError('missingColumn', `No column is ${expectedHeaders}. The headers are: ${foundHeaders}`);
    }
  }
  mapping.forEach((column, columnIndex) => {
    const header = headers[columnIndex];
    if (column?.field === 'openingQty' && !column.warehouseId) {
      throw new ImportFileError('warehouseRequired', `Choose a warehouse for column “${header}”, or leave it out.`);
    }
    const firstIndex = mapping.findIndex(
      (other, otherIndex) =>
        other?.field === column?.field && (column?.field !== 'openingQty' || headers[otherIndex] === header),
    );
    if (column && firstIndex < columnIndex) {
      const message = `Columns ${firstIndex + 1} (“${headers[firstIndex]}”) and ${columnIndex + 1} (“${header}”) hold the same thing. Leave one out.`;
      throw new ImportFileError('duplicateColumn', message);
    }
  });
}
