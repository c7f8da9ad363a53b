import {parseQty, type DecimalSeparator} from '../decimalInput';
import {MAX_QTY} from '../limits';

export interface ScanCommand {
  /** Null when the text before `*` is not a valid quantity. */
  qty: number | null;
  code: string;
}

/** Splits scan-field text such as `12*code`. Without a numeric prefix the whole text is the code, and the quantity is 1. */
export function parseScanCommand(text: string, separator: DecimalSeparator): ScanCommand {
  const match = /^\s*([\d.,]+)\s*\*(.*)$/s.exec(text);
  if (!match) {
    return {qty: 1, code: text.trim()};
  }
  const qty = parseQty(match[1] ?? '', separator);
  return {qty: qty && qty <= MAX_QTY ? qty : null, code: (match[2] ?? '').trim()};
}
