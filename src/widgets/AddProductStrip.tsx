import {useState, type ReactElement} from 'react';

import {AddButton} from '../components/AddButton';
import {FilterStrip} from '../components/FilterStrip';
import {ScanField} from '../components/ScanField';
import {orderEditor} from '../constants/strings/sales';
import type {ProductChoice} from '../database/catalog';
import {useAction} from '../hooks/useAction';
import {useScanHandler} from '../hooks/useScanHandler';
import {ProductPickerDialog} from './ProductPickerDialog';

interface AddProductStripProps {
  /** The warehouse whose stock the picker shows. */
  warehouseId: string;
  showsPrice?: boolean;
  onAdd(choice: ProductChoice, qty: number): Promise<void>;
}

/** Adds a line to a cart or a purchase order, by a scan or from the product picker. */
export function AddProductStrip({warehouseId, showsPrice, onAdd}: AddProductStripProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addScannedProduct = useScanHandler(onAdd);
  const addPickedProduct = useAction(orderEditor.addAction, onAdd);
  return (
    <>
      <FilterStrip
        search={<ScanField placeholder={orderEditor.scanPlaceholder} onSubmit={addScannedProduct} />}
        actions={<AddButton label={orderEditor.addProduct} onPress={() => setIsPickerOpen(true)} />}
      />
      {isPickerOpen && (
        <ProductPickerDialog
          warehouseId={warehouseId}
          showsPrice={showsPrice}
          onSelect={product => addPickedProduct.run({product, packId: null}, 1)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
