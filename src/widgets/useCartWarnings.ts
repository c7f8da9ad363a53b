import {calculateCost, getAvailableQty, sumUnitsByProduct, toUnits} from '@cratewell/domain';
import {useMemo} from 'react';

import {cartText} from '../constants/strings/pos';
import {getStockByProduct} from '../database/catalog';
import {getRecords} from '../database/records';
import {useLocalQuery} from '../hooks/useQueries';
import {useFormat} from '../hooks/useSessionState';
import type {CartLine} from '../store/cartLines';

/** Returns a line's warning: too little stock or, for those whose device holds costs, a price below cost. */
export function useCartWarnings(
  lines: readonly CartLine[],
  warehouseId: string,
): (line: CartLine) => string | undefined {
  const format = useFormat();
  const unitsByProductId = useMemo(() => sumUnitsByProduct(lines.map(line => line.salesLine)), [lines]);
  const productIds = [...unitsByProductId.keys()];
  const {data} = useLocalQuery(
    ['cartWarnings', warehouseId, productIds.join()],
    ['stockLevels', 'productCosts'],
    async sql => ({
      stock: await getStockByProduct(sql, productIds, warehouseId),
      costs: await getRecords(sql, 'productCosts', productIds),
    }),
    {keepsPreviousData: true},
  );

  return ({salesLine}) => {
    const stock = data?.stock.get(salesLine.productId);
    const availableQty = stock && salesLine.tracksStock ? getAvailableQty(stock) : Infinity;
    if ((unitsByProductId.get(salesLine.productId) ?? 0) > availableQty) {
      return availableQty > 0 ? cartText.onlyAvailable(format.formatQty(availableQty)) : cartText.outOfStock;
    }
    const cost = data?.costs.get(salesLine.productId);
    return cost && salesLine.lineTotal < calculateCost(toUnits(salesLine), cost.avgCostScaled)
      ? cartText.belowCost
      : undefined;
  };
}
