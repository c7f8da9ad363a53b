import {buildSalesDocFields, buildSalesLines, checkActive, mergeFields, type SalesDoc} from '@cratewell/domain';

import {issueNumber} from '../../posting/numbers';
import {loadForSave, requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {loadLineProducts} from '../inventory/removedPacks';
import {listCartReads} from '../pos/cart';

const OPTIONAL_FIELD_DEFAULTS: Pick<SalesDoc, 'dueDate' | 'customerReference' | 'note'> = {
  dueDate: null,
  customerReference: null,
  note: null,
};

export const saveSalesOrder: OperationHandler<'saveSalesOrder'> = {
  listReads: listCartReads,

  async run(context, payload) {
    const {unit, member, request} = context;
    const {id, warehouseId, customerId} = payload;
    await unit.load(listCartReads(payload));
    const current = await loadForSave(unit, 'salesDocs', payload);
    if (current) {
      requireStatus(current, ['draft']);
    }
    const productsById = await loadLineProducts(context, payload.lines);
    context.enforceRules(checkActive([unit.require('warehouses', warehouseId), ...productsById.values()]));

    const {occurredAt, date} = current ?? context.time;
    const order = unit.save('salesDocs', id, {
      ...buildSalesDocFields({
        id,
        kind: 'order',
        status: 'draft',
        warehouseId,
        customer: unit.require('customers', customerId),
        lines: buildSalesLines(payload.lines, productsById),
        clientOpId: current?.clientOpId ?? request.clientOpId,
        createdBy: current?.createdBy ?? member.userId,
        occurredAt,
        date,
      }),
      ...mergeFields(OPTIONAL_FIELD_DEFAULTS, current, payload),
      number: current?.number ?? issueNumber(unit, 'nextOrderNo'),
      flags: context.flags,
    });
    return {id, number: order.number, amount: order.total};
  },
};
