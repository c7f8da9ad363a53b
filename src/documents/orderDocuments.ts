import {toUnits, type Business, type SalesDoc, type SalesLine} from '@cratewell/domain';
import {sortBy} from 'es-toolkit';

import {common} from '../constants/strings/common';
import {invoiceText} from '../constants/strings/pos';
import {salesDetail, salesDocuments, salesKindNames, salesList} from '../constants/strings/sales';
import type {Formatter} from '../format/Formatter';
import {listPresentValues} from '../format/LabelledValue';
import {describeLineUnit} from '../format/lines';
import type {PrintableDocument} from '../services/types';
import {html} from './html';
import {buildPricedTable, getCustomerParty, listDocumentTotals} from './invoiceDocument';
import {renderPageDocument, renderTwoLineCell, type PageTable} from './pageDocument';

const CHECK_BOX = html`<span class="check-box"></span>`;

function getOrderNumber(document: SalesDoc): string {
  return document.orderNumber ?? document.number ?? common.pendingNumber;
}

function buildQuantityTable(lines: readonly SalesLine[], format: Formatter): PageTable {
  return {
    columns: [
      {header: invoiceText.item},
      {header: salesDocuments.unit, isNumeric: true},
      {header: invoiceText.quantity, isNumeric: true},
      {header: salesDocuments.units, isNumeric: true},
    ],
    rows: lines.map(line => [
      renderTwoLineCell(line.name, line.sku),
      describeLineUnit(line, format),
      format.formatQty(line.qty),
      format.formatQty(toUnits(line)),
    ]),
  };
}

function getOrderTitle({status}: SalesDoc): string {
  if (status === 'draft') {
    return salesDocuments.draftOrder;
  }
  return status === 'cancelled' ? salesDocuments.cancelledOrder : salesDocuments.orderConfirmation;
}

export function renderOrderConfirmation(order: SalesDoc, business: Business, format: Formatter): PrintableDocument {
  return renderPageDocument(business, {
    title: getOrderTitle(order),
    number: getOrderNumber(order),
    party: getCustomerParty(order, salesList.customer),
    details: listPresentValues({
      [invoiceText.date]: format.formatFullDate(order.date),
      [invoiceText.dueDate]: order.dueDate && format.formatFullDate(order.dueDate),
      [invoiceText.customerReference]: order.customerReference,
    }),
    tables: [buildPricedTable(order.lines, format)],
    totals: listDocumentTotals(order, format),
    notes: [order.note],
  });
}

/** Lists the stocked lines in SKU order, without prices. */
export function renderPickList(
  order: SalesDoc,
  business: Business,
  format: Formatter,
  warehouseName: string,
): PrintableDocument {
  const stockedLines = order.lines.filter(line => line.tracksStock);
  const {columns, rows} = buildQuantityTable(sortBy(stockedLines, ['sku']), format);
  return renderPageDocument(business, {
    title: salesDocuments.pickList,
    number: getOrderNumber(order),
    party: getCustomerParty({...order, customerTaxId: null}, salesDocuments.deliverTo),
    details: listPresentValues({
      [invoiceText.date]: format.formatFullDate(order.date),
      [salesDetail.warehouse]: warehouseName,
      [salesDetail.customerReference]: order.customerReference,
    }),
    tables: [
      {
        columns: [...columns, {header: salesDocuments.picked, isNumeric: true}],
        rows: rows.map(row => [...row, CHECK_BOX]),
      },
    ],
    notes: [order.note],
    signatures: [salesDocuments.pickedBy, salesDocuments.checkedBy],
  });
}

/** Travels with the goods of an order or an invoice, so it shows no prices. */
export function renderDeliveryNote(document: SalesDoc, business: Business, format: Formatter): PrintableDocument {
  return renderPageDocument(business, {
    title: salesDocuments.deliveryNote,
    number: document.number ?? common.pendingNumber,
    party: getCustomerParty(document, salesDocuments.deliverTo),
    details: listPresentValues({
      [invoiceText.date]: format.formatFullDate(document.date),
      [salesKindNames.order]: document.orderNumber,
      [invoiceText.customerReference]: document.customerReference,
    }),
    tables: [buildQuantityTable(document.lines, format)],
    notes: [document.note, document.backorderId && salesDocuments.backorderNote],
    signatures: [salesDocuments.receivedBy, salesDocuments.signature, invoiceText.date],
  });
}
