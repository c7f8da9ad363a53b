import {groupBy} from 'es-toolkit';

import type {AdjustmentStatus, StockAdjustment} from './records';

/** The statuses that still need a `reviewAdjustment`. An interrupted approval leaves parts in `applying`. */
export const OPEN_ADJUSTMENT_STATUSES: readonly AdjustmentStatus[] = ['pending', 'applying'];

/** Returns one group for each decision that a manager makes: a single adjustment, or all parts of a count. */
export function groupAdjustments<Adjustment extends Pick<StockAdjustment, 'id' | 'countId'>>(
  adjustments: readonly Adjustment[],
): Adjustment[][] {
  return Object.values(groupBy(adjustments, ({id, countId}) => (countId ? `count/${countId}` : `adjustment/${id}`)));
}
