import {sumBy} from 'es-toolkit';

import type {Product} from '../inventory/records';
import {createProductSnapshot} from '../inventory/stock';
import {multiplyAndRound} from '../money';
import type {Payload} from '../operations';
import {getProduct} from '../sales/salesDocs';
import {calculateTotals} from '../sales/totals';
import {getRemainingQty} from './receiving';
import type {PurchaseLine, PurchaseOrder, PurchaseOrderStatus, SupplierBill} from './records';

/** Snapshots each line's product and computes its value. */
export function buildPurchaseLines(
  inputs: Payload<'savePurchaseOrder'>['lines'],
  productsById: ReadonlyMap<string, Product>,
): PurchaseLine[] {
  return inputs.map(({productId, packId, qtyOrdered, unitCost}) => ({
    ...createProductSnapshot(getProduct(productsById, productId), packId),
    qtyOrdered,
    qtyReceived: 0,
    unitCost,
    lineTotal: multiplyAndRound(qtyOrdered, unitCost),
  }));
}

export function calculateOrderedTotal(lines: readonly PurchaseLine[]): number {
  return calculateTotals(lines.map(({lineTotal}) => ({lineTotal, tax: 0}))).total;
}

export function calculateReceivedTotal(lines: readonly PurchaseLine[]): number {
  return sumBy(lines, line => multiplyAndRound(line.qtyReceived, line.unitCost));
}

/** Derives the status from what has happened to the order. Bills count only once receiving is over. */
export function getPurchaseOrderStatus(
  order: Pick<PurchaseOrder, 'lines' | 'sentAt' | 'closedAt' | 'billed' | 'paid'>,
): PurchaseOrderStatus {
  const hasReceipt = order.lines.some(line => line.qtyReceived > 0);
  if (!order.closedAt && order.lines.some(line => getRemainingQty(line) > 0)) {
    if (!order.sentAt) {
      return 'draft';
    }
    return hasReceipt ? 'partReceived' : 'sent';
  }
  if (order.billed > 0) {
    return order.paid >= order.billed ? 'paid' : 'billed';
  }
  return hasReceipt ? 'received' : 'cancelled';
}

/** Returns by how much the bills, without tax, exceed the value received; 0 while there is no bill. */
export function getBillDifference(order: Pick<PurchaseOrder, 'billed' | 'billedTax' | 'receivedTotal'>): number {
  return order.billed > 0 ? order.billed - order.billedTax - order.receivedTotal : 0;
}

/** Returns by how much the order's payments would exceed its bills without `bill`. Above 0, `bill` cannot be voided. */
export function getExcessPaymentAfterVoid(
  order: Pick<PurchaseOrder, 'billed' | 'paid'>,
  bill: Pick<SupplierBill, 'amount'>,
): number {
  return Math.max(order.paid - (order.billed - bill.amount), 0);
}
