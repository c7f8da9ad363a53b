import {mergeFields, SUPPLIER_DEFAULTS} from '@cratewell/domain';

import {loadForSave} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

export const saveSupplier: OperationHandler<'saveSupplier'> = {
  listReads: ({id}) => [{collection: 'suppliers', id}],

  async run({unit}, payload) {
    const current = await loadForSave(unit, 'suppliers', payload);
    unit.save('suppliers', payload.id, mergeFields(SUPPLIER_DEFAULTS, current, payload));
    return {id: payload.id};
  },
};
