import {
  buildPurchaseLines,
  calculateOrderedTotal,
  checkActive,
  mergeFields,
  type Payload,
  type PurchaseOrder,
  type RecordKey,
} from '@cratewell/domain';

import {issueNumber} from '../../posting/numbers';
import {requireWarehouseAccess} from '../../runner/authorization';
import {loadForSave, requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

const OPTIONAL_FIELD_DEFAULTS: Pick<PurchaseOrder, 'expectedDate' | 'note'> = {expectedDate: null, note: null};

function listReads({id, supplierId, warehouseId, lines}: Payload<'savePurchaseOrder'>): RecordKey[] {
  return [
    {collection: 'purchaseOrders', id},
    {collection: 'suppliers', id: supplierId},
    {collection: 'warehouses', id: warehouseId},
    ...lines.map((line): RecordKey => ({collection: 'products', id: line.productId})),
  ];
}

export const savePurchaseOrder: OperationHandler<'savePurchaseOrder'> = {
  listReads,

  async run(context, payload) {
    const {unit, member, time} = context;
    const {id, supplierId, warehouseId} = payload;
    const current = await loadForSave(unit, 'purchaseOrders', payload);
    if (current) {
      requireWarehouseAccess(member, current.warehouseId);
      requireStatus(current, ['draft']);
    }
    const supplier = await unit.get('suppliers', supplierId);
    const productsById = await unit.getMany(
      'products',
      payload.lines.map(line => line.productId),
    );
    context.enforceRules(checkActive([await unit.get('warehouses', warehouseId), ...productsById.values()]));

    const lines = buildPurchaseLines(payload.lines, productsById);
    const fields = {
      ...mergeFields(OPTIONAL_FIELD_DEFAULTS, current, payload),
      supplierId,
      supplierName: supplier.name,
      supplierAddress: supplier.address,
      warehouseId,
      lines,
      total: calculateOrderedTotal(lines),
    };
    const order = current
      ? unit.edit('purchaseOrders', id, fields)
      : unit.create('purchaseOrders', id, {
          ...fields,
          ...time,
          number: issueNumber(unit, 'nextPurchaseOrderNo'),
          status: 'draft',
          receivedTotal: 0,
          billed: 0,
          billedTax: 0,
          paid: 0,
          sentAt: null,
          closedAt: null,
          createdBy: member.userId,
        });
    return {id, number: order.number};
  },
};
