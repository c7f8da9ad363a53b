import {buildLoadedCart, checkActive, type CartPayload, type LoadedCart, type RecordKey} from '@cratewell/domain';

import {requireUnusedId} from '../../runner/guards';
import type {OperationContext} from '../../runner/OperationContext';
import {loadLineProducts} from '../inventory/removedPacks';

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
  context.enforceRules(checkActive([unit.require('warehouses', warehouseId), ...productsById.values()]));
  const origin = {...time, clientOpId: request.clientOpId, createdBy: member.userId};
  return buildLoadedCart(payload, {customer, productsById}, origin);
}
