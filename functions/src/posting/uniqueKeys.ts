import {createHash} from 'node:crypto';

import type {RecordKey} from '@cratewell/domain';

import type {UnitOfWork} from '../runner/UnitOfWork';

/** `value` is hashed because users' text may hold characters that a document id may not. */
export function getUniqueKey(namespace: string, value: string): RecordKey {
  return {collection: 'uniqueKeys', id: `${namespace}_${createHash('sha256').update(value).digest('hex')}`};
}

/** Returns the id of the record that holds a loaded key, or null. */
export function getKeyOwnerId(unit: UnitOfWork, key: RecordKey): string | null {
  return unit.peek('uniqueKeys', key.id)?.ownerId ?? null;
}

/** Claims a loaded key for `ownerId`, or releases it with null. */
export function setKeyOwnerId(unit: UnitOfWork, key: RecordKey, ownerId: string | null): void {
  if (getKeyOwnerId(unit, key) !== ownerId) {
    unit.upsert('uniqueKeys', key.id, {ownerId});
  }
}
