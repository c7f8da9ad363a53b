import {
  calculateTotals,
  checkLineStock,
  createValidationError,
  getShortReference,
  splitOrderLines,
  type RecordKey,
  type SalesDoc,
  type SalesLine,
} from '@cratewell/domain';

import {postInvoice} from '../../posting/invoices';
import {issueNumber} from '../../posting/numbers';
import {listRevenueReads} from '../../posting/revenue';
import {getStockLevel, listStockReads, loadStock} from '../../posting/stockLevels';
import {getAtVersion, requireStatus, requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {OperationContext} from '../../runner/OperationContext';
import {releaseStock} from './reservations';

/** Moves `lines`, whose stock stays reserved, to a new confirmed order. */
async function createBackorder(
  {unit, member, request, time}: OperationContext,
  order: SalesDoc,
  id: string | null | undefined,
  lines: SalesLine[],
): Promise<SalesDoc> {
  if (!id) {
    throw createValidationError('backorderId', 'is required when part of the order remains');
  }
  await requireUnusedId(unit, 'salesDocs', id);
  return unit.create('salesDocs', id, {
    ...order,
    ...time,
    ...calculateTotals(lines),
    lines,
    number: issueNumber(unit, 'nextOrderNo'),
    shortReference: getShortReference(id),
    parentOrderId: order.id,
    flags: [],
    clientOpId: request.clientOpId,
    createdBy: member.userId,
  });
}

export const invoiceSalesOrder: OperationHandler<'invoiceSalesOrder'> = {
  listReads: ({id}) => [{collection: 'salesDocs', id}],

  async run(context, payload) {
    const {unit, time} = context;
    const order = await getAtVersion(unit, 'salesDocs', payload);
    requireStatus(order, ['confirmed']);
    const {id, warehouseId, customerId} = order;
    const {invoicedLines: lines, backorderLines} = payload.lines
      ? splitOrderLines(order.lines, payload.lines)
      : {invoicedLines: order.lines, backorderLines: []};
    const productIds = lines.map(line => line.productId);
    await unit.load([
      ...(customerId ? [{collection: 'customers', id: customerId} satisfies RecordKey] : []),
      ...listStockReads(unit.business, productIds),
      ...listRevenueReads(time.date, productIds, customerId),
    ]);
    const productsById = await loadStock(unit, productIds);
    if (!context.override) {
      const trackedLines = lines.filter(line => line.tracksStock);
      context.enforceRules(
        checkLineStock(trackedLines, productsById, productId => getStockLevel(unit, productId, warehouseId).onHand),
      );
    }

    const backorder =
      backorderLines.length > 0 ? await createBackorder(context, order, payload.backorderId, backorderLines) : null;
    releaseStock(unit, {warehouseId, lines});
    const invoice = await postInvoice(context, {
      id,
      fields: {
        ...order,
        ...calculateTotals(lines),
        lines,
        orderNumber: order.number,
        backorderId: backorder?.id ?? null,
      },
      received: {cash: 0, card: 0},
      shiftId: null,
    });
    return {id, number: invoice.number, amount: invoice.total};
  },
};
