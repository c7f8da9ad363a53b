import {parseScanCommand} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';

import {scanning} from '../constants/strings/common';
import {cartText} from '../constants/strings/pos';
import {findProductByCode, type ProductChoice} from '../database/catalog';
import {searchRecords} from '../database/search';
import {showToast} from '../store/overlays';
import {useSession} from './contexts';
import {useAccess, useFormat} from './useSessionState';

export type ChoiceHandler = (choice: ProductChoice, qty: number) => void | Promise<void>;

interface ScanOptions {
  allowsInactive?: boolean;
  /** Receives text that is no product's code, if it has no digit or a product search finds it. */
  onSearch?(text: string, qty: number): void;
}

/** Returns the handler of a scan field: it resolves `code` or `12*code`, and says so when it cannot. */
export function useScanHandler(
  onProduct: ChoiceHandler,
  {allowsInactive = false, onSearch}: ScanOptions = {},
): (text: string) => Promise<void> {
  const {database} = useSession();
  const {decimalSeparator} = useFormat();
  const navigation = useNavigation();
  const can = useAccess();

  async function isSearchText(text: string): Promise<boolean> {
    return !/\d/.test(text) || (await searchRecords(database, 'products', {text}, {limit: 1, offset: 0})).length > 0;
  }

  return async text => {
    if (text === '') {
      return;
    }
    // A code can itself look like a command, so the whole text is tried first.
    const exactChoice = await findProductByCode(database, text);
    const {qty, code} = exactChoice ? {qty: 1, code: text} : parseScanCommand(text, decimalSeparator);
    const choice = exactChoice ?? (code === text ? null : await findProductByCode(database, code));
    if (qty === null || code === '') {
      showToast(cartText.invalidQuantity(text));
    } else if (!choice && onSearch && (await isSearchText(code))) {
      onSearch(code, qty);
    } else if (!choice) {
      const addProduct = {
        label: cartText.addProduct,
        onPress: () => navigation.navigate('ProductEditor', {barcode: code}),
      };
      showToast(scanning.unknownCode(code), can('editProducts') ? addProduct : undefined);
    } else if (!choice.product.active && !allowsInactive) {
      showToast(cartText.inactiveProduct(choice.product.name));
    } else {
      await onProduct(choice, qty);
    }
  };
}
