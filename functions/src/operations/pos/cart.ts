import {
  buildSalesDocFields,
  buildSalesLines,
  checkActive,
  type Customer,
  type Payload,
  type Product,
  type RecordFields,
  type RecordKey,
  type SalesDoc,
} from '@cratewell/domain';

import {requireUnusedId} from '../../runner/guards';
import type {OperationContext} from '../../runner/OperationContext';
import {loadLineProducts} from '../inventory/removedPacks';

type CartPayload = Pick<Payload<'holdSale'>, 'id' | 'warehouseId' | 'lines' | 'customerId'>;

interface LoadedCart {
  fields: RecordFields<SalesDoc>;
  customer: Customer | null;
  productsById: Map<string, Product>;
}

export function listCartReads({id, warehouseId, customerId, lines}: CartPayload): RecordKey[] {
  return [
    {collection: 'salesDocs', id},
    {collection: 'warehouses', id: warehouseId},
    ...(customerId ? [{collection: 'customers', id: customerId} as const] : []),
    ...lines.map((line): RecordKey => ({collection: 'products', id: line.productId})),
  ];
}

/** Resolves a cart's references, and builds it as a new held sale. */
export async function loadCart(context: OperationContext, payload: CartPayload): Promise<LoadedCart> {
  const {unit, member, request, time} = context;
  const {id, warehouseId, customerId} = payload;
  await unit.load(listCartReads(payload));
  await requireUnusedId(unit, 'salesDocs', id);
  const productsById = await loadLineProducts(context, payload.lines);
  const customer = customerId ? unit.require('customers', customerId) : null;
  const lines = buildSalesLines(payload.lines, productsById);
  context.enforce(checkActive([unit.require('warehouses', warehouseId), ...productsById.values()]));
  const fields = buildSalesDocFields({
    id,
    kind: 'heldSale',
    status: 'held',
    warehouseId,
    customer,
    lines,
    clientOpId: request.clientOpId,
    createdBy: member.userId,
    ...time,
  });
  return {fields, customer, productsById};
}
