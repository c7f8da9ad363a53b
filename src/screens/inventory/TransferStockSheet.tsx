import {MAX_DOCUMENT_LINES, OPERATIONS, sumUnitsByProduct} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {TextField} from '../../components/fields/TextField';
import {Icon} from '../../components/Icon';
import type {RowSummary} from '../../components/ListRow';
import {PickerDialog} from '../../components/PickerDialog';
import {QuerySheet, Sheet} from '../../components/Sheet';
import {Stepper} from '../../components/Stepper';
import {inventory, transferring} from '../../constants/strings/inventory';
import {describeLineUnit} from '../../format/lines';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useDraftStorage} from '../../hooks/useDraftStorage';
import {useEditor, type Editor} from '../../hooks/useEditor';
import {toListState} from '../../hooks/useLists';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat, useMember, useWarehouseId} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';
import {createId} from '../../sync/createId';
import {AddProductStrip} from '../../widgets/AddProductStrip';
import {LineEntrySheet} from '../../widgets/LineEntrySheet';
import {RestoredDraftNotice} from '../../widgets/RestoredDraftNotice';
import {requireTrackedStock} from './stockChoices';
import {readTransferForm, toTransferDraft, type TransferFormData, type TransferValues} from './transferForm';
import {addLine, getLineKey, setLineQty, toStockLine, type TransferLine} from './transferLines';
import {TransferRouteFields} from './TransferRouteFields';
import {useOnHand} from './useOnHand';

interface TransferFormProps extends TransferFormData {
  /** Reopens the form, once its restored input is discarded. */
  onReset(): void;
}

function TransferForm({warehouses, draftKey, initialValues, restoredValues, onReset}: TransferFormProps): ReactElement {
  const navigation = useNavigation();
  const id = useNewId();
  const format = useFormat();
  const submitOperation = useSubmitOperation();

  const [repackedLine, setRepackedLine] = useState<TransferLine | null>(null);
  const editor: Editor<TransferValues> = useEditor({
    actionName: transferring.action,
    schema: OPERATIONS.transferStock.schema,
    initialValues,
    restoredValues,
    toRequest: values => ({...toTransferDraft(values), id}),
    async submit(payload) {
      await submitOperation('transferStock', payload, draftStorage.submitOptions);
      await draftStorage.close();
    },
    onDiscard: () => draftStorage.close(),
    onSaved() {
      navigation.goBack();
      showToast(transferring.done);
    },
  });
  const draftStorage = useDraftStorage(draftKey, editor.hasUnsavedInput ? toTransferDraft(editor.values) : null);
  const {bindField} = editor;
  const {lines, fromWarehouseId} = editor.values;
  const unitsByProductId = sumUnitsByProduct(lines.map(toStockLine));
  const getOnHand = useOnHand([...unitsByProductId.keys()].sort(), fromWarehouseId);
  // Two scans can arrive before the next render.
  const latestLines = useRef(lines);

  function changeLines(newLines: TransferLine[]): void {
    if (newLines.length > MAX_DOCUMENT_LINES) {
      showToast(transferring.tooManyLines(MAX_DOCUMENT_LINES));
    } else {
      latestLines.current = newLines;
      bindField('lines').onChange(newLines);
    }
  }

  const addProduct = requireTrackedStock((choice, qty) => changeLines(addLine(latestLines.current, {...choice, qty})));

  function getSummary(line: TransferLine): RowSummary {
    const {product} = line;
    const stockLine = toStockLine(line);
    const onHand = getOnHand(product.id);
    const stockNote =
      onHand !== undefined &&
      ((unitsByProductId.get(product.id) ?? 0) > onHand ? (
        <AppText size="caption" weight="medium" color="error">
          {transferring.onlyOnHand(format.formatQty(onHand))}
        </AppText>
      ) : (
        inventory.qtyOnHand(format.formatQty(onHand))
      ));
    return {
      title: product.name,
      details: [describeLineUnit(stockLine, format), stockNote],
      accessory: product.packs.length > 0 && <Icon name="chevron-down" color="primary" />,
      action: (
        <Stepper
          key={getLineKey(line)}
          name={product.name}
          value={line.qty}
          onChange={qty => changeLines(setLineQty(latestLines.current, line, qty))}
        />
      ),
    };
  }

  const strip = (
    <>
      <AddProductStrip allowsInactive warehouseId={fromWarehouseId} showsPrice={false} onAdd={addProduct} />
      {restoredValues && <RestoredDraftNotice onDiscard={() => draftStorage.close().then(onReset)} />}
    </>
  );
  return (
    <>
      <LineEntrySheet
        title={transferring.title}
        strip={strip}
        summary={<TransferRouteFields editor={editor} warehouses={warehouses} />}
        details={<TextField isOptional label={inventory.note} {...bindField('note')} />}
        buttons={
          <Button
            isFlexible
            variant="commit"
            label={lines.length > 0 ? transferring.submitLines(lines.length) : transferring.submit}
            isDisabled={lines.length === 0}
            isBusy={editor.isSaving}
            onPress={editor.save}
          />
        }
        renderLines={(header, footer) => (
          <DataList<TransferLine>
            list={toListState(lines)}
            getKey={getLineKey}
            getSummary={getSummary}
            onPress={line => line.product.packs.length > 0 && setRepackedLine(line)}
            empty={{icon: 'swap-horizontal', title: transferring.emptyTitle, message: transferring.emptyMessage}}
            header={header}
            footer={footer}
          />
        )}
      />
      {repackedLine && (
        <PickerDialog
          title={transferring.chooseUnit}
          choices={[null, ...repackedLine.product.packs.map(pack => pack.id)].map(packId => ({
            value: packId,
            label: describeLineUnit(toStockLine({...repackedLine, packId}), format),
          }))}
          value={repackedLine.packId}
          onChange={packId => changeLines(addLine(setLineQty(lines, repackedLine, 0), {...repackedLine, packId}))}
          onClose={() => setRepackedLine(null)}
        />
      )}
    </>
  );
}

export function TransferStockSheet({route}: SheetScreenProps<'TransferStock'>): ReactElement {
  const {productId} = route.params;
  const {userId} = useMember();
  const fromWarehouseId = useWarehouseId();
  const [formId, setFormId] = useState(createId);
  const query = useLocalQuery(['transferForm', formId], [], sql =>
    readTransferForm(sql, {userId, fromWarehouseId, productId}),
  );
  return (
    <QuerySheet title={transferring.title} query={query}>
      {data =>
        data.warehouses.length > 1 ? (
          <TransferForm key={formId} {...data} onReset={() => setFormId(createId())} />
        ) : (
          <Sheet title={transferring.title}>
            <EmptyState
              icon="warehouse"
              title={transferring.oneWarehouseTitle}
              message={transferring.oneWarehouseMessage}
            />
          </Sheet>
        )
      }
    </QuerySheet>
  );
}
