import {MAX_DOCUMENT_LINES} from '@cratewell/domain';
import {useCallback, useRef, useState} from 'react';

import {orderEditor} from '../../../constants/strings/purchasing';
import type {ProductChoice} from '../../../database/catalog';
import {useSession} from '../../../hooks/contexts';
import type {FieldBinding} from '../../../hooks/useEditor';
import {showToast} from '../../../store/overlays';
import {addLine, loadEditorLines, type EditorLine} from './editorLines';

export interface LineEditing {
  /** The line that the latest scan or pick added to. */
  latestLine: EditorLine | undefined;
  addProduct(choice: ProductChoice, qty: number): Promise<void>;
  /** Keeps its identity across renders. A line whose quantity is 0 is removed. */
  changeLine(line: EditorLine): void;
}

export function useLineEditing(field: FieldBinding<EditorLine[]>, supplierId: string | null): LineEditing {
  const {database} = useSession();
  const [latestChoice, setLatestChoice] = useState<ProductChoice | null>(null);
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

  async function addProduct(choice: ProductChoice, qtyOrdered: number): Promise<void> {
    const input = {productId: choice.product.id, packId: choice.packId, qtyOrdered};
    const lines = (await loadEditorLines(database, [input], supplierId)).reduce(addLine, latestField.current.value);
    if (lines.length > MAX_DOCUMENT_LINES) {
      showToast(orderEditor.lineLimit(MAX_DOCUMENT_LINES));
    } else {
      setLines(lines);
      setLatestChoice(choice);
    }
  }

  const latestLine = field.value.find(
    line => line.productId === latestChoice?.product.id && line.packId === latestChoice.packId,
  );
  return {latestLine, addProduct, changeLine};
}
