import {isPaymentReversed, QUERIES, RefusalError} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import {addAccountEntry} from '../../posting/accounts';
import {recordPayment} from '../../posting/payments';
import {applyCustomerCredit, recordInvoicePayment, withdrawCustomerCredit} from '../../posting/receivables';
import type {OperationHandler} from '../../runner/handler';

/** `id` names the `recordCustomerPayment` to reverse. The reversal's records join that payment's group. */
export const reverseCustomerPayment: OperationHandler<'reverseCustomerPayment'> = {
  async run(context, {id, reason, shiftId: callerShiftId = null}) {
    const {unit} = context;
    const payments = await unit.query(QUERIES.paymentsByTime({where: {groupId: id}}));
    const parts = payments.filter(payment => payment.kind === 'collection');
    const [firstPart] = parts;
    if (!firstPart?.customerId) {
      throw new RefusalError('notFound', `Customer payment ${id} does not exist.`, {recordId: id});
    }
    if (isPaymentReversed(payments)) {
      throw new RefusalError('invalidStatus', `Customer payment ${id} is already reversed.`, {recordId: id});
    }
    const {customerId, method} = firstPart;
    const customer = await unit.get('customers', customerId);
    await unit.getMany(
      'salesDocs',
      parts.flatMap(part => part.docId ?? []),
    );
    // While the shift that took the payment is open, its expected cash still includes the wrong amount.
    const paymentShift = firstPart.shiftId ? await unit.get('shifts', firstPart.shiftId) : null;
    const shiftId = paymentShift?.status === 'open' ? paymentShift.id : callerShiftId;

    for (const part of parts) {
      const reversal = {kind: 'reversal', method, amount: -part.amount, groupId: id, shiftId} as const;
      if (part.docId) {
        await recordInvoicePayment(context, part.docId, reversal);
      } else {
        await recordPayment(context, {...reversal, docId: null, docNumber: null, customerId});
      }
    }
    const amount = sumBy(parts, part => part.amount);
    addAccountEntry(context, {customerId, type: 'reversal', amount, refId: id, refNumber: null, method});
    await withdrawCustomerCredit(context, customerId, id);
    await applyCustomerCredit(context, customerId, id);
    context.addAuditEvent({
      type: 'paymentReversal',
      subjectId: customerId,
      subjectName: customer.name,
      changes: [{field: 'balance', before: customer.balance, after: customer.balance + amount}],
      reason: reason ?? undefined,
    });
    return {id, amount};
  },
};
