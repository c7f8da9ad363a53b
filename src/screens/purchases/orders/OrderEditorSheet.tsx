import {OPERATIONS, type PurchaseOrder} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';
import {useState, type ReactElement, type ReactNode} from 'react';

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
import {useSubmitOperation} from '../../../hooks/useAction';
import {useDraftStorage} from '../../../hooks/useDraftStorage';
import {useEditor, type Editor} from '../../../hooks/useEditor';
import {useAssignedWarehouses} from '../../../hooks/useLookups';
import {useSessionQuery} from '../../../hooks/useQueries';
import {useFormat, useWarehouseId} from '../../../hooks/useSessionState';
import type {SheetScreenProps} from '../../../navigation/routes';
import {createId} from '../../../sync/createId';
import {RestoredDraftNotice} from '../../../widgets/RestoredDraftNotice';
import {SupplierField} from '../suppliers/SupplierField';
import {AddLineStrip} from './AddLineStrip';
import {EditorLineRow} from './EditorLineRow';
import {changeSupplier, getLineTotal} from './editorLines';
import {readOrderForm, toOrderRequest, toOrderValues, type OrderFormData, type OrderValues} from './orderForm';
import {useLineEditing} from './useLineEditing';

interface OrderFormProps extends OrderFormData {
  /** Reopens the form, once its restored input is discarded. */
  onReset(): void;
}

function OrderForm({
  id,
  version,
  number,
  draftKey,
  initialValues,
  restoredValues,
  onReset,
}: OrderFormProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const warehouses = useAssignedWarehouses() ?? [];
  const submitOperation = useSubmitOperation();
  const editor: Editor<OrderValues> = useEditor({
    actionName: orderEditor.saveAction,
    schema: OPERATIONS.savePurchaseOrder.schema,
    initialValues,
    initialVersion: version,
    restoredValues,
    toRequest: (values, saved) => toOrderRequest(values, id, saved.version),
    async submit(request) {
      await submitOperation('savePurchaseOrder', request);
      await draftStorage.close();
    },
    onSaved: () =>
      number
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('PurchaseOrderDetail', {purchaseOrderId: id})),
    onDiscard: () => draftStorage.close(),
    toValues: (currentOrder: PurchaseOrder) => toOrderValues(currentOrder, (restoredValues ?? initialValues).lines),
  });
  const draft = editor.hasUnsavedInput ? toOrderRequest(editor.values, id, version) : null;
  const draftStorage = useDraftStorage(draftKey, draft, 'purchase');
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
      title={number ? orderEditor.editTitle(number) : orderEditor.newTitle}
      editor={editor}
      strip={<AddLineStrip addProduct={addProduct} latestLine={latestLine} warehouseId={warehouseId} />}
      saveButton={{label: orderEditor.saveDraft}}>
      {restoredValues && <RestoredDraftNotice onDiscard={() => draftStorage.close().then(onReset)} />}
      <FieldRow>
        {' '}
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
  const warehouseId = useWarehouseId();
  const [formId, setFormId] = useState(createId);
  // Read once for each form: it keeps its own copy, and the server reports a later change as a conflict.
  const query = useSessionQuery(['purchaseOrderForm', formId], [], session =>
    readOrderForm(session, route.params, warehouseId),
  );
  return (
    <QuerySheet title={orderDetail.title} query={query}>
      {data => <OrderForm key={formId} {...data} onReset={() => setFormId(createId())} />}
    </QuerySheet>
  );
}
