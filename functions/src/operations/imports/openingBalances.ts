import {buildSalesDocFields, getShortReference, type Payload} from '@cratewell/domain';

import {addAccountEntry, changeOutstandingAmount} from '../../posting/accounts';
import {requireUnusedId} from '../../runner/guards';
import type {OperationContext} from '../../runner/OperationContext';

type OpeningBalance = NonNullable<Payload<'importRecords'>['lines'][number]['openingBalance']>;

/**
 * Posts what a new customer owed before the import. A debt becomes a document that ages and is paid
 * like an invoice, without revenue or an invoice number. A negative amount is the customer's credit.
 */
export async function postOpeningBalance(
  context: OperationContext,
  customerId: string,
  {id, amount, dueDate: givenDueDate}: OpeningBalance,
): Promise<void> {
  const {unit, time, member, request} = context;
  const number = amount > 0 ? `OB-${getShortReference(id)}` : null;
  if (amount > 0) {
    await requireUnusedId(unit, 'salesDocs', id);
    const dueDate = givenDueDate ?? time.date;
    const fields = buildSalesDocFields({
      id,
      ...time,
      kind: 'openingBalance',
      status: 'invoiced',
      warehouseId: unit.business.warehouseIds[0] ?? '',
      customer: unit.require('customers', customerId),
      lines: [],
      clientOpId: request.clientOpId,
      createdBy: member.userId,
    });
    unit.create('salesDocs', id, {...fields, number, subtotal: amount, total: amount, dueDate});
    changeOutstandingAmount(unit, customerId, dueDate, amount);
  }
  if (amount !== 0) {
    addAccountEntry(context, {customerId, type: 'openingBalance', amount, refId: id, refNumber: number, method: null});
  }
}
