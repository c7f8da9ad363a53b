import {buildOpenShift, checkActive, QUERIES, RefusalError} from '@cratewell/domain';

import {requireUnusedId} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {UnitOfWork} from '../../runner/UnitOfWork';

async function requireNoOpenShift(unit: UnitOfWork, userId: string, warehouseId: string): Promise<void> {
  const [shift] = await unit.query(QUERIES.shifts({where: {userId, warehouseId, status: 'open'}}), 1);
  if (shift) {
    const message = `User ${userId} already has open shift ${shift.id} in warehouse ${warehouseId}.`;
    throw new RefusalError('invalidStatus', message, {recordId: shift.id});
  }
}

export const openShift: OperationHandler<'openShift'> = {
  listReads: ({id, warehouseId}) => [
    {collection: 'shifts', id},
    {collection: 'warehouses', id: warehouseId},
  ],

  async run(context, payload) {
    const {unit, member, request, time} = context;
    const {id, warehouseId} = payload;
    await requireUnusedId(unit, 'shifts', id);
    context.enforceRules(checkActive([await unit.get('warehouses', warehouseId)]));
    // Refusing a shift that was opened offline would also refuse every sale made in it.
    if (!request.offline) {
      await requireNoOpenShift(unit, member.userId, warehouseId);
    }
    unit.create('shifts', id, buildOpenShift(payload, member.userId, time));
    return {id, amount: payload.openingFloat};
  },
};
