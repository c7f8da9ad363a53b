import {toUnits, type Business, type PurchaseOrder, type PurchaseOrderStatus} from '@cratewell/domain';

import {orderDocument, orderEditor, purchases} from '../constants/strings/purchasing';
import type {Formatter} from '../format/Formatter';
import {listPresentValues} from '../format/LabelledValue';
import {describeLineUnit} from '../format/lines';
import type {PrintableDocument} from '../services/types';
import {renderPageDocument, renderTwoLineCell} from './pageDocument';

const TITLES: Partial<Record<PurchaseOrderStatus, string>> = {
  draft: orderDocument.draftTitle,
  cancelled: orderDocument.cancelledTitle,
};

export function renderPurchaseOrder(
  order: PurchaseOrder,
  warehouseName: string,
  business: Business,
  format: Formatter,
): PrintableDocument {
  const numericHeaders = [orderDocument.quantity, orderDocument.units, purchases.unitCost, purchases.amount];
  return renderPageDocument(business, {
    title: TITLES[order.status] ?? orderDocument.title,
    number: order.number,
    party: {label: purchases.supplier, lines: [order.supplierName, order.supplierAddress]},
    details: listPresentValues({
      [purchases.date]: format.formatFullDate(order.date),
      [orderDocument.deliverTo]: warehouseName,
      [orderDocument.deliverBy]: order.expectedDate && format.formatFullDate(order.expectedDate),
    }),
    tables: [
      {
        columns: [{header: purchases.product}, ...numericHeaders.map(header => ({header, isNumeric: true}))],
        rows: order.lines.map(line => [
          renderTwoLineCell(line.name, `${line.sku} · ${describeLineUnit(line, format)}`),
          format.formatQty(line.qtyOrdered),
          format.formatQty(toUnits({qty: line.qtyOrdered, unitCount: line.unitCount})),
          format.formatMoney(line.unitCost),
          format.formatMoney(line.lineTotal),
        ]),
      },
    ],
    totals: [{label: orderEditor.totalBeforeTax, value: format.formatMoney(order.total), isEmphasized: true}],
    notes: [order.note, orderDocument.quoteNumber(order.number)],
  });
}
