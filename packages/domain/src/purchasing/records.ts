import type {CollectionDefinition} from '../definitions';
import type {Flag} from '../errors';
import type {ProductSnapshot} from '../inventory/stock';
import type {BaseRecord, PostingTime} from '../records';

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

export type PurchaseOrderStatus = 'draft' | 'sent' | 'partReceived' | 'received' | 'billed' | 'paid' | 'cancelled';

/** The part of an order line that a clerk may see. Quantities count packs when the line has a `packId`. */
export interface DeliveryLine extends ProductSnapshot {
  qtyOrdered: number;
  qtyReceived: number;
}

export interface PurchaseLine extends DeliveryLine {
  unitCost: number;
  lineTotal: number;
}

export interface PurchaseOrder extends BaseRecord, PostingTime {
  number: string;
  status: PurchaseOrderStatus;
  supplierId: string;
  supplierName: string;
  supplierAddress: string | null;
  warehouseId: string;
  lines: PurchaseLine[];
  /** The value ordered, without tax. */
  total: number;
  /** The value received, without tax. */
  receivedTotal: number;
  /** The sum of the bills that are not voided, which includes `billedTax`. */
  billed: number;
  billedTax: number;
  paid: number;
  expectedDate: string | null;
  note: string | null;
  sentAt: string | null;
  /** When the order was cancelled or closed short. */
  closedAt: string | null;
  createdBy: string;
}

/** A sent order without its money. Its id is the order's. */
export interface ExpectedDelivery extends BaseRecord {
  number: string;
  status: 'open' | 'received' | 'closed';
  supplierName: string;
  warehouseId: string;
  expectedDate: string | null;
  lines: DeliveryLine[];
}

export interface ReceiptLine extends ProductSnapshot {
  lineIndex: number;
  qty: number;
}

/** One delivery against an order. Its costs are in `documentCosts`. */
export interface GoodsReceipt extends BaseRecord, PostingTime {
  purchaseOrderId: string;
  purchaseOrderNumber: string;
  warehouseId: string;
  lines: ReceiptLine[];
  flags: Flag[];
  createdBy: string;
}

/** Who voided a bill or reversed a payment, when and why. */
export interface Reversal {
  occurredAt: string;
  userId: string;
  reason: string | null;
}

export interface SupplierBill extends BaseRecord, PostingTime {
  supplierId: string;
  supplierName: string;
  purchaseOrderId: string;
  purchaseOrderNumber: string;
  reference: string;
  status: 'open' | 'paid' | 'voided';
  /** Includes `taxAmount`. */
  amount: number;
  taxAmount: number;
  paid: number;
  dueDate: string;
  /** Present when `status` is `voided`. */
  reversal?: Reversal;
}

export interface SupplierPayment extends BaseRecord {
  docType: 'purchase';
  /** The purchase order. */
  docId: string;
  docNumber: string;
  supplierId: string;
  method: 'cash' | 'card' | 'bank';
  amount: number;
  at: string;
  date: string;
  /** Present on a reversed payment, which counts in no figure. */
  reversal?: Reversal;
}

/** One row of a supplier's account history. The amounts sum to the supplier's `balance`. */
export interface SupplierEntry extends BaseRecord, PostingTime {
  supplierId: string;
  type: 'bill' | 'billVoid' | 'payment' | 'paymentReversal';
  /** Positive when the business owes more. */
  amount: number;
  /** The bill or the payment. */
  refId: string;
  purchaseOrderId: string;
  purchaseOrderNumber: string;
  reference: string | null;
  method: SupplierPayment['method'] | null;
}

export interface SupplierCost extends Pick<PurchaseLine, 'packId' | 'unitCount' | 'unitCost'> {
  supplierId: string;
}

/** The costs at which a product was last ordered. Its id is the product's. */
export interface PurchaseCosts extends BaseRecord {
  /** One for each supplier and pack, most recent first. */
  supplierCosts: SupplierCost[];
}

export interface PurchasingRecords {
  suppliers: Supplier;
  purchaseOrders: PurchaseOrder;
  expectedDeliveries: ExpectedDelivery;
  goodsReceipts: GoodsReceipt;
  supplierBills: SupplierBill;
  supplierPayments: SupplierPayment;
  supplierEntries: SupplierEntry;
  purchaseCosts: PurchaseCosts;
}

export const PURCHASING_COLLECTIONS = {
  suppliers: {reader: 'purchase', sync: {}, unindexedFields: ['outstandingByDueDate']},
  purchaseOrders: {reader: 'purchase', unindexedFields: ['lines']},
  expectedDeliveries: {reader: 'handleStock', sync: {}, unindexedFields: ['lines']},
  goodsReceipts: {reader: 'handleStock', unindexedFields: ['lines']},
  supplierBills: {reader: 'purchase'},
  supplierPayments: {reader: 'purchase'},
  supplierEntries: {reader: 'purchase'},
  purchaseCosts: {reader: 'purchase', sync: {}, unindexedFields: ['supplierCosts']},
} as const satisfies Record<keyof PurchasingRecords, CollectionDefinition>;
