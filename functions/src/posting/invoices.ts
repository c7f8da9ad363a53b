import {
  addShiftSale,
  settleNewInvoice,
  sumUnitsByProduct,
  toUnits,
  type RecordFields,
  type SalesDoc,
  type Settlement,
} from '@cratewell/domain';

import type {OperationContext} from '../runner/OperationContext';
import {addAccountEntry, changeOutstandingAmount} from './accounts';
import {getLineCost, recordDocumentCost} from './costs';
import {moveStock} from './movements';
import {issueNumber} from './numbers';
import {recordPayment} from './payments';
import {recordRevenue} from './revenue';
import {updateShift} from './shifts';

export interface InvoicePosting {
  id: string;
  /** The unnumbered document. A null `dueDate` follows the customer's payment terms. */
  fields: RecordFields<SalesDoc>;
  /** Money taken with the invoice; the rest goes on the customer's account. */
  received: Pick<Settlement, 'cash' | 'card'>;
  shiftId: string | null;
}

async function deductStock(context: OperationContext, invoice: SalesDoc): Promise<void> {
  const reason = context.override && `Override: ${context.override.reason}`;
  const reference = {collection: 'salesDocs', id: invoice.id, number: invoice.number} as const;
  for (const [productId, units] of sumUnitsByProduct(invoice.lines.filter(line => line.tracksStock))) {
    await moveStock(context, {
      productId,
      warehouseId: invoice.warehouseId,
      qty: -units,
      type: 'sale',
      reference,
      reason,
    });
  }
}

async function recordInvoiceRevenue({unit}: OperationContext, {id, date, customerId, lines}: SalesDoc): Promise<void> {
  const costedLines = lines.map(line => ({line, lineCost: getLineCost(unit, line.productId, toUnits(line))}));
  recordDocumentCost(unit, {collection: 'salesDocs', id}, {date, lines: costedLines.map(({lineCost}) => lineCost)});
  await recordRevenue(unit, {
    date,
    customerId,
    invoiceCount: 1,
    lines: costedLines.map(({line, lineCost}) => ({...line, ...lineCost})),
  });
}

/**
 * Numbers an invoice and posts its stock, cost, payments, account entries and daily totals. The
 * caller has checked the rules, and has loaded the id, the customer and the stock of the lines.
 */
export async function postInvoice(
  context: OperationContext,
  {id, fields, received, shiftId}: InvoicePosting,
): Promise<SalesDoc> {
  const {unit, time} = context;
  const {customerId, total} = fields;
  const customer = customerId ? unit.require('customers', customerId) : null;
  const accountAmount = total - received.cash - received.card;
  const {status, paid, dueDate, appliedCredit} = settleNewInvoice({...fields, ...time}, customer, accountAmount);
  const number = issueNumber(unit, 'nextInvoiceNo');
  const invoice = unit.save('salesDocs', id, {
    ...fields,
    ...time,
    kind: 'invoice',
    status,
    number,
    paid,
    dueDate,
    flags: context.flags,
  });

  await deductStock(context, invoice);
  await recordInvoiceRevenue(context, invoice);
  if (shiftId) {
    await updateShift(context, shiftId, shift => addShiftSale(shift, {...received, account: accountAmount}));
  }

  const payment = {docId: id, docNumber: number, customerId, groupId: id, shiftId};
  const entry = customerId && {customerId, refId: id, refNumber: number};
  if (entry) {
    addAccountEntry(context, {...entry, type: 'invoice', amount: total, method: null});
  }
  for (const method of ['card', 'cash'] as const) {
    if (received[method] > 0) {
      await recordPayment(context, {...payment, kind: 'sale', method, amount: received[method]});
      if (entry) {
        addAccountEntry(context, {...entry, type: 'payment', amount: -received[method], method});
      }
    }
  }
  if (appliedCredit > 0) {
    await recordPayment(context, {...payment, kind: 'credit', method: 'account', amount: appliedCredit});
  }
  if (customerId && dueDate) {
    changeOutstandingAmount(unit, customerId, dueDate, total - paid);
  }
  return invoice;
}
