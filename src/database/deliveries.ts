import {applyReceipt, getRemainingQty, QUERIES, type ExpectedDelivery} from '@cratewell/domain';

import type {SqlReader} from './Database';
import type {Effect} from './effects';
import {findRecord, queryRecords} from './records';

/** An effect changes one top-level field, so each line's queued quantity has a field of its own. */
function getQueuedQtyField(lineIndex: number): string {
  return `queuedQty:${lineIndex}`;
}

export function createReceiptEffect(purchaseOrderId: string, lineIndex: number, qty: number): Effect {
  return {collection: 'expectedDeliveries', id: purchaseOrderId, field: getQueuedQtyField(lineIndex), delta: qty};
}

function applyQueuedReceipts(delivery: ExpectedDelivery): ExpectedDelivery {
  const valuesByField = new Map(Object.entries(delivery));
  const lines = applyReceipt(
    delivery.lines,
    delivery.lines.map((_, lineIndex) => ({lineIndex, qty: valuesByField.get(getQueuedQtyField(lineIndex)) ?? 0})),
  );
  const isComplete = delivery.status === 'open' && lines.every(line => getRemainingQty(line) === 0);
  return {...delivery, lines, status: isComplete ? 'received' : delivery.status};
}

/** Returns an order's delivery, with the receipts that are still queued. */
export async function findDelivery(sql: SqlReader, purchaseOrderId: string): Promise<ExpectedDelivery | null> {
  const delivery = await findRecord(sql, 'expectedDeliveries', purchaseOrderId);
  return delivery && applyQueuedReceipts(delivery);
}

/** Returns what a warehouse still expects, by expected date. Deliveries without one come last. */
export async function listOpenDeliveries(sql: SqlReader, warehouseId: string): Promise<ExpectedDelivery[]> {
  const deliveries = (await queryRecords(sql, QUERIES.expectedDeliveries({where: {status: 'open', warehouseId}})))
    .map(applyQueuedReceipts)
    .filter(delivery => delivery.status === 'open');
  const getSortKey = ({expectedDate}: ExpectedDelivery): string => expectedDate ?? '9999-12-31';
  return deliveries.sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
}

/** Returns the key of the setting that holds what a member has counted of a delivery and not yet posted. */
export function getReceiptDraftKey(userId: string, purchaseOrderId: string): string {
  return `receiptDraft:${userId}:${purchaseOrderId}`;
}

/** Returns the ids of the orders for which the member has a receipt draft. */
export async function listReceiptDraftOrderIds(sql: SqlReader, userId: string): Promise<string[]> {
  const keyPrefix = getReceiptDraftKey(userId, '');
  const rows = await sql.query<{key: string}>('SELECT key FROM settings WHERE instr(key, ?) = 1', [keyPrefix]);
  return rows.map(({key}) => key.slice(keyPrefix.length));
}
