import {buildCustomerFields, CUSTOMER_DEFAULTS, CUSTOMER_TERM_FIELDS} from '@cratewell/domain';

import {requirePermission} from '../../runner/authorization';
import {loadForSave} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

export const saveCustomer: OperationHandler<'saveCustomer'> = {
  listReads: ({id}) => [{collection: 'customers', id}],

  async run(context, payload) {
    const {unit} = context;
    const {id} = payload;
    const current = await loadForSave(unit, 'customers', payload);
    const previous = current ?? CUSTOMER_DEFAULTS;
    const fields = buildCustomerFields(payload, current);
    const changes = CUSTOMER_TERM_FIELDS.map(field => ({field, before: previous[field], after: fields[field]}));
    if (changes.some(({before, after}) => before !== after)) {
      requirePermission(context.member, 'editCustomerTerms');
    }
    if (fields.priceListId) {
      await unit.get('priceLists', fields.priceListId);
    }
    unit.save('customers', id, fields);
    context.addAuditEvent({type: 'creditLimit', subjectId: id, subjectName: fields.name, changes});
    return {id};
  },
};
