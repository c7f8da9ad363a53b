import {
  INVOICE_STATUSES,
  RefusalError,
  settlePayment,
  type Payload,
  type RecordKey,
  type SalesDoc,
} from '@cratewell/domain';

import {addAccountEntry} from '../../posting/accounts';
import {recordPayment} from '../../posting/payments';
import {applyCustomerCredit, listOpenInvoices, recordInvoicePayment} from '../../posting/receivables';
import {getKeyOwnerId, getUniqueKey, setKeyOwnerId} from '../../posting/uniqueKeys';
import {requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {UnitOfWork} from '../../runner/UnitOfWork';

type PaymentPayload = Payload<'recordCustomerPayment'>;

/** No record has the payload's `id` as its own, so a unique key claims it. */
function getPaymentKey(id: string): RecordKey {
  return getUniqueKey('customerPayment', id);
}

function listPaymentReads({id, customerId, docIds}: PaymentPayload): RecordKey[] {
  return [
    getPaymentKey(id),
    {collection: 'customers', id: customerId},
    ...(docIds ?? []).map((docId): RecordKey => ({collection: 'salesDocs', id: docId})),
  ];
}

function claimPaymentId(unit: UnitOfWork, id: string): void {
  const key = getPaymentKey(id);
  if (getKeyOwnerId(unit, key) !== null) {
    throw new RefusalError('duplicateId', `Payment ${id} already exists.`, {recordId: id});
  }
  setKeyOwnerId(unit, key, id);
}

function getCustomerInvoice(unit: UnitOfWork, customerId: string, docId: string): SalesDoc {
  const invoice = unit.require('salesDocs', docId);
  if (invoice.customerId !== customerId) {
    throw new RefusalError('notFound', `Customer ${customerId} has no invoice ${docId}.`, {recordId: docId});
  }
  requireStatus(invoice, INVOICE_STATUSES);
  return invoice;
}

export const recordCustomerPayment: OperationHandler<'recordCustomerPayment'> = {
  listReads: (payload, {date}) => [...listPaymentReads(payload), {collection: 'dailyTotals', id: date}],

  async run(context, payload) {
    const {unit, request} = context;
    const {id, customerId, method, amount, docIds} = payload;
    await unit.load(listPaymentReads(payload));
    unit.require('customers', customerId);
    claimPaymentId(unit, id);
    const invoices = docIds?.length
      ? docIds.map(docId => getCustomerInvoice(unit, customerId, docId))
      : await listOpenInvoices(unit, customerId);
    const netOfChange = request.offline || payload.netOfChange === true;
    const {parts, change, credit, violations} = settlePayment(
      {method, amount, keepAsCredit: payload.keepAsCredit ?? false, netOfChange},
      invoices,
    );
    context.enforceRules(violations);

    const payment = {kind: 'collection', method, groupId: id, shiftId: payload.shiftId ?? null} as const;
    for (const part of parts) {
      await recordInvoicePayment(context, part.invoice.id, {...payment, amount: part.amount});
    }
    if (credit > 0) {
      await recordPayment(context, {...payment, docId: null, docNumber: null, customerId, amount: credit});
    }
    addAccountEntry(context, {
      customerId,
      type: 'payment',
      amount: change - amount,
      refId: id,
      refNumber: parts.length === 1 ? (parts[0]?.invoice.number ?? null) : null,
      method,
    });
    await applyCustomerCredit(context, customerId, id);
    return {id, amount: amount - change};
  },
};
