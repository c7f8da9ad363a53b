import {addRunningBalances, QUERIES, type Supplier, type SupplierBill, type SupplierEntry} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';

import {paymentMethodNames} from '../../../constants/strings/common';
import {billing} from '../../../constants/strings/purchasing';
import {mapList, useRemoteList, type ListState} from '../../../hooks/useLists';
import {getServerTopics, useSessionQuery} from '../../../hooks/useQueries';
import {useFormat} from '../../../hooks/useSessionState';
import {readPage} from '../../../sync/remoteReads';
import type {AccountHistoryRow} from '../../../widgets/accountHistory';
import {getDueBadge} from '../../../widgets/badges';
import {REVERSED_BADGE, VOIDED_BADGE} from '../badges';
import type {BillingRecordKey} from '../orders/BillingDetailDialog';

const MAX_OPEN_BILLS = 500;
const CORRECTED_BADGES = {bill: VOIDED_BADGE, payment: REVERSED_BADGE};

export interface SupplierHistoryRow extends AccountHistoryRow {
  recordKey: BillingRecordKey;
}

function isCorrection({type}: SupplierEntry): boolean {
  return type === 'billVoid' || type === 'paymentReversal';
}

/** A supplier's unpaid bills, earliest due first. */
export function useOpenBills(supplierId: string): UseQueryResult<SupplierBill[]> {
  return useSessionQuery(['openBills', supplierId], getServerTopics('supplierBills'), async session => {
    const query = QUERIES.supplierBillsByDueDate({where: {supplierId, status: 'open'}});
    return (await readPage(session, query, {limit: MAX_OPEN_BILLS})).items;
  });
}

/** A supplier's bills and payments, newest first, with the running balance. */
export function useSupplierHistory({id: supplierId, balance}: Supplier): ListState<SupplierHistoryRow> {
  const format = useFormat();
  const entries = useRemoteList(QUERIES.supplierEntries({where: {supplierId}}));
  const dueDatesByBillId = new Map(useOpenBills(supplierId).data?.map(bill => [bill.id, bill.dueDate]));

  function toRows(items: readonly SupplierEntry[], isFromCache: boolean): SupplierHistoryRow[] {
    // A correction is newer than what it corrects, so it is on the same page or an earlier one.
    const correctedIds = new Set(items.filter(isCorrection).map(entry => entry.refId));
    return addRunningBalances(items, balance).map(entry => {
      const kind = entry.method ? 'payment' : 'bill';
      const correctedBadge = correctedIds.has(entry.refId) && !isCorrection(entry) ? CORRECTED_BADGES[kind] : null;
      const dueDate = dueDatesByBillId.get(entry.refId);
      const detail = entry.method ? paymentMethodNames[entry.method] : entry.reference;
      return {
        ...entry,
        balance: isFromCache ? null : entry.balance,
        title: billing[entry.type],
        reference: `${detail}, ${entry.purchaseOrderNumber}`,
        badge: dueDate ? getDueBadge(dueDate, format) : correctedBadge,
        recordKey: {kind, id: entry.refId, purchaseOrderId: entry.purchaseOrderId},
      };
    });
  }

  return mapList(entries, toRows);
}
