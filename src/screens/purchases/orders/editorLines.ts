import {
  createProductSnapshot,
  findLastCost,
  multiplyAndRound,
  priceSchema,
  resolveSavedPack,
  roundQty,
  type Pack,
  type Product,
  type ProductSnapshot,
  type SupplierCost,
} from '@cratewell/domain';

import type {SqlReader} from '../../../database/Database';
import {getRecords} from '../../../database/records';
import {createId} from '../../../sync/createId';

/** Without `unitCost`, the supplier's last cost applies. */
export interface LineInput {
  productId: string;
  packId: string | null;
  /** The size of the pack when the line was saved. */
  unitCount?: number;
  qtyOrdered: number;
  unitCost?: number | null;
}

export interface EditorLine extends ProductSnapshot {
  key: string;
  qtyOrdered: number;
  /** Null while the field is empty, and NaN while its text is not a number. */
  unitCost: number | null;
  packs: Pack[];
  supplierCosts: SupplierCost[];
}

export function getLastCost(line: EditorLine, supplierId: string | null): number | null {
  const pack = line.packId === null ? null : {id: line.packId, unitCount: line.unitCount};
  return supplierId === null ? null : findLastCost(line.supplierCosts, supplierId, pack);
}

export function getLineTotal({qtyOrdered, unitCost}: EditorLine): number {
  const {data: validCost = 0} = priceSchema.safeParse(unitCost);
  // Exact arithmetic throws beyond the safe range, which the server refuses when the order is saved.
  return qtyOrdered * validCost < Number.MAX_SAFE_INTEGER ? multiplyAndRound(qtyOrdered, validCost) : 0;
}

function createLine(product: Product, supplierCosts: SupplierCost[], input: LineInput): EditorLine {
  const {packId, qty} = resolveSavedPack(product, {...input, qty: input.qtyOrdered});
  return {
    ...createProductSnapshot(product, packId),
    key: createId(),
    qtyOrdered: qty,
    // The cost of a pack does not apply to the single units that replace it.
    unitCost: packId === input.packId ? (input.unitCost ?? null) : null,
    packs: product.packs,
    supplierCosts,
  };
}

/** Resolves `inputs` in the cache, and prefills each missing cost. */
export async function loadEditorLines(
  sql: SqlReader,
  inputs: readonly LineInput[],
  supplierId: string | null,
): Promise<EditorLine[]> {
  const productIds = inputs.map(input => input.productId);
  const productsById = await getRecords(sql, 'products', productIds);
  const costsById = await getRecords(sql, 'purchaseCosts', productIds);
  return inputs.flatMap(input => {
    const product = productsById.get(input.productId);
    const line = product && createLine(product, costsById.get(product.id)?.supplierCosts ?? [], input);
    return line ? [{...line, unitCost: line.unitCost ?? getLastCost(line, supplierId)}] : [];
  });
}

/** Adds to the line of the same product and pack, if there is one. */
export function addLine(lines: readonly EditorLine[], newLine: EditorLine): EditorLine[] {
  const sameLine = lines.find(line => line.productId === newLine.productId && line.packId === newLine.packId);
  return sameLine
    ? lines.map(line =>
        line === sameLine ? {...line, qtyOrdered: roundQty(line.qtyOrdered + newLine.qtyOrdered)} : line,
      )
    : [...lines, newLine];
}

/** Prefills the new supplier's last costs. A cost that the user typed stays. */
export function changeSupplier(
  lines: readonly EditorLine[],
  previousSupplierId: string | null,
  supplierId: string,
): EditorLine[] {
  return lines.map(line =>
    line.unitCost === null || line.unitCost === getLastCost(line, previousSupplierId)
      ? {...line, unitCost: getLastCost(line, supplierId)}
      : line,
  );
}

/** Orders the line by another pack, or by single units with null. A typed cost is converted to the new size. */
export function changePack(line: EditorLine, pack: Pack | null, supplierId: string | null): EditorLine {
  const newLine = {...line, packId: pack?.id ?? null, packName: pack?.name ?? null, unitCount: pack?.unitCount ?? 1};
  const {data: cost} = priceSchema.safeParse(line.unitCost);
  const isTyped = cost !== undefined && cost !== getLastCost(line, supplierId);
  return {
    ...newLine,
    unitCost: isTyped ? multiplyAndRound(cost, newLine.unitCount, line.unitCount) : getLastCost(newLine, supplierId),
  };
}
