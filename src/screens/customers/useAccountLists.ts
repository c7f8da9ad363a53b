import {QUERIES, type Customer, type FieldValue, type SalesDoc} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';

import {mapList, toListState, usePagedList, type ListState} from '../../hooks/useLists';
import {getServerTopics, useSessionQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import {readQueryPage, type RecordPage} from '../../sync/remoteReads';
import {listQueuedEntries, readOpenInvoices, type HistoryEntry} from './accountReads';
import {buildHistoryRows, buildUnpaidRows, type HistoryRow} from './historyRows';

export function useOpenInvoices(customerId: string): UseQueryResult<RecordPage<SalesDoc>> {
  return useSessionQuery(['openInvoices', customerId], getServerTopics('salesDocs'), session =>
    readOpenInvoices(session, customerId),
  );
}

/** Pages through a customer's history since `fromDate`, newest first, with queued entries and a running balance. */
export function useAccountHistory(customer: Customer, fromDate?: string): ListState<HistoryRow> {
  const format = useFormat();
  const {data: openInvoices} = useOpenInvoices(customer.id);
  const query = QUERIES.accountEntriesByDate({where: {customerId: customer.id}, range: {from: fromDate}});
  const list = usePagedList<HistoryEntry, FieldValue[]>(
    ['customerHistory', query],
    getServerTopics('accountEntries'),
    async (session, after, limit) => {
      const page = await readQueryPage(session, query, after, limit);
      const queuedEntries = after ? [] : await listQueuedEntries(session, customer.id);
      return {...page, items: [...queuedEntries, ...page.items]};
    },
  );
  return mapList(list, (entries, isFromCache) =>
    buildHistoryRows(customer, {items: [...entries], isFromCache}, openInvoices, format),
  );
}

export function useUnpaidRows(customerId: string): ListState<HistoryRow> {
  const format = useFormat();
  const query = useOpenInvoices(customerId);
  return {
    ...toListState(query.data && buildUnpaidRows(query.data.items, format), query),
    isFromCache: query.data?.isFromCache ?? false,
  };
}
