import type {Business, CreditNote, PaymentMethod} from '@cratewell/domain';

import {paymentMethodNames} from '../constants/strings/common';
import {invoiceText} from '../constants/strings/pos';
import {returns, salesKindNames, salesList} from '../constants/strings/sales';
import type {Formatter} from '../format/Formatter';
import {listPresentValues, type LabelledValue} from '../format/LabelledValue';
import type {PrintableDocument} from '../services/types';
import {buildPricedTable, getCustomerParty, listDocumentTotals} from './invoiceDocument';
import {renderPageDocument} from './pageDocument';

export function describeRefund(method: PaymentMethod): string {
  return method === 'account' ? returns.keptAsCredit : returns.refundedBy(paymentMethodNames[method]);
}

/** Returns a credit note's totals, followed by where its amount went. */
export function listCreditNoteTotals(creditNote: CreditNote, format: Formatter): LabelledValue[] {
  const {appliedAmount, refundAmount, refundMethod} = creditNote;
  return [
    ...listDocumentTotals(creditNote, format),
    ...listPresentValues({
      [returns.appliedAmount]: appliedAmount > 0 && format.formatMoney(appliedAmount),
      [describeRefund(refundMethod)]: refundAmount > 0 && format.formatMoney(refundAmount),
    }),
  ];
}

export function renderCreditNote(creditNote: CreditNote, business: Business, format: Formatter): PrintableDocument {
  return renderPageDocument(business, {
    title: salesKindNames.creditNote,
    number: creditNote.number,
    party: getCustomerParty(creditNote, salesList.customer),
    details: listPresentValues({
      [invoiceText.date]: format.formatFullDate(creditNote.date),
      [salesKindNames.invoice]: creditNote.invoiceNumber,
    }),
    tables: [buildPricedTable(creditNote.lines, format)],
    totals: listCreditNoteTotals(creditNote, format),
    notes: [creditNote.note],
  });
}
