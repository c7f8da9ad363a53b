import {
  FIXED_PREFIXES,
  formatDocumentNumber,
  QUERIES,
  type PurchaseOrderStatus,
  type RecordQuery,
} from '@cratewell/domain';

import type {SqlReader} from '../../../database/Database';
import {searchRecords} from '../../../database/search';

/** Firestore allows 30 combinations of `in` values, and a status filter has up to two. */
export const MAX_MATCHED_SUPPLIERS = 15;

export const STATUS_FILTERS = {
  all: undefined,
  draft: ['draft'],
  onOrder: ['sent', 'partReceived'],
  received: ['received'],
  billed: ['billed'],
  paid: ['paid'],
  cancelled: ['cancelled'],
} as const satisfies Record<string, readonly PurchaseOrderStatus[] | undefined>;

export type StatusFilter = keyof typeof STATUS_FILTERS;

export interface OrderFilter {
  text: string;
  status: StatusFilter;
  warehouseId: string | null;
}

/** Returns `PO-000042` for `42` or `po-42`, and null for text that is no number. */
export function parseOrderNumber(text: string): string | null {
  const [, digits] = /^(?:po)?(\d{1,15})$/i.exec(text.replace(/[\s#-]/g, '')) ?? [];
  return digits ? formatDocumentNumber(FIXED_PREFIXES.nextPurchaseOrderNo, Number(digits)) : null;
}

/** Text that is no order number finds suppliers. Returns null when no supplier matches. */
export async function buildOrderQuery(
  sql: SqlReader,
  {text, status, warehouseId}: OrderFilter,
): Promise<RecordQuery<'purchaseOrders'> | null> {
  const where = {status: STATUS_FILTERS[status], warehouseId: warehouseId ?? undefined};
  if (text.trim() === '') {
    return QUERIES.purchaseOrders({where});
  }
  const number = parseOrderNumber(text);
  if (number) {
    return QUERIES.purchaseOrdersByNumber({where: {...where, number}});
  }
  const suppliers = await searchRecords(sql, 'suppliers', {text}, {limit: MAX_MATCHED_SUPPLIERS, offset: 0});
  return suppliers.length > 0
    ? QUERIES.purchaseOrders({where: {...where, supplierId: suppliers.map(supplier => supplier.id)}})
    : null;
}
