import type {OperationName, Payload, QueueableOperationName} from '@cratewell/domain';

import {BUSINESS_PLANNERS} from './business';
import {INVENTORY_PLANNERS} from './inventory';
import type {OperationPlan, PlanContext, Planners} from './plan';
import {POS_PLANNERS} from './pos';
import {PURCHASING_PLANNERS} from './purchasing';
import {SALES_PLANNERS} from './sales';
import {WHOLESALE_PLANNERS} from './wholesale';

const PLANNERS: Planners = {
  ...BUSINESS_PLANNERS,
  ...INVENTORY_PLANNERS,
  ...POS_PLANNERS,
  ...PURCHASING_PLANNERS,
  ...SALES_PLANNERS,
  ...WHOLESALE_PLANNERS,
} satisfies Record<QueueableOperationName, unknown>;

export async function planOperation<Name extends OperationName>(
  op: Name,
  payload: Payload<Name>,
  context: PlanContext,
): Promise<OperationPlan> {
  return (await PLANNERS[op]?.(payload, context)) ?? {};
}
