import committedConfiguration from '../firestore.indexes.json';
import {buildIndexConfiguration} from './firestoreIndexes';

test('firestore.indexes.json holds the index of every declared query (npm run build:indexes)', () => {
  expect(committedConfiguration).toEqual(buildIndexConfiguration());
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
