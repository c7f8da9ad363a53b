import {randomUUID} from 'node:crypto';

import {
  calculateLineAmounts,
  calculateTotals,
  getStockLevelId,
  type PayloadInput,
  type Product,
} from '@cratewell/domain';

import {createRequest} from '../support/ApiClient';
import {getBackdatedOptions, type Sample} from './sample';
import {buildSampleLine} from './trade';

/** What the pending count finds above or below the books, by position in the category. */
const COUNT_VARIANCES = [0, -2, 0, 0, 1, 0, -5, 0, 0, 0, -1, 0];

/** Transfers and adjustments for the history, and something in each tab of Reviews. */
export async function addInventorySamples(sample: Sample): Promise<void> {
  const {business, clients, products, mainWarehouseId, secondWarehouseId} = sample;
  const levelsById = new Map((await business.listRecords('stockLevels')).map(level => [level.id, level]));
  const getOnHand = (product: Product, warehouseId = mainWarehouseId): number =>
    levelsById.get(getStockLevelId(product.id, warehouseId))?.onHand ?? 0;
  const listStocked = (category: string): Product[] =>
    products.filter(product => product.category === category && getOnHand(product) >= 40);
  const buildAdjustments = (
    category: string,
    changes: Pick<PayloadInput<'adjustStock'>, 'qty' | 'reason' | 'note'>[],
  ): PayloadInput<'adjustStock'>[] =>
    listStocked(category).flatMap(({id: productId}, index) => {
      const change = changes[index];
      return change ? [{...change, id: randomUUID(), warehouseId: mainWarehouseId, productId}] : [];
    });

  const transfers = ['Oils and sauces', 'Tinned'].map((category, index) => {
    const lines = listStocked(category)
      .slice(0, 4)
      .map(({id, packs: [pack]}) => ({productId: id, packId: pack?.id, qty: pack ? 1 : 6}));
    const route = {fromWarehouseId: mainWarehouseId, toWarehouseId: secondWarehouseId};
    const payload = {...route, id: randomUUID(), lines, note: 'Weekly top-up'};
    return createRequest('transferStock', payload, getBackdatedOptions(index * 7 + 2));
  });
  const appliedAdjustments = buildAdjustments('Oils and sauces', [
    {qty: -2, reason: 'damage', note: 'Dented in the van'},
    {qty: 1, reason: 'count'},
  ]);
  const pendingAdjustments = buildAdjustments('Chilled', [
    {qty: -4, reason: 'damage', note: 'Fridge 2 was left open overnight'},
    {qty: -1, reason: 'loss'},
  ]);
  const countedAt = new Date().toISOString();
  const countLines = products
    .filter(product => product.category === 'Spices')
    .slice(0, COUNT_VARIANCES.length)
    .map((product, index) => ({
      productId: product.id,
      countedQty: Math.max(getOnHand(product, secondWarehouseId) + (COUNT_VARIANCES[index] ?? 0), 0),
      countedAt,
    }));
  const oversales = listStocked('Cleaning')
    .slice(0, 1)
    .map(product => {
      const line = buildSampleLine(product, getOnHand(product, secondWarehouseId) + 2);
      const tenders = [{method: 'card', amount: calculateTotals([calculateLineAmounts(line)]).total} as const];
      const payload = {id: randomUUID(), warehouseId: secondWarehouseId, lines: [line], tenders};
      return createRequest('postSale', payload, getBackdatedOptions(1));
    });

  await clients.manager.postAll([
    ...appliedAdjustments.map(payload => createRequest('adjustStock', payload, getBackdatedOptions(4))),
    ...oversales,
  ]);
  await clients.clerk.postAll([
    ...transfers,
    ...pendingAdjustments.map(payload => createRequest('adjustStock', payload)),
    createRequest('postStockCount', {
      id: randomUUID(),
      warehouseId: secondWarehouseId,
      category: 'Spices',
      lines: countLines,
    }),
  ]);
}
