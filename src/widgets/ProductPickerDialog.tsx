import {getAvailableQty, type Product} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {SearchDialog} from '../components/PickerDialog';
import {cartText, pos} from '../constants/strings/pos';
import {useProductSearch} from '../hooks/useProductSearch';
import {useFormat} from '../hooks/useSessionState';

interface ProductPickerDialogProps {
  /** The warehouse whose stock the rows show; null hides stock, as a blind count must. */
  warehouseId: string | null;
  /** Off where a sale price would be taken for a cost. */
  showsPrice?: boolean;
  initialText?: string;
  onSelect(product: Product): void;
  onClose(): void;
}

export function ProductPickerDialog({
  warehouseId,
  showsPrice = true,
  initialText = '',
  onSelect,
  onClose,
}: ProductPickerDialogProps): ReactElement {
  const format = useFormat();
  const [text, setText] = useState(initialText);
  return (
    <SearchDialog
      title={cartText.chooseProduct}
      onClose={onClose}
      placeholder={cartText.productPlaceholder}
      text={text}
      onChangeText={setText}
      list={useProductSearch(text, null, warehouseId ?? '')}
      getKey={({product}) => product.id}
      getSummary={({product, stock}) => ({
        title: product.name,
        details: [
          product.sku,
          warehouseId && product.tracksStock && pos.inStock(format.formatQty(getAvailableQty(stock))),
        ],
        amount: showsPrice ? format.formatMoney(product.salePrice) : undefined,
      })}
      onPress={({product}) => {
        onClose();
        onSelect(product);
      }}
      empty={{icon: 'package-variant', title: pos.firstProductTitle}}
    />
  );
}
