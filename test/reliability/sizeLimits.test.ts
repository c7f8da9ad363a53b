import {createHash} from 'node:crypto';

import {MAX_BATCH_LINES, MAX_DOCUMENT_LINES, MAX_NAME_LENGTH, MAX_QTY, MAX_TOTAL} from '@cratewell/domain';
import {range, sumBy} from 'es-toolkit';
import {Transaction} from 'firebase-admin/firestore';

import {addDailyBreakdown} from '../../functions/src/posting/dailyTotals';
import {runBusinessTransaction} from '../../functions/src/runner/businessTransaction';
import {runOperations} from '../../functions/src/runner/runOperations';
import {buildProductPayload, buildSale, createRequest, EmulatorBusiness} from '../support/fixtures';
import {getDocumentSize, getWriteSize} from './firestoreSize';

const MIB = 1024 * 1024;
const DAY_MS = 24 * 60 * 60 * 1000;
const DAILY_PRODUCT_COUNT = 20_000;
const TIMEOUT_MS = 180_000;

let business;
let caller;
let products;

function createLongestId(name) {
  return createHash('sha256').update(name).digest('hex');
}

/** Each character takes three bytes, the most for one UTF-16 code unit. */
function createLongestName(suffix = '') {
  return suffix.padStart(MAX_NAME_LENGTH, '語');
}

function getPastTime(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** The emulator does not count index entries, so the runner runs in this process, where its writes can be measured. */
async function measureLargestWrites(requests) {
  const setSpy = jest.spyOn(Transaction.prototype, 'set');
  const outcomes = await runOperations(caller, requests);
  const writes = setSpy.mock.calls.map(([{path}, data]) => ({path, data}));
  setSpy.mockRestore();
  const changeSeqs = [...new Set(writes.map(write => write.data.changeSeq))];
  const getTransactionSize = changeSeq =>
    sumBy(writes, write => (write.data.changeSeq === changeSeq ? getWriteSize(write) : 0));
  return {
    outcomes,
    documentSize: Math.max(...writes.map(getDocumentSize)),
    transactionSize: Math.max(...changeSeqs.map(getTransactionSize)),
  };
}

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  caller = {userId: business.admin.userId, businessId: business.businessId, role: 'admin'};
  products = range(MAX_DOCUMENT_LINES).map(index =>
    buildProductPayload({
      id: createLongestId(`product ${index}`),
      sku: createLongestName(String(index)),
      name: createLongestName(),
      unit: createLongestName(),
      packs: [{id: createLongestId('pack'), name: createLongestName(), unitCount: 2, salePrice: 1000}],
    }),
  );
  await business.admin.post('importRecords', {
    id: 'import',
    lines: products.map(payload => ({op: 'saveProduct', payload})),
  });
}, TIMEOUT_MS);

describe('the largest batch of sales, each on a day with 20,000 distinct products', () => {
  let measurement;

  beforeAll(async () => {
    const times = range(MAX_BATCH_LINES / MAX_DOCUMENT_LINES).map(getPastTime);
    const entries = range(DAILY_PRODUCT_COUNT).map(index => [
      createLongestId(`${index}`),
      [MAX_QTY, MAX_TOTAL, MAX_TOTAL],
    ]);
    for (const time of times) {
      await runBusinessTransaction(caller, [], unit => addDailyBreakdown(unit, time.slice(0, 10), 'product', entries));
    }
    const lines = products.map(({id, packs}) => ({
      productId: id,
      packId: packs[0].id,
      qty: 1,
      unitPrice: 1000,
      discount: 0,
      taxRateBp: 0,
    }));
    const requests = times.map(occurredAt => {
      const id = createLongestId(occurredAt);
      const sale = buildSale(business, lines, {id, override: {reason: createLongestName()}});
      return createRequest('postSale', sale, {clientOpId: id, offline: true, occurredAt});
    });
    measurement = await measureLargestWrites(requests);
  }, TIMEOUT_MS);

  test('posts in order', () => {
    expect(measurement.outcomes.map(outcome => outcome.number)).toEqual(
      range(1, 6).map(number => `INV-00000${number}`),
    );
  });

  test('writes no document above 1 MiB', () => {
    expect(measurement.documentSize).toBeLessThan(MIB);
  });

  test('commits no transaction above 10 MiB', () => {
    expect(measurement.transactionSize).toBeLessThan(10 * MIB);
  });
});

test(
  'the largest transfer stays under 10 MiB when counts of both warehouses offset every line',
  async () => {
    const warehouseIds = ['from', 'to'].map(createLongestId);
    const countLines = products.map(({id}) => ({productId: id, countedQty: 0, countedAt: getPastTime(0)}));
    await business.admin.postAll(
      warehouseIds.flatMap(id => [
        createRequest('saveWarehouse', {id, version: 0, name: id, active: true}),
        createRequest('postStockCount', {id, warehouseId: id, lines: countLines}),
      ]),
    );
    const id = createLongestId('transfer');
    const [fromWarehouseId, toWarehouseId] = warehouseIds;
    const lines = products.map(product => ({productId: product.id, packId: product.packs[0].id, qty: 1}));
    const {outcomes, transactionSize} = await measureLargestWrites([
      createRequest(
        'transferStock',
        {id, fromWarehouseId, toWarehouseId, lines},
        {clientOpId: id, offline: true, occurredAt: getPastTime(1)},
      ),
    ]);
    expect(outcomes).toMatchObject([{id}]);
    expect(transactionSize).toBeLessThan(10 * MIB);
  },
  TIMEOUT_MS,
);
