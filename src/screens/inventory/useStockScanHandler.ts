import {createProductSnapshot, toUnits} from '@cratewell/domain';

import {inventory} from '../../constants/strings/inventory';
import type {ProductChoice} from '../../database/catalog';
import {useScanHandler} from '../../hooks/useScanHandler';
import {showToast} from '../../store/overlays';

type ChoiceHandler = (choice: ProductChoice, qty: number) => void | Promise<void>;

/** Converts `qty` of a product or one of its packs to the product's unit. */
export function getChoiceUnits({product, packId}: ProductChoice, qty: number): number {
  return toUnits({...createProductSnapshot(product, packId), qty});
}

/** Passes scanned or picked products to `onProduct`, inactive ones included, and turns away those without stock. */
export function useStockScanHandler(onProduct: ChoiceHandler): {
  handleScan(text: string): Promise<void>;
  handleChoice: ChoiceHandler;
} {
  const handleChoice: ChoiceHandler = (choice, qty) =>
    choice.product.tracksStock ? onProduct(choice, qty) : showToast(inventory.notStockedToast(choice.product.name));
  return {handleScan: useScanHandler(handleChoice, {allowsInactive: true}), handleChoice};
}
