import {defineQuery} from '../query';

export const INVENTORY_QUERIES = {
  stockLevelsByOnHand: defineQuery({
    collection: 'stockLevels',
    filterFields: ['warehouseId'],
    orderBy: ['onHand'],
    direction: 'asc',
  }),
  stockMovementsByTime: defineQuery({
    collection: 'stockMovements',
    filterFields: ['productId', 'warehouseId', 'type'],
    orderBy: ['occurredAt'],
    direction: 'desc',
  }),
  stockAdjustmentsByTime: defineQuery({
    collection: 'stockAdjustments',
    filterFields: ['status', 'warehouseId', 'countId', 'userId'],
    orderBy: ['occurredAt'],
    direction: 'desc',
  }),
  stockTransfersByTime: defineQuery({
    collection: 'stockTransfers',
    filterFields: ['fromWarehouseId', 'toWarehouseId'],
    orderBy: ['occurredAt'],
    direction: 'desc',
  }),
  reviewItemsByTime: defineQuery({
    collection: 'reviewItems',
    filterFields: ['status'],
    orderBy: ['createdAt'],
    direction: 'desc',
  }),
  salesDocsByWarehouse: defineQuery({
    collection: 'salesDocs',
    filterFields: ['warehouseId', 'status'],
    orderBy: [],
    direction: 'asc',
  }),
};
