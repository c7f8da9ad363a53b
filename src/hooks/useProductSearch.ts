import type {Product} from '@cratewell/domain';

import {getStockByProduct, NO_STOCK, type StockFigures} from '../database/catalog';
import {tags} from '../database/recordIndex';
import {searchRecords} from '../database/search';
import {useLocalList, type ListState} from './useLists';

export interface ProductWithStock {
  product: Product;
  stock: StockFigures;
}

/** Lists the active products that match `text` and `category`, with their stock in one warehouse. */
export function useProductSearch(
  text: string,
  category: string | null,
  warehouseId: string,
): ListState<ProductWithStock> {
  return useLocalList(
    ['productSearch', text, category, warehouseId],
    ['products', 'stockLevels'],
    async (sql, page) => {
      const products = await searchRecords(
        sql,
        'products',
        {text, tags: [...(category === null ? [] : [tags.category(category)]), tags.active]},
        page,
      );
      const stockByProductId = await getStockByProduct(
        sql,
        products.map(product => product.id),
        warehouseId,
      );
      return products.map(product => ({product, stock: stockByProductId.get(product.id) ?? NO_STOCK}));
    },
  );
}
