import {groupBy} from 'es-toolkit';

import {ImportFileError} from './errors';
import {listImportFields, type ImportField, type ImportType} from './fields';
import {matchHeader, normalizeHeader, type HeaderMatch} from './headers';
import {CONTACT_DETAIL_FIELDS, isNeutralQualifier, isShopHeader, UNIT_AMOUNT_FIELDS} from './qualifiers';

export interface ImportColumn {
  field: ImportField;
  /** For `openingQty`: the warehouse that receives the stock. Absent until one is chosen. */
  warehouseId?: string;
  /** The header may mean something other than `field`, as `Cost (case)` does, so the user must choose. */
  isAmbiguous?: true;
}

/** What each column of a table holds, by column index. A null column is not imported. */
export type ColumnMapping = (ImportColumn | null)[];

interface NamedRecord {
  id: string;
  name: string;
}

interface ColumnMatch extends HeaderMatch {
  columnIndex: number;
  /**
   * A `plain` column holds the field. An `alternative` holds one of several values, such as one
   * shop's stock or the work phone. An `ambiguous` one may hold something else.
   */
  kind: 'plain' | 'alternative' | 'ambiguous';
}

/** One of these fields must be mapped, from each group. */
const REQUIRED_FIELDS: Record<ImportType, ImportField[][]> = {
  products: [['sku', 'name']],
  customers: [['name', 'company', 'firstName', 'lastName']],
  suppliers: [['name', 'company', 'firstName', 'lastName']],
  prices: [['sku'], ['unitPrice']],
};

/** Returns the records with exactly that name, or else those that differ only in case, accents and punctuation. */
export function listByName<Named extends {name: string}>(records: readonly Named[], name: string): Named[] {
  const exactMatches = records.filter(record => record.name === name);
  return exactMatches.length > 0
    ? exactMatches
    : records.filter(record => normalizeHeader(record.name) === normalizeHeader(name));
}

function listColumnMatches(
  type: ImportType,
  headers: readonly string[],
  warehouses: readonly NamedRecord[],
  currency: string | undefined,
): ColumnMatch[] {
  const matches = headers.flatMap((header, columnIndex) => {
    const match = matchHeader(type, header);
    return match ? [{...match, header, columnIndex}] : [];
  });
  const fields = new Set(matches.map(match => match.field));

  function getKind({field, qualifier}: HeaderMatch, header: string): ColumnMatch['kind'] {
    if (qualifier === null) {
      return 'plain';
    }
    const namesShop = listByName(warehouses, qualifier).length > 0 || isShopHeader(header, fields.has('handle'));
    if (namesShop || CONTACT_DETAIL_FIELDS.includes(field)) {
      return 'alternative';
    }
    return isNeutralQualifier(type, field, qualifier, currency) ? 'plain' : 'ambiguous';
  }

  // Beside an average cost, an alias such as "Purchase cost" is another figure and must not replace it.
  return matches
    .filter(({field, rank}) => !(field === 'avgCost' && rank > 0 && fields.has('openingCost')))
    .map(match => ({...match, kind: getKind(match, match.header)}));
}

/** Returns the matches of one field to map. Equal and ambiguous ones are kept, so that `checkColumns` asks for a choice. */
function selectMatches(matches: ColumnMatch[]): ColumnMatch[] {
  // A plain stock column beside columns per warehouse is their total.
  if (matches.some(({field, kind}) => field === 'openingQty' && kind === 'alternative')) {
    return matches.filter(({kind}) => kind !== 'plain');
  }
  const knownMatches = matches.filter(({kind}) => kind !== 'ambiguous');
  const bestRank = Math.min(...knownMatches.map(({rank}) => rank));
  const bestMatches = knownMatches.filter(({rank}) => rank === bestRank);
  const plainMatches = bestMatches.filter(({kind}) => kind === 'plain');
  // `checkColumns` accepts several stock columns, whose quantities would be summed.
  if (plainMatches.length > 1 && plainMatches[0]?.field === 'openingQty') {
    return plainMatches.map(match => ({...match, kind: 'ambiguous'}));
  }
  const ambiguousMatches = matches.filter(({rank}) => rank < bestRank);
  return [...(plainMatches.length > 0 ? plainMatches : bestMatches.slice(0, 1)), ...ambiguousMatches];
}

/**
 * Proposes a mapping from the headers. A stock column goes to the warehouse that it names, or to
 * `warehouses[0]` when it is the only stock column or that is the only warehouse. `currency` is the
 * business's, which a header may name, as in `Price (USD)`.
 */
export function matchColumns(
  type: ImportType,
  headers: readonly string[],
  warehouses: readonly NamedRecord[],
  currency?: string,
): ColumnMapping {
  const matches = listColumnMatches(type, headers, warehouses, currency);
  const mapping: ColumnMapping = headers.map(() => null);
  for (const fieldMatches of Object.values(groupBy(matches, match => match.field))) {
    const selectedMatches = selectMatches(fieldMatches);
    const knownCount = selectedMatches.filter(({kind}) => kind !== 'ambiguous').length;
    const defaultWarehouse = knownCount === 1 || warehouses.length === 1 ? warehouses[0] : undefined;
    for (const {field, qualifier, columnIndex, kind} of selectedMatches) {
      if (kind === 'ambiguous') {
        mapping[columnIndex] = {field, isAmbiguous: true};
      } else if (field === 'openingQty') {
        const namedWarehouses = qualifier ? listByName(warehouses, qualifier) : [];
        const warehouse = namedWarehouses.length > 1 ? undefined : (namedWarehouses[0] ?? defaultWarehouse);
        mapping[columnIndex] = {field, warehouseId: warehouse?.id};
      } else {
        mapping[columnIndex] = {field};
      }
    }
  }
  return mapping;
}

function createAmbiguousColumnError(header: string | undefined, field: ImportField): ImportFileError {
  const note = UNIT_AMOUNT_FIELDS.includes(field)
    ? ' Prices and costs are for one unit, in your currency and without tax.'
    : '';
  return new ImportFileError('ambiguousColumn', `Choose what column “${header}” holds, or leave it out.${note}`);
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
  const ambiguousIndex = mapping.findIndex(column => column?.isAmbiguous);
  const ambiguousColumn = mapping[ambiguousIndex];
  if (ambiguousColumn) {
    throw createAmbiguousColumnError(headers[ambiguousIndex], ambiguousColumn.field);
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
