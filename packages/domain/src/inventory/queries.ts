import {defineQuery} from '../query';

export const INVENTORY_QUERIES = {
  stockLevelsByOnHand: defineQuery({
    collection: 'stockLevels',
    filterFields: ['warehouseId'],
    orderBy: ['onHand'],
    direction: 'asc',
  }),
  salesDocsByWarehouse: defineQuery({
    collection: 'salesDocs',
    filterFields: ['warehouseId', 'status'],
    orderBy: [],
    direction: 'asc',
  }),
};
