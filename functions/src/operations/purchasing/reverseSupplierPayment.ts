import {RefusalError} from '@cratewell/domain';

import type {OperationHandler} from '../../runner/handler';
import {loadPurchaseOrder, updatePurchaseOrder} from './purchaseOrders';
import {addReversingEntry, buildReversal} from './supplierAccounts';
import {reopenBills} from './supplierBills';

export const reverseSupplierPayment: OperationHandler<'reverseSupplierPayment'> = {
  listReads: ({id}) => [{collection: 'supplierPayments', id}],

  async run(context, {id, reason}) {
    const {unit} = context;
    const payment = await unit.get('supplierPayments', id);
    if (payment.reversal) {
      throw new RefusalError('invalidStatus', `Supplier payment ${id} is already reversed.`, {recordId: id});
    }
    const {amount, method} = payment;
    const order = await loadPurchaseOrder(context, payment.docId);

    const reversal = buildReversal(context, reason);
    unit.edit('supplierPayments', id, {reversal});
    updatePurchaseOrder(unit, order, {paid: order.paid - amount});
    await addReversingEntry(
      context,
      order,
      {type: 'paymentReversal', amount, refId: id, reference: null, method},
      await reopenBills(unit, order.id, amount),
      reversal,
    );
    return {id};
  },
};
