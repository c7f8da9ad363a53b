import {divideSumOfProducts, multiplyAndRound} from '../money';
import {roundQty} from '../quantity';

/** `avgCostScaled` counts ten-thousandths of a minor unit. */
export const COST_SCALE = 10_000;

export function scaleCost(cost: number, unitCount = 1): number {
  return multiplyAndRound(cost, COST_SCALE, unitCount);
}

export function calculateCost(units: number, avgCostScaled: number): number {
  return multiplyAndRound(units, avgCostScaled, COST_SCALE);
}

/** Returns the `avgCostScaled` after `received` enters stock. With nothing on hand, it is the received cost. */
export function calculateAverageCost(
  current: {onHand: number; avgCostScaled: number},
  received: {units: number; unitCostScaled: number},
): number {
  if (current.onHand <= 0) {
    return received.unitCostScaled;
  }
  return divideSumOfProducts(
    [
      [current.onHand, current.avgCostScaled],
      [received.units, received.unitCostScaled],
    ],
    roundQty(current.onHand + received.units),
  );
}

export function getDocumentCostId(refCollection: string, refId: string): string {
  return `${refCollection}_${refId}`;
}
