import type {CollectionName, Records} from './collections';

export type FieldName<Collection extends CollectionName> = keyof Records[Collection] & string;
export type FieldValue = string | number | boolean | null;

/**
 * The shape of a family of queries. `firestore.indexes.json` is generated from these: one composite
 * index per filter field, which Firestore merges when a query combines several filters.
 */
export interface QueryDefinition<Collection extends CollectionName = CollectionName> {
  collection: Collection;
  filterFields: readonly string[];
  /** Sort fields. The document id follows as the last one. */
  orderBy: readonly string[];
  direction: 'asc' | 'desc';
}

export interface QueryFilter<FilterField extends string = string> {
  /** Equality, or membership when the value is an array of at most 30 values. */
  where?: {[Field in FilterField]?: FieldValue | readonly FieldValue[]};
  /** Inclusive bounds on the first sort field. */
  range?: {from?: string | number; to?: string | number};
}

/** One query, which the server, the Firestore client and the SQLite cache can each run. */
export interface RecordQuery<Collection extends CollectionName = CollectionName>
  extends QueryDefinition<Collection>, QueryFilter {}

export interface QueryFactory<Collection extends CollectionName, FilterField extends string> {
  (filter?: QueryFilter<FilterField>): RecordQuery<Collection>;
  definition: QueryDefinition<Collection>;
}

export interface PageRequest {
  limit: number;
  /** The `getCursor` value of the previous page's last record. */
  after?: readonly FieldValue[];
}

export function defineQuery<
  Collection extends CollectionName,
  FilterField extends FieldName<Collection> = never,
>(definition: {
  collection: Collection;
  filterFields: readonly FilterField[];
  orderBy: readonly FieldName<Collection>[];
  direction: 'asc' | 'desc';
}): QueryFactory<Collection, FilterField> {
  return Object.assign((filter: QueryFilter<FilterField> = {}) => ({...definition, ...filter}), {definition});
}

export type Condition =
  | {field: string; operator: '==' | '>=' | '<='; value: FieldValue}
  | {field: string; operator: 'in'; value: readonly FieldValue[]};

export function getConditions({where = {}, range = {}, orderBy: [rangeField]}: RecordQuery): Condition[] {
  const conditions: Condition[] = [];
  for (const [field, value] of Object.entries(where)) {
    if (typeof value === 'object' && value !== null) {
      conditions.push({field, operator: 'in', value});
    } else if (value !== undefined) {
      conditions.push({field, operator: '==', value});
    }
  }
  if (rangeField && range.from !== undefined) {
    conditions.push({field: rangeField, operator: '>=', value: range.from});
  }
  if (rangeField && range.to !== undefined) {
    conditions.push({field: rangeField, operator: '<=', value: range.to});
  }
  return conditions;
}

function getFieldValue(record: object, field: string): FieldValue {
  return (record as Record<string, FieldValue>)[field] ?? null;
}

export function getCursor(query: RecordQuery, record: {id: string}): FieldValue[] {
  return [...query.orderBy.map(field => getFieldValue(record, field)), record.id];
}

export function matchesQuery(query: RecordQuery, record: object): boolean {
  return getConditions(query).every(condition => {
    const actualValue = getFieldValue(record, condition.field);
    switch (condition.operator) {
      case 'in':
        return condition.value.includes(actualValue);
      case '==':
        return actualValue === condition.value;
      case '>=':
        return actualValue !== null && condition.value !== null && actualValue >= condition.value;
      case '<=':
        return actualValue !== null && condition.value !== null && actualValue <= condition.value;
    }
  });
}
