import {randomUUID} from 'node:crypto';

import {getStockLevel} from '../../../test/support/fixtures';

export function getTimeMinutesAgo(minuteCount) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

/** Returns the request options of an operation that was queued `minuteCount` minutes ago. */
export function buildOfflineOptions(minuteCount = 0) {
  return {offline: true, occurredAt: getTimeMinutesAgo(minuteCount)};
}

export function buildAdjustment(business, product, qty, fields = {}) {
  return {id: randomUUID(), warehouseId: business.warehouseId, productId: product.id, qty, reason: 'damage', ...fields};
}

export function buildCountLine(product, countedQty, fields = {}) {
  return {productId: product.id, countedQty, countedAt: getTimeMinutesAgo(0), ...fields};
}

export function buildCount(business, lines, fields = {}) {
  return {id: randomUUID(), warehouseId: business.warehouseId, lines, ...fields};
}

export async function getOnHand(business, product, warehouseId = business.warehouseId) {
  return (await getStockLevel(business, product, warehouseId)).onHand;
}

export async function listMovements(business, refId) {
  return (await business.listRecords('stockMovements')).filter(movement => movement.refId === refId);
}

export const CASE_OF_12 = {id: 'case', name: 'Case', unitCount: 12, salePrice: 10_000};
