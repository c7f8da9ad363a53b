import {calculateCost, getAvailableQty, toUnits, type SalesLine} from '@cratewell/domain';

import {cartText} from '../constants/strings/pos';
import {getStockByProduct} from '../database/catalog';
import {findRecord} from '../database/records';
import {useLocalQuery} from '../hooks/useQueries';
import {useFormat} from '../hooks/useSessionState';
import {useUnitsInCart} from '../hooks/useUnitsInCart';
import type {Cart} from '../store/Cart';

/**
 * Returns a line's warning: too little stock or, for those whose device holds costs, a price below
 * cost. Each row on screen reads its own product, so a scan costs the same in a cart of any length.
 */
export function useLineWarning(cart: Cart, line: SalesLine, warehouseId: string): string | undefined {
  const format = useFormat();
  const {productId} = line;
  const unitsInCart = useUnitsInCart(cart, productId);
  const {data: {stock, cost} = {}} = useLocalQuery(
    ['lineWarning', warehouseId, productId],
    ['stockLevels', 'productCosts'],
    async sql => ({
      stock: (await getStockByProduct(sql, [productId], warehouseId)).get(productId),
      cost: await findRecord(sql, 'productCosts', productId),
    }),
  );

  const availableQty = stock && line.tracksStock ? getAvailableQty(stock) : Infinity;
  if (unitsInCart > availableQty) {
    return availableQty > 0 ? cartText.onlyAvailable(format.formatQty(availableQty)) : cartText.outOfStock;
  }
  return cost && line.lineTotal < calculateCost(toUnits(line), cost.avgCostScaled) ? cartText.belowCost : undefined;
}
