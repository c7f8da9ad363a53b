export const QTY_DECIMALS = 3;
const QTY_SCALE = 10 ** QTY_DECIMALS;

/** Removes binary floating-point error from a sum or an integer multiple of quantities. */
export function roundQty(qty: number): number {
  // Adding zero turns -0 into 0.
  return Math.round(qty * QTY_SCALE) / QTY_SCALE + 0;
}

export function sumQty(quantities: readonly number[]): number {
  return quantities.reduce((total, qty) => roundQty(total + qty), 0);
}

/** Converts a line quantity, which counts packs of `unitCount`, to the product's unit. */
export function toUnits(line: {qty: number; unitCount: number}): number {
  return roundQty(line.qty * line.unitCount);
}

export function sumUnitsByProduct(
  lines: readonly {productId: string; qty: number; unitCount: number}[],
): Map<string, number> {
  const unitsByProductId = new Map<string, number>();
  for (const line of lines) {
    unitsByProductId.set(line.productId, roundQty((unitsByProductId.get(line.productId) ?? 0) + toUnits(line)));
  }
  return unitsByProductId;
}
