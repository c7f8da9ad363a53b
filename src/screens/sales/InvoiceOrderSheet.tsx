import {
  calculateTotals,
  checkCreditLimit,
  listShippableQuantities,
  roundQty,
  splitOrderLines,
  type SalesDoc,
} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {QuerySheet} from '../../components/Sheet';
import {ValueRows} from '../../components/ValueRow';
import {cartText} from '../../constants/strings/pos';
import {invoicing, salesDetail} from '../../constants/strings/sales';
import {getStockByProduct} from '../../database/catalog';
import {listDocumentTotals} from '../../documents/invoiceDocument';
import {useNewId} from '../../hooks/useSubmitOperation';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useLocalQuery, useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {requestConfirmation, showToast} from '../../store/overlays';
import {LineSelectionSheet, type SelectableLine} from './LineSelectionSheet';
import {useOverridableOperation} from './useOverridableOperation';

/** Returns how much of each line the warehouse holds. While the stock loads, that is all of it. */
function useShippableQuantities({id, warehouseId, lines}: SalesDoc): number[] {
  const productIds = lines.map(line => line.productId);
  const {data: stockByProductId} = useLocalQuery(['orderStock', id, warehouseId, productIds], ['stockLevels'], sql =>
    getStockByProduct(sql, productIds, warehouseId),
  );
  return stockByProductId
    ? listShippableQuantities(lines, productId => stockByProductId.get(productId)?.onHand ?? 0)
    : lines.map(line => line.qty);
}

function InvoiceOrderForm({initialOrder}: {initialOrder: SalesDoc}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const backorderId = useNewId();
  // The quantities refer to this version's lines. The server refuses it if the order has changed since.
  const [order] = useState(initialOrder);
  const {data: customer} = useRecord('customers', order.customerId);
  const orderedQuantities = order.lines.map(line => line.qty);
  const shippableQuantities = useShippableQuantities(order);
  const [quantities, setQuantities] = useState(orderedQuantities);

  const selections = quantities.map((qty, lineIndex) => ({lineIndex, qty})).filter(({qty}) => qty > 0);
  const {invoicedLines, backorderLines} = splitOrderLines(order.lines, selections);
  const totals = calculateTotals(invoicedLines);
  const totalText = format.formatMoney(totals.total);
  const [violation] = customer ? checkCreditLimit(customer, totals.total) : [];
  const customerName = order.customerName ?? '';
  const limitWarning =
    violation && invoicing.overLimit(customerName, format.formatMoney(violation.error.details.excessAmount ?? 0));

  const markSaved = useLeaveGuard(backorderLines.length > 0);
  const operation = useOverridableOperation('invoiceSalesOrder', invoicing.action, result => {
    markSaved();
    navigation.goBack();
    showToast(invoicing.posted(result?.number ?? salesDetail.invoice));
  });

  async function postInvoice(): Promise<void> {
    const message = [invoicing.confirmMessage(customerName, totalText), limitWarning].filter(Boolean).join('\n\n');
    if (await requestConfirmation({title: invoicing.confirmTitle, message, confirmLabel: invoicing.confirmButton})) {
      operation.submit({id: order.id, version: order.version, lines: selections, backorderId});
    }
  }

  const lines = order.lines.map((line, lineIndex): SelectableLine => {
    const qty = quantities[lineIndex] ?? 0;
    const shippableQty = shippableQuantities[lineIndex] ?? 0;
    return {
      line,
      lineIndex,
      qty,
      maxQty: line.qty,
      details: [
        invoicing.ordered(format.formatQty(line.qty)),
        qty < line.qty && invoicing.toFollow(format.formatQty(roundQty(line.qty - qty))),
      ],
      warning:
        qty > shippableQty &&
        (shippableQty > 0 ? cartText.onlyAvailable(format.formatQty(shippableQty)) : cartText.outOfStock),
    };
  });
  const backorderTotal = format.formatMoney(calculateTotals(backorderLines).total);

  return (
    <>
      <LineSelectionSheet
        title={invoicing.title(order.number ?? '')}
        listTitle={invoicing.listTitle}
        shortcuts={[
          {label: invoicing.selectAll, onPress: () => setQuantities(orderedQuantities)},
          {label: invoicing.selectInStock, onPress: () => setQuantities(shippableQuantities)},
          {label: invoicing.selectNone, onPress: () => setQuantities(orderedQuantities.map(() => 0))},
        ]}
        lines={lines}
        onChangeQty={(lineIndex, qty) =>
          setQuantities(current => current.map((oldQty, index) => (index === lineIndex ? qty : oldQty)))
        }
        summary={
          <>
            <Card title={invoicing.summaryTitle}>
              <ValueRows values={listDocumentTotals({...totals, lines: invoicedLines}, format)} />
            </Card>
            {backorderLines.length > 0 && (
              <Notice tone="info" icon="truck-outline" message={invoicing.backorderNotice(backorderTotal)} />
            )}
            {limitWarning && <Notice tone="warning" message={limitWarning} />}
          </>
        }
        submitButton={{
          label: invoicing.submit(totalText),
          isDisabled: selections.length === 0,
          isBusy: operation.isRunning,
          onPress: () => void postInvoice(),
        }}
      />
      {operation.overrideDialog}
    </>
  );
}

export function InvoiceOrderSheet({route}: SheetScreenProps<'InvoiceOrder'>): ReactElement {
  return (
    <QuerySheet title={salesDetail.invoice} query={useRecord('salesDocs', route.params.salesDocId)}>
      {order => <InvoiceOrderForm initialOrder={order} />}
    </QuerySheet>
  );
}
