import {COLLECTION_NAMES, COLLECTIONS, getSyncQuery, QUERIES, type QueryDefinition} from '@cratewell/domain';
import {uniqBy} from 'es-toolkit';

interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION';
  fields: {fieldPath: string; order: 'ASCENDING' | 'DESCENDING'}[];
}

interface IndexConfiguration {
  indexes: CompositeIndex[];
  fieldOverrides: {collectionGroup: string; fieldPath: string; indexes: []}[];
}

/** Firestore merges these for any combination of filters, and indexes single fields by itself. */
function listCompositeIndexes({collection, filterFields, orderBy, direction}: QueryDefinition): CompositeIndex[] {
  const sortFields = orderBy.map(
    fieldPath => ({fieldPath, order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING'}) as const,
  );
  return [sortFields, ...filterFields.map(fieldPath => [{fieldPath, order: 'ASCENDING'} as const, ...sortFields])]
    .filter(fields => fields.length > 1)
    .map(fields => ({collectionGroup: collection, queryScope: 'COLLECTION', fields}));
}

/** Returns the content of `firestore.indexes.json` for the declared queries and collections. */
export function buildIndexConfiguration(): IndexConfiguration {
  const definitions: QueryDefinition[] = [
    ...Object.values(QUERIES).map(query => query.definition),
    ...COLLECTION_NAMES.map(collection => getSyncQuery(collection)),
  ];
  return {
    indexes: uniqBy(definitions.flatMap(listCompositeIndexes), index => JSON.stringify(index)),
    fieldOverrides: COLLECTION_NAMES.flatMap(collectionGroup =>
      (COLLECTIONS[collectionGroup].unindexedFields ?? []).map(fieldPath => ({
        collectionGroup,
        fieldPath,
        indexes: [],
      })),
    ),
  };
}
