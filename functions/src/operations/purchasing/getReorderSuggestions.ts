import {
  buildReorderSuggestion,
  compareUrgency,
  countDaysBetween,
  getAvailableQty,
  getBusinessDate,
  getCollectionQuery,
  getProduct,
  getRecentSalesStart,
  getStockLevelId,
  MAX_REORDER_SUGGESTIONS,
  needsReorder,
  QUERIES,
  RefusalError,
  reorderRequestSchema,
  sumUnitsSoldSince,
  type CollectionName,
  type RecordQuery,
  type Records,
  type ReorderFigures,
  type ReorderResponse,
} from '@cratewell/domain';
import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {buildFirestoreQuery, readRecordsById} from '../../firestoreQuery';
import {authorizeCaller, requireWarehouseAccess} from '../../runner/authorization';
import {defineCallable} from '../../runner/callable';

const PRODUCT_FIELDS = ['active', 'tracksStock', 'reorderLevel'] as const;
const STOCK_LEVEL_FIELDS = ['onHand', 'reserved', 'onOrder', 'unitsSoldByWeek'] as const;

/** Streams only `fields` of every match in one request, so that a large catalog fits in memory. */
async function readFields<Collection extends CollectionName, Field extends keyof Records[Collection] & string>(
  businessId: string,
  query: RecordQuery<Collection>,
  fields: readonly Field[],
): Promise<Map<string, Pick<Records[Collection], Field>>> {
  const recordsById = new Map<string, Pick<Records[Collection], Field>>();
  const stream = buildFirestoreQuery(businessId, query)
    .select(...fields)
    .stream();
  for await (const snapshot of stream as unknown as AsyncIterable<QueryDocumentSnapshot>) {
    recordsById.set(snapshot.id, snapshot.data() as Pick<Records[Collection], Field>);
  }
  return recordsById;
}

/** Returns the figures of the products that need reordering, most urgent first. */
async function findCandidates(
  businessId: string,
  warehouseId: string,
  productIds: readonly string[] | null | undefined,
  salesStartDate: string,
): Promise<ReorderFigures[]> {
  const [productsById, levelsById] = await Promise.all(
    productIds
      ? [
          readRecordsById(businessId, 'products', productIds),
          readRecordsById(
            businessId,
            'stockLevels',
            productIds.map(id => getStockLevelId(id, warehouseId)),
          ),
        ]
      : [
          readFields(businessId, getCollectionQuery('products'), PRODUCT_FIELDS),
          readFields(businessId, QUERIES.stockLevelsOfWarehouse({where: {warehouseId}}), STOCK_LEVEL_FIELDS),
        ],
  );
  return [...productsById]
    .filter(([, product]) => product.active && product.tracksStock)
    .map(([productId, {reorderLevel}]) => {
      const level = levelsById.get(getStockLevelId(productId, warehouseId));
      return {
        productId,
        reorderLevel,
        availableQty: level ? getAvailableQty(level) : 0,
        onOrder: level?.onOrder ?? 0,
        unitsSold: sumUnitsSoldSince(level?.unitsSoldByWeek ?? {}, salesStartDate),
      };
    })
    .filter(needsReorder)
    .sort(compareUrgency);
}

export const getReorderSuggestions = defineCallable(
  reorderRequestSchema,
  async (caller, {warehouseId, productIds}): Promise<ReorderResponse> => {
    const {businessId} = caller;
    const {business, member} = await authorizeCaller(caller, 'purchase');
    requireWarehouseAccess(member, warehouseId);
    if (!business.warehouseIds.includes(warehouseId)) {
      throw new RefusalError('notFound', `warehouses/${warehouseId} does not exist.`, {recordId: warehouseId});
    }
    const today = getBusinessDate(new Date(), business.timeZone);
    const salesStartDate = getRecentSalesStart(today);
    const salesDayCount = countDaysBetween(salesStartDate, today) + 1;

    const candidates = await findCandidates(businessId, warehouseId, productIds, salesStartDate);
    const urgentCandidates = candidates.slice(0, MAX_REORDER_SUGGESTIONS);
    const urgentIds = urgentCandidates.map(candidate => candidate.productId);
    const [productsById, costsById] = await Promise.all([
      readRecordsById(businessId, 'products', urgentIds),
      readRecordsById(businessId, 'purchaseCosts', urgentIds),
    ]);
    const suggestions = urgentCandidates.map(figures =>
      buildReorderSuggestion(
        getProduct(productsById, figures.productId),
        figures,
        costsById.get(figures.productId)?.supplierCosts[0],
        salesDayCount,
      ),
    );
    return {suggestions, totalCount: candidates.length, salesDayCount};
  },
);
