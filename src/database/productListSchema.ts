/** The character of `stocked_scopes` that stands for all warehouses together. */
export const ALL_WAREHOUSES_SCOPE = '*';

/** Returns the SQL for a warehouse's character in `stocked_scopes`. Whole ids would double the time of a scan. */
export function toScope(warehouseId: string): string {
  return `coalesce((SELECT char(64 + k.rowid) FROM warehouse_scopes k WHERE k.id = ${warehouseId}), '?')`;
}

function toWarehouseId(levelId: string): string {
  return `substr(${levelId}, instr(${levelId}, '_') + 1)`;
}

/** Returns the SQL for the product id of a stock level id, `{productId}_{warehouseId}`. */
export function toProductId(levelId: string): string {
  return `substr(${levelId}, 1, instr(${levelId}, '_') - 1)`;
}

/** Returns the statement that recomputes one product's stock columns from its levels and the queue's effects. */
function refreshStock(productId: string): string {
  // The backtick is the character after the underscore.
  const levelIdRange = "BETWEEN product_list.id || '_' AND product_list.id || '`'";
  return `
    UPDATE product_list SET (on_hand, on_hand_by_warehouse, stocked_scopes) = (
      SELECT round(total(level_on_hand), 3), json_group_object(warehouse_id, level_on_hand),
        iif(round(total(available), 3) > reorder_level, '${ALL_WAREHOUSES_SCOPE}', '') ||
        coalesce(group_concat(iif(available > reorder_level, ${toScope('warehouse_id')}, ''), ''), '')
      FROM (
        SELECT ${toWarehouseId('level_id')} AS warehouse_id,
          round(total(added), 3) AS level_on_hand, round(total(added - reserved), 3) AS available
        FROM (
          SELECT r.id AS level_id, data ->> 'onHand' AS added, data ->> 'reserved' AS reserved
          FROM records r WHERE collection = 'stockLevels' AND r.id ${levelIdRange}
          UNION ALL
          SELECT record_id, iif(field = 'onHand', delta, 0), iif(field = 'reserved', delta, 0)
          FROM pending_effects e WHERE collection = 'stockLevels' AND record_id ${levelIdRange} AND NOT EXISTS (
            SELECT 1 FROM records r
            WHERE r.collection = 'stockLevels' AND r.id = e.record_id AND r.change_seq >= e.change_seq
          )
        )
        GROUP BY level_id
      )
    ) WHERE id = ${productId};`;
}

function refreshLevel(levelId: string): string {
  const warehouseId = toWarehouseId(levelId);
  return `
    INSERT INTO warehouse_scopes SELECT ${warehouseId} WHERE ${warehouseId} NOT IN (SELECT id FROM warehouse_scopes);
    ${refreshStock(toProductId(levelId))}`;
}

function refreshCost(productId: string): string {
  return `
    UPDATE product_list SET avg_cost_scaled = (
      SELECT data ->> 'avgCostScaled' FROM records r WHERE collection = 'productCosts' AND r.id = ${productId}
    ) WHERE id = ${productId};`;
}

const DELETE_PRODUCT = 'DELETE FROM product_list WHERE id = OLD.id;';
const INSERT_PRODUCT = `
  INSERT INTO product_list (id, sort_key, active, tracks_stock, category, reorder_level, words)
  VALUES (
    NEW.id, NEW.sort_key, NEW.data ->> 'active', NEW.data ->> 'tracksStock', NEW.data ->> 'category',
    NEW.data ->> 'reorderLevel',
    (SELECT group_concat('"' || value, '') FROM json_each(NEW.terms) WHERE value NOT LIKE '#%')
  );
  ${refreshStock('NEW.id')} ${refreshCost('NEW.id')}`;

type RowEvent = 'INSERT' | 'UPDATE' | 'DELETE';

/** Returns a trigger for each kind of change to the rows of `collection` in `table`. `row` is `NEW` or `OLD`. */
function defineTriggers(
  table: string,
  collection: string,
  getBody: (row: string, event: RowEvent) => string,
): string[] {
  return (['INSERT', 'UPDATE', 'DELETE'] as const).map(event => {
    const row = event === 'DELETE' ? 'OLD' : 'NEW';
    return `CREATE TRIGGER product_list_${table}_${collection}_${event} AFTER ${event} ON ${table}
      WHEN ${row}.collection = '${collection}' BEGIN ${getBody(row, event)} END`;
  });
}

/**
 * One row per product with what the inventory list filters and sums, derived by triggers from the cache and the
 * queue. `stocked_scopes` has a character for each scope whose available stock is above the reorder level, and
 * `words` holds the search terms. The index covers every filter, so any combination is one scan in name order.
 */
export const PRODUCT_LIST_SCHEMA = [
  'CREATE TABLE warehouse_scopes (id TEXT NOT NULL UNIQUE)',
  `CREATE TABLE product_list (
    id TEXT NOT NULL UNIQUE,
    sort_key TEXT NOT NULL,
    active INTEGER NOT NULL,
    tracks_stock INTEGER NOT NULL,
    category TEXT,
    reorder_level REAL NOT NULL,
    avg_cost_scaled INTEGER,
    on_hand REAL,
    on_hand_by_warehouse TEXT,
    stocked_scopes TEXT,
    words TEXT
  )`,
  'CREATE INDEX product_list_by_name ON product_list (sort_key, words, active, tracks_stock, category, stocked_scopes)',
  ...defineTriggers(
    'records',
    'products',
    (_, event) => ({INSERT: INSERT_PRODUCT, UPDATE: DELETE_PRODUCT + INSERT_PRODUCT, DELETE: DELETE_PRODUCT})[event],
  ),
  ...defineTriggers('records', 'productCosts', row => refreshCost(`${row}.id`)),
  ...defineTriggers('records', 'stockLevels', row => refreshLevel(`${row}.id`)),
  ...defineTriggers('pending_effects', 'stockLevels', row => refreshLevel(`${row}.record_id`)),
];

const SET_LOWEST_UNIT_PRICE = `
  UPDATE product_list SET lowest_unit_price = (
    SELECT min(data ->> 'salePrice', coalesce(
      (SELECT min(1.0 * (value ->> 'salePrice') / (value ->> 'unitCount')) FROM json_each(data, '$.packs')),
      data ->> 'salePrice'
    ))
    FROM records r WHERE collection = 'products' AND r.id = product_list.id
  )`;

/** The lowest standard price of one unit, alone or in a pack. A changed product's row is inserted again. */
export const LOWEST_UNIT_PRICE_COLUMN = [
  'ALTER TABLE product_list ADD COLUMN lowest_unit_price REAL',
  SET_LOWEST_UNIT_PRICE,
  `CREATE TRIGGER product_list_lowest_unit_price AFTER INSERT ON product_list
    BEGIN ${SET_LOWEST_UNIT_PRICE} WHERE rowid = NEW.rowid; END`,
];
