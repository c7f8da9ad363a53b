import {BUSINESS_QUERIES} from './business/queries';
import {COLLECTIONS, type CollectionName} from './collections';
import {INVENTORY_QUERIES} from './inventory/queries';
import {hasPermission, type Role} from './permissions';
import {PURCHASING_QUERIES} from './purchasing/queries';
import type {RecordQuery} from './query';
import {SALES_QUERIES} from './sales/queries';
import {WHOLESALE_QUERIES} from './wholesale/queries';

/** Every Firestore query that the app or the server runs, besides `getSyncQuery`. */
export const QUERIES = {
  ...BUSINESS_QUERIES,
  ...INVENTORY_QUERIES,
  ...SALES_QUERIES,
  ...PURCHASING_QUERIES,
  ...WHOLESALE_QUERIES,
};

/** Returns the delta sync query of `collection`: in commit order, its records, or those that `reader` may read. */
export function getSyncQuery<Collection extends CollectionName>(
  collection: Collection,
  reader?: {userId: string; role: Role},
): RecordQuery<Collection> {
  const {sync, ownerField} = COLLECTIONS[collection];
  const ownerId = reader && !hasPermission(reader.role, 'review') ? reader.userId : undefined;
  const where = {...sync?.where, ...(ownerField && {[ownerField]: ownerId})};
  return {collection, filterFields: Object.keys(where), orderBy: ['changeSeq'], direction: 'asc', where};
}

/** Returns the query for a whole collection in id order, which needs no composite index. */
export function getCollectionQuery<Collection extends CollectionName>(collection: Collection): RecordQuery<Collection> {
  return {collection, filterFields: [], orderBy: [], direction: 'asc'};
}
