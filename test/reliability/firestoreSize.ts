// Firestore's storage size formulas, with the indexes of firestore.indexes.json.

import {sumBy} from 'es-toolkit';

import {fieldOverrides, indexes} from '../../firestore.indexes.json';

const ENTRY_OVERHEAD = 32;
const MAX_INDEXED_VALUE_SIZE = 1500;

function getValueSize(value) {
  if (typeof value === 'string') {
    return Buffer.byteLength(value) + 1;
  }
  if (Array.isArray(value)) {
    return sumBy(value, getValueSize);
  }
  if (typeof value === 'object' && value !== null) {
    return sumBy(Object.entries(value), ([name, child]) => getValueSize(name) + getValueSize(child));
  }
  return typeof value === 'number' ? 8 : 1;
}

function getNameSize(segments) {
  return getValueSize(segments) + 16;
}

function getIndexedValueSize(value) {
  return Math.min(getValueSize(value), MAX_INDEXED_VALUE_SIZE);
}

/** Returns the size of the field names and values in each single-field index entry. */
function listFieldEntrySizes(fieldPath, value) {
  const entrySize = getValueSize(fieldPath) + getIndexedValueSize(value);
  if (Array.isArray(value)) {
    return [entrySize, entrySize, ...value.map(item => getValueSize(fieldPath) + getIndexedValueSize(item))];
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([name, child]) => listFieldEntrySizes(`${fieldPath}.${name}`, child));
  }
  return [entrySize, entrySize];
}

export function getDocumentSize({path, data}) {
  return getNameSize(path.split('/')) + getValueSize(data) + ENTRY_OVERHEAD;
}

/** Counts every index entry of the document as written, although an update rewrites only those that changed. */
export function getWriteSize({path, data}) {
  const segments = path.split('/');
  const isOfCollection = definition => definition.collectionGroup === segments.at(-2);
  const exemptFields = fieldOverrides.filter(isOfCollection).map(override => override.fieldPath);
  const entrySizes = [
    ...Object.entries(data).flatMap(([field, value]) =>
      exemptFields.includes(field) ? [] : listFieldEntrySizes(field, value),
    ),
    ...indexes
      .filter(isOfCollection)
      .map(({fields}) => sumBy(fields, field => getIndexedValueSize(data[field.fieldPath]))),
  ];
  const namesSize = getNameSize(segments) + getNameSize(segments.slice(0, -2));
  return getDocumentSize({path, data}) + sumBy(entrySizes, size => namesSize + size + ENTRY_OVERHEAD);
}
