import {settleTenders, summarizeTax, type ProductSnapshot, type SalesDoc} from '@cratewell/domain';

import {common, paymentMethodNames} from '../constants/strings/common';
import {cartText, receipt} from '../constants/strings/pos';
import type {Formatter} from './Formatter';
import type {LabelledValue} from './LabelledValue';

/** Returns what one of a line's quantity is: "case of 24", or the product's unit. */
export function describeLineUnit(
  {packName, unitCount, unit}: Pick<ProductSnapshot, 'packName' | 'unitCount' | 'unit'>,
  format: Formatter,
): string {
  return packName ? cartText.packOf(packName, format.formatQty(unitCount)) : unit;
}

/** Returns "2 × Olive oil", with the pack when there is one. */
export function describeLine(line: ProductSnapshot & {qty: number}, format: Formatter): string {
  return `${format.formatQty(line.qty)} × ${line.name}${line.packName ? `, ${describeLineUnit(line, format)}` : ''}`;
}

/** Returns the rows under a receipt's lines, on screen and on paper. */
export function listReceiptTotals(invoice: SalesDoc, format: Formatter): LabelledValue[] {
  const {change} = settleTenders(invoice.total, invoice.tenders);
  const taxRows = summarizeTax(invoice.lines).filter(({taxRateBp}) => taxRateBp > 0);
  return [
    {label: common.subtotal, value: format.formatMoney(invoice.subtotal)},
    ...taxRows.map(({taxRateBp, tax}) => ({
      label: receipt.taxAtRate(format.formatPercent(taxRateBp)),
      value: format.formatMoney(tax),
    })),
    {label: common.total, value: format.formatMoney(invoice.total), isEmphasized: true},
    ...invoice.tenders.map(({method, amount}) => ({
      label: paymentMethodNames[method],
      value: format.formatMoney(amount),
    })),
    ...(change > 0 ? [{label: receipt.changeLabel, value: format.formatMoney(change)}] : []),
  ];
}
