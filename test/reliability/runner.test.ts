import {range} from 'es-toolkit';

import {
  addProduct,
  buildLine,
  buildProductPayload,
  buildRefusal,
  buildSale,
  createRequest,
  EmulatorBusiness,
  getStockLevel,
} from '../support/fixtures';

let business;
let product;

function createSaleRequest(lineFields = {}, saleFields = {}) {
  return createRequest('postSale', buildSale(business, [buildLine(product, lineFields)], saleFields));
}

async function postBatch(ops) {
  return (await business.admin.call('postOps', {ops})).results;
}

beforeEach(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business, {onHand: 10});
});

describe('a repeated clientOpId', () => {
  test('posts once inside one batch', async () => {
    const request = createSaleRequest();
    const [first, second] = await postBatch([request, request]);
    expect([second, (await getStockLevel(business, product)).onHand]).toEqual([first, 9]);
  });

  test('writes nothing, even with another payload', async () => {
    const request = createSaleRequest();
    await postBatch([request]);
    const before = await business.getBusiness();
    await postBatch([{...createSaleRequest({qty: 2}), clientOpId: request.clientOpId}]);
    expect(await business.getBusiness()).toEqual(before);
  });

  test('posts after a refusal, which is not recorded', async () => {
    const refusedRequest = createSaleRequest({qty: 11});
    await postBatch([refusedRequest]);
    expect(await postBatch([{...createSaleRequest(), clientOpId: refusedRequest.clientOpId}])).toMatchObject([
      {result: {number: 'INV-000001'}},
    ]);
  });
});

describe('a refusal inside a batch', () => {
  let outcomes;

  beforeEach(async () => {
    // The shift is checked after the sale has taken its number, stock and revenue.
    outcomes = await postBatch([createSaleRequest(), createSaleRequest({}, {shiftId: 'unknown'}), createSaleRequest()]);
  });

  test('leaves no gap in the numbers', () => {
    expect(outcomes).toMatchObject([
      {result: {number: 'INV-000001'}},
      {error: buildRefusal('notFound')},
      {result: {number: 'INV-000002'}},
    ]);
  });

  test('leaves none of its writes', async () => {
    expect({
      invoiceCount: (await business.listRecords('salesDocs')).length,
      onHand: (await getStockLevel(business, product)).onHand,
      revenue: (await business.listRecords('dailyTotals'))[0].revenue,
    }).toEqual({invoiceCount: 2, onHand: 8, revenue: 2000});
  });

  test("leaves nothing in the day's breakdown by product", async () => {
    const [shard] = await business.listRecords('dailyBreakdowns');
    expect(JSON.parse(shard.entriesJson)).toEqual([[product.id, [2, 2000, 0]]]);
  });
});

describe('a later operation of a batch', () => {
  test('finds a record that an earlier one created', async () => {
    const payload = buildProductPayload({tracksStock: false});
    const saleRequest = createRequest('postSale', buildSale(business, [buildLine(payload)]));
    expect(await postBatch([createRequest('saveProduct', payload), saleRequest])).toMatchObject([
      {result: {id: payload.id}},
      {result: {number: 'INV-000001'}},
    ]);
  });

  test('is checked against the stock that an earlier one left', async () => {
    const [, outcome] = await postBatch([createSaleRequest({qty: 6}), createSaleRequest({qty: 6})]);
    expect(outcome).toMatchObject({error: buildRefusal('insufficientStock', {availableQty: 4})});
  });

  test('finds by a query what an earlier one wrote', async () => {
    await business.admin.postAll([
      createRequest('saveCustomer', {id: 'deli', version: 0, name: 'Corner Deli', creditLimit: 1000}),
      createSaleRequest({}, {id: 'invoice', customerId: 'deli', method: 'account'}),
      createRequest('recordCustomerPayment', {id: 'payment', customerId: 'deli', method: 'card', amount: 1000}),
    ]);
    expect((await business.getRecord('salesDocs', 'invoice')).status).toBe('paid');
  });
});

describe('the limits of a batch', () => {
  function createHoldRequests(lineCounts) {
    return lineCounts.map((lineCount, index) =>
      createRequest('holdSale', {
        id: `held-${index}`,
        warehouseId: business.warehouseId,
        lines: range(lineCount).map(() => buildLine(product)),
      }),
    );
  }

  test('25 operations with 1,000 lines post', async () => {
    const outcomes = await postBatch(createHoldRequests(Array(25).fill(40)));
    expect(outcomes.filter(outcome => outcome.result)).toHaveLength(25);
  });

  test.each([
    ['26 operations', Array(26).fill(1)],
    ['1,001 lines', [200, 200, 200, 200, 200, 1]],
  ])('%s are refused as a whole', async (_, lineCounts) => {
    await expect(postBatch(createHoldRequests(lineCounts))).rejects.toMatchObject(buildRefusal('validation'));
  });
});
