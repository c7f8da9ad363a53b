import {
  getStockLevelId,
  type BaseRecord,
  type Business,
  type CollectionName,
  type Member,
  type OperationName,
  type Payload,
  type PostingTime,
  type RecordFields,
  type Records,
  type Violation,
} from '@cratewell/domain';

import type {SqlReader} from '../../database/Database';
import type {Effect} from '../../database/effects';

export interface PlanContext {
  sql: SqlReader;
  business: Business;
  member: Member;
  clientOpId: string;
  time: PostingTime;
}

/** A record that a queued operation will create, which the device shows until the server's copy arrives. */
export type ProvisionalRecord = {
  [Collection in CollectionName]: {collection: Collection; id: string; fields: RecordFields<Records[Collection]>};
}[CollectionName];

/** What a queued operation means on the device before the server has responded. */
export interface OperationPlan {
  /** The server's checks, applied to cached figures. The first one refuses the operation. */
  violations?: Violation[];
  effects?: Effect[];
  records?: ProvisionalRecord[];
  /** For the queue screen. */
  subject?: string | null;
  amount?: number;
}

export type Planners = {
  [Name in OperationName]?: (payload: Payload<Name>, context: PlanContext) => Promise<OperationPlan>;
};

export function toRecord(
  {id, fields}: ProvisionalRecord,
  {business, member, time}: PlanContext,
): Records[CollectionName] {
  const stamp: BaseRecord = {
    id,
    businessId: business.id,
    createdAt: time.occurredAt,
    updatedAt: time.occurredAt,
    updatedBy: member.userId,
    version: 1,
    changeSeq: 0,
  };
  return {...fields, ...stamp} as Records[CollectionName];
}

export function createStockEffect(productId: string, warehouseId: string, delta: number): Effect {
  return {collection: 'stockLevels', id: getStockLevelId(productId, warehouseId), field: 'onHand', delta};
}
