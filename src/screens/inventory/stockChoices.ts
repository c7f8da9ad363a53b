import {createProductSnapshot, toUnits} from '@cratewell/domain';

import {inventory} from '../../constants/strings/inventory';
import type {ProductChoice} from '../../database/catalog';
import type {ChoiceHandler} from '../../hooks/useScanHandler';
import {showToast} from '../../store/overlays';

/** Converts `qty` of a product or one of its packs to the product's unit. */
export function getChoiceUnits({product, packId}: ProductChoice, qty: number): number {
  return toUnits({...createProductSnapshot(product, packId), qty});
}

/** Returns a handler that passes a product to `onProduct` if it tracks stock, and otherwise says that it does not. */
export function requireTrackedStock(onProduct: ChoiceHandler): ChoiceHandler {
  return (choice, qty) =>
    choice.product.tracksStock ? onProduct(choice, qty) : showToast(inventory.notStockedToast(choice.product.name));
}
