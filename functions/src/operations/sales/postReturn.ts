import {
  buildCreditNoteLines,
  calculateTotals,
  checkActive,
  createValidationError,
  getDocumentCostId,
  INVOICE_STATUSES,
  QUERIES,
  RefusalError,
  splitReturnCredit,
  type CreditNote,
  type SalesDoc,
} from '@cratewell/domain';
import {pick} from 'es-toolkit';

import {addAccountEntry} from '../../posting/accounts';
import {issueNumber} from '../../posting/numbers';
import {applyCustomerCredit, changeInvoiceAmounts, recordInvoicePayment} from '../../posting/receivables';
import {requirePermission, requireWarehouseAccess} from '../../runner/authorization';
import {requireStatus, requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {OperationContext} from '../../runner/OperationContext';
import type {UnitOfWork} from '../../runner/UnitOfWork';
import {postReturnedGoods} from './restocking';

async function getReturnableInvoice(unit: UnitOfWork, invoiceId: string): Promise<SalesDoc> {
  const invoice = await unit.get('salesDocs', invoiceId);
  requireStatus(invoice, INVOICE_STATUSES);
  if (invoice.kind !== 'invoice') {
    const message = `Record ${invoiceId} has kind ${invoice.kind}, expected invoice.`;
    throw new RefusalError('invalidStatus', message, {recordId: invoiceId});
  }
  return invoice;
}

/** Credits the invoice, and refunds the rest or leaves it on the customer's account. */
async function settleCreditNote(
  context: OperationContext,
  {id, number, invoiceId, customerId, total, refundAmount, refundMethod: method}: CreditNote,
  shiftId: string | null,
): Promise<void> {
  const {unit} = context;
  if (customerId) {
    await unit.get('customers', customerId);
  }
  changeInvoiceAmounts(unit, invoiceId, {credited: total});
  if (refundAmount > 0) {
    await recordInvoicePayment(context, invoiceId, {
      kind: 'refund',
      method,
      amount: -refundAmount,
      groupId: id,
      shiftId,
    });
  }
  if (!customerId) {
    return;
  }
  const entry = {customerId, refId: id, refNumber: number};
  // Subtracting from zero keeps a free return from storing -0.
  addAccountEntry(context, {...entry, type: 'creditNote', amount: 0 - total, method: null});
  if (refundAmount > 0 && method !== 'account') {
    addAccountEntry(context, {...entry, type: 'refund', amount: refundAmount, method});
  }
  await applyCustomerCredit(context, customerId, id);
}

export const postReturn: OperationHandler<'postReturn'> = {
  listReads: ({id, invoiceId}) => [
    {collection: 'creditNotes', id},
    {collection: 'salesDocs', id: invoiceId},
    {collection: 'documentCosts', id: getDocumentCostId('salesDocs', invoiceId)},
  ],

  async run(context, payload) {
    const {unit, member, time} = context;
    const {id, invoiceId, refundMethod} = payload;
    if (!context.override) {
      requirePermission(member, 'override');
    }
    await requireUnusedId(unit, 'creditNotes', id);
    const invoice = await getReturnableInvoice(unit, invoiceId);
    const warehouse = await unit.get('warehouses', payload.warehouseId ?? invoice.warehouseId);
    requireWarehouseAccess(member, warehouse.id);
    if (payload.lines.some(line => line.restock)) {
      context.enforceRules(checkActive([warehouse]));
    }
    if (refundMethod === 'account' && !invoice.customerId) {
      throw createValidationError('refundMethod', 'account requires an invoice with a customer');
    }

    const earlierCreditNotes = await unit.query(QUERIES.creditNotesByDate({where: {invoiceId}}));
    const earlierLines = earlierCreditNotes.flatMap(creditNote => creditNote.lines);
    const lines = buildCreditNoteLines(invoice.lines, earlierLines, payload.lines);
    const totals = calculateTotals(lines);
    const creditNote = unit.create('creditNotes', id, {
      ...time,
      ...totals,
      ...splitReturnCredit(invoice, totals.total),
      ...pick(invoice, ['customerId', 'customerName', 'customerAddress', 'customerTaxId']),
      number: issueNumber(unit, 'nextCreditNoteNo'),
      invoiceId,
      invoiceNumber: invoice.number,
      warehouseId: warehouse.id,
      lines,
      refundMethod,
      note: payload.note ?? null,
      createdBy: member.userId,
    });
    await postReturnedGoods(context, creditNote, invoice, earlierLines);
    await settleCreditNote(context, creditNote, payload.shiftId ?? null);
    return {id, number: creditNote.number, amount: creditNote.total};
  },
};
