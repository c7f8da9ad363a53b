import {MAX_QTY, type CountedLine, type Product} from '@cratewell/domain';

import type {SqlReader, SqlTransaction} from './Database';
import {listProducts, type ProductFilter} from './productStock';
import {getRecords} from './records';
import type {OffsetPage} from './search';
import {deleteSetting, getSetting, putSetting} from './settings';

/** What a member's unsent count covers. Its lines are in `count_lines`, in the product's unit. */
export interface CountDraft {
  warehouseId: string;
  category: string | null;
}

export interface CountRow {
  product: Product;
  /** Null until the product is counted. */
  countedQty: number | null;
}

const LINE_COLUMNS = 'product_id AS productId, counted_qty AS countedQty, counted_at AS countedAt';

function getDraftKey(userId: string): string {
  return `countDraft:${userId}`;
}

export function getCountDraft(sql: SqlReader, userId: string): Promise<CountDraft | null> {
  return getSetting(sql, getDraftKey(userId));
}

export function putCountDraft(transaction: SqlTransaction, userId: string, draft: CountDraft): Promise<void> {
  return putSetting(transaction, getDraftKey(userId), draft);
}

export async function deleteCountDraft(transaction: SqlTransaction, userId: string): Promise<void> {
  await transaction.query('DELETE FROM count_lines WHERE user_id = ?', [userId]);
  await deleteSetting(transaction, getDraftKey(userId));
}

/** Stores `lines`. With `isAdded`, each quantity is added to what was already counted, as a scan is. */
export async function putCountLines(
  transaction: SqlTransaction,
  userId: string,
  lines: readonly CountedLine[],
  {isAdded = false} = {},
): Promise<void> {
  await transaction.query(
    `INSERT INTO count_lines
     SELECT ?1, value ->> 'productId', min(value ->> 'countedQty', ?4), value ->> 'countedAt' FROM json_each(?2) WHERE true
     ON CONFLICT (user_id, product_id) DO UPDATE SET
       counted_qty = min(round(excluded.counted_qty + iif(?3, counted_qty, 0), 3), ?4), counted_at = excluded.counted_at`,
    [userId, JSON.stringify(lines), Number(isAdded), MAX_QTY],
  );
  transaction.markChanged('settings');
}

export async function deleteCountLines(
  transaction: SqlTransaction,
  userId: string,
  productIds: readonly string[],
): Promise<void> {
  const statement = 'DELETE FROM count_lines WHERE user_id = ? AND product_id IN (SELECT value FROM json_each(?))';
  await transaction.query(statement, [userId, JSON.stringify(productIds)]);
  transaction.markChanged('settings');
}

export async function countCountLines(sql: SqlReader, userId: string): Promise<number> {
  const statement = 'SELECT COUNT(*) AS lineCount FROM count_lines WHERE user_id = ?';
  const [row] = await sql.query<{lineCount: number}>(statement, [userId]);
  return row?.lineCount ?? 0;
}

/** Returns the counted lines, the latest first. */
export function listCountLines(
  sql: SqlReader,
  userId: string,
  {limit, offset}: OffsetPage = {limit: -1, offset: 0},
): Promise<CountedLine[]> {
  return sql.query(
    `SELECT ${LINE_COLUMNS} FROM count_lines WHERE user_id = ? ORDER BY counted_at DESC, product_id LIMIT ? OFFSET ?`,
    [userId, limit, offset],
  );
}

/** Returns the counted products, the latest first. */
export async function listCountedRows(sql: SqlReader, userId: string, page: OffsetPage): Promise<CountRow[]> {
  const lines = await listCountLines(sql, userId, page);
  const productsById = await getRecords(
    sql,
    'products',
    lines.map(line => line.productId),
  );
  return lines.flatMap(({productId, countedQty}) => {
    const product = productsById.get(productId);
    return product ? [{product, countedQty}] : [];
  });
}

/** Returns the products that match `filter` and are not counted yet, by name. */
export async function listUncountedRows(
  sql: SqlReader,
  userId: string,
  filter: ProductFilter,
  page: OffsetPage,
): Promise<CountRow[]> {
  const products = await listProducts(sql, filter, page, [
    ['id NOT IN (SELECT product_id FROM count_lines WHERE user_id = ?)', userId],
  ]);
  return products.map(product => ({product, countedQty: null}));
}

/** Returns the products that match `filter`, counted or not, by name. */
export async function searchCountRows(
  sql: SqlReader,
  userId: string,
  filter: ProductFilter,
  page: OffsetPage,
): Promise<CountRow[]> {
  const products = await listProducts(sql, filter, page);
  const lines = await sql.query<CountedLine>(
    `SELECT ${LINE_COLUMNS} FROM count_lines WHERE user_id = ? AND product_id IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(products.map(product => product.id))],
  );
  const qtyByProductId = new Map(lines.map(line => [line.productId, line.countedQty]));
  return products.map(product => ({product, countedQty: qtyByProductId.get(product.id) ?? null}));
}
