import {randomUUID} from 'node:crypto';

import type {OperationRequest, PayloadInput, Product} from '@cratewell/domain';

import {createRequest} from '../support/ApiClient';
import {calculateTotal} from '../support/calculateTotal';
import {getTimeMs} from './History';
import {allocateStock, buildSalesLine, getUnallocatedQty, type Sample} from './sample';

/** The pending count's difference from the recorded stock, by index in the category. */
const COUNT_VARIANCES = [0, -2, 0, 0, 1, 0, -5, 0, 0, 0, -1, 0];
const MIN_UNALLOCATED_QTY = 40;

function listStockedProducts(sample: Sample, category: string): Product[] {
  return sample.products.filter(
    product => product.category === category && getUnallocatedQty(sample, product) >= MIN_UNALLOCATED_QTY,
  );
}

function createTransfer(sample: Sample, category: string): OperationRequest {
  const lines = listStockedProducts(sample, category)
    .slice(0, 4)
    .map(product => {
      const [pack] = product.packs;
      const unitCount = allocateStock(sample, product, pack?.unitCount ?? 6);
      return {productId: product.id, packId: pack?.id, qty: pack ? 1 : unitCount};
    });
  const route = {fromWarehouseId: sample.mainWarehouseId, toWarehouseId: sample.secondWarehouseId};
  return createRequest('transferStock', {...route, id: randomUUID(), lines, note: 'Weekly top-up'});
}

function createAdjustments(
  sample: Sample,
  category: string,
  changes: Pick<PayloadInput<'adjustStock'>, 'qty' | 'reason' | 'note'>[],
): OperationRequest[] {
  return listStockedProducts(sample, category).flatMap(({id: productId}, index) => {
    const change = changes[index];
    const location = {warehouseId: sample.mainWarehouseId, productId};
    return change ? [createRequest('adjustStock', {...change, ...location, id: randomUUID()})] : [];
  });
}

function addPendingCount({history, products, openingStock, secondWarehouseId: warehouseId}: Sample): void {
  const category = 'Spices';
  const lines = products
    .filter(product => product.category === category)
    .slice(0, COUNT_VARIANCES.length)
    .map(({id: productId}, index) => ({
      productId,
      countedQty: Math.max((openingStock.second.get(productId) ?? 0) + (COUNT_VARIANCES[index] ?? 0), 0),
      countedAt: new Date(getTimeMs(history.now, 1, `17:${10 + index}`)).toISOString(),
    }));
  history.add('clerk', 1, '17:30', [createRequest('postStockCount', {id: randomUUID(), warehouseId, category, lines})]);
}

/** Sells two more than the second warehouse holds, offline, which flags the sale for review. */
function addOversale(sample: Sample): void {
  const {history, openingStock, secondWarehouseId: warehouseId} = sample;
  const lines = listStockedProducts(sample, 'Cleaning')
    .slice(0, 1)
    .map(product => buildSalesLine(sample, product, {qty: (openingStock.second.get(product.id) ?? 0) + 2}));
  const tenders = [{method: 'card', amount: calculateTotal(lines)} as const];
  history.add('manager', 1, '17:02', [
    createRequest('postSale', {id: randomUUID(), warehouseId, lines, tenders}, {offline: true}),
  ]);
}

/** Transfers and adjustments for the history, and something in each tab of Reviews. */
export function addInventoryOperations(sample: Sample): void {
  const {history} = sample;
  ['Oils and sauces', 'Tinned', 'Drinks'].forEach((category, weeksAgo) => {
    history.add('clerk', weeksAgo * 7 + 2, '08:35', [createTransfer(sample, category)]);
  });
  const appliedAdjustments = createAdjustments(sample, 'Oils and sauces', [
    {qty: -2, reason: 'damage', note: 'Dented in the van'},
    {qty: 1, reason: 'count'},
  ]);
  const pendingAdjustments = createAdjustments(sample, 'Chilled', [
    {qty: -4, reason: 'damage', note: 'Fridge 2 was left open overnight'},
    {qty: -1, reason: 'loss'},
  ]);
  history.add('manager', 4, '08:25', appliedAdjustments);
  history.add('clerk', 0, '08:15', pendingAdjustments);
  addPendingCount(sample);
  addOversale(sample);
}
