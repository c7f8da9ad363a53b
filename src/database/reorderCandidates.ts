import {getRecentSalesStart, MAX_REORDER_SUGGESTIONS} from '@cratewell/domain';

import type {SqlReader} from './Database';
import {toScope} from './productListSchema';

/**
 * Returns the ids of the products that need reordering in a warehouse, sorted. Beyond
 * `MAX_REORDER_SUGGESTIONS`, those with the fewest days of cover are kept.
 */
export async function listReorderCandidateIds(sql: SqlReader, warehouseId: string, today: string): Promise<string[]> {
  const rows = await sql.query<{id: string}>(
    `SELECT id FROM (
       SELECT p.id, p.reorder_level,
         coalesce((l.data ->> 'onHand') - (l.data ->> 'reserved'), 0) AS available,
         coalesce(l.data ->> 'onOrder', 0) AS on_order,
         (SELECT total(value) FROM json_each(l.data, '$.unitsSoldByWeek') WHERE key >= ?2) AS units_sold
       FROM product_list p LEFT JOIN records l ON l.collection = 'stockLevels' AND l.id = p.id || '_' || ?1
       WHERE p.active AND p.tracks_stock AND NOT instr(p.stocked_scopes, ${toScope('?1')})
     )
     WHERE round(available + on_order, 3) <= reorder_level
     ORDER BY max(available, 0) / units_sold NULLS LAST, units_sold DESC, reorder_level - available - on_order DESC
     LIMIT ?3`,
    [warehouseId, getRecentSalesStart(today), MAX_REORDER_SUGGESTIONS],
  );
  return rows.map(row => row.id).sort();
}
