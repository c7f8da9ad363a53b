import {createValidationError, RefusalError, type Violation} from '../errors';
import {MAX_QTY} from '../limits';
import {roundQty, toUnits} from '../quantity';
import type {Pack, Product, StockLevel} from './records';

export function getStockLevelId(productId: string, warehouseId: string): string {
  return `${productId}_${warehouseId}`;
}

export function getAvailableQty(level: {onHand: number; reserved: number}): number {
  return roundQty(level.onHand - level.reserved);
}

export function isLowStock(
  product: Pick<Product, 'active' | 'tracksStock' | 'reorderLevel'>,
  availableQty: number,
): boolean {
  return product.active && product.tracksStock && availableQty <= product.reorderLevel;
}

/** Returns a violation when `requestedQty` units of a tracked product exceed `availableQty`. */
export function checkStock(product: Product, requestedQty: number, availableQty: number): Violation[] {
  if (!product.tracksStock || requestedQty <= availableQty) {
    return [];
  }
  const message = `Product ${product.id}: requestedQty ${requestedQty} exceeds availableQty ${availableQty}.`;
  const values = {recordId: product.id, name: product.name, requestedQty, availableQty};
  return [{flag: 'negativeStock', error: new RefusalError('insufficientStock', message, values)}];
}

/** Whether an applied count already includes what happened at `occurredAt`. */
export function isCountedAfter(level: Pick<StockLevel, 'lastCountedAt'>, occurredAt: string): boolean {
  return level.lastCountedAt !== null && occurredAt < level.lastCountedAt;
}

export function isMovedAfter(level: Pick<StockLevel, 'lastMovedAt'>, time: string): boolean {
  return level.lastMovedAt !== null && level.lastMovedAt > time;
}

/** Returns a violation when an adjustment or transfer that removes `units` takes on-hand stock below zero. */
export function checkStockRemoval(
  product: Product,
  level: Pick<StockLevel, 'onHand' | 'lastCountedAt'>,
  {units, occurredAt}: {units: number; occurredAt: string},
): Violation[] {
  return units <= 0 || isCountedAfter(level, occurredAt) ? [] : checkStock(product, units, level.onHand);
}

/** Refuses a product that has no stock to move. `path` is the payload field that names it. */
export function requireTrackedProduct(product: Product, path: string): void {
  if (!product.tracksStock) {
    throw createValidationError(path, `product ${product.id} has tracksStock false`);
  }
}

/** Refuses lines whose packs add up to more units of one product than a quantity can hold. */
export function requireUnitsInRange(productId: string, units: number): void {
  if (units > MAX_QTY) {
    throw createValidationError('lines', `${units} units of product ${productId} exceed ${MAX_QTY}`);
  }
}

/** Returns the pack that `packId` names, or null for single units. */
export function getPack(product: Product, packId: string | null | undefined): Pack | null {
  if (!packId) {
    return null;
  }
  const pack = product.packs.find(candidate => candidate.id === packId);
  if (!pack) {
    throw new RefusalError('notFound', `Product ${product.id} has no pack ${packId}.`, {
      recordId: packId,
      name: product.name,
    });
  }
  return pack;
}

/**
 * Returns the pack and quantity with which to reopen a line that was saved earlier. If its pack has been
 * removed or resized since, that is the same number of single units. A missing `unitCount` is the pack's own.
 */
export function resolveSavedPack(
  {packs, removedPacks = []}: Product,
  {packId, unitCount, qty}: {packId: string | null; unitCount?: number; qty: number},
): {packId: string | null; qty: number} {
  const savedUnitCount = unitCount ?? [...packs, ...removedPacks].find(pack => pack.id === packId)?.unitCount ?? 1;
  const isPackUnchanged = packs.some(pack => pack.id === packId && pack.unitCount === savedUnitCount);
  return isPackUnchanged ? {packId, qty} : {packId: null, qty: toUnits({qty, unitCount: savedUnitCount})};
}

/** What a document line records of its product, so that later edits do not change the document. */
export interface ProductSnapshot {
  productId: string;
  sku: string;
  name: string;
  unit: string;
  tracksStock: boolean;
  packId: string | null;
  packName: string | null;
  /** Units in one of the line's `qty`. */
  unitCount: number;
}

export function createProductSnapshot(product: Product, packId: string | null | undefined): ProductSnapshot {
  const pack = getPack(product, packId);
  return {
    productId: product.id,
    sku: product.sku,
    name: product.name,
    unit: product.unit,
    tracksStock: product.tracksStock,
    packId: pack?.id ?? null,
    packName: pack?.name ?? null,
    unitCount: pack?.unitCount ?? 1,
  };
}
