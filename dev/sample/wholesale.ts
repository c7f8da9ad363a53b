import {randomUUID} from 'node:crypto';

import {
  calculateChangedPrice,
  calculateLineAmounts,
  calculateTotals,
  type OperationRequest,
  type PriceBreak,
  type Product,
} from '@cratewell/domain';
import {range} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {getBackdatedOptions, type Sample} from './sample';
import {buildSampleLine} from './trade';

const OPENING_FLOAT = 15_000;
const SHIFT_MINUTES = 420;
const SALES_PER_SHIFT = 4;
const WINDOW_CLEANING_COST = 1200;
/** Enough for every sample shift to sell from. */
const MIN_STOCK = 40;

const PRICE_LISTS = [
  {name: 'Trade', discountBp: 500, customerIndexes: [0, 4, 6], skuPattern: /^(DRY-10(0[125]|13)|OIL-100[13])$/},
  {name: 'Key accounts', discountBp: 1200, customerIndexes: [7], skuPattern: /^DRK-100[1-3]$/},
  {name: 'Schools and charities', discountBp: 1000, customerIndexes: [9], skuPattern: null},
];

const CLOSED_SHIFTS = [
  {role: 'cashier', daysAgo: 4, variance: 0, note: null},
  {role: 'manager', daysAgo: 3, variance: 200, note: null},
  {role: 'cashier', daysAgo: 2, variance: 0, note: null},
  {role: 'cashier', daysAgo: 1, variance: -450, note: 'Counted twice. Probably wrong change.'},
] as const;

function buildPriceBreaks({sku, salePrice, packs: [pack]}: Product, discountBp: number): PriceBreak[] {
  // One deep break shows the below-cost warning.
  const largestDiscountBp = sku === 'DRY-1005' ? 4000 : discountBp + 700;
  const standardPrice = pack?.salePrice ?? salePrice;
  const packId = pack?.id ?? null;
  return [
    {packId, minQty: pack ? 2 : 5, unitPrice: calculateChangedPrice(standardPrice, -discountBp - 300)},
    {packId, minQty: pack ? 10 : 20, unitPrice: calculateChangedPrice(standardPrice, -largestDiscountBp)},
  ];
}

async function addPriceLists({business, clients, products, customers}: Sample): Promise<void> {
  const currentCustomers = await business.listRecords('customers');
  const requests = PRICE_LISTS.flatMap(({name, discountBp, customerIndexes, skuPattern}) => {
    const priceListId = randomUUID();
    const customerIds = customerIndexes.map(index => customers[index]?.id);
    return [
      createRequest('savePriceList', {id: priceListId, version: 0, name, discountBp}),
      ...products
        .filter(product => skuPattern?.test(product.sku))
        .map(product => ({productId: product.id, priceBreaks: buildPriceBreaks(product, discountBp)}))
        .map(prices => createRequest('savePrices', {...prices, priceListId, version: 0})),
      ...currentCustomers
        .filter(({id}) => customerIds.includes(id))
        .map(({id, version, name: customerName}) =>
          createRequest('saveCustomer', {id, version, name: customerName, priceListId}),
        ),
    ];
  });
  await clients.manager.postAll(requests);
}

/** Returns the requests of a shift that is still open, and the cash that they leave in the drawer. */
function buildShift(
  {random, mainWarehouseId: warehouseId}: Sample,
  products: readonly Product[],
  daysAgo: number,
): {shiftId: string; requests: OperationRequest[]; expectedCash: number} {
  const shiftId = randomUUID();
  const opening = {id: shiftId, warehouseId, openingFloat: OPENING_FLOAT};
  const requests = [createRequest('openShift', opening, getBackdatedOptions(daysAgo, SHIFT_MINUTES))];
  let expectedCash = OPENING_FLOAT - WINDOW_CLEANING_COST;
  for (const saleIndex of range(SALES_PER_SHIFT, 0, -1)) {
    const line = buildSampleLine(random.pickItem(products), random.getInteger(2, 6));
    const {total} = calculateTotals([calculateLineAmounts(line)]);
    const method = saleIndex % 2 === 0 ? 'cash' : 'card';
    expectedCash += method === 'cash' ? total : 0;
    requests.push(
      createRequest(
        'postSale',
        {id: randomUUID(), warehouseId, shiftId, lines: [line], tenders: [{method, amount: total}]},
        getBackdatedOptions(daysAgo, saleIndex * 60),
      ),
    );
  }
  requests.push(
    createRequest(
      'recordCashMovement',
      {id: randomUUID(), shiftId, direction: 'out', amount: WINDOW_CLEANING_COST, reason: 'Window cleaner'},
      getBackdatedOptions(daysAgo, 30),
    ),
  );
  return {shiftId, requests, expectedCash};
}

async function addShifts(sample: Sample): Promise<void> {
  const {business, clients, mainWarehouseId} = sample;
  const stockedIds = (await business.listRecords('stockLevels'))
    .filter(level => level.warehouseId === mainWarehouseId && level.onHand - level.reserved >= MIN_STOCK)
    .map(level => level.productId);
  const products = sample.products.filter(product => stockedIds.includes(product.id));
  for (const {role, daysAgo, variance, note} of CLOSED_SHIFTS) {
    const {shiftId, requests, expectedCash} = buildShift(sample, products, daysAgo);
    const closing = {id: shiftId, countedCash: expectedCash + variance, note};
    await clients[role].postAll([...requests, createRequest('closeShift', closing, getBackdatedOptions(daysAgo))]);
  }
  await clients.cashier.postAll(buildShift(sample, products, 0).requests);
}

/** Three price lists with their customers, four counted shifts, and the cashier's open one. */
export async function addWholesaleSamples(sample: Sample): Promise<void> {
  await addPriceLists(sample);
  await addShifts(sample);
}
