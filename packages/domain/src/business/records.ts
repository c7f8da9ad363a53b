import type {CollectionDefinition} from '../definitions';
import type {Flag, LineError, RefusalDetails} from '../errors';
import type {OperationName} from '../operations';
import type {Role} from '../permissions';
import type {BaseRecord} from '../records';

export interface TaxRate {
  name: string;
  rateBp: number;
}

/** The business's settings that have a default. */
export interface BusinessSettings {
  address: string | null;
  phone: string | null;
  email: string | null;
  taxId: string | null;
  receiptFooter: string | null;
  defaultTaxRateBp: number;
  taxRates: TaxRate[];
  maxCashierDiscountBp: number;
  invoicePrefix: string;
}

export interface Business extends BaseRecord, BusinessSettings {
  name: string;
  currency: string;
  timeZone: string;
  nextInvoiceNo: number;
  nextOrderNo: number;
  nextCreditNoteNo: number;
  nextPurchaseOrderNo: number;
  /** Every warehouse, active or not, so that a product's stock levels can be read by id. */
  warehouseIds: string[];
  /** Products that are low on stock over all warehouses. */
  lowStockCount: number;
  /** The `changeSeq` of the last write to each collection. */
  changeSeqByCollection: Partial<Record<string, number>>;
}

export interface Member extends BaseRecord {
  userId: string;
  email: string;
  name: string;
  role: Role;
  warehouseIds: string[];
  active: boolean;
}

/** What every colleague may know about a member. */
export interface MemberProfile extends BaseRecord {
  name: string;
  role: Role;
  active: boolean;
  hasPin: boolean;
}

export interface Expense extends BaseRecord {
  date: string;
  category: string;
  amount: number;
  method: 'cash' | 'card' | 'bank';
  note: string | null;
  /** A voided expense stays listed and counts in no total. */
  status: 'recorded' | 'voided';
  voidReason: string | null;
  createdBy: string;
}

/** An offline operation that posted although it broke a rule. Its id is the `clientOpId`. */
export interface ReviewItem extends BaseRecord {
  op: string;
  documentId: string;
  number: string | null;
  flags: Flag[];
  /** The refusals that the operation would have met online. */
  violations: RefusalDetails[];
  userId: string;
  /** The device's time. `createdAt` is the server's. */
  occurredAt: string;
  amount: number;
  status: 'open' | 'reviewed';
}

export type AuditValue = string | number | boolean | null;

export interface AuditChange {
  field: string;
  before: AuditValue;
  after: AuditValue;
}

export interface AuditEvent extends BaseRecord {
  type:
    | 'price'
    | 'cost'
    | 'creditLimit'
    | 'role'
    | 'override'
    | 'submittedForMember'
    | 'paymentReversal'
    | 'billVoid'
    | 'settings';
  userId: string;
  /** The manager who approved an override, or who submitted another member's operation. */
  managerId: string | null;
  op: string;
  subjectId: string;
  subjectName: string;
  changes: AuditChange[];
  reason: string | null;
}

/** Figures of one calendar day, whose date is the id. Amounts are net of credit notes. */
export interface DailyTotals extends BaseRecord {
  date: string;
  revenue: number;
  costOfGoods: number;
  invoiceCount: number;
  expenses: number;
  stockWrittenOff: number;
  netByTaxRateBp: Record<string, number>;
  taxByTaxRateBp: Record<string, number>;
  paymentsByMethod: Record<string, number>;
}

/** Units (for a product) or invoice count (for a customer), revenue, and cost. */
export type BreakdownEntry = [count: number, revenue: number, cost: number];

/** One hash shard of a day's totals by product or by customer. */
export interface DailyBreakdown extends BaseRecord {
  date: string;
  dimension: 'product' | 'customer';
  /** `[id, BreakdownEntry][]` as JSON: one string encodes far faster than a Firestore map. */
  entriesJson: string;
}

/**
 * One chunk of the sum of a month's daily breakdowns, which reports cache. Its `changeSeq` is the
 * highest among the month's daily totals when it was built, so a later posting invalidates it.
 */
export interface MonthlyBreakdown extends BaseRecord, Pick<DailyBreakdown, 'dimension' | 'entriesJson'> {
  /** `YYYY-MM`. */
  month: string;
  chunkCount: number;
}

export interface StoredOperationResult extends BaseRecord {
  op: OperationName;
  userId: string;
  documentId: string;
  number: string | null;
  flags: Flag[];
  lineErrors?: LineError[];
}

/** Claims a value that must be unique in the business. A released value has a null `ownerId`. */
export interface UniqueKey extends BaseRecord {
  ownerId: string | null;
}

export interface OverridePin extends BaseRecord {
  salt: string;
  hash: string;
  failureCount: number;
  lockedUntil: string | null;
}

/** A manager's approval of one exact operation. Its id is the `clientOpId`. */
export interface OverrideApproval extends BaseRecord {
  managerId: string;
  userId: string;
  operationHash: string;
}

export interface BusinessRecords {
  members: Member;
  memberProfiles: MemberProfile;
  expenses: Expense;
  reviewItems: ReviewItem;
  auditEvents: AuditEvent;
  dailyTotals: DailyTotals;
  dailyBreakdowns: DailyBreakdown;
  monthlyBreakdowns: MonthlyBreakdown;
  operationResults: StoredOperationResult;
  uniqueKeys: UniqueKey;
  overridePins: OverridePin;
  overrideApprovals: OverrideApproval;
}

export const BUSINESS_COLLECTIONS = {
  members: {reader: 'administer', sync: {}},
  memberProfiles: {reader: 'viewCatalog', sync: {}},
  expenses: {reader: 'manageExpenses', unindexedFields: ['note']},
  reviewItems: {reader: 'review', sync: {}, unindexedFields: ['violations']},
  auditEvents: {reader: 'review', unindexedFields: ['changes']},
  dailyTotals: {reader: null, unindexedFields: ['netByTaxRateBp', 'taxByTaxRateBp', 'paymentsByMethod']},
  dailyBreakdowns: {reader: null, unindexedFields: ['entriesJson']},
  monthlyBreakdowns: {reader: null, unindexedFields: ['entriesJson']},
  operationResults: {reader: null, unindexedFields: ['lineErrors']},
  uniqueKeys: {reader: null},
  overridePins: {reader: null},
  overrideApprovals: {reader: null},
} as const satisfies Record<keyof BusinessRecords, CollectionDefinition>;
