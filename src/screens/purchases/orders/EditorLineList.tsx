import {MAX_DOCUMENT_LINES} from '@cratewell/domain';
import {useCallback, useRef, useState, type ReactElement} from 'react';

import {AddButton} from '../../../components/AddButton';
import {AppText} from '../../../components/AppText';
import {Notice} from '../../../components/Notice';
import {ScanField} from '../../../components/ScanField';
import {Column, Row} from '../../../components/Stack';
import {orderEditor} from '../../../constants/strings/purchasing';
import type {ProductChoice} from '../../../database/catalog';
import {useSession} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import type {FieldBinding} from '../../../hooks/useEditor';
import {useScanHandler} from '../../../hooks/useScanHandler';
import {showToast} from '../../../store/overlays';
import {ProductPickerDialog} from '../../../widgets/ProductPickerDialog';
import {EditorLineRow} from './EditorLineRow';
import {addLine, loadEditorLines, type EditorLine} from './editorLines';

interface EditorLineListProps {
  field: FieldBinding<EditorLine[]>;
  supplierId: string | null;
  warehouseId: string;
  getLineError(lineIndex: number, field: 'qtyOrdered' | 'unitCost'): string | undefined;
}

export function EditorLineList({field, supplierId, warehouseId, getLineError}: EditorLineListProps): ReactElement {
  const {database} = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Updated on every change too, because the next scan can arrive before the previous one has rendered.
  const latestField = useRef(field);
  latestField.current = field;

  const setLines = useCallback((lines: EditorLine[]) => {
    latestField.current = {...latestField.current, value: lines};
    latestField.current.onChange(lines);
  }, []);

  const changeLine = useCallback(
    (changedLine: EditorLine) =>
      setLines(
        latestField.current.value
          .map(line => (line.key === changedLine.key ? changedLine : line))
          .filter(line => line.qtyOrdered > 0),
      ),
    [setLines],
  );

  async function addProduct({product, packId}: ProductChoice, qtyOrdered: number): Promise<void> {
    const newLines = await loadEditorLines(database, [{productId: product.id, packId, qtyOrdered}], supplierId);
    const lines = newLines.reduce(addLine, latestField.current.value);
    if (lines.length > MAX_DOCUMENT_LINES) {
      showToast(orderEditor.lineLimit(MAX_DOCUMENT_LINES));
    } else {
      setLines(lines);
    }
  }
  const scanCode = useScanHandler(addProduct);
  const addPickedProduct = useAction(orderEditor.addAction, addProduct);

  return (
    <Column gap="sm">
      <AppText role="heading" size="label" weight="bold" color="primary">
        {orderEditor.products}
      </AppText>
      <Row>
        <Column isFlexible>
          <ScanField placeholder={orderEditor.scanPlaceholder} onSubmit={scanCode} />
        </Column>
        <AddButton label={orderEditor.addProduct} onPress={() => setIsPickerOpen(true)} />
      </Row>
      {field.value.length === 0 && (
        <Notice tone={field.error ? 'error' : 'info'} message={field.error ?? orderEditor.noLines} />
      )}
      <Column gap="none">
        {field.value.map((line, lineIndex) => (
          <EditorLineRow
            key={line.key}
            line={line}
            supplierId={supplierId}
            qtyError={getLineError(lineIndex, 'qtyOrdered')}
            costError={getLineError(lineIndex, 'unitCost')}
            onChange={changeLine}
          />
        ))}
      </Column>
      {isPickerOpen && (
        <ProductPickerDialog
          warehouseId={warehouseId}
          onSelect={product => addPickedProduct.run({product, packId: null}, 1)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
