import {COLLECTIONS, QUERIES} from '@cratewell/domain';

import committedConfiguration from '../firestore.indexes.json';
import {buildIndexConfiguration} from './firestoreIndexes';

test('firestore.indexes.json holds the index of every declared query (npm run build:indexes)', () => {
  expect(committedConfiguration).toEqual(buildIndexConfiguration());
});

test.each(Object.entries(QUERIES))('%s uses each field once, as an index must', (_, {definition}) => {
  expect(definition.filterFields.filter(field => definition.orderBy.includes(field))).toEqual([]);
});

test.each(Object.entries(QUERIES))('%s uses no field that is exempt from indexing', (_, {definition}) => {
  const {unindexedFields = []} = COLLECTIONS[definition.collection];
  const fields = [...definition.filterFields, ...definition.orderBy];
  expect(fields.filter(field => unindexedFields.includes(field))).toEqual([]);
});

test('a filtered sync query gets a composite index', () => {
  expect(buildIndexConfiguration().indexes).toContainEqual({
    collectionGroup: 'salesDocs',
    queryScope: 'COLLECTION',
    fields: [
      {fieldPath: 'kind', order: 'ASCENDING'},
      {fieldPath: 'changeSeq', order: 'ASCENDING'},
    ],
  });
});
