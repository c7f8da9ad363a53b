import {
  getConditions,
  type CollectionName,
  type FieldValue,
  type PageRequest,
  type RecordQuery,
  type Records,
} from '@cratewell/domain';

import type {SqlValue} from '../services/types';
import type {SqlReader, SqlTransaction} from './Database';
import {applyEffects} from './effects';
import {getIndexEntry} from './recordIndex';

/** Caches `records`, unless a newer copy is cached. With `clientOpId` they are provisional. */
export async function putRecords<Collection extends CollectionName>(
  transaction: SqlTransaction,
  collection: Collection,
  records: readonly Records[Collection][],
  clientOpId: string | null = null,
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const rows = records.map(record => {
    const {sortKey, terms} = getIndexEntry(collection, record);
    return [record.id, record.changeSeq, sortKey, terms, record];
  });
  // `WHERE true` tells the parser that ON CONFLICT is not a join constraint.
  await transaction.query(
    `INSERT INTO records (collection, client_op_id, id, change_seq, sort_key, terms, data)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value -> 3, value -> 4 FROM json_each(?) WHERE true
     ON CONFLICT (collection, id) DO UPDATE SET
       client_op_id = NULL, change_seq = excluded.change_seq, sort_key = excluded.sort_key, terms = excluded.terms, data = excluded.data
     WHERE excluded.change_seq > records.change_seq`,
    [collection, clientOpId, JSON.stringify(rows)],
  );
  transaction.markChanged(collection);
}

/** Runs a statement that selects `data` from `records`, and returns the records with the queue's effects. */
export async function selectRecords<Collection extends CollectionName>(
  sql: SqlReader,
  collection: Collection,
  statement: string,
  parameters: readonly SqlValue[],
): Promise<Records[Collection][]> {
  const rows = await sql.query<{data: string}>(statement, parameters);
  return applyEffects(
    sql,
    collection,
    rows.map(row => JSON.parse(row.data) as Records[Collection]),
  );
}

/** Returns the cached records among `ids`. */
export async function getRecords<Collection extends CollectionName>(
  sql: SqlReader,
  collection: Collection,
  ids: readonly string[],
): Promise<Map<string, Records[Collection]>> {
  const statement = 'SELECT data FROM records WHERE collection = ? AND id IN (SELECT value FROM json_each(?))';
  const records = await selectRecords(sql, collection, statement, [collection, JSON.stringify(ids)]);
  return new Map(records.map(record => [record.id, record]));
}

export async function findRecord<Collection extends CollectionName>(
  sql: SqlReader,
  collection: Collection,
  id: string | null | undefined,
): Promise<Records[Collection] | null> {
  return id ? ((await getRecords(sql, collection, [id])).get(id) ?? null) : null;
}

/** Returns a whole cached collection. For short ones, such as warehouses. */
export function listRecords<Collection extends CollectionName>(
  sql: SqlReader,
  collection: Collection,
): Promise<Records[Collection][]> {
  return selectRecords(sql, collection, 'SELECT data FROM records WHERE collection = ?', [collection]);
}

/** As `listRecords`, in the order of their names. */
export async function listRecordsByName<Collection extends 'warehouses' | 'members' | 'memberProfiles' | 'priceLists'>(
  sql: SqlReader,
  collection: Collection,
): Promise<Records[Collection][]> {
  return (await listRecords(sql, collection)).sort((a, b) => a.name.localeCompare(b.name));
}

/** Returns the provisional records whose operations the server has not acknowledged, newest first. */
export function listPendingRecords<Collection extends CollectionName>(
  sql: SqlReader,
  collection: Collection,
): Promise<Records[Collection][]> {
  const statement = `SELECT data FROM queue CROSS JOIN records USING (client_op_id)
    WHERE status IN ('pending', 'refused') AND +collection = ? ORDER BY sequence DESC`;
  return selectRecords(sql, collection, statement, [collection]);
}

function toSqlValue(value: FieldValue): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

const SQL_OPERATORS = {'==': 'IS', '>=': '>=', '<=': '<='};

/** Runs a Firestore query on the cache. Filters see the stored values, without the queue's effects. */
export function queryRecords<Collection extends CollectionName>(
  sql: SqlReader,
  query: RecordQuery<Collection>,
  page: PageRequest = {limit: -1},
): Promise<Records[Collection][]> {
  // Field names come from query declarations, never from users.
  const toColumn = (field: string): string => `(data ->> '${field}')`;
  const clauses = ['collection = ?'];
  const parameters: SqlValue[] = [query.collection];
  for (const condition of getConditions(query)) {
    if (condition.operator === 'in') {
      clauses.push(`${toColumn(condition.field)} IN (SELECT value FROM json_each(?))`);
      parameters.push(JSON.stringify(condition.value));
    } else {
      clauses.push(`${toColumn(condition.field)} ${SQL_OPERATORS[condition.operator]} ?`);
      parameters.push(toSqlValue(condition.value));
    }
  }
  const sortColumns = [...query.orderBy.map(toColumn), 'id'];
  if (page.after) {
    clauses.push(
      `(${sortColumns.join(', ')}) ${query.direction === 'asc' ? '>' : '<'} (${sortColumns.map(() => '?').join(', ')})`,
    );
    parameters.push(...page.after.map(toSqlValue));
  }
  const order = sortColumns.map(column => `${column} ${query.direction}`).join(', ');
  const statement = `SELECT data FROM records WHERE ${clauses.join(' AND ')} ORDER BY ${order} LIMIT ?`;
  return selectRecords(sql, query.collection, statement, [...parameters, page.limit]);
}
