import {
  getOutstandingAmount,
  summarizeTax,
  type Business,
  type DocumentTotals,
  type SalesDoc,
  type SalesLine,
} from '@cratewell/domain';

import {common} from '../constants/strings/common';
import {invoiceText} from '../constants/strings/pos';
import type {Formatter} from '../format/Formatter';
import {listPresentValues, type LabelledValue} from '../format/LabelledValue';
import {describeLineUnit} from '../format/lines';
import type {PrintableDocument} from '../services/types';
import {renderPageDocument, renderTwoLineCell, type PageContent, type PageTable} from './pageDocument';

export function getCustomerParty(
  document: Pick<SalesDoc, 'customerName' | 'customerAddress' | 'customerTaxId'>,
  label = invoiceText.billTo,
): PageContent['party'] {
  const {customerName, customerAddress, customerTaxId} = document;
  return {
    label,
    lines: [customerName ?? common.walkInCustomer, customerAddress, customerTaxId && invoiceText.taxId(customerTaxId)],
  };
}

export function buildPricedTable(lines: readonly SalesLine[], format: Formatter): PageTable {
  const hasDiscounts = lines.some(line => line.discount > 0);
  const numericHeaders = [
    invoiceText.quantity,
    invoiceText.price,
    ...(hasDiscounts ? [invoiceText.discount] : []),
    invoiceText.taxRate,
    invoiceText.amount,
  ];
  return {
    columns: [{header: invoiceText.item}, ...numericHeaders.map(header => ({header, isNumeric: true}))],
    rows: lines.map(line => [
      renderTwoLineCell(line.name, `${line.sku} · ${describeLineUnit(line, format)}`),
      format.formatQty(line.qty),
      format.formatMoney(line.unitPrice),
      ...(hasDiscounts ? [line.discount > 0 && format.formatMoney(-line.discount)] : []),
      format.formatPercent(line.taxRateBp),
      format.formatMoney(line.lineTotal),
    ]),
  };
}

/** Returns the subtotal, the tax by rate and the total. */
export function listDocumentTotals(
  document: DocumentTotals & {lines: Parameters<typeof summarizeTax>[0]},
  format: Formatter,
): LabelledValue[] {
  return [
    {label: common.subtotal, value: format.formatMoney(document.subtotal)},
    ...summarizeTax(document.lines).map(({taxRateBp, net, tax}) => ({
      label: invoiceText.taxOn(format.formatPercent(taxRateBp), format.formatMoney(net)),
      value: format.formatMoney(tax),
    })),
    {label: common.total, value: format.formatMoney(document.total), isEmphasized: true},
  ];
}

/** Returns an invoice's totals, what has settled it and what is left to pay. */
export function listInvoiceTotals(invoice: SalesDoc, format: Formatter): LabelledValue[] {
  const {paid, credited} = invoice;
  return [
    ...listDocumentTotals(invoice, format),
    ...listPresentValues({
      [invoiceText.paid]: paid !== 0 && format.formatMoney(-paid),
      [invoiceText.credited]: credited !== 0 && format.formatMoney(-credited),
    }),
    {label: invoiceText.amountDue, value: format.formatMoney(getOutstandingAmount(invoice)), isEmphasized: true},
  ];
}

export function renderInvoice(invoice: SalesDoc, business: Business, format: Formatter): PrintableDocument {
  return renderPageDocument(business, {
    title: invoiceText.title,
    number: invoice.number ?? common.pendingNumber,
    party: getCustomerParty(invoice),
    details: listPresentValues({
      [invoiceText.date]: format.formatFullDate(invoice.date),
      [invoiceText.dueDate]: invoice.dueDate && format.formatFullDate(invoice.dueDate),
      [invoiceText.orderNumber]: invoice.orderNumber,
      [invoiceText.customerReference]: invoice.customerReference,
      [invoiceText.reference]: invoice.shortReference,
    }),
    tables: [buildPricedTable(invoice.lines, format)],
    totals: listInvoiceTotals(invoice, format),
    notes: [invoice.note, business.receiptFooter],
  });
}
