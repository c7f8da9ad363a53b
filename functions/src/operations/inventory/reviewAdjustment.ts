import {
  checkActive,
  QUERIES,
  RefusalError,
  requireTrackedProduct,
  type AdjustmentStatus,
  type StockAdjustment,
} from '@cratewell/domain';

import {loadStock} from '../../posting/stockLevels';
import {runBusinessTransaction} from '../../runner/businessTransaction';
import {requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {OperationContext} from '../../runner/OperationContext';
import type {UnitOfWork} from '../../runner/UnitOfWork';
import {applyAdjustment, checkAdjustmentStock} from './adjustments';
import {applyCountPart} from './applyCountPart';

/** Returns the records that are reviewed together. `id` is an operation's id or a `countId`. */
async function findParts(unit: UnitOfWork, id: string): Promise<StockAdjustment[]> {
  const adjustment = await unit.find('stockAdjustments', id);
  if (adjustment?.countId === null) {
    return [adjustment];
  }
  return unit.query(QUERIES.stockAdjustmentsByTime({where: {countId: adjustment?.countId ?? id}}));
}

function recordDecision({unit, member}: OperationContext, id: string, status: AdjustmentStatus): void {
  unit.edit('stockAdjustments', id, {status, reviewedBy: member.userId, reviewedAt: unit.now});
}

async function applySinglePart(context: OperationContext, adjustment: StockAdjustment): Promise<void> {
  const {unit} = context;
  const {line} = adjustment;
  if (!line) {
    await applyCountPart(context, adjustment);
    return;
  }
  await loadStock(unit, [line.productId]);
  requireTrackedProduct(unit.require('products', line.productId), 'id');
  if (!adjustment.offline) {
    context.enforceRules(checkAdjustmentStock(unit, adjustment, line));
  }
  await applyAdjustment(context, adjustment, line);
}

async function reviewSinglePart(context: OperationContext, part: StockAdjustment, approved: boolean): Promise<void> {
  requireStatus(part, ['pending']);
  recordDecision(context, part.id, approved ? 'applied' : 'rejected');
  if (approved) {
    await applySinglePart(context, part);
  }
}

/** Decides every pending part. Repeating a decision is accepted, which resumes an interrupted approval. */
function reviewParts(context: OperationContext, parts: readonly StockAdjustment[], approved: boolean): void {
  const pendingParts = parts.filter(part => part.status === 'pending');
  if (pendingParts.length === 0 && parts.every(part => (part.status === 'rejected') === approved)) {
    throw new RefusalError('invalidStatus', `No part is pending, and approved ${approved} contradicts the decision.`);
  }
  for (const {id} of pendingParts) {
    recordDecision(context, id, approved ? 'applying' : 'rejected');
  }
}

export const reviewAdjustment: OperationHandler<'reviewAdjustment'> = {
  async run(context, {id, approved}) {
    const {unit} = context;
    const parts = await findParts(unit, id);
    const [firstPart] = parts;
    if (!firstPart) {
      throw new RefusalError('notFound', `No adjustment or count has id ${id}.`, {recordId: id});
    }
    if (approved) {
      context.enforceRules(checkActive([await unit.get('warehouses', firstPart.warehouseId)]));
    }
    if (parts.length === 1) {
      await reviewSinglePart(context, firstPart, approved);
    } else {
      reviewParts(context, parts, approved);
    }
    return {id};
  },

  // A large count exceeds the size limit of one transaction, and would block sales while it ran.
  async runAfterCommit(caller, request, id) {
    const parts = await runBusinessTransaction(caller, [], unit => findParts(unit, id));
    for (const {id: partId} of parts.filter(part => part.status === 'applying')) {
      await runBusinessTransaction(caller, [{collection: 'stockAdjustments', id: partId}], async (unit, member) => {
        const part = unit.require('stockAdjustments', partId);
        if (part.status === 'applying') {
          // Movement ids derive from `clientOpId`, so each part needs its own.
          const clientOpId = `${request.clientOpId}_${partId}`;
          await applyCountPart(new OperationContext(unit, member, {...request, clientOpId}), part);
          unit.edit('stockAdjustments', partId, {status: 'applied'});
        }
      });
    }
  },
};
