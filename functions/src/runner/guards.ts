import {RefusalError, type CollectionName, type Records} from '@cratewell/domain';

import type {UnitOfWork} from './UnitOfWork';

export async function requireUnusedId(unit: UnitOfWork, collection: CollectionName, id: string): Promise<void> {
  if (await unit.find(collection, id)) {
    throw new RefusalError('duplicateId', `${collection}/${id} already exists.`, {recordId: id});
  }
}

/** Refuses with `versionConflict` unless `currentRecord` has the version that the user saw. */
export function requireVersion(currentRecord: {id: string; version: number}, expectedVersion: number): void {
  if (currentRecord.version !== expectedVersion) {
    const message = `Record ${currentRecord.id} has version ${currentRecord.version}, expected ${expectedVersion}.`;
    throw new RefusalError('versionConflict', message, {currentRecord});
  }
}

/** Returns the record at the version that the user saw. */
export async function getAtVersion<Collection extends CollectionName>(
  unit: UnitOfWork,
  collection: Collection,
  {id, version}: {id: string; version: number},
): Promise<Records[Collection]> {
  const record = await unit.get(collection, id);
  requireVersion(record, version);
  return record;
}

/** Returns the record that a `save…` operation edits, or undefined when version 0 creates it. */
export async function loadForSave<Collection extends CollectionName>(
  unit: UnitOfWork,
  collection: Collection,
  payload: {id: string; version: number},
): Promise<Records[Collection] | undefined> {
  if (payload.version > 0) {
    return getAtVersion(unit, collection, payload);
  }
  await requireUnusedId(unit, collection, payload.id);
  return undefined;
}

export function requireStatus<Status extends string>(
  record: {id: string; status: Status},
  allowedStatuses: readonly NoInfer<Status>[],
): void {
  if (!allowedStatuses.includes(record.status)) {
    const message = `Record ${record.id} has status ${record.status}, expected ${allowedStatuses.join(' or ')}.`;
    throw new RefusalError('invalidStatus', message, {recordId: record.id});
  }
}

/** Returns the refusal that `work` throws in place of its result. Other errors propagate. */
export async function catchRefusal<Result>(work: () => Result | Promise<Result>): Promise<Result | RefusalError> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof RefusalError) {
      return error;
    }
    throw error;
  }
}
