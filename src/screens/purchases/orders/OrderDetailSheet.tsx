import {canActInWarehouse, type PurchaseOrder} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';

import {ActionMenu, type MenuItem} from '../../../components/ActionMenu';
import {Button, type ButtonProps} from '../../../components/Button';
import {DetailSheet} from '../../../components/DetailSheet';
import {HeaderAction} from '../../../components/Header';
import {Notice} from '../../../components/Notice';
import {QuerySheet} from '../../../components/Sheet';
import {recordPayment} from '../../../constants/strings/accounts';
import {common, exporting} from '../../../constants/strings/common';
import {billing, orderDetail} from '../../../constants/strings/purchasing';
import {toListState} from '../../../hooks/useLists';
import {useRecord} from '../../../hooks/useQueries';
import {useAccess, useFormat, useMember} from '../../../hooks/useSessionState';
import type {SheetScreenProps} from '../../../navigation/routes';
import {BillDialog} from './BillDialog';
import {BillingDetailDialog, type BillingRecordKey} from './BillingDetailDialog';
import {OrderBillsCard, OrderFactsCard, OrderFiguresCard} from './OrderCards';
import {getOrderLineLayout} from './orderLineLayout';
import {SupplierPaymentDialog} from './SupplierPaymentDialog';
import {useOrderActions} from './useOrderActions';

const PINNED_STEP_COUNT = 2;

type Step = MenuItem & Pick<ButtonProps, 'isBusy'> & {isMenuOnly?: boolean};

function OrderDetail({order, refetch}: {order: PurchaseOrder; refetch(): Promise<unknown>}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const can = useAccess();
  const isAssigned = canActInWarehouse(useMember(), order.warehouseId);
  const {send, cancel, isClosingShort, sharePdf, print} = useOrderActions(order);
  const [dialog, setDialog] = useState<'bill' | 'payment' | null>(null);
  const [openedKey, setOpenedKey] = useState<BillingRecordKey | null>(null);
  const {id: purchaseOrderId, status, supplierId} = order;
  const isDraft = status === 'draft';
  const isOnOrder = status === 'sent' || status === 'partReceived';
  const openDelivery = (): void => navigation.navigate('Delivery', {purchaseOrderId});

  const possibleSteps: (Step | false)[] = [
    isDraft && {label: orderDetail.send, icon: 'send-outline', isBusy: send.isRunning, onPress: () => send.run()},
    isDraft && {
      label: common.edit,
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('PurchaseOrderEditor', {purchaseOrderId}),
    },
    isOnOrder && can('handleStock') && {label: orderDetail.receive, icon: 'truck-outline', onPress: openDelivery},
    order.billed > order.paid &&
      can('paySuppliers') && {label: recordPayment.title, icon: 'cash', onPress: () => setDialog('payment')},
    !isDraft &&
      status !== 'cancelled' && {
        label: billing.recordBill,
        icon: 'receipt-text-outline',
        isMenuOnly: status === 'billed' || status === 'paid',
        onPress: () => setDialog('bill'),
      },
  ];
  const steps = isAssigned ? possibleSteps.filter(step => step !== false) : [];
  const pinnedSteps = steps.filter(step => !step.isMenuOnly).slice(0, PINNED_STEP_COUNT);

  const menuItems: (MenuItem | false)[] = [
    ...steps.filter(step => !pinnedSteps.includes(step)),
    {label: exporting.print, icon: 'printer-outline', onPress: print},
    {
      label: orderDetail.viewSupplier,
      icon: 'storefront-outline',
      onPress: () => navigation.navigate('SupplierDetail', {supplierId}),
    },
    !isOnOrder &&
      order.sentAt !== null &&
      can('handleStock') && {label: orderDetail.viewDelivery, icon: 'truck-outline', onPress: openDelivery},
    !isDraft && {
      label: orderDetail.orderAgain,
      icon: 'content-copy',
      onPress: () => {
        const lines = order.lines.map(({productId, packId, unitCount, qtyOrdered}) => ({
          productId,
          packId,
          unitCount,
          qtyOrdered,
        }));
        navigation.navigate('PurchaseOrderEditor', {supplierId, lines});
      },
    },
    isAssigned &&
      (isDraft || isOnOrder) && {
        label: isClosingShort ? orderDetail.closeShort : orderDetail.cancel,
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => cancel.run(),
      },
  ];
  const buttons = pinnedSteps
    .map(({label, isBusy, onPress}, index) => (
      <Button
        key={label}
        isFlexible
        variant={index === 0 ? 'commit' : 'outline'}
        label={label}
        isBusy={isBusy}
        onPress={onPress}
      />
    ))
    .reverse();

  return (
    <>
      <DetailSheet
        title={order.number}
        actions={
          <>
            <HeaderAction icon="share-variant-outline" label={exporting.sharePdf} onPress={sharePdf} />
            <ActionMenu variant="header" items={menuItems} />
          </>
        }
        summary={
          <>
            {!isAssigned && <Notice tone="neutral" message={orderDetail.otherWarehouse} />}
            <OrderFiguresCard order={order} />
          </>
        }
        details={
          <>
            {order.sentAt !== null && <OrderBillsCard order={order} onOpen={setOpenedKey} />}
            <OrderFactsCard order={order} />
          </>
        }
        buttons={buttons.length > 0 && buttons}
        listTitle={orderDetail.lines}
        listProps={{
          ...getOrderLineLayout(order, format),
          list: {...toListState(order.lines), refresh: refetch},
          empty: {icon: 'package-variant', title: orderDetail.noLines},
        }}
      />
      {dialog === 'bill' && <BillDialog order={order} onClose={() => setDialog(null)} />}
      {dialog === 'payment' && <SupplierPaymentDialog order={order} onClose={() => setDialog(null)} />}
      {openedKey && <BillingDetailDialog recordKey={openedKey} onClose={() => setOpenedKey(null)} />}
    </>
  );
}

export function OrderDetailSheet({route}: SheetScreenProps<'PurchaseOrderDetail'>): ReactNode {
  const query = useRecord('purchaseOrders', route.params.purchaseOrderId);
  return (
    <QuerySheet title={orderDetail.title} query={query}>
      {order => <OrderDetail order={order} refetch={query.refetch} />}
    </QuerySheet>
  );
}
