import {getOutstandingAmount, type SalesDoc} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {MenuItem} from '../../components/ActionMenu';
import type {ButtonProps} from '../../components/Button';
import {recordPayment} from '../../constants/strings/accounts';
import {common} from '../../constants/strings/common';
import {salesDetail} from '../../constants/strings/sales';
import {isAwaitingSync} from '../../format/salesDocs';
import {useAction} from '../../hooks/useAction';
import {useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useAccess} from '../../hooks/useSessionState';
import {requestConfirmation, showToast} from '../../store/overlays';
import {useOverridableOperation} from './useOverridableOperation';

const MAX_BUTTON_COUNT = 2;

interface SalesDocActions {
  buttons: ButtonProps[];
  menuItems: MenuItem[];
  overrideDialog: ReactElement | null;
}

/** Returns what the member can do next with an order or an invoice. */
export function useSalesDocActions(document: SalesDoc): SalesDocActions {
  const navigation = useNavigation();
  const submitOperation = useSubmitOperation();
  const canManageOrders = useAccess()('manageSalesOrders');
  const {id, version, kind, status, customerId} = document;

  const confirmation = useOverridableOperation('confirmSalesOrder', salesDetail.confirmAction, () =>
    showToast(salesDetail.confirmed),
  );
  const cancellation = useAction(salesDetail.cancelAction, async () => {
    const isConfirmed = await requestConfirmation({
      title: salesDetail.cancelTitle,
      message: salesDetail.cancelMessage,
      confirmLabel: salesDetail.cancelOrder,
      cancelLabel: salesDetail.keepOrder,
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitOperation('cancelSalesOrder', {id, version});
      showToast(salesDetail.cancelled);
    }
  });

  const buttons: ButtonProps[] = [];
  const menuItems: MenuItem[] = [];
  const isOnServer = !isAwaitingSync(document);
  const isOpenOrder = canManageOrders && isOnServer && (status === 'draft' || status === 'confirmed');
  const cancelOrder = {label: salesDetail.cancelOrder, onPress: () => cancellation.run()};

  if (isOpenOrder && status === 'draft') {
    menuItems.push({...cancelOrder, icon: 'close-circle-outline', isDestructive: true});
    buttons.push(
      {
        variant: 'outline',
        label: common.edit,
        onPress: () => navigation.navigate('SalesOrderEditor', {salesDocId: id}),
      },
      {
        variant: 'commit',
        label: salesDetail.confirm,
        isBusy: confirmation.isRunning,
        onPress: () => confirmation.submit({id, version}),
      },
    );
  }
  if (isOpenOrder && status === 'confirmed') {
    buttons.push(
      {...cancelOrder, variant: 'outline', isBusy: cancellation.isRunning},
      {
        variant: 'commit',
        label: salesDetail.invoice,
        onPress: () => navigation.navigate('InvoiceOrder', {salesDocId: id}),
      },
    );
  }
  if (kind === 'invoice' && isOnServer) {
    const onPress = (): void => navigation.navigate('SalesReturn', {invoiceId: id});
    buttons.push({variant: 'outline', label: salesDetail.returnItems, onPress});
  }
  if (kind !== 'order' && customerId && getOutstandingAmount(document) > 0) {
    const onPress = (): void => navigation.navigate('CustomerPayment', {customerId, invoiceId: id});
    buttons.push({variant: 'commit', label: recordPayment.title, onPress});
  }
  if (canManageOrders && isOnServer && document.lines.length > 0) {
    const onPress = (): void => navigation.navigate('SalesOrderEditor', {copiedDocId: id});
    const orderAgain = {label: salesDetail.orderAgain, icon: 'repeat', onPress} as const;
    if (buttons.length < MAX_BUTTON_COUNT) {
      buttons.push(orderAgain);
    } else {
      menuItems.push(orderAgain);
    }
  }
  return {buttons, menuItems, overrideDialog: confirmation.overrideDialog};
}
