import {parseScanCommand} from '@cratewell/domain';
import {useRef, type ReactElement} from 'react';

import {AddButton} from '../components/AddButton';
import {FilterStrip} from '../components/FilterStrip';
import {ScanField, type ScanFieldHandle} from '../components/ScanField';
import {orderEditor} from '../constants/strings/sales';
import {useFormat} from '../hooks/useSessionState';
import {useProductEntry, type ProductEntryOptions} from './useProductEntry';

/** Adds a line to a cart, an order or a transfer, by a scan, by name or from the product picker. */
export function AddProductStrip(options: ProductEntryOptions): ReactElement {
  const {decimalSeparator} = useFormat();
  const {handleScan, openPicker, picker} = useProductEntry(options);
  const scanFieldRef = useRef<ScanFieldHandle>(null);
  const typedText = useRef('');

  function searchTypedText(): void {
    const {code, qty} = parseScanCommand(typedText.current, decimalSeparator);
    scanFieldRef.current?.clear();
    openPicker(code, qty ?? 1);
  }

  return (
    <>
      <FilterStrip
        search={
          <ScanField
            ref={scanFieldRef}
            placeholder={orderEditor.scanPlaceholder}
            onChange={text => (typedText.current = text)}
            onSubmit={handleScan}
          />
        }
        actions={<AddButton label={orderEditor.addProduct} onPress={searchTypedText} />}
      />
      {picker}
    </>
  );
}
