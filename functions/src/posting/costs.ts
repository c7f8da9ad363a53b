import {
  calculateAverageCost,
  calculateCost,
  getDocumentCostId,
  roundQty,
  type CollectionName,
  type DocumentCost,
  type LineCost,
} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {UnitOfWork} from '../runner/UnitOfWork';
import {addDailyTotals} from './dailyTotals';
import {getTotalOnHand} from './stockLevels';

/** The record that caused a movement or a cost. */
export interface SourceDocument {
  collection: CollectionName;
  id: string;
  number?: string | null;
}

export function getAvgCostScaled(unit: UnitOfWork, productId: string): number {
  return unit.peek('productCosts', productId)?.avgCostScaled ?? 0;
}

export function setAvgCostScaled(unit: UnitOfWork, productId: string, avgCostScaled: number): void {
  unit.upsert('productCosts', productId, {avgCostScaled, avgCost: calculateCost(1, avgCostScaled)});
}

/**
 * Blends incoming units into the average cost. Call it after `moveStock`: the units are then on hand exactly once,
 * whether that added them or a later count already had.
 */
export function addToAverageCost(
  unit: UnitOfWork,
  productId: string,
  received: {units: number; unitCostScaled: number},
): void {
  const onHand = roundQty(getTotalOnHand(unit, productId) - received.units);
  const current = {onHand, avgCostScaled: getAvgCostScaled(unit, productId)};
  setAvgCostScaled(unit, productId, calculateAverageCost(current, received));
}

/** Values `units` at `avgCostScaled`, which defaults to the product's current average. */
export function getLineCost(
  unit: UnitOfWork,
  productId: string,
  units: number,
  avgCostScaled = getAvgCostScaled(unit, productId),
): LineCost {
  return {
    productId,
    units,
    avgCostScaled,
    unitCost: calculateCost(1, avgCostScaled),
    cost: calculateCost(units, avgCostScaled),
  };
}

export function recordDocumentCost(
  unit: UnitOfWork,
  reference: SourceDocument,
  {date, lines, isWriteOff = false}: {date: string; lines: LineCost[]; isWriteOff?: boolean},
): DocumentCost {
  return unit.create('documentCosts', getDocumentCostId(reference.collection, reference.id), {
    refCollection: reference.collection,
    refId: reference.id,
    date,
    isWriteOff,
    lines,
    totalCost: sumBy(lines, line => line.cost),
  });
}

/** Records the value of lost stock on `date`. Negative units are stock that was found. */
export async function recordWriteOff(
  unit: UnitOfWork,
  reference: SourceDocument,
  date: string,
  lines: LineCost[],
): Promise<void> {
  const {totalCost} = recordDocumentCost(unit, reference, {date, lines, isWriteOff: true});
  await addDailyTotals(unit, date, {stockWrittenOff: totalCost});
}
