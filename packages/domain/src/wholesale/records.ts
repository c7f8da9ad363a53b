import type {CollectionDefinition} from '../definitions';
import type {BaseRecord, PostingTime} from '../records';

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

export type AmountsByMethod = Record<'cash' | 'card' | 'bank', number>;

export interface ShiftTotals {
  saleCount: number;
  /** By tender, with cash net of change. */
  sales: Record<'cash' | 'card' | 'account', number>;
  /** Payments taken on customers' accounts, less reversals. */
  collections: AmountsByMethod;
  /** Money paid back, as positive amounts. */
  refunds: AmountsByMethod;
  cashIn: number;
  cashOut: number;
}

export interface CashMovement {
  id: string;
  direction: 'in' | 'out';
  amount: number;
  reason: string;
  occurredAt: string;
}

export interface ShiftClosing {
  occurredAt: string;
  userId: string;
  countedCash: number;
  /** The expected cash when the shift was closed. Offline operations that arrive later change only the totals. */
  expectedCash: number;
  note: string | null;
}

/** One member's time at a cash drawer. `occurredAt` is when it was opened. */
export interface Shift extends BaseRecord, PostingTime {
  userId: string;
  warehouseId: string;
  status: 'open' | 'closed';
  openingFloat: number;
  totals: ShiftTotals;
  cashMovements: CashMovement[];
  closing: ShiftClosing | null;
}

export interface WholesaleRecords {
  priceLists: PriceList;
  prices: ProductPrices;
  shifts: Shift;
}

export const WHOLESALE_COLLECTIONS = {
  priceLists: {reader: 'sell', sync: {}},
  prices: {reader: 'sell', sync: {}, unindexedFields: ['priceBreaks']},
  shifts: {reader: 'sell', sync: {}, ownerField: 'userId', unindexedFields: ['totals', 'cashMovements', 'closing']},
} as const satisfies Record<keyof WholesaleRecords, CollectionDefinition>;
