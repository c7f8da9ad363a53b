import {
  buildExpectedDelivery,
  getPurchaseOrderStatus,
  getUnitsOnOrder,
  type PurchaseOrder,
  type RecordFields,
} from '@cratewell/domain';

import {changeStockLevel, loadStock} from '../../posting/stockLevels';
import {requireWarehouseAccess} from '../../runner/authorization';
import type {OperationContext} from '../../runner/OperationContext';
import type {UnitOfWork} from '../../runner/UnitOfWork';

/** Returns an order of a warehouse in which the member may act. */
export async function loadPurchaseOrder({unit, member}: OperationContext, id: string): Promise<PurchaseOrder> {
  const order = await unit.get('purchaseOrders', id);
  requireWarehouseAccess(member, order.warehouseId);
  return order;
}

/** Applies `changes` and the status that follows from them. Only a change of status raises `version`. */
export function updatePurchaseOrder(
  unit: UnitOfWork,
  order: PurchaseOrder,
  changes: Partial<RecordFields<PurchaseOrder>>,
): PurchaseOrder {
  const status = getPurchaseOrderStatus({...order, ...changes});
  return status === order.status
    ? unit.update('purchaseOrders', order.id, changes)
    : unit.edit('purchaseOrders', order.id, {...changes, status});
}

/** Rewrites the expected delivery of a sent order, and moves `onOrder` by the difference. */
export async function updateExpectedDelivery(unit: UnitOfWork, order: PurchaseOrder): Promise<void> {
  const previousDelivery = await unit.find('expectedDeliveries', order.id);
  const previousUnits = previousDelivery ? getUnitsOnOrder(previousDelivery) : new Map<string, number>();
  const units = getUnitsOnOrder(unit.save('expectedDeliveries', order.id, buildExpectedDelivery(order)));
  const productIds = [...new Set([...previousUnits.keys(), ...units.keys()])].filter(
    productId => units.get(productId) !== previousUnits.get(productId),
  );
  await loadStock(unit, productIds);
  for (const productId of productIds) {
    const onOrder = (units.get(productId) ?? 0) - (previousUnits.get(productId) ?? 0);
    changeStockLevel(unit, productId, order.warehouseId, {onOrder});
  }
}
