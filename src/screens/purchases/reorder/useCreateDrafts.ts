import {MAX_DOCUMENT_LINES} from '@cratewell/domain';
import {chunk} from 'es-toolkit';
import {useState} from 'react';

import {reordering} from '../../../constants/strings/purchasing';
import {useAction, type Action} from '../../../hooks/useAction';
import {useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {createId} from '../../../sync/createId';
import type {ReorderGroup} from './reorderGroups';

/** Saves a draft for each group that has a supplier, and passes their ids to `onCreated`. */
export function useCreateDrafts(
  warehouseId: string,
  onCreated: (orderIds: string[], groups: readonly ReorderGroup[]) => Promise<void>,
): Action<[readonly ReorderGroup[]]> {
  const submitOperation = useSubmitOperation();
  // A retry after a failure repeats each draft's ids, so the server saves it once.
  const [idsByDraft] = useState(() => new Map<string, {id: string; clientOpId: string}>());
  return useAction(reordering.createAction, async (groups: readonly ReorderGroup[]) => {
    const drafts = groups.flatMap(({supplierId, orderedLines}) => {
      const lines = orderedLines.map(({productId, packId, qtyOrdered, unitCost}) => ({
        productId,
        packId,
        qtyOrdered,
        unitCost: unitCost ?? 0,
      }));
      return supplierId ? chunk(lines, MAX_DOCUMENT_LINES).map(part => ({supplierId, warehouseId, lines: part})) : [];
    });
    const orderIds: string[] = [];
    for (const draft of drafts) {
      const draftKey = JSON.stringify(draft);
      const {id, clientOpId} = idsByDraft.get(draftKey) ?? {id: createId(), clientOpId: createId()};
      idsByDraft.set(draftKey, {id, clientOpId});
      await submitOperation('savePurchaseOrder', {...draft, id, version: 0}, {clientOpId});
      orderIds.push(id);
    }
    idsByDraft.clear();
    await onCreated(orderIds, groups);
  });
}
