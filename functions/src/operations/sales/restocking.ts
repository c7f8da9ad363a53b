import {
  calculateReturnShare,
  getDocumentCostId,
  getSelectedLine,
  sumReturnedQty,
  toUnits,
  type CreditNote,
  type CreditNoteLine,
  type SalesDoc,
} from '@cratewell/domain';

import {addToAverageCost, recordDocumentCost} from '../../posting/costs';
import {moveStock} from '../../posting/movements';
import {recordRevenue} from '../../posting/revenue';
import {loadStock} from '../../posting/stockLevels';
import type {OperationContext} from '../../runner/OperationContext';

/** Restocks a credit note's goods at their original cost, and takes its revenue and that cost out of the day's totals. */
export async function postReturnedGoods(
  context: OperationContext,
  creditNote: CreditNote,
  invoice: SalesDoc,
  earlierLines: readonly CreditNoteLine[],
): Promise<void> {
  const {unit} = context;
  const {id, number, date, customerId, warehouseId, lines} = creditNote;
  const reference = {collection: 'creditNotes', id, number} as const;
  const invoiceCost = await unit.get('documentCosts', getDocumentCostId('salesDocs', invoice.id));
  const costedLines = lines.map((line, index) => {
    const originalCost = getSelectedLine(invoiceCost.lines, line, index);
    const restockedLines = [...earlierLines, ...lines.slice(0, index)].filter(({restock}) => restock);
    const qty = line.restock ? line.qty : 0;
    const cost = calculateReturnShare(originalCost.cost, {
      soldQty: getSelectedLine(invoice.lines, line, index).qty,
      earlierQty: sumReturnedQty(restockedLines, line.lineIndex),
      qty,
    });
    return {line, lineCost: {...originalCost, units: toUnits({qty, unitCount: line.unitCount}), cost}};
  });

  const productsById = await loadStock(
    unit,
    lines.map(line => line.productId),
  );
  for (const {line, lineCost} of costedLines) {
    const {productId, units, avgCostScaled} = lineCost;
    if (line.restock && line.tracksStock && productsById.get(productId)?.tracksStock) {
      await moveStock(context, {productId, warehouseId, qty: units, type: 'return', reference});
      addToAverageCost(unit, productId, {units, unitCostScaled: avgCostScaled});
    }
  }

  recordDocumentCost(unit, reference, {date, lines: costedLines.map(({lineCost}) => lineCost)});
  await recordRevenue(unit, {
    date,
    customerId,
    invoiceCount: 0,
    lines: costedLines.map(({line, lineCost}) => ({
      productId: line.productId,
      taxRateBp: line.taxRateBp,
      units: -toUnits(line),
      lineTotal: -line.lineTotal,
      tax: -line.tax,
      cost: -lineCost.cost,
    })),
  });
}
