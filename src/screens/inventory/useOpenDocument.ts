import {canReadCollection, QUERIES, type CollectionName} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';

import {states} from '../../constants/strings/common';
import {productDetail} from '../../constants/strings/inventory';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {showToast} from '../../store/overlays';
import {readPage, readRecord} from '../../sync/remoteReads';

/** Returns the function that opens the document behind a movement or a flagged operation. */
export function useOpenDocument(): (collection: string, id: string) => void {
  const {navigate} = useNavigation();
  const session = useSession();
  const reportNotFound = (): void => showToast(`${states.notFoundTitle}. ${states.notFoundMessage}`);

  const openers: Partial<Record<CollectionName, (id: string) => void | Promise<void>>> = {
    salesDocs: salesDocId => navigate('SalesDocDetail', {salesDocId}),
    creditNotes: creditNoteId => navigate('CreditNoteDetail', {creditNoteId}),
    customers: customerId => navigate('CustomerDetail', {customerId}),
    stockAdjustments: adjustmentId => navigate('AdjustmentDetail', {adjustmentId}),
    stockTransfers: transferId => navigate('TransferDetail', {transferId}),
    expenses: expenseId => navigate('ExpenseEditor', {expenseId}),
    shifts: () => navigate('Shifts'),
    async goodsReceipts(id) {
      const receipt = await readRecord(session, 'goodsReceipts', id);
      const route = canReadCollection(session.member.role, 'purchaseOrders') ? 'PurchaseOrderDetail' : 'Delivery';
      return receipt ? navigate(route, {purchaseOrderId: receipt.purchaseOrderId}) : reportNotFound();
    },
    async payments(groupId) {
      const {items} = await readPage(session, QUERIES.paymentsByTime({where: {groupId}}), {limit: 1});
      const customerId = items[0]?.customerId;
      return customerId ? navigate('CustomerDetail', {customerId}) : reportNotFound();
    },
  };

  return useAction(productDetail.openDocumentAction, async (collection: string, id: string) => {
    const open = openers[collection as CollectionName];
    if (open && !canReadCollection(session.member.role, collection as CollectionName)) {
      showToast(productDetail.noDocumentAccess);
    } else {
      await open?.(id);
    }
  }).run;
}
