import {chunk, groupBy} from 'es-toolkit';

import {MAX_DOCUMENT_LINES} from '../limits';
import {roundQty, sumQty} from '../quantity';
import type {RecordQuery} from '../query';
import {calculateCost} from './costing';
import {INVENTORY_QUERIES} from './queries';
import type {StockCountLine, StockLevel, StockMovement} from './records';
import {isCountedAfter, isMovedAfter} from './stock';

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUES = 30;

export type CountedLine = Pick<StockCountLine, 'productId' | 'countedQty' | 'countedAt'>;

/** The current state of the counted warehouse. */
export interface CountSource {
  /** The results of `listCountMovementQueries`. */
  movements: readonly Pick<StockMovement, 'productId' | 'qty' | 'occurredAt'>[];
  getLevel(productId: string): Pick<StockLevel, 'onHand' | 'lastCountedAt'>;
  getAvgCostScaled(productId: string): number;
}

export interface CountVariance {
  /** On-hand stock at `countedAt`. */
  bookQty: number;
  varianceQty: number;
  /** `varianceQty` at average cost; negative for missing stock. */
  varianceValue: number;
  /** True when a later count of the product is already applied, so this line changes nothing. */
  isSuperseded: boolean;
}

function groupByProduct<Line extends {productId: string}>(lines: readonly Line[]): Record<string, Line[]> {
  return groupBy(lines, line => getProductKey(line.productId));
}

/** The prefix keeps an id such as `constructor` apart from the members of `Object.prototype`. */
function getProductKey(productId: string): string {
  return `product/${productId}`;
}

/** Splits a count into the `lines` of its `postStockCount` operations. All lines of a product stay in one. */
export function splitCountLines<Line extends {productId: string}>(lines: readonly Line[]): Line[][] {
  const parts: Line[][] = [];
  for (const productLines of Object.values(groupByProduct(lines))) {
    const lastPart = parts[parts.length - 1];
    if (lastPart && lastPart.length + productLines.length <= MAX_DOCUMENT_LINES) {
      lastPart.push(...productLines);
    } else {
      parts.push(productLines);
    }
  }
  return parts;
}

/** Returns the queries for the movements of those counted products that have moved since they were counted. */
export function listCountMovementQueries(
  warehouseId: string,
  lines: readonly CountedLine[],
  getLevel: (productId: string) => Pick<StockLevel, 'lastMovedAt'>,
): RecordQuery<'stockMovements'>[] {
  const movedLines = lines.filter(line => isMovedAfter(getLevel(line.productId), line.countedAt));
  return chunk(movedLines, MAX_FILTER_VALUES).map(queryLines =>
    INVENTORY_QUERIES.stockMovementsByTime({
      where: {warehouseId, productId: queryLines.map(line => line.productId)},
      range: {from: queryLines.map(line => line.countedAt).sort()[0]},
    }),
  );
}

/** Returns what applying each line would change now. The server and a manager's preview both use it. */
export function calculateCountVariances<Line extends CountedLine>(
  lines: readonly Line[],
  source: CountSource,
): (Omit<Line, keyof CountVariance> & CountVariance)[] {
  const movementsByProduct = groupByProduct(source.movements);
  return lines.map(line => {
    const {productId, countedQty, countedAt} = line;
    const level = source.getLevel(productId);
    const movements = movementsByProduct[getProductKey(productId)] ?? [];
    const laterQty = sumQty(movements.filter(({occurredAt}) => occurredAt > countedAt).map(({qty}) => qty));
    const bookQty = roundQty(level.onHand - laterQty);
    const isSuperseded = isCountedAfter(level, countedAt);
    const varianceQty = isSuperseded ? 0 : roundQty(countedQty - bookQty);
    const varianceValue = calculateCost(varianceQty, source.getAvgCostScaled(productId));
    return {...line, bookQty, varianceQty, varianceValue, isSuperseded};
  });
}
