import {uniqBy} from 'es-toolkit';

import type {Pack} from '../inventory/records';
import {multiplyAndRound} from '../money';
import type {SupplierCost} from './records';

const MAX_SUPPLIER_COSTS = 20;

/** Puts `latestCost` first, in place of any earlier cost for the same supplier and pack. */
export function addSupplierCost(supplierCosts: readonly SupplierCost[], latestCost: SupplierCost): SupplierCost[] {
  return uniqBy([latestCost, ...supplierCosts], cost => `${cost.supplierId}_${cost.packId ?? ''}`).slice(
    0,
    MAX_SUPPLIER_COSTS,
  );
}

/**
 * Returns the cost with which to prefill a line of `pack` (null for single units): the supplier's
 * last cost for that pack, else their last cost converted to its size, else null.
 */
export function findLastCost(
  supplierCosts: readonly SupplierCost[],
  supplierId: string,
  pack: Pick<Pack, 'id' | 'unitCount'> | null,
): number | null {
  const costs = supplierCosts.filter(cost => cost.supplierId === supplierId);
  const lastCost = costs.find(cost => cost.packId === (pack?.id ?? null)) ?? costs[0];
  return lastCost ? multiplyAndRound(lastCost.unitCost, pack?.unitCount ?? 1, lastCost.unitCount) : null;
}
