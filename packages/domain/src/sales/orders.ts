import {clamp} from 'es-toolkit';

import {createValidationError} from '../errors';
import {applyRateBp, multiplyAndRound} from '../money';
import {roundQty, toUnits} from '../quantity';
import type {SalesLine} from './records';
import {getSelectedLine, type LineSelection} from './salesDocs';
import {calculateGrossAmount} from './totals';

export interface OrderSplit {
  invoicedLines: SalesLine[];
  backorderLines: SalesLine[];
}

/** Prices `qty` of `line` with its share of the discount, and never above the whole line. */
function buildLinePart(line: SalesLine, qty: number): SalesLine {
  const discount = multiplyAndRound(line.discount, qty, line.qty);
  const lineTotal = clamp(calculateGrossAmount({qty, unitPrice: line.unitPrice}) - discount, 0, line.lineTotal);
  return {...line, qty, discount, lineTotal, tax: Math.min(applyRateBp(lineTotal, line.taxRateBp), line.tax)};
}

function subtractLinePart(line: SalesLine, part: SalesLine): SalesLine {
  return {
    ...line,
    qty: roundQty(line.qty - part.qty),
    discount: line.discount - part.discount,
    lineTotal: line.lineTotal - part.lineTotal,
    tax: line.tax - part.tax,
  };
}

/**
 * Splits an order into the selected quantities, which name each line at most once, and the rest.
 * The rest takes the rounding difference, so the parts always add up to the order.
 */
export function splitOrderLines(lines: readonly SalesLine[], selections: readonly LineSelection[]): OrderSplit {
  selections.forEach((selection, selectionIndex) => {
    const orderedQty = getSelectedLine(lines, selection, selectionIndex).qty;
    if (selection.qty > orderedQty) {
      throw createValidationError(`lines.${selectionIndex}.qty`, `${selection.qty} exceeds the ordered ${orderedQty}`);
    }
  });
  const qtyByLineIndex = new Map(selections.map(({lineIndex, qty}) => [lineIndex, qty]));
  const split: OrderSplit = {invoicedLines: [], backorderLines: []};
  lines.forEach((line, lineIndex) => {
    const qty = qtyByLineIndex.get(lineIndex) ?? 0;
    if (qty === 0) {
      split.backorderLines.push(line);
    } else if (qty === line.qty) {
      split.invoicedLines.push(line);
    } else {
      const part = buildLinePart(line, qty);
      split.invoicedLines.push(part);
      split.backorderLines.push(subtractLinePart(line, part));
    }
  });
  return split;
}

/** Returns how much of each line the stock covers, earlier lines first. A pack is not split. */
export function listShippableQuantities(
  lines: readonly Pick<SalesLine, 'productId' | 'qty' | 'unitCount' | 'tracksStock'>[],
  getOnHand: (productId: string) => number,
): number[] {
  const remainingUnitsByProductId = new Map<string, number>();
  return lines.map(({productId, qty, unitCount, tracksStock}) => {
    const remainingUnits = remainingUnitsByProductId.get(productId) ?? Math.max(getOnHand(productId), 0);
    if (!tracksStock) {
      return qty;
    }
    const coveredQty = unitCount === 1 ? remainingUnits : Math.floor(remainingUnits / unitCount);
    const shippableQty = toUnits({qty, unitCount}) <= remainingUnits ? qty : coveredQty;
    remainingUnitsByProductId.set(productId, roundQty(remainingUnits - toUnits({qty: shippableQty, unitCount})));
    return shippableQty;
  });
}
