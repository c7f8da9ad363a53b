import {defineQuery} from '../query';

export const PURCHASING_QUERIES = {
  purchaseOrders: defineQuery({
    collection: 'purchaseOrders',
    filterFields: ['status', 'supplierId', 'warehouseId'],
    // The operations of one batch share a time.
    orderBy: ['occurredAt', 'number'],
    direction: 'desc',
  }),
  purchaseOrdersByNumber: defineQuery({
    collection: 'purchaseOrders',
    filterFields: ['number', 'status', 'warehouseId'],
    orderBy: [],
    direction: 'asc',
  }),
  expectedDeliveries: defineQuery({
    collection: 'expectedDeliveries',
    filterFields: ['status', 'warehouseId'],
    orderBy: ['createdAt'],
    direction: 'asc',
  }),
  goodsReceipts: defineQuery({
    collection: 'goodsReceipts',
    filterFields: ['purchaseOrderId'],
    orderBy: ['occurredAt'],
    direction: 'desc',
  }),
  supplierBillsByDueDate: defineQuery({
    collection: 'supplierBills',
    filterFields: ['purchaseOrderId', 'supplierId', 'status'],
    orderBy: ['dueDate'],
    direction: 'asc',
  }),
  supplierPayments: defineQuery({
    collection: 'supplierPayments',
    filterFields: ['docId'],
    orderBy: ['at'],
    direction: 'desc',
  }),
  supplierEntries: defineQuery({
    collection: 'supplierEntries',
    filterFields: ['supplierId'],
    // Within one batch, this lists a payment as later than the bill that it pays.
    orderBy: ['occurredAt', 'type'],
    direction: 'desc',
  }),
  stockLevelsOfWarehouse: defineQuery({
    collection: 'stockLevels',
    filterFields: ['warehouseId'],
    orderBy: [],
    direction: 'asc',
  }),
};
