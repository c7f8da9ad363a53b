import {OPERATIONS, type PurchaseOrder} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';

import {AppText} from '../../../components/AppText';
import {toChoices} from '../../../components/Chip';
import {EditorSheet} from '../../../components/EditorSheet';
import {DateField} from '../../../components/fields/DateField';
import {FieldRow} from '../../../components/fields/Field';
import {SelectField} from '../../../components/fields/SelectField';
import {TextField} from '../../../components/fields/TextField';
import {Notice} from '../../../components/Notice';
import {QuerySheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {ValueRow} from '../../../components/ValueRow';
import {orderDetail, orderEditor} from '../../../constants/strings/purchasing';
import {useNewId, useSubmitOperation} from '../../../hooks/useAction';
import {useEditor} from '../../../hooks/useEditor';
import {useAssignedWarehouses} from '../../../hooks/useLookups';
import {useSessionQuery} from '../../../hooks/useQueries';
import {useFormat, useWarehouseId} from '../../../hooks/useSessionState';
import type {SheetScreenProps} from '../../../navigation/routes';
import {readRecord} from '../../../sync/remoteReads';
import {SupplierField} from '../suppliers/SupplierField';
import {AddLineStrip} from './AddLineStrip';
import {EditorLineRow} from './EditorLineRow';
import {changeSupplier, getLineTotal, loadEditorLines, type EditorLine} from './editorLines';
import {useLineEditing} from './useLineEditing';

interface OrderValues {
  supplierId: string | null;
  warehouseId: string;
  expectedDate: string | null;
  note: string | null;
  lines: EditorLine[];
}

/** `loadedLines` supply the packs and last costs, which an order does not hold. */
function toOrderValues(order: PurchaseOrder, loadedLines: readonly EditorLine[]): OrderValues {
  const {supplierId, warehouseId, expectedDate, note} = order;
  const lines = order.lines.map((line, lineIndex) => {
    const {packs = [], supplierCosts = []} = loadedLines.find(({productId}) => productId === line.productId) ?? {};
    return {...line, packs, supplierCosts, key: `${order.version}_${lineIndex}`};
  });
  return {supplierId, warehouseId, expectedDate, note, lines};
}

function OrderForm({order, initialValues}: {order: PurchaseOrder | null; initialValues: OrderValues}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const warehouses = useAssignedWarehouses() ?? [];
  const submitOperation = useSubmitOperation();
  const newId = useNewId();
  const id = order?.id ?? newId;
  const editor = useEditor({
    actionName: orderEditor.saveAction,
    schema: OPERATIONS.savePurchaseOrder.schema,
    initialValues,
    initialVersion: order?.version,
    toRequest: (values, {version}) => ({
      ...values,
      id,
      version,
      lines: values.lines.map(({productId, packId, qtyOrdered, unitCost}) => ({
        productId,
        packId,
        qtyOrdered,
        unitCost,
      })),
    }),
    submit: request => submitOperation('savePurchaseOrder', request),
    onSaved: () =>
      order
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('PurchaseOrderDetail', {purchaseOrderId: id})),
    toValues: (currentOrder: PurchaseOrder) => toOrderValues(currentOrder, initialValues.lines),
  });
  const {supplierId, warehouseId, lines} = editor.values;
  const supplierField = editor.bindField('supplierId');
  const linesField = editor.bindField('lines');
  const {latestLine, addProduct, changeLine} = useLineEditing(linesField, supplierId);

  function chooseSupplier(newSupplierId: string): void {
    supplierField.onChange(newSupplierId);
    linesField.onChange(changeSupplier(lines, supplierId, newSupplierId));
  }

  return (
    <EditorSheet
      title={order ? orderEditor.editTitle(order.number) : orderEditor.newTitle}
      editor={editor}
      strip={<AddLineStrip addProduct={addProduct} latestLine={latestLine} warehouseId={warehouseId} />}
      saveButton={{label: orderEditor.saveDraft}}>
      <FieldRow>
        <SupplierField {...supplierField} onChange={chooseSupplier} />
        <SelectField
          label={orderEditor.deliverTo}
          choices={toChoices(warehouses)}
          {...editor.bindField('warehouseId')}
        />
        <DateField isOptional label={orderEditor.expectedDate} {...editor.bindField('expectedDate')} />
      </FieldRow>
      <AppText role="heading" size="label" weight="bold" color="primary">
        {orderEditor.products}
      </AppText>
      <Column gap="none">
        {lines.length === 0 && (
          <Notice tone={linesField.error ? 'error' : 'info'} message={linesField.error ?? orderEditor.noLines} />
        )}
        {lines.map((line, lineIndex) => (
          <EditorLineRow
            key={line.key}
            line={line}
            supplierId={supplierId}
            qtyError={editor.bindField(`lines.${lineIndex}.qtyOrdered`).error}
            costError={editor.bindField(`lines.${lineIndex}.unitCost`).error}
            onChange={changeLine}
          />
        ))}
      </Column>
      <ValueRow
        emphasis="strong"
        label={orderEditor.totalBeforeTax}
        value={format.formatMoney(sumBy(lines, getLineTotal))}
      />
      <TextField isOptional multiline label={orderEditor.note} {...editor.bindField('note')} />
    </EditorSheet>
  );
}

export function OrderEditorSheet({route}: SheetScreenProps<'PurchaseOrderEditor'>): ReactNode {
  const {purchaseOrderId, supplierId = null, lines = []} = route.params;
  const warehouseId = useWarehouseId();
  // Read once for each visit: the form keeps its own copy, and the server reports a later change as a conflict.
  const query = useSessionQuery(['purchaseOrderEditor', route.key], [], async session => {
    const order = purchaseOrderId ? await readRecord(session, 'purchaseOrders', purchaseOrderId) : null;
    if (purchaseOrderId && !order) {
      return null;
    }
    const values = order ? toOrderValues(order, []) : {supplierId, warehouseId, expectedDate: null, note: null, lines};
    const editorLines = await loadEditorLines(session.database, order?.lines ?? lines, values.supplierId);
    return {order, initialValues: {...values, lines: editorLines}};
  });
  return (
    <QuerySheet title={orderDetail.title} query={query}>
      {data => <OrderForm {...data} />}
    </QuerySheet>
  );
}
