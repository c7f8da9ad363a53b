import type {CollectionDefinition} from '../definitions';
import type {Flag} from '../errors';
import type {ProductSnapshot} from '../inventory/stock';
import type {BaseRecord, PostingTime} from '../records';

export interface Customer extends BaseRecord {
  name: string;
  phone: string | null;
  email: string | null;
  taxId: string | null;
  address: string | null;
  creditLimit: number;
  paymentTermsDays: number;
  priceListId: string | null;
  taxExempt: boolean;
  /** What the customer owes; negative when they hold credit. */
  balance: number;
  /** Outstanding invoice amounts summed by due date, so that ageing needs no invoice reads. */
  outstandingByDueDate: Record<string, number>;
}

export interface SalesLine extends ProductSnapshot {
  qty: number;
  unitPrice: number;
  discount: number;
  taxRateBp: number;
  lineTotal: number;
  tax: number;
}

export type TenderMethod = 'cash' | 'card' | 'account';
export type PaymentMethod = TenderMethod | 'bank';

export interface Tender {
  method: TenderMethod;
  /** For cash, what was handed over. */
  amount: number;
}

export type SalesStatus = 'draft' | 'held' | 'confirmed' | 'invoiced' | 'partPaid' | 'paid' | 'cancelled';

export interface SalesDoc extends BaseRecord, PostingTime {
  /** An order becomes an invoice when it is invoiced. An opening balance is an invoice without lines or revenue. */
  kind: 'heldSale' | 'order' | 'invoice' | 'openingBalance';
  status: SalesStatus;
  number: string | null;
  orderNumber: string | null;
  shortReference: string;
  customerId: string | null;
  customerName: string | null;
  customerAddress: string | null;
  customerTaxId: string | null;
  customerReference: string | null;
  /** On an invoice for part of an order: the order that holds the rest. */
  backorderId: string | null;
  /** On a backorder: the order, now an invoice, that it was split from. */
  parentOrderId: string | null;
  warehouseId: string;
  lines: SalesLine[];
  subtotal: number;
  taxTotal: number;
  total: number;
  /** The sum of the document's payments, so net of refunds and reversals. */
  paid: number;
  /** The sum of the document's credit notes. */
  credited: number;
  tenders: Tender[];
  dueDate: string | null;
  note: string | null;
  flags: Flag[];
  clientOpId: string;
  createdBy: string;
}

export interface CreditNoteLine extends SalesLine {
  /** The position of the returned line on the invoice. */
  lineIndex: number;
  restock: boolean;
}

/** A return against one invoice. Its quantities and amounts are positive. */
export interface CreditNote
  extends BaseRecord, PostingTime, Pick<SalesDoc, 'customerId' | 'customerName' | 'customerAddress' | 'customerTaxId'> {
  number: string;
  invoiceId: string;
  invoiceNumber: string | null;
  /** Where restocked goods went. */
  warehouseId: string;
  lines: CreditNoteLine[];
  subtotal: number;
  taxTotal: number;
  total: number;
  /** The part of `total` that reduced what was outstanding on the invoice. */
  appliedAmount: number;
  /** The rest of `total`, which went back by `refundMethod`. */
  refundAmount: number;
  refundMethod: PaymentMethod;
  note: string | null;
  createdBy: string;
}

/** `credit` applies a customer's existing credit to an invoice, or withdraws it when negative; no money moves. */
export type PaymentKind = 'sale' | 'collection' | 'refund' | 'reversal' | 'credit';

export interface Payment extends BaseRecord {
  docType: 'sale';
  /** Null for money kept as the customer's credit. */
  docId: string | null;
  docNumber: string | null;
  customerId: string | null;
  kind: PaymentKind;
  method: PaymentMethod;
  /** Negative for a refund or a reversal. */
  amount: number;
  at: string;
  date: string;
  /** The `id` in the payload of the operation that wrote it; shared by the parts of one payment. */
  groupId: string;
  shiftId: string | null;
}

/** One row of a customer's account history. The amounts sum to the customer's `balance`. */
export interface AccountEntry extends BaseRecord, PostingTime {
  customerId: string;
  type: 'invoice' | 'openingBalance' | 'payment' | 'creditNote' | 'refund' | 'reversal';
  /** Positive when the customer owes more. */
  amount: number;
  /** The sales document, credit note or payment group that the entry stands for. */
  refId: string;
  refNumber: string | null;
  method: PaymentMethod | null;
}

export interface SalesRecords {
  customers: Customer;
  salesDocs: SalesDoc;
  creditNotes: CreditNote;
  payments: Payment;
  accountEntries: AccountEntry;
}

export const SALES_COLLECTIONS = {
  customers: {reader: 'sell', sync: {}, unindexedFields: ['outstandingByDueDate']},
  salesDocs: {reader: 'sell', sync: {where: {kind: 'heldSale'}}, unindexedFields: ['lines', 'tenders']},
  creditNotes: {reader: 'sell', unindexedFields: ['lines']},
  payments: {reader: 'sell'},
  accountEntries: {reader: 'sell'},
} as const satisfies Record<keyof SalesRecords, CollectionDefinition>;
