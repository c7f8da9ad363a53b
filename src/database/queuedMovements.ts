import {getStockLevelId, type StockMovement} from '@cratewell/domain';

import type {SqlReader} from './Database';
import {toProductId} from './productListSchema';

export type QueuedMovement = Pick<StockMovement, 'productId' | 'qty' | 'occurredAt'>;

/** Returns the changes of on-hand stock that wait in the queue, for which the server has no movement yet. */
export function listQueuedMovements(
  sql: SqlReader,
  productIds: readonly string[],
  warehouseIds: readonly string[],
): Promise<QueuedMovement[]> {
  const levelIds = productIds.flatMap(productId => warehouseIds.map(id => getStockLevelId(productId, id)));
  return sql.query(
    `SELECT ${toProductId('e.record_id')} AS productId, delta AS qty, occurred_at AS occurredAt
     FROM pending_effects e CROSS JOIN queue USING (client_op_id)
     WHERE collection = 'stockLevels' AND e.record_id IN (SELECT value FROM json_each(?))
       AND field = 'onHand' AND e.change_seq IS NULL`,
    [JSON.stringify(levelIds)],
  );
}
