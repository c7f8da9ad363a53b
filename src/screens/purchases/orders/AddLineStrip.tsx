import {useState, type ReactElement} from 'react';

import {AddButton} from '../../../components/AddButton';
import {FilterStrip} from '../../../components/FilterStrip';
import {Notice} from '../../../components/Notice';
import {ScanField} from '../../../components/ScanField';
import {orderEditor} from '../../../constants/strings/purchasing';
import {describeLine} from '../../../format/lines';
import {useAction} from '../../../hooks/useAction';
import {useScanHandler} from '../../../hooks/useScanHandler';
import {useFormat} from '../../../hooks/useSessionState';
import {ProductPickerDialog} from '../../../widgets/ProductPickerDialog';
import type {LineEditing} from './useLineEditing';

type AddLineStripProps = Pick<LineEditing, 'addProduct' | 'latestLine'> & {warehouseId: string};

/** Belongs outside the scrolling form, which would jump each time that the scan field takes the focus back. */
export function AddLineStrip({addProduct, latestLine, warehouseId}: AddLineStripProps): ReactElement {
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scanCode = useScanHandler(addProduct);
  const addPickedProduct = useAction(orderEditor.addAction, addProduct);
  return (
    <>
      <FilterStrip
        search={<ScanField placeholder={orderEditor.scanPlaceholder} onSubmit={scanCode} />}
        actions={<AddButton label={orderEditor.addProduct} onPress={() => setIsPickerOpen(true)} />}
      />
      {latestLine && (
        <Notice isBanner tone="success" message={describeLine({...latestLine, qty: latestLine.qtyOrdered}, format)} />
      )}
      {isPickerOpen && (
        <ProductPickerDialog
          warehouseId={warehouseId}
          onSelect={product => addPickedProduct.run({product, packId: null}, 1)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
