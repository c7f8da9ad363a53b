import {ADJUSTMENT_REASONS, OPERATIONS, roundQty, type StockAdjustment} from '@cratewell/domain';
import {useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {ChoiceChips, toChoices} from '../../components/Chip';
import {EditorSheet} from '../../components/EditorSheet';
import {ButtonField} from '../../components/fields/ButtonField';
import {Field, FieldRow} from '../../components/fields/Field';
import {NumberField} from '../../components/fields/NumberField';
import {SelectField} from '../../components/fields/SelectField';
import {TextField} from '../../components/fields/TextField';
import {FilterStrip} from '../../components/FilterStrip';
import {Notice} from '../../components/Notice';
import {ScanField} from '../../components/ScanField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Row} from '../../components/Stack';
import {ValueRow} from '../../components/ValueRow';
import {adjusting, adjustmentReasonNames, inventory} from '../../constants/strings/inventory';
import {sizes} from '../../constants/theme';
import {describeInPacks} from '../../format/packs';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor} from '../../hooks/useEditor';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {useRecord} from '../../hooks/useQueries';
import {useAccess, useFormat, useWarehouseId} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';
import {useProductEntry} from '../../widgets/useProductEntry';
import {getChoiceUnits, requireTrackedStock} from './stockChoices';
import {useOnHand} from './useOnHand';

const REASON_CHOICES = ADJUSTMENT_REASONS.map(reason => ({value: reason, label: adjustmentReasonNames[reason]}));
const SIGN_CHOICES = [
  {value: -1, label: adjusting.remove, icon: 'minus'},
  {value: 1, label: adjusting.add, icon: 'plus'},
] as const;

interface AdjustmentValues extends Pick<StockAdjustment, 'warehouseId' | 'note'> {
  productId: string | null;
  reason: StockAdjustment['reason'] | null;
  sign: number;
  qty: number | null;
}

export function AdjustStockSheet({route, navigation}: SheetScreenProps<'AdjustStock'>): ReactElement {
  const id = useNewId();
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  const canApply = useAccess()('review');
  const warehouses = useAssignedWarehouses() ?? [];
  const initialValues: AdjustmentValues = {
    productId: route.params.productId ?? null,
    warehouseId: useWarehouseId(),
    reason: null,
    sign: -1,
    qty: null,
    note: null,
  };
  const editor = useEditor({
    actionName: adjusting.action,
    schema: OPERATIONS.adjustStock.schema,
    initialValues,
    toRequest: ({sign, qty, ...values}) => ({...values, id, qty: qty && sign * qty}),
    getRefusedField: ({reason}) => (reason === 'insufficientStock' ? 'qty' : undefined),
    submit: payload => submitOperation('adjustStock', payload),
    onSaved() {
      navigation.goBack();
      showToast(canApply ? adjusting.applied : adjusting.sent);
    },
  });
  const {values, bindField} = editor;
  const {data: product} = useRecord('products', values.productId);
  const onHand = useOnHand(product ? [product.id] : [], values.warehouseId)(product?.id ?? '');
  const onHandAfter = roundQty((onHand ?? 0) + values.sign * (values.qty || 0));

  // Two scans can arrive before the next render.
  const latestEntry = useRef({productId: values.productId, qty: values.qty});
  latestEntry.current = {productId: values.productId, qty: values.qty};
  const addProduct = requireTrackedStock((choice, scannedQty) => {
    const productId = choice.product.id;
    // A quantity that was typed before any product was chosen belongs to the first one.
    const isSameProduct = productId === (latestEntry.current.productId ?? productId);
    const earlierQty = isSameProduct ? latestEntry.current.qty || 0 : 0;
    const qty = roundQty(earlierQty + getChoiceUnits(choice, scannedQty)) || null;
    latestEntry.current = {productId, qty};
    bindField('productId').onChange(productId);
    bindField('qty').onChange(qty);
  });
  const {handleScan, openPicker, picker} = useProductEntry({
    warehouseId: values.warehouseId,
    showsPrice: false,
    allowsInactive: true,
    onAdd: addProduct,
  });

  return (
    <EditorSheet
      title={adjusting.title}
      editor={editor}
      saveButton={{variant: 'commit', label: canApply ? adjusting.title : adjusting.submit}}
      strip={<FilterStrip search={<ScanField placeholder={adjusting.scanPlaceholder} onSubmit={handleScan} />} />}>
      <FieldRow>
        <ButtonField
          label={inventory.product}
          text={product?.name ?? null}
          error={bindField('productId').error}
          onPress={() => openPicker('', 0)}
        />
        {warehouses.length > 1 && (
          <SelectField label={inventory.warehouse} choices={toChoices(warehouses)} {...bindField('warehouseId')} />
        )}
      </FieldRow>
      <SegmentedControl<number> choices={SIGN_CHOICES} {...bindField('sign')} />
      <FieldRow>
        <NumberField
          kind="qty"
          label={inventory.quantity}
          suffix={product?.unit}
          hint={describeInPacks(values.qty || 0, product?.packs ?? [], format)}
          {...bindField('qty')}
        />
        <Field label={inventory.reason} error={bindField('reason').error && adjusting.chooseReason}>
          <Row style={styles.reasons}>
            <ChoiceChips<AdjustmentValues['reason']> choices={REASON_CHOICES} {...bindField('reason')} />
          </Row>
        </Field>
      </FieldRow>

      {onHand !== undefined && (
        <Card>
          <ValueRow label={adjusting.onHandNow} value={format.formatQty(onHand)} />
          <ValueRow
            emphasis="strong"
            label={adjusting.onHandAfter}
            value={format.formatQty(onHandAfter)}
            color={onHandAfter < 0 ? 'error' : 'text'}
          />
        </Card>
      )}
      <TextField isOptional label={inventory.note} {...bindField('note')} />
      {!canApply && <Notice tone="info" message={adjusting.needsApproval} />}
      {picker}
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  reasons: {minHeight: sizes.control, flexWrap: 'wrap'},
});
