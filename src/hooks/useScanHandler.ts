import {parseScanCommand} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';

import {scanning} from '../constants/strings/common';
import {cartText} from '../constants/strings/pos';
import {findProductByCode, type ProductChoice} from '../database/catalog';
import {showToast} from '../store/overlays';
import {useSession} from './contexts';
import {useAccess, useFormat} from './useSessionState';

export type ChoiceHandler = (choice: ProductChoice, qty: number) => void | Promise<void>;

interface ScanOptions {
  allowsInactive?: boolean;
  /** Receives text that is no product's code and reads as a name. */
  onSearch?(text: string, qty: number): void;
}

/** One word with a digit is a code. As a search it would offer the products whose codes only start with it. */
function isSearchText(text: string): boolean {
  return !/\d/.test(text) || /\s/.test(text);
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
    } else if (!choice && onSearch && isSearchText(code)) {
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
