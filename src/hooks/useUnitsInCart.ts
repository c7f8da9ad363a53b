import {sumQty, toUnits} from '@cratewell/domain';
import {useStore} from 'zustand';

import type {Cart} from '../store/Cart';

/** The units of one product over all of a cart's lines. A change to any other product renders nothing. */
export function useUnitsInCart(cart: Cart, productId: string): number {
  return useStore(cart.store, ({lines}) =>
    sumQty(lines.filter(line => line.input.productId === productId).map(line => toUnits(line.salesLine))),
  );
}
