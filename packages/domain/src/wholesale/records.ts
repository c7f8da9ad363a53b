import type {CollectionDefinition} from '../definitions';
import type {BaseRecord} from '../records';

export interface PriceList extends BaseRecord {
  name: string;
  discountBp: number;
}

export interface PriceBreak {
  minQty: number;
  unitPrice: number;
  packId: string | null;
}

/** One product's prices on one price list. */
export interface ProductPrices extends BaseRecord {
  priceListId: string;
  productId: string;
  priceBreaks: PriceBreak[];
}

export interface WholesaleRecords {
  priceLists: PriceList;
  prices: ProductPrices;
}

export const WHOLESALE_COLLECTIONS = {
  priceLists: {reader: 'sell', sync: {}},
  prices: {reader: 'sell', sync: {}, unindexedFields: ['priceBreaks']},
} as const satisfies Record<keyof WholesaleRecords, CollectionDefinition>;
