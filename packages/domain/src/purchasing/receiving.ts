import {createValidationError, createViolation, RefusalError, type Violation} from '../errors';
import type {Payload} from '../operations';
import {roundQty, sumUnitsByProduct} from '../quantity';
import type {RecordFields} from '../records';
import type {DeliveryLine, ExpectedDelivery, PurchaseOrder, ReceiptLine} from './records';

// These rules use only what a clerk may read, so the device can run them on its cached delivery.

type ReceiptInput = Payload<'receivePurchaseOrder'>['lines'];

export function getRemainingQty(line: Pick<DeliveryLine, 'qtyOrdered' | 'qtyReceived'>): number {
  return Math.max(roundQty(line.qtyOrdered - line.qtyReceived), 0);
}

export function getOrderLine<Line extends DeliveryLine>(lines: readonly Line[], lineIndex: number): Line {
  const line = lines[lineIndex];
  if (!line) {
    throw createValidationError('lines', `lineIndex ${lineIndex} is not below the line count ${lines.length}`);
  }
  return line;
}

/** Copies fields by name, so that no cost can reach a clerk through a field that is added to order lines. */
function toProductSnapshot(line: DeliveryLine): Omit<DeliveryLine, 'qtyOrdered' | 'qtyReceived'> {
  const {productId, sku, name, unit, tracksStock, packId, packName, unitCount} = line;
  return {productId, sku, name, unit, tracksStock, packId, packName, unitCount};
}

export function buildExpectedDelivery(order: PurchaseOrder): RecordFields<ExpectedDelivery> {
  const {number, supplierName, warehouseId, expectedDate} = order;
  const receivingStatus = order.lines.some(line => getRemainingQty(line) > 0) ? 'open' : 'received';
  return {
    number,
    status: order.closedAt ? 'closed' : receivingStatus,
    supplierName,
    warehouseId,
    expectedDate,
    lines: order.lines.map(line => ({
      ...toProductSnapshot(line),
      qtyOrdered: line.qtyOrdered,
      qtyReceived: line.qtyReceived,
    })),
  };
}

export function buildReceiptLines(lines: readonly DeliveryLine[], receipt: ReceiptInput): ReceiptLine[] {
  return receipt.map(({lineIndex, qty}) => ({...toProductSnapshot(getOrderLine(lines, lineIndex)), lineIndex, qty}));
}

export function applyReceipt<Line extends DeliveryLine>(lines: readonly Line[], receipt: ReceiptInput): Line[] {
  const qtyByLineIndex = new Map(receipt.map(({lineIndex, qty}) => [lineIndex, qty]));
  return lines.map((line, lineIndex) => ({
    ...line,
    qtyReceived: roundQty(line.qtyReceived + (qtyByLineIndex.get(lineIndex) ?? 0)),
  }));
}

/** Returns the tracked units that `delivery` adds to `StockLevel.onOrder`, by product id. */
export function getUnitsOnOrder(delivery: Pick<ExpectedDelivery, 'status' | 'lines'>): Map<string, number> {
  const lines = delivery.status === 'open' ? delivery.lines.filter(line => line.tracksStock) : [];
  return sumUnitsByProduct(lines.map(line => ({...line, qty: getRemainingQty(line)})));
}

/** Checks that the order is not closed, that each quantity remains, and that nobody else has received the line since. */
export function checkReceipt(delivery: ExpectedDelivery, receipt: ReceiptInput): Violation[] {
  if (delivery.status === 'closed') {
    const message = `Purchase order ${delivery.id} is closed, expected open.`;
    const values = {recordId: delivery.id, name: delivery.number};
    return [{flag: 'overReceipt', error: new RefusalError('invalidStatus', message, values)}];
  }
  return receipt.flatMap(({lineIndex, qty, previousQtyReceived}): Violation[] => {
    const line = getOrderLine(delivery.lines, lineIndex);
    const availableQty = getRemainingQty(line);
    const values = {lineIndex, recordId: line.productId, name: line.name, requestedQty: qty, availableQty};
    if (qty > availableQty) {
      const message = `lineIndex ${lineIndex}: qty ${qty} exceeds the remaining quantity ${availableQty}.`;
      return [createViolation('overReceipt', message, values)];
    }
    if (line.qtyReceived > (previousQtyReceived ?? Infinity)) {
      const message = `lineIndex ${lineIndex}: qtyReceived is ${line.qtyReceived}, expected ${previousQtyReceived}.`;
      return [{flag: 'overReceipt', error: new RefusalError('versionConflict', message, values)}];
    }
    return [];
  });
}
