import {
  checkColumns,
  findImportTable,
  IMPORT_COLLECTIONS,
  ImportFileError,
  matchColumns,
  planImport,
  readImportFile,
  type ColumnMapping,
  type ExistingRecords,
  type ImportColumn,
  type ImportOptions,
  type ImportPlan,
  type ImportSheet,
  type ImportTable,
  type ImportType,
  type Warehouse,
} from '@cratewell/domain';
import {isEqual} from 'es-toolkit';

import {listRecords} from '../../database/records';
import {createId} from '../../sync/createId';
import type {Session} from '../../sync/Session';

export interface ImportTarget {
  type: ImportType;
  priceListId?: string;
}

export interface ImportSource extends ImportTarget {
  file: {name: string; bytes: Uint8Array};
  /** Both are inferred unless the user chose them. */
  separator?: string;
  sheetName?: string;
}

/** A file that has been read, with the user's choices about it. */
export interface ImportDraft extends Pick<ImportOptions, 'generateSkus' | 'decimalSeparator'> {
  source: ImportSource;
  sheets: Pick<ImportSheet, 'name' | 'isDelimited'>[];
  table: ImportTable;
  mapping: ColumnMapping;
}

/** Parses the whole file synchronously. `warehouses` has the default first. Throws `ImportFileError`. */
export function readDraft(source: ImportSource, warehouses: readonly Warehouse[], currency: string): ImportDraft {
  const {type, file, separator, sheetName} = source;
  const sheets = readImportFile(file, separator);
  const table = findImportTable(
    type,
    sheets.filter(({name}) => name === (sheetName ?? name)),
  );
  return {
    source,
    sheets: sheets.map(({name, isDelimited}) => ({name, isDelimited})),
    table,
    mapping: matchColumns(type, table.headers, warehouses, currency),
  };
}

/** Maps one column, and leaves out the column that held the same field. */
export function assignColumn(mapping: ColumnMapping, columnIndex: number, column: ImportColumn | null): ColumnMapping {
  return mapping.map((other, index) => (index === columnIndex ? column : isEqual(other, column) ? null : other));
}

/** Returns why the mapping cannot be previewed, in the user's words, or null. */
export function getMappingErrorMessage({table, mapping}: ImportDraft): string | null {
  try {
    checkColumns(table.type, table.headers, mapping);
    return null;
  } catch (error) {
    if (error instanceof ImportFileError) {
      return error.message;
    }
    throw error;
  }
}

/** Plans against the cache. `onProgress` is awaited between steps, and cancels by throwing. */
export async function planDraft(
  session: Session,
  {source, table, mapping, generateSkus, decimalSeparator}: ImportDraft,
  onProgress: (progress: number) => Promise<void>,
): Promise<ImportPlan> {
  // After a large import the cache lags behind, and its records would be planned as new again.
  const {business, store} = session;
  while (!store.getState().isOffline && store.getState().syncedChangeSeq < business.changeSeq) {
    await session.waitForChangeSeq(business.changeSeq);
    await onProgress(0);
  }
  const existing: ExistingRecords = {};
  for (const collection of IMPORT_COLLECTIONS[table.type]) {
    Object.assign(existing, {[collection]: await listRecords(session.database, collection)});
    await onProgress(0);
  }
  const options = {business, existing, createId, generateSkus, decimalSeparator, priceListId: source.priceListId};
  return planImport(table, mapping, options, onProgress);
}
