import type {BreakdownEntry, CreditNote, DailyBreakdown, SalesDoc} from '@cratewell/domain';

import type {Check, Comparison, FigureKey} from './Comparison';

const ENTRY_FIELDS = ['count', 'revenue', 'cost'] as const;

function getBreakdownKey(
  date: string,
  dimension: DailyBreakdown['dimension'],
  id: string,
  field: (typeof ENTRY_FIELDS)[number],
): FigureKey {
  return ['dailyBreakdowns', `${date}_${dimension}`, `${id}.${field}`];
}

/** Each day's totals and breakdowns from invoices, credit notes, their costs, payments, expenses and write-offs. */
export function createDailyTotalsCheck(comparison: Comparison): Check {
  /** By `documentCosts` id. `documentCosts` is read after the documents. */
  const customerIds = new Map<string, string>();
  const addTotal = (date: string, field: string, amount: number): void =>
    comparison.addExpected(['dailyTotals', date, field], amount);

  function addRevenue(collection: 'salesDocs' | 'creditNotes', document: SalesDoc | CreditNote): void {
    const {id, date, customerId, lines} = document;
    const sign = collection === 'salesDocs' ? 1 : -1;
    for (const {productId, qty, unitCount, taxRateBp, lineTotal, tax} of lines) {
      addTotal(date, 'revenue', sign * lineTotal);
      addTotal(date, `netByTaxRateBp.${taxRateBp}`, sign * lineTotal);
      addTotal(date, `taxByTaxRateBp.${taxRateBp}`, sign * tax);
      comparison.addExpected(getBreakdownKey(date, 'product', productId, 'count'), sign * qty * unitCount);
      comparison.addExpected(getBreakdownKey(date, 'product', productId, 'revenue'), sign * lineTotal);
      if (customerId) {
        comparison.addExpected(getBreakdownKey(date, 'customer', customerId, 'revenue'), sign * lineTotal);
        customerIds.set(`${collection}_${id}`, customerId);
      }
    }
  }

  return {
    salesDocs(document) {
      const {kind, date, customerId} = document;
      if (kind === 'invoice') {
        addRevenue('salesDocs', document);
        addTotal(date, 'invoiceCount', 1);
        if (customerId) {
          comparison.addExpected(getBreakdownKey(date, 'customer', customerId, 'count'), 1);
        }
      }
    },
    creditNotes: creditNote => addRevenue('creditNotes', creditNote),
    documentCosts({id, refCollection, isWriteOff, date, lines}) {
      const customerId = customerIds.get(id);
      for (const {productId, cost} of lines) {
        if (isWriteOff) {
          addTotal(date, 'stockWrittenOff', cost);
        } else if (refCollection === 'salesDocs' || refCollection === 'creditNotes') {
          const signedCost = refCollection === 'salesDocs' ? cost : -cost;
          addTotal(date, 'costOfGoods', signedCost);
          comparison.addExpected(getBreakdownKey(date, 'product', productId, 'cost'), signedCost);
          if (customerId) {
            comparison.addExpected(getBreakdownKey(date, 'customer', customerId, 'cost'), signedCost);
          }
        }
      }
    },
    payments: ({date, method, amount}) =>
      addTotal(date, `paymentsByMethod.${method}`, method === 'account' ? 0 : amount),
    expenses: ({date, status, amount}) => addTotal(date, 'expenses', status === 'voided' ? 0 : amount),
    dailyTotals(totals) {
      for (const field of ['revenue', 'costOfGoods', 'invoiceCount', 'expenses', 'stockWrittenOff'] as const) {
        comparison.addActual(['dailyTotals', totals.id, field], totals[field]);
      }
      for (const field of ['netByTaxRateBp', 'taxByTaxRateBp', 'paymentsByMethod'] as const) {
        comparison.addActualEntries(['dailyTotals', totals.id, field], totals[field]);
      }
    },
    dailyBreakdowns({date, dimension, entriesJson}) {
      for (const [id, entry] of JSON.parse(entriesJson) as [string, BreakdownEntry][]) {
        ENTRY_FIELDS.forEach((field, index) =>
          comparison.addActual(getBreakdownKey(date, dimension, id, field), entry[index] ?? 0),
        );
      }
    },
  };
}
