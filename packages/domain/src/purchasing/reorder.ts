import {minBy} from 'es-toolkit';
import {z} from 'zod';

import type {Pack, Product} from '../inventory/records';
import {createProductSnapshot, type ProductSnapshot} from '../inventory/stock';
import {MAX_QTY} from '../limits';
import {roundQty} from '../quantity';
import {createListSchema, idSchema} from '../schemas';
import type {SupplierCost} from './records';

export const MAX_REORDER_SUGGESTIONS = 500;
const TARGET_DAYS_OF_COVER = 30;

export const reorderRequestSchema = z.strictObject({
  warehouseId: idSchema,
  /** Considers only these products, which avoids a scan of the catalog. */
  productIds: createListSchema(idSchema, 0, MAX_REORDER_SUGGESTIONS).nullish(),
});

/** One product's quantities in one warehouse, in the product's unit. */
export interface ReorderFigures {
  productId: string;
  reorderLevel: number;
  availableQty: number;
  onOrder: number;
  /** Sold in the last `salesDayCount` days. */
  unitsSold: number;
}

export interface ReorderSuggestion extends ReorderFigures, ProductSnapshot {
  /** How long the available stock lasts at the recent rate; null without recent sales. */
  daysOfCover: number | null;
  /** Whole packs when there is a `packId`, else whole units. */
  suggestedQty: number;
  /** The supplier from whom the product was last ordered. */
  supplierId: string | null;
}

export interface ReorderResponse {
  /** Most urgent first, at most `MAX_REORDER_SUGGESTIONS`. */
  suggestions: ReorderSuggestion[];
  totalCount: number;
  salesDayCount: number;
}

export interface PurchasingCallables {
  getReorderSuggestions: {request: z.input<typeof reorderRequestSchema>; response: ReorderResponse};
}

function getShortfall({reorderLevel, availableQty, onOrder}: ReorderFigures): number {
  return roundQty(reorderLevel - availableQty - onOrder);
}

export function needsReorder(figures: ReorderFigures): boolean {
  return getShortfall(figures) >= 0;
}

function getCoverRatio({availableQty, unitsSold}: ReorderFigures): number {
  return unitsSold > 0 ? Math.max(availableQty, 0) / unitsSold : Number.MAX_VALUE;
}

/** Sorts by days of cover, then by sales, then by the distance below the reorder level. */
export function compareUrgency(a: ReorderFigures, b: ReorderFigures): number {
  return getCoverRatio(a) - getCoverRatio(b) || b.unitsSold - a.unitsSold || getShortfall(b) - getShortfall(a);
}

/** Returns the pack or unit that was last ordered, else the product's smallest pack. */
function choosePack(product: Product, lastCost: SupplierCost | undefined): Pack | undefined {
  if (lastCost?.packId === null) {
    return undefined;
  }
  return product.packs.find(pack => pack.id === lastCost?.packId) ?? minBy(product.packs, pack => pack.unitCount);
}

/** Suggests enough to exceed the reorder level by 30 days of sales or by the level itself, whichever is more. */
export function buildReorderSuggestion(
  product: Product,
  figures: ReorderFigures,
  lastCost: SupplierCost | undefined,
  salesDayCount: number,
): ReorderSuggestion {
  const {reorderLevel, availableQty, unitsSold} = figures;
  const snapshot = createProductSnapshot(product, choosePack(product, lastCost)?.id);
  const surplusUnits = Math.max((unitsSold * TARGET_DAYS_OF_COVER) / salesDayCount, reorderLevel, 1);
  const requiredUnits = roundQty(getShortfall(figures) + surplusUnits);
  return {
    ...figures,
    ...snapshot,
    daysOfCover: unitsSold > 0 ? Math.floor((Math.max(availableQty, 0) * salesDayCount) / unitsSold) : null,
    suggestedQty: Math.min(Math.ceil(requiredUnits / snapshot.unitCount), Math.floor(MAX_QTY)),
    supplierId: lastCost?.supplierId ?? null,
  };
}
