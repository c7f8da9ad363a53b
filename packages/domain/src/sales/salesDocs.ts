import {clamp} from 'es-toolkit';
import {z} from 'zod';

import {getShortReference} from '../codes';
import {addDaysToDate} from '../dates';
import {createValidationError, RefusalError} from '../errors';
import type {Product} from '../inventory/records';
import {createProductSnapshot} from '../inventory/stock';
import type {PostingTime, RecordFields} from '../records';
import {
  amountSchema,
  createLinesSchema,
  idSchema,
  priceSchema,
  qtySchema,
  rateBpSchema,
  unitCountSchema,
} from '../schemas';
import type {Customer, SalesDoc, SalesLine, SalesStatus} from './records';
import {calculateLineAmounts, calculateTotals} from './totals';

const salesLineSchema = z.strictObject({
  productId: idSchema,
  qty: qtySchema,
  unitPrice: priceSchema,
  discount: amountSchema,
  taxRateBp: rateBpSchema,
  packId: idSchema.nullish(),
  /** The pack's size as the user saw it. */
  unitCount: unitCountSchema.nullish(),
});
export const salesLinesSchema = createLinesSchema(salesLineSchema);
export type SalesLineInput = z.output<typeof salesLineSchema>;

export function getProduct(productsById: ReadonlyMap<string, Product>, productId: string): Product {
  const product = productsById.get(productId);
  if (!product) {
    throw new RefusalError('notFound', `products/${productId} does not exist.`, {recordId: productId});
  }
  return product;
}

/** Snapshots each line's product and computes its amounts. */
export function buildSalesLines(
  inputs: readonly SalesLineInput[],
  productsById: ReadonlyMap<string, Product>,
): SalesLine[] {
  return inputs.map((input, lineIndex) => ({
    ...createProductSnapshot(getProduct(productsById, input.productId), input.packId),
    qty: input.qty,
    unitPrice: input.unitPrice,
    discount: input.discount,
    taxRateBp: input.taxRateBp,
    ...calculateLineAmounts(input, lineIndex),
  }));
}

export function toSalesLineInput(line: SalesLine): SalesLineInput {
  const {productId, qty, unitPrice, discount, taxRateBp, packId, unitCount} = line;
  return {productId, qty, unitPrice, discount, taxRateBp, ...(packId && {packId, unitCount})};
}

/** A quantity of the document line at `lineIndex`. */
export interface LineSelection {
  lineIndex: number;
  qty: number;
}

/** `selectionIndex` is the selection's position in the payload, for the error path. */
export function getSelectedLine<Line>(
  lines: readonly Line[],
  {lineIndex}: LineSelection,
  selectionIndex: number,
): Line {
  const line = lines[lineIndex];
  if (!line) {
    throw createValidationError(`lines.${selectionIndex}.lineIndex`, `${lineIndex} must be below ${lines.length}`);
  }
  return line;
}

interface NewSalesDoc
  extends PostingTime, Pick<SalesDoc, 'id' | 'kind' | 'status' | 'warehouseId' | 'lines' | 'clientOpId' | 'createdBy'> {
  customer: Customer | null;
}

/** Returns the fields of an unnumbered, unpaid document. */
export function buildSalesDocFields({id, customer, ...fields}: NewSalesDoc): RecordFields<SalesDoc> {
  return {
    ...fields,
    ...calculateTotals(fields.lines),
    number: null,
    orderNumber: null,
    shortReference: getShortReference(id),
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    customerAddress: customer?.address ?? null,
    customerTaxId: customer?.taxId ?? null,
    customerReference: null,
    backorderId: null,
    parentOrderId: null,
    paid: 0,
    credited: 0,
    tenders: [],
    dueDate: null,
    note: null,
    flags: [],
  };
}

export const OPEN_INVOICE_STATUSES = ['invoiced', 'partPaid'] as const;
export const INVOICE_STATUSES = [...OPEN_INVOICE_STATUSES, 'paid'] as const;

export type InvoiceAmounts = Pick<SalesDoc, 'total' | 'paid' | 'credited'>;

export function getOutstandingAmount(invoice: InvoiceAmounts): number {
  return invoice.total - invoice.paid - invoice.credited;
}

export function getInvoiceStatus(invoice: InvoiceAmounts): SalesStatus {
  if (getOutstandingAmount(invoice) <= 0) {
    return 'paid';
  }
  return invoice.paid > 0 ? 'partPaid' : 'invoiced';
}

export function isOverdue({status, dueDate}: Pick<SalesDoc, 'status' | 'dueDate'>, today: string): boolean {
  return OPEN_INVOICE_STATUSES.some(openStatus => openStatus === status) && dueDate !== null && dueDate < today;
}

/**
 * Returns how a new invoice stands when `accountAmount` of its total goes on the account of
 * `customer`. Their credit settles that part first, and a null `dueDate` follows their terms.
 */
export function settleNewInvoice(
  {total, date, dueDate}: Pick<SalesDoc, 'total' | 'date' | 'dueDate'>,
  customer: Customer | null,
  accountAmount: number,
): Pick<SalesDoc, 'status' | 'paid' | 'dueDate'> & {appliedCredit: number} {
  const appliedCredit = clamp(-(customer?.balance ?? 0), 0, accountAmount);
  const paid = total - accountAmount + appliedCredit;
  return {
    status: getInvoiceStatus({total, paid, credited: 0}),
    paid,
    dueDate: customer && accountAmount > 0 ? (dueDate ?? addDaysToDate(date, customer.paymentTermsDays)) : null,
    appliedCredit,
  };
}
