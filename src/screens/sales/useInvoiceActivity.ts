import {QUERIES, type CreditNote, type Payment} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';

import {getServerTopics, useSessionQuery} from '../../hooks/useQueries';
import {readPage} from '../../sync/remoteReads';

const ACTIVITY_PAGE = {limit: 1000};

export interface InvoiceActivity {
  creditNotes: CreditNote[];
  payments: Payment[];
}

/** Reads an invoice's credit notes and payments, newest first. */
export function useInvoiceActivity(invoiceId: string, {isEnabled = true} = {}): UseQueryResult<InvoiceActivity> {
  return useSessionQuery(
    ['invoiceActivity', invoiceId],
    getServerTopics('creditNotes', 'payments'),
    async session => {
      const [creditNotes, payments] = await Promise.all([
        readPage(session, QUERIES.creditNotesByDate({where: {invoiceId}}), ACTIVITY_PAGE),
        readPage(session, QUERIES.paymentsByTime({where: {docId: invoiceId}}), ACTIVITY_PAGE),
      ]);
      return {creditNotes: creditNotes.items, payments: payments.items};
    },
    {isEnabled},
  );
}
