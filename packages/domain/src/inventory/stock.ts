import {RefusalError, type Violation} from '../errors';
import {roundQty} from '../quantity';
import type {Pack, Product} from './records';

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
