import {hasPermission, OPERATIONS, type OperationName, type Role} from '@cratewell/domain';

import type {SeededRandom} from '../../support/random';
import {MANAGEMENT_GENERATORS} from './management';
import type {Generators} from './GeneratorContext';
import {SELLING_GENERATORS} from './selling';
import {STOCK_GENERATORS} from './stock';

export const GENERATORS: Generators = {...MANAGEMENT_GENERATORS, ...STOCK_GENERATORS, ...SELLING_GENERATORS};

/** How many times as often as the others an operation is chosen. */
const WEIGHTS: Partial<Record<OperationName, number>> = {
  postSale: 12,
  recordCustomerPayment: 3,
  adjustStock: 2,
  receivePurchaseOrder: 2,
  recordSupplierBill: 2,
  recordSupplierPayment: 2,
  sendPurchaseOrder: 2,
};

/** Picks an operation that `role` may post, or only among those that can be queued. */
export function pickOperation(random: SeededRandom, role: Role, isQueueableOnly: boolean): OperationName {
  const names = (Object.keys(GENERATORS) as OperationName[]).filter(
    op => hasPermission(role, OPERATIONS[op].permission) && !(isQueueableOnly && OPERATIONS[op].offline === 'never'),
  );
  return random.pickItem(names.flatMap(op => Array<OperationName>(WEIGHTS[op] ?? 1).fill(op)));
}
