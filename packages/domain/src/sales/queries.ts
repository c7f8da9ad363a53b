import {defineQuery} from '../query';

export const SALES_QUERIES = {
  /** The Sales tab and a customer's recent invoices. The range is on `date`. */
  salesDocsByDate: defineQuery({
    collection: 'salesDocs',
    filterFields: ['kind', 'status', 'customerId'],
    orderBy: ['date', 'occurredAt', 'number'],
    direction: 'desc',
  }),
  /** With `OPEN_INVOICE_STATUSES`: the order in which payments settle invoices, and up to yesterday, the overdue ones. */
  salesDocsByDueDate: defineQuery({
    collection: 'salesDocs',
    filterFields: ['status', 'customerId'],
    orderBy: ['dueDate', 'number'],
    direction: 'asc',
  }),
  salesDocsByReference: defineQuery({
    collection: 'salesDocs',
    filterFields: ['number', 'orderNumber', 'shortReference', 'customerReference'],
    orderBy: [],
    direction: 'asc',
  }),
  creditNotesByDate: defineQuery({
    collection: 'creditNotes',
    filterFields: ['customerId', 'invoiceId'],
    orderBy: ['date', 'occurredAt', 'number'],
    direction: 'desc',
  }),
  creditNotesByNumber: defineQuery({
    collection: 'creditNotes',
    filterFields: ['number'],
    orderBy: [],
    direction: 'asc',
  }),
  accountEntriesByDate: defineQuery({
    collection: 'accountEntries',
    filterFields: ['customerId'],
    orderBy: ['date', 'occurredAt'],
    direction: 'desc',
  }),
  paymentsByTime: defineQuery({
    collection: 'payments',
    filterFields: ['docId', 'groupId', 'customerId', 'kind'],
    orderBy: ['at'],
    direction: 'desc',
  }),
};
