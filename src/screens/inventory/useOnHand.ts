import {getStockByProduct} from '../../database/catalog';
import {useLocalQuery} from '../../hooks/useQueries';

/** Returns the lookup of each product's on-hand stock in a warehouse; it gives undefined while that loads. */
export function useOnHand(productIds: string[], warehouseId: string): (productId: string) => number | undefined {
  const {data} = useLocalQuery(
    ['onHand', productIds, warehouseId],
    ['stockLevels'],
    sql => getStockByProduct(sql, productIds, warehouseId),
    {keepsPreviousData: true},
  );
  return productId => data?.get(productId)?.onHand;
}
