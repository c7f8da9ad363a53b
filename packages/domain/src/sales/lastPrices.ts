import type {SalesDoc} from './records';

export interface LastPaidPrice {
  unitPrice: number;
  date: string;
  invoiceId: string;
  invoiceNumber: string | null;
}

/**
 * Searches a customer's invoices, newest first. Reading their recent invoices once, when they are
 * chosen, avoids a write for each line of every sale.
 */
export function findLastPaidPrice(
  invoices: readonly Pick<SalesDoc, 'id' | 'number' | 'date' | 'lines'>[],
  productId: string,
  packId: string | null = null,
): LastPaidPrice | null {
  for (const {id, number, date, lines} of invoices) {
    const line = lines.find(candidate => candidate.productId === productId && candidate.packId === packId);
    if (line) {
      return {unitPrice: line.unitPrice, date, invoiceId: id, invoiceNumber: number};
    }
  }
  return null;
}
