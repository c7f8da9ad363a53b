import {isEqual} from 'es-toolkit';

import type {Business} from '../business/records';
import type {Records} from '../collections';
import type {DecimalSeparator} from '../decimalInput';
import type {PayloadInput} from '../operations';
import type {ImportIssue} from './errors';
import type {ImportType} from './fields';
import type {RowReader} from './RowReader';

/** The collections that planning each type compares the file with. */
export const IMPORT_COLLECTIONS = {
  products: ['warehouses', 'products', 'productCosts', 'stockLevels'],
  customers: ['customers', 'priceLists'],
  suppliers: ['suppliers'],
  prices: ['products', 'priceLists', 'prices'],
} as const satisfies Record<ImportType, readonly (keyof Records)[]>;

export type ExistingRecords = {
  [Collection in (typeof IMPORT_COLLECTIONS)[ImportType][number]]?: readonly Records[Collection][];
};

export interface ImportOptions {
  business: Pick<Business, 'currency' | 'defaultTaxRateBp'>;
  existing: ExistingRecords;
  /** Returns a random id. */
  createId: () => string;
  /** Derives a SKU from the name of each product that has none. */
  generateSkus?: boolean;
  /** Settles numbers such as `1.234`. By default it is inferred from the file's other numbers. */
  decimalSeparator?: DecimalSeparator;
  /** The list that a `prices` import fills. */
  priceListId?: string;
}

/** One line of an `importRecords` operation. */
export type ImportLine =
  | {op: 'saveProduct'; payload: PayloadInput<'saveProduct'>}
  | {op: 'saveSupplier'; payload: PayloadInput<'saveSupplier'>}
  | {op: 'savePrices'; payload: PayloadInput<'savePrices'>}
  | {
      op: 'saveCustomer';
      payload: PayloadInput<'saveCustomer'>;
      openingBalance?: {id: string; amount: number; dueDate?: string};
    };

export type ImportRowStatus = 'create' | 'update' | 'unchanged' | 'skipped' | 'error';

export interface RowOutcome {
  status: ImportRowStatus;
  /** The errors of a failed row, the reason for a skipped one, or else the warnings. */
  issues: ImportIssue[];
  /** The record as the row leaves it. The price rows of one product share a line. */
  line?: ImportLine;
  /** The payload fields that an update changes. */
  changedFields?: string[];
  /** The row's own price break, which the shared line of a `prices` import does not single out. */
  price?: {sku: string; productName: string; packName: string | null; minQty: number; unitPrice: number};
}

/** Plans the rows of one file, in order. */
export type RowPlanner = (row: RowReader) => RowOutcome;

export function failRow(row: RowReader): RowOutcome {
  return {status: 'error', issues: row.errors};
}

export function skipRow(row: RowReader, message: string): RowOutcome {
  return {status: 'skipped', issues: [row.createIssue('notARecord', null, message)]};
}

/** Returns the outcome of a valid row. Undefined `values` keep those of `current`. */
export function acceptRow(row: RowReader, line: ImportLine, values: object, current: object | undefined): RowOutcome {
  if (!current) {
    return {status: 'create', issues: row.warnings, line};
  }
  const changedFields = Object.entries(values)
    .filter(([field, value]) => value !== undefined && value !== (current as Record<string, unknown>)[field])
    .map(([field]) => field);
  return {status: changedFields.length > 0 ? 'update' : 'unchanged', issues: row.warnings, line, changedFields};
}

/** Remembers the first accepted row of each record. */
export class DuplicateRowIndex {
  private readonly firstRowsByKey = new Map<string, {rowNumber: number; values: object}>();

  /** `subject` names what the rows of one key share, such as "SKU". */
  constructor(private readonly subject: string) {}

  add(key: string, row: RowReader, values: object): void {
    this.firstRowsByKey.set(key, {rowNumber: row.rowNumber, values});
  }

  /** Returns the outcome of a row whose key was added before: skipped if its values are equal, else an error. */
  check(key: string, row: RowReader, values: object): RowOutcome | null {
    const firstRow = this.firstRowsByKey.get(key);
    if (!firstRow) {
      return null;
    }
    const isRepeat = isEqual(firstRow.values, values);
    const message = isRepeat
      ? `It repeats row ${firstRow.rowNumber}.`
      : `Row ${firstRow.rowNumber} has the same ${this.subject} with other values, and that row is used.`;
    return {status: isRepeat ? 'skipped' : 'error', issues: [row.createIssue('duplicateRow', null, message)]};
  }
}

/** Returns 14 base-36 characters from two 32-bit multiplicative hashes. Stored ids and SKUs depend on the result. */
export function hashText(text: string): string {
  const hashes = [0x01000193, 0x5bd1e995].map(multiplier => {
    let hash = 0x811c9dc5;
    for (let index = 0; index < text.length; index += 1) {
      hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(36).padStart(7, '0');
  });
  return hashes.join('');
}
