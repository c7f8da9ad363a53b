import {
  applyReceipt,
  buildReceiptLines,
  calculateReceivedTotal,
  checkActive,
  checkReceipt,
  getOrderLine,
  RefusalError,
  scaleCost,
  toUnits,
  type GoodsReceipt,
  type LineCost,
  type PurchaseOrder,
} from '@cratewell/domain';

import {addToAverageCost, getLineCost, recordDocumentCost} from '../../posting/costs';
import {moveStock} from '../../posting/movements';
import {loadStock} from '../../posting/stockLevels';
import {requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {OperationContext} from '../../runner/OperationContext';
import {loadPurchaseOrder, updateExpectedDelivery, updatePurchaseOrder} from './purchaseOrders';

/** Adds the receipt to stock and to the average cost, and returns its value. */
async function postReceipt(context: OperationContext, order: PurchaseOrder, receipt: GoodsReceipt): Promise<number> {
  const {unit} = context;
  const reference = {collection: 'goodsReceipts', id: receipt.id, number: order.number} as const;
  const lineCosts: LineCost[] = [];
  await loadStock(
    unit,
    receipt.lines.map(line => line.productId),
  );
  for (const line of receipt.lines) {
    const {productId} = line;
    const units = toUnits(line);
    const unitCostScaled = scaleCost(getOrderLine(order.lines, line.lineIndex).unitCost, line.unitCount);
    lineCosts.push(getLineCost(unit, productId, units, unitCostScaled));
    if (unit.require('products', productId).tracksStock) {
      await moveStock(context, {productId, warehouseId: order.warehouseId, qty: units, type: 'receipt', reference});
      addToAverageCost(unit, productId, {units, unitCostScaled});
    }
  }
  return recordDocumentCost(unit, reference, {date: receipt.date, lines: lineCosts}).totalCost;
}

export const receivePurchaseOrder: OperationHandler<'receivePurchaseOrder'> = {
  listReads: ({id, purchaseOrderId}) => [
    {collection: 'goodsReceipts', id},
    {collection: 'purchaseOrders', id: purchaseOrderId},
    {collection: 'expectedDeliveries', id: purchaseOrderId},
  ],

  async run(context, payload) {
    const {unit, member, time} = context;
    const {id, purchaseOrderId} = payload;
    const order = await loadPurchaseOrder(context, purchaseOrderId);
    await requireUnusedId(unit, 'goodsReceipts', id);
    const delivery = await unit.find('expectedDeliveries', purchaseOrderId);
    if (!delivery) {
      throw new RefusalError('invalidStatus', `Purchase order ${order.id} was never sent.`, {recordId: order.id});
    }
    context.enforceRules(checkReceipt(delivery, payload.lines));
    context.enforceRules(checkActive([await unit.get('warehouses', order.warehouseId)]));

    const receipt = unit.create('goodsReceipts', id, {
      ...time,
      purchaseOrderId,
      purchaseOrderNumber: order.number,
      warehouseId: order.warehouseId,
      lines: buildReceiptLines(order.lines, payload.lines),
      flags: context.flags,
      createdBy: member.userId,
    });
    const amount = await postReceipt(context, order, receipt);
    const lines = applyReceipt(order.lines, payload.lines);
    const receivedOrder = updatePurchaseOrder(unit, order, {lines, receivedTotal: calculateReceivedTotal(lines)});
    await updateExpectedDelivery(unit, receivedOrder);
    return {id, number: order.number, amount};
  },
};
