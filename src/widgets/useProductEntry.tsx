import type {Product} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {orderEditor} from '../constants/strings/sales';
import {useAction} from '../hooks/useAction';
import {useScanHandler, type ChoiceHandler} from '../hooks/useScanHandler';
import {ProductPickerDialog} from './ProductPickerDialog';

export interface ProductEntryOptions {
  /** The warehouse whose stock the picker shows. */
  warehouseId: string;
  showsPrice?: boolean;
  /** Accepts the code of an inactive product. */
  allowsInactive?: boolean;
  onAdd: ChoiceHandler;
}

interface ProductEntry {
  /** A scan field's `onSubmit`. A code adds its product, and a name opens the picker. */
  handleScan(text: string): Promise<void>;
  /** Opens the picker with a search for `text`. The picked product is added with `qty`. */
  openPicker(text: string, qty: number): void;
  picker: ReactElement | null;
}

/** Adds a product by its code, by its name, or from the product picker. */
export function useProductEntry({warehouseId, showsPrice, allowsInactive, onAdd}: ProductEntryOptions): ProductEntry {
  const [search, setSearch] = useState<{text: string; qty: number} | null>(null);
  const openPicker = (text: string, qty: number): void => setSearch({text, qty});
  const addPickedProduct = useAction(orderEditor.addAction, async (product: Product, qty: number) =>
    onAdd({product, packId: null}, qty),
  );
  return {
    handleScan: useScanHandler(onAdd, {allowsInactive, onSearch: openPicker}),
    openPicker,
    picker: search && (
      <ProductPickerDialog
        warehouseId={warehouseId}
        showsPrice={showsPrice}
        initialText={search.text}
        onSelect={product => addPickedProduct.run(product, search.qty)}
        onClose={() => setSearch(null)}
      />
    ),
  };
}
