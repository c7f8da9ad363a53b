import {groupBy} from 'es-toolkit';

import {hasPermission, type Role} from '../permissions';
import type {PostingTime, RecordFields} from '../records';
import type {AdjustmentStatus, StockAdjustment} from './records';

/** The statuses that still need a `reviewAdjustment`. An interrupted approval leaves parts in `applying`. */
export const OPEN_ADJUSTMENT_STATUSES: readonly AdjustmentStatus[] = ['pending', 'applying'];

/** Returns one group for each decision that a manager makes: a single adjustment, or all parts of a count. */
export function groupAdjustments<Adjustment extends Pick<StockAdjustment, 'id' | 'countId'>>(
  adjustments: readonly Adjustment[],
): Adjustment[][] {
  return Object.values(groupBy(adjustments, ({id, countId}) => (countId ? `count/${countId}` : `adjustment/${id}`)));
}

type AdjustmentFields = RecordFields<StockAdjustment>;

export type NewAdjustmentFields = Pick<AdjustmentFields, 'warehouseId' | 'reason' | 'note' | 'productCount'> &
  Partial<AdjustmentFields>;

/** Builds an adjustment or count part: `applied` for a member who may review, else `pending`. */
export function buildAdjustmentFields(
  {member, time}: {member: {userId: string; role: Role}; time: PostingTime},
  fields: NewAdjustmentFields,
): AdjustmentFields {
  return {
    ...time,
    status: hasPermission(member.role, 'review') ? 'applied' : 'pending',
    line: null,
    countId: null,
    partCount: null,
    category: null,
    userId: member.userId,
    offline: false,
    reviewedBy: null,
    reviewedAt: null,
    ...fields,
  };
}
