import {RefusalError} from '@cratewell/domain';

import {requireWarehouseAccess} from '../../runner/authorization';
import type {OperationContext} from '../../runner/OperationContext';

/** Cancels a held sale that is being sold, held again or discarded. Offline, a second use is flagged. */
export async function cancelHeldSale(context: OperationContext, heldSaleId: string): Promise<void> {
  const heldSale = await context.unit.get('salesDocs', heldSaleId);
  const createStatusError = (): RefusalError =>
    new RefusalError('invalidStatus', `salesDocs/${heldSaleId} has status ${heldSale.status}, expected held.`, {
      recordId: heldSaleId,
    });
  if (heldSale.kind !== 'heldSale') {
    throw createStatusError();
  }
  requireWarehouseAccess(context.member, heldSale.warehouseId);
  if (heldSale.status === 'held') {
    context.unit.edit('salesDocs', heldSaleId, {status: 'cancelled'});
  } else {
    context.enforceRules([{flag: 'duplicateHeldSale', error: createStatusError()}]);
  }
}
