import type {CollectionDefinition} from '../definitions';
import type {BaseRecord} from '../records';

export interface Supplier extends BaseRecord {
  name: string;
  phone: string | null;
  email: string | null;
  address: string | null;
  /** What the business owes the supplier. */
  balance: number;
}

export interface PurchasingRecords {
  suppliers: Supplier;
}

export const PURCHASING_COLLECTIONS = {
  suppliers: {reader: 'purchase', sync: {}},
} as const satisfies Record<keyof PurchasingRecords, CollectionDefinition>;
