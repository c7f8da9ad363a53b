import {createProductSnapshot, roundQty, type StockLine} from '@cratewell/domain';

import type {ProductChoice} from '../../database/catalog';

export interface TransferLine extends ProductChoice {
  /** Counts packs when there is a `packId`. */
  qty: number;
}

export function getLineKey({product, packId}: ProductChoice): string {
  return `${product.id}/${packId ?? ''}`;
}

export function toStockLine({product, packId, qty}: TransferLine): StockLine {
  return {...createProductSnapshot(product, packId), qty};
}

/** Sets the quantity of `line`, in place. A quantity of 0 removes it. */
export function setLineQty(lines: readonly TransferLine[], line: ProductChoice, qty: number): TransferLine[] {
  return lines.flatMap(other => (getLineKey(other) === getLineKey(line) ? (qty > 0 ? {...other, qty} : []) : other));
}

/** Adds `line` at the top, merged with any line of the same product and pack. */
export function addLine(lines: readonly TransferLine[], line: TransferLine): TransferLine[] {
  const earlierQty = lines.find(other => getLineKey(other) === getLineKey(line))?.qty ?? 0;
  return [{...line, qty: roundQty(earlierQty + line.qty)}, ...setLineQty(lines, line, 0)];
}
