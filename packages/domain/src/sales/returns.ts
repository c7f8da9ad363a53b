import {clamp} from 'es-toolkit';

import {RefusalError} from '../errors';
import {multiplyAndRound} from '../money';
import {roundQty, sumQty} from '../quantity';
import type {CreditNoteLine, SalesLine} from './records';
import {getOutstandingAmount, getSelectedLine, type InvoiceAmounts, type LineSelection} from './salesDocs';
import {calculateGrossAmount} from './totals';

export interface ReturnSelection extends LineSelection {
  restock: boolean;
}

/** Returns the quantity of the invoice line at `lineIndex` that `returnedLines` took back. */
export function sumReturnedQty(returnedLines: readonly LineSelection[], lineIndex: number): number {
  return sumQty(returnedLines.filter(line => line.lineIndex === lineIndex).map(line => line.qty));
}

/** Returns the share of `amount` for `qty` more units. Rounding the running total makes the shares add up to `amount`. */
export function calculateReturnShare(
  amount: number,
  {soldQty, earlierQty, qty}: {soldQty: number; earlierQty: number; qty: number},
): number {
  return multiplyAndRound(amount, roundQty(earlierQty + qty), soldQty) - multiplyAndRound(amount, earlierQty, soldQty);
}

/** Prices a return. `earlierLines` are the lines of the invoice's earlier credit notes. */
export function buildCreditNoteLines(
  invoiceLines: readonly SalesLine[],
  earlierLines: readonly LineSelection[],
  selections: readonly ReturnSelection[],
): CreditNoteLine[] {
  return selections.map((selection, selectionIndex) => {
    const {lineIndex, qty, restock} = selection;
    const line = getSelectedLine(invoiceLines, selection, selectionIndex);
    const earlierQty = sumReturnedQty([...earlierLines, ...selections.slice(0, selectionIndex)], lineIndex);
    const availableQty = roundQty(line.qty - earlierQty);
    if (qty > availableQty) {
      const message = `lines.${selectionIndex}: qty ${qty} exceeds the returnable quantity ${availableQty}.`;
      throw new RefusalError('overReturn', message, {lineIndex, name: line.name, requestedQty: qty, availableQty});
    }
    const quantities = {soldQty: line.qty, earlierQty, qty};
    const lineTotal = calculateReturnShare(line.lineTotal, quantities);
    const discount = Math.max(calculateGrossAmount({qty, unitPrice: line.unitPrice}) - lineTotal, 0);
    return {...line, lineIndex, restock, qty, discount, lineTotal, tax: calculateReturnShare(line.tax, quantities)};
  });
}

/** A credit note first reduces what is outstanding on its invoice; the rest goes back to the customer. */
export function splitReturnCredit(
  invoice: InvoiceAmounts,
  creditTotal: number,
): {appliedAmount: number; refundAmount: number} {
  const appliedAmount = clamp(getOutstandingAmount(invoice), 0, creditTotal);
  return {appliedAmount, refundAmount: creditTotal - appliedAmount};
}
