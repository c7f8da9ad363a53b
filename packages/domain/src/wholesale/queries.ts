import {defineQuery} from '../query';

export const WHOLESALE_QUERIES = {
  pricesOfProduct: defineQuery({collection: 'prices', filterFields: ['productId'], orderBy: [], direction: 'asc'}),
  /** The rules reject a cashier's query unless it filters on their own `userId`. */
  shifts: defineQuery({
    collection: 'shifts',
    filterFields: ['userId', 'status', 'warehouseId'],
    orderBy: ['occurredAt'],
    direction: 'desc',
  }),
};
