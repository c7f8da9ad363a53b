import type {Product} from '../inventory/records';
import type {Payload} from '../operations';
import type {PostingTime, RecordFields} from '../records';
import type {Customer, SalesDoc} from '../sales/records';
import {buildSalesDocFields, buildSalesLines} from '../sales/salesDocs';

/** What the payloads of a sale, a held sale and a sales order have in common. */
export type CartPayload = Pick<Payload<'holdSale'>, 'id' | 'warehouseId' | 'lines' | 'customerId'>;

interface CartRecords {
  customer: Customer | null;
  productsById: Map<string, Product>;
}

export interface LoadedCart extends CartRecords {
  /** The cart as a new held sale. */
  fields: RecordFields<SalesDoc>;
}

/** The server passes its stored records, and the device its cached ones. */
export function buildLoadedCart(
  {id, warehouseId, lines}: CartPayload,
  {customer, productsById}: CartRecords,
  origin: PostingTime & Pick<SalesDoc, 'clientOpId' | 'createdBy'>,
): LoadedCart {
  const fields = buildSalesDocFields({
    ...origin,
    id,
    kind: 'heldSale',
    status: 'held',
    warehouseId,
    customer,
    lines: buildSalesLines(lines, productsById),
  });
  return {fields, customer, productsById};
}
