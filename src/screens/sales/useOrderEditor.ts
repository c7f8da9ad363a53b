import {OPERATIONS, RefusalError, type Payload, type SalesDoc} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {orderEditor} from '../../constants/strings/sales';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor, type Editor} from '../../hooks/useEditor';
import {useWarehouseId} from '../../hooks/useSessionState';
import {Cart} from '../../store/Cart';
import {showToast} from '../../store/overlays';

export type OrderValues = Pick<SalesDoc, 'warehouseId' | 'dueDate' | 'customerReference' | 'note'>;

/** What the editor starts from: a draft to edit, a document to order again, a customer, or nothing. */
export interface OrderSource {
  draft?: SalesDoc;
  copiedDocument?: SalesDoc;
  customerId?: string;
}

function toValues({warehouseId, dueDate, customerReference, note}: SalesDoc): OrderValues {
  return {warehouseId, dueDate, customerReference, note};
}

/** Returns the user's choices in the cart, which a change of prices leaves as they are. */
function serializeCart(cart: Cart): string {
  return JSON.stringify(cart.getDraft());
}

/** Joins a cart, which holds the customer and the lines, to the form of an order's other fields. */
export function useOrderEditor(initialSource: OrderSource): {cart: Cart; editor: Editor<OrderValues>} {
  const navigation = useNavigation();
  const {database} = useSession();
  const submitOperation = useSubmitOperation();
  const newId = useNewId();
  const warehouseId = useWarehouseId();
  const [{draft, copiedDocument, customerId}] = useState(initialSource);
  const [cart] = useState(() => new Cart(database));
  const [savedCart, setSavedCart] = useState<string | null>(null);
  /** After a version conflict: the order with the user's own customer and lines. */
  const [ownOrder, setOwnOrder] = useState<SalesDoc | null>(null);
  const isCartChanged = useStore(cart.store, () => savedCart !== null && serializeCart(cart) !== savedCart);
  const id = draft?.id ?? newId;

  const {run: loadCart} = useAction(orderEditor.loadAction, async (document?: SalesDoc) => {
    await (document
      ? cart.loadDocument(document, {keepsPrices: document.id === id})
      : cart.setCustomer(customerId ?? null));
    setSavedCart(serializeCart(cart));
  });
  useEffect(() => loadCart(draft ?? copiedDocument), [loadCart, draft, copiedDocument]);
  useEffect(() => cart.watchPrices(), [cart]);

  async function submitOrder(payload: Payload<'saveSalesOrder'>): Promise<void> {
    try {
      await submitOperation('saveSalesOrder', payload);
    } catch (error) {
      if (error instanceof RefusalError && error.details.reason === 'versionConflict') {
        const currentOrder = error.details.currentRecord as SalesDoc;
        const lines = cart.store.getState().lines.map(line => line.salesLine);
        setOwnOrder(isCartChanged ? {...currentOrder, customerId: payload.customerId, lines} : null);
        loadCart(currentOrder);
      }
      throw error;
    }
  }

  const editor = useEditor({
    actionName: orderEditor.action,
    schema: OPERATIONS.saveSalesOrder.schema,
    initialValues: draft ? toValues(draft) : {warehouseId, dueDate: null, customerReference: null, note: null},
    initialVersion: draft?.version,
    hasOtherChanges: isCartChanged || ownOrder !== null,
    toValues,
    toRequest: (values, {version}) => ({
      ...values,
      id,
      version,
      customerId: cart.getDraft().customerId,
      lines: cart.getPayloadLines(),
    }),
    submit: submitOrder,
    onSaved: () =>
      navigation.dispatch(draft ? StackActions.pop() : StackActions.replace('SalesDocDetail', {salesDocId: id})),
  });

  const reapplyChanges = useAction(orderEditor.loadAction, async (order: SalesDoc) => {
    await cart.loadDocument(order, {keepsPrices: true});
    editor.conflict?.reapply();
    setOwnOrder(null);
  });

  function saveOrder(): void {
    const {customer, lines} = cart.store.getState();
    if (customer && lines.length > 0) {
      editor.save();
    } else {
      showToast(customer ? orderEditor.needsLines : orderEditor.needsCustomer);
    }
  }

  const conflict = ownOrder
    ? {changeCount: (editor.conflict?.changeCount ?? 0) + 1, reapply: () => reapplyChanges.run(ownOrder)}
    : editor.conflict;
  return {cart, editor: {...editor, save: saveOrder, conflict}};
}
