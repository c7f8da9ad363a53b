import type {CollectionDefinition} from '../definitions';
import type {BaseRecord} from '../records';

export interface Supplier extends BaseRecord {
  name: string;
  phone: string | null;
  email: string | null;
  address: string | null;
  /** Days from a bill's date to its default due date. */
  paymentTermsDays: number;
  /** What the business owes the supplier. */
  balance: number;
  /** Unpaid bill amounts summed by due date, so that ageing needs no bill reads. */
  outstandingByDueDate: Record<string, number>;
}

export interface PurchasingRecords {
  suppliers: Supplier;
}

export const PURCHASING_COLLECTIONS = {
  suppliers: {reader: 'purchase', sync: {}, unindexedFields: ['outstandingByDueDate']},
} as const satisfies Record<keyof PurchasingRecords, CollectionDefinition>;
