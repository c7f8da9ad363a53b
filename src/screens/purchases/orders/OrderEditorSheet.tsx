import {OPERATIONS, type PurchaseOrder} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';
import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {toChoices} from '../../../components/Chip';
import {ConflictNotice} from '../../../components/EditorSheet';
import {EmptyState} from '../../../components/EmptyState';
import {DateField} from '../../../components/fields/DateField';
import {FieldOrder} from '../../../components/fields/FieldOrder';
import {SelectField} from '../../../components/fields/SelectField';
import {TextField} from '../../../components/fields/TextField';
import {QuerySheet} from '../../../components/Sheet';
import {orderDetail, orderEditor} from '../../../constants/strings/purchasing';
import {useSession} from '../../../hooks/contexts';
import {useDraftStorage} from '../../../hooks/useDraftStorage';
import {useEditor, type Editor} from '../../../hooks/useEditor';
import {useAssignedWarehouses} from '../../../hooks/useLookups';
import {useSessionQuery} from '../../../hooks/useQueries';
import {useFormat, useWarehouseId} from '../../../hooks/useSessionState';
import {useSubmitOperation} from '../../../hooks/useSubmitOperation';
import type {SheetScreenProps} from '../../../navigation/routes';
import {createId} from '../../../sync/createId';
import {LineEntrySheet} from '../../../widgets/LineEntrySheet';
import {RestoredDraftNotice} from '../../../widgets/RestoredDraftNotice';
import {SupplierField} from '../suppliers/SupplierField';
import {AddLineStrip} from './AddLineStrip';
import {EditorLineRow} from './EditorLineRow';
import {changeSupplier, getLineTotal} from './editorLines';
import {
  readOrderForm,
  toOrderDraft,
  toOrderRequest,
  toOrderValues,
  toVersionConflict,
  type OrderFormData,
  type OrderValues,
} from './orderForm';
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
  const session = useSession();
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
      await submitOperation('savePurchaseOrder', request).catch(async (error: unknown) => {
        throw await toVersionConflict(session, id, error);
      });
      await draftStorage.close();
    },
    onSaved: () =>
      number
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('PurchaseOrderDetail', {purchaseOrderId: id})),
    onDiscard: () => draftStorage.close(),
    toValues: (currentOrder: PurchaseOrder) => toOrderValues(currentOrder, (restoredValues ?? initialValues).lines),
  });
  const draft = editor.hasUnsavedInput ? toOrderDraft(editor.values, id, version) : null;
  const draftStorage = useDraftStorage(draftKey, draft, 'purchase');
  const {supplierId, warehouseId, lines} = editor.values;
  const supplierField = editor.bindField('supplierId');
  const linesField = editor.bindField('lines');
  const {latestLine, addProduct, changeLine} = useLineEditing(linesField, supplierId);

  function chooseSupplier(newSupplierId: string): void {
    supplierField.onChange(newSupplierId);
    linesField.onChange(changeSupplier(lines, supplierId, newSupplierId));
  }

  const renderLines = (header: ReactNode, footer: ReactNode): ReactElement => (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.lines}>
      {header}
      {lines.length === 0 && (
        <EmptyState
          icon="clipboard-text-outline"
          tone={linesField.error ? 'error' : 'info'}
          title={linesField.error ?? orderEditor.emptyTitle}
          message={orderEditor.emptyMessage}
        />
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
      {footer}
    </ScrollView>
  );

  return (
    <FieldOrder>
      <LineEntrySheet
        title={number ? orderEditor.editTitle(number) : orderEditor.newTitle}
        strip={
          <>
            <AddLineStrip addProduct={addProduct} latestLine={latestLine} warehouseId={warehouseId} />
            <ConflictNotice conflict={editor.conflict} />
            {restoredValues && <RestoredDraftNotice onDiscard={() => draftStorage.close().then(onReset)} />}
          </>
        }
        summary={
          <>
            <SupplierField
              {...supplierField}
              error={supplierField.error && orderEditor.chooseSupplier}
              onChange={chooseSupplier}
            />
            {warehouses.some(warehouse => warehouse.id !== warehouseId) && (
              <SelectField
                label={orderEditor.deliverTo}
                choices={toChoices(warehouses)}
                {...editor.bindField('warehouseId')}
              />
            )}
          </>
        }
        details={
          <>
            <DateField isOptional label={orderEditor.expectedDate} {...editor.bindField('expectedDate')} />
            <TextField isOptional multiline label={orderEditor.note} {...editor.bindField('note')} />
          </>
        }
        total={{label: orderEditor.totalBeforeTax, value: format.formatMoney(sumBy(lines, getLineTotal))}}
        buttons={<Button isFlexible label={orderEditor.saveDraft} isBusy={editor.isSaving} onPress={editor.save} />}
        renderLines={renderLines}
      />
    </FieldOrder>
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

const styles = StyleSheet.create({
  lines: {flexGrow: 1},
});
