import type {PurchaseOrder} from '@cratewell/domain';

import {orderDetail} from '../../../constants/strings/purchasing';
import {renderPurchaseOrder} from '../../../documents/purchaseOrderDocument';
import {useSession} from '../../../hooks/contexts';
import {useAction, type Action} from '../../../hooks/useAction';
import {useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {useDocumentActions} from '../../../hooks/useDocumentActions';
import {useWarehouseName} from '../../../hooks/useLookups';
import {useFormat} from '../../../hooks/useSessionState';
import type {PrintableDocument} from '../../../services/types';
import {requestConfirmation} from '../../../store/overlays';

interface OrderActions {
  /** Marks the order sent, then shares its PDF. */
  send: Action<[]>;
  cancel: Action<[]>;
  /** True when cancelling keeps what was received or billed. */
  isClosingShort: boolean;
  sharePdf(): void;
  print(): void;
}

export function useOrderActions(order: PurchaseOrder): OrderActions {
  const session = useSession();
  const format = useFormat();
  const warehouseName = useWarehouseName()(order.warehouseId);
  const submitOperation = useSubmitOperation();
  const {sharePdf, print} = useDocumentActions();
  const {id, version, number} = order;
  const isClosingShort = order.status === 'partReceived' || order.billed > 0;
  const renderDocument = (status = order.status): PrintableDocument =>
    renderPurchaseOrder({...order, status}, warehouseName, session.business, format);

  const sendOrder = useAction(orderDetail.sendAction, async () => {
    const question = {title: orderDetail.sendTitle(order.supplierName), message: orderDetail.sendMessage};
    if (await requestConfirmation({...question, confirmLabel: orderDetail.sendConfirm})) {
      await submitOperation('sendPurchaseOrder', {id, version});
      sharePdf.run(() => renderDocument('sent'));
    }
  });

  const cancelOrder = useAction(orderDetail.cancelAction, async () => {
    const question = isClosingShort
      ? {
          title: orderDetail.closeShortTitle(number),
          message: orderDetail.closeShortMessage,
          confirmLabel: orderDetail.closeShort,
        }
      : {title: orderDetail.cancelTitle(number), message: orderDetail.cancelMessage, confirmLabel: orderDetail.cancel};
    if (await requestConfirmation({...question, cancelLabel: orderDetail.keepOrder, isDestructive: true})) {
      await submitOperation('cancelPurchaseOrder', {id, version});
    }
  });

  return {
    send: sendOrder,
    cancel: cancelOrder,
    isClosingShort,
    sharePdf: () => sharePdf.run(renderDocument),
    print: () => print.run(renderDocument),
  };
}
