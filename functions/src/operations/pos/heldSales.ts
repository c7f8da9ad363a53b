import {checkHeldSale, RefusalError} from '@cratewell/domain';

import {requireWarehouseAccess} from '../../runner/authorization';
import type {OperationContext} from '../../runner/OperationContext';

/** Cancels a held sale that is being sold, held again or discarded. Offline, a second use is flagged. */
export async function cancelHeldSale(context: OperationContext, heldSaleId: string): Promise<void> {
  const heldSale = await context.unit.get('salesDocs', heldSaleId);
  if (heldSale.kind !== 'heldSale') {
    const message = `salesDocs/${heldSaleId} has kind ${heldSale.kind}, expected heldSale.`;
    throw new RefusalError('invalidStatus', message, {recordId: heldSaleId});
  }
  requireWarehouseAccess(context.member, heldSale.warehouseId);
  context.enforceRules(checkHeldSale(heldSale));
  if (heldSale.status === 'held') {
    context.unit.edit('salesDocs', heldSaleId, {status: 'cancelled'});
  }
}
