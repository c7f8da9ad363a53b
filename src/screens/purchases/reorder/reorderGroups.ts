import {findLastCost, multiplyAndRound, type PurchaseOrder, type ReorderSuggestion} from '@cratewell/domain';
import {groupBy, sumBy} from 'es-toolkit';

import type {SqlReader} from '../../../database/Database';
import {getRecords} from '../../../database/records';

export interface ReorderLine extends ReorderSuggestion {
  supplierName: string | null;
  /** The supplier's last cost; null for a product that was never ordered. */
  unitCost: number | null;
  /** A draft that already holds the product. Drafts do not count as on order, so it is still suggested. */
  draft: Pick<PurchaseOrder, 'id' | 'number'> | null;
}

/** The quantities that the user changed, by product id. */
export type ReorderQtys = Readonly<Record<string, number>>;

export type ChosenLine = ReorderLine & {qtyOrdered: number};

export interface ReorderGroup {
  supplierId: string | null;
  supplierName: string | null;
  lines: ChosenLine[];
  /** The lines that go on a new order. */
  orderedLines: ChosenLine[];
  total: number;
}

/** Adds what the cache and the warehouse's `drafts` know to the server's suggestions. */
export async function loadReorderLines(
  sql: SqlReader,
  suggestions: readonly ReorderSuggestion[],
  drafts: readonly PurchaseOrder[],
): Promise<ReorderLine[]> {
  const suppliersById = await getRecords(
    sql,
    'suppliers',
    suggestions.flatMap(({supplierId}) => supplierId ?? []),
  );
  const costsById = await getRecords(
    sql,
    'purchaseCosts',
    suggestions.map(({productId}) => productId),
  );
  const draftsByProductId = new Map(
    drafts.flatMap(({id, number, lines}) => lines.map(line => [line.productId, {id, number}] as const)),
  );
  return suggestions.map(suggestion => {
    const {productId, supplierId, packId, unitCount} = suggestion;
    const supplierCosts = costsById.get(productId)?.supplierCosts ?? [];
    return {
      ...suggestion,
      supplierName: suppliersById.get(supplierId ?? '')?.name ?? null,
      unitCost: supplierId ? findLastCost(supplierCosts, supplierId, packId ? {id: packId, unitCount} : null) : null,
      draft: draftsByProductId.get(productId) ?? null,
    };
  });
}

/** Groups by supplier, in the order of each one's most urgent product. Products without a supplier come last. */
export function groupBySupplier(reorderLines: readonly ReorderLine[], qtyByProductId: ReorderQtys): ReorderGroup[] {
  const chosenLines = reorderLines.map(line => ({
    ...line,
    qtyOrdered: line.draft ? 0 : (qtyByProductId[line.productId] ?? line.suggestedQty),
  }));
  return Object.values(groupBy(chosenLines, line => `supplier:${line.supplierId}`))
    .map(lines => ({
      supplierId: lines[0]?.supplierId ?? null,
      supplierName: lines[0]?.supplierName ?? null,
      lines,
      orderedLines: lines.filter(line => line.qtyOrdered > 0),
      total: sumBy(lines, line => multiplyAndRound(line.qtyOrdered, line.unitCost ?? 0)),
    }))
    .sort((a, b) => Number(a.supplierId === null) - Number(b.supplierId === null));
}
