import {
  getPriceListTotals,
  readPriceRowPage,
  type PriceListTerms,
  type PriceListTotals,
  type PriceRow,
  type PriceRowFilter,
} from '../../database/priceLists';
import {usePagedList, type ListState} from '../../hooks/useLists';
import {useLocalQuery} from '../../hooks/useQueries';

const PRICE_TOPICS = ['prices', 'products', 'productCosts'] as const;

export function usePriceRows({id, discountBp}: PriceListTerms, filter: PriceRowFilter): ListState<PriceRow> {
  return usePagedList<PriceRow, number>(
    ['priceRows', id, discountBp, filter],
    PRICE_TOPICS,
    async ({database}, offset, limit) => {
      const {rows, nextOffset} = await readPriceRowPage(database, {id, discountBp}, filter, {
        limit,
        offset: offset ?? 0,
      });
      return {items: rows, isFromCache: false, nextCursor: nextOffset};
    },
    {keepsPreviousData: true},
  );
}

/** Undefined until the first count has finished, which in a large catalogue is after the first rows show. */
export function usePriceListTotals({id, discountBp}: PriceListTerms): PriceListTotals | undefined {
  return useLocalQuery(
    ['priceListTotals', id, discountBp],
    PRICE_TOPICS,
    sql => getPriceListTotals(sql, {id, discountBp}),
    {keepsPreviousData: true},
  ).data;
}
