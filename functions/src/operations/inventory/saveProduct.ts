import {
  calculateCost,
  checkActive,
  createValidationError,
  mergeFields,
  PRODUCT_DEFAULTS,
  scaleCost,
  type Payload,
  type Product,
} from '@cratewell/domain';

import {getAvgCostScaled, setAvgCostScaled} from '../../posting/costs';
import {moveStock} from '../../posting/movements';
import {auditPrices} from '../../posting/priceAudit';
import {getStockLevel, listStockReads} from '../../posting/stockLevels';
import {requireUnusedId, requireVersion} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {OperationContext} from '../../runner/OperationContext';
import type {UnitOfWork} from '../../runner/UnitOfWork';
import {claimProductKeys, listProductKeys} from './productKeys';
import {recordRemovedPacks, updatePackPrices} from './removedPacks';

function requireNoStock(unit: UnitOfWork, productId: string): void {
  const levels = unit.business.warehouseIds.map(warehouseId => getStockLevel(unit, productId, warehouseId));
  if (levels.some(level => level.onHand !== 0 || level.reserved !== 0 || level.onOrder !== 0)) {
    throw createValidationError(
      'tracksStock',
      `cannot be false while product ${productId} is on hand, reserved or on order`,
    );
  }
}

async function postOpeningStock(
  context: OperationContext,
  product: Product,
  openingStock: Payload<'saveProduct'>['openingStock'],
): Promise<void> {
  for (const {warehouseId, qty} of openingStock ?? []) {
    if (product.version > 1 || !product.tracksStock) {
      throw createValidationError('openingStock', 'is allowed only when creating a product that tracks stock');
    }
    context.enforceRules(checkActive([await context.unit.get('warehouses', warehouseId)]));
    const reference = {collection: 'products', id: product.id} as const;
    await moveStock(context, {productId: product.id, warehouseId, qty, type: 'adjust', reason: 'opening', reference});
  }
}

export const saveProduct: OperationHandler<'saveProduct'> = {
  listReads: (payload, {business}) => [...listStockReads(business, [payload.id]), ...listProductKeys(payload)],

  async run(context, payload) {
    const {unit} = context;
    const {id, version} = payload;
    await unit.load(listStockReads(unit.business, [id]));
    const previousAvgCost = calculateCost(1, getAvgCostScaled(unit, id));
    const current = version > 0 ? unit.require('products', id) : undefined;
    if (current) {
      const recordWithCost = {...current, avgCost: previousAvgCost};
      requireVersion(recordWithCost, version);
    } else {
      await requireUnusedId(unit, 'products', id);
    }

    const product = unit.save('products', id, mergeFields(PRODUCT_DEFAULTS, current, payload));
    await claimProductKeys(unit, product, current);
    if (!product.tracksStock) {
      requireNoStock(unit, id);
    }
    const avgCost = payload.avgCost === undefined ? previousAvgCost : (payload.avgCost ?? 0);
    // An unchanged `avgCost` keeps the decimals that only `avgCostScaled` holds.
    if (!current || avgCost !== previousAvgCost) {
      setAvgCostScaled(unit, id, scaleCost(avgCost));
    }
    await postOpeningStock(context, product, payload.openingStock);

    if (current) {
      recordRemovedPacks(unit, current, product);
      await updatePackPrices(unit, current, product);
      auditPrices(context, current, product);
      context.addAuditEvent({
        type: 'cost',
        subjectId: id,
        subjectName: product.name,
        changes: [{field: 'avgCost', before: previousAvgCost, after: avgCost}],
      });
    }
    return {id};
  },
};
