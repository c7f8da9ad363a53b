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

const MAX_OPEN_BILLS = 500;

export interface SupplierHistoryRow extends AccountHistoryRow {
  purchaseOrderId: string;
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
    return addRunningBalances(items, balance).map(entry => {
      const dueDate = dueDatesByBillId.get(entry.refId);
      const detail = entry.method ? paymentMethodNames[entry.method] : entry.reference;
      return {
        ...entry,
        balance: isFromCache ? null : entry.balance,
        title: billing[entry.type],
        reference: `${detail}, ${entry.purchaseOrderNumber}`,
        badge: dueDate ? getDueBadge(dueDate, format) : null,
      };
    });
  }

  return mapList(entries, toRows);
}
