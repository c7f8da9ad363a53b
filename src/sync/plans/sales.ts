import {
  allocatePayment,
  buildCustomerFields,
  checkActive,
  getInvoiceStatus,
  isBalanceItemized,
  OPEN_INVOICE_STATUSES,
  QUERIES,
  settlePayment,
  type Customer,
  type InvoiceAmounts,
  type SalesDoc,
} from '@cratewell/domain';

import type {SqlReader} from '../../database/Database';
import type {Effect} from '../../database/effects';
import {findRecord, getRecords, queryRecords} from '../../database/records';
import type {Planners} from './plan';
import {loadCachedCart} from './pos';

/** Returns the invoices that a payment will settle, in order, or null when the cache cannot tell. */
async function listCachedInvoices(
  sql: SqlReader,
  customer: Customer,
  docIds: readonly string[],
): Promise<SalesDoc[] | null> {
  if (docIds.length > 0) {
    const invoicesById = await getRecords(sql, 'salesDocs', docIds);
    return invoicesById.size === docIds.length ? docIds.flatMap(id => invoicesById.get(id) ?? []) : null;
  }
  const where = {customerId: customer.id, status: OPEN_INVOICE_STATUSES};
  const invoices = await queryRecords(sql, QUERIES.salesDocsByDueDate({where}));
  return isBalanceItemized(customer, invoices) ? invoices : null;
}

function createPaidEffects({invoice, amount}: {invoice: SalesDoc; amount: number}): Effect[] {
  const target = {collection: 'salesDocs', id: invoice.id} as const;
  return [
    {...target, field: 'paid', delta: amount},
    {...target, field: 'status', value: getInvoiceStatus({...invoice, paid: invoice.paid + amount})},
  ];
}

export const SALES_PLANNERS = {
  async saveCustomer(payload) {
    return {
      subject: payload.name,
      records: [{collection: 'customers', id: payload.id, fields: buildCustomerFields(payload)}],
    };
  },

  async saveSalesOrder(payload, context) {
    const {id, dueDate = null, customerReference = null, note = null} = payload;
    const {fields, productsById} = await loadCachedCart(payload, context);
    return {
      subject: fields.customerName,
      amount: fields.total,
      violations: checkActive(productsById.values()),
      records: [
        {
          collection: 'salesDocs',
          id,
          fields: {...fields, kind: 'order', status: 'draft', dueDate, customerReference, note},
        },
      ],
    };
  },

  async recordCustomerPayment({customerId, method, amount, docIds, keepAsCredit}, {sql}) {
    const customer = await findRecord(sql, 'customers', customerId);
    if (!customer) {
      return {amount};
    }
    const invoices = await listCachedInvoices(sql, customer, docIds ?? []);
    const {violations} = settlePayment<InvoiceAmounts>(
      {method, amount, keepAsCredit: keepAsCredit ?? false, netOfChange: true},
      invoices ?? [{total: customer.balance, paid: 0, credited: 0}],
    );
    return {
      subject: customer.name,
      amount,
      violations,
      effects: [
        {collection: 'customers', id: customerId, field: 'balance', delta: -amount},
        ...allocatePayment(amount, invoices ?? []).parts.flatMap(createPaidEffects),
      ],
    };
  },
} satisfies Planners;
