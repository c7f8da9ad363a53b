import {randomUUID} from 'node:crypto';

import {QUERIES} from '@cratewell/domain';

import {runBusinessTransaction} from '../../functions/src/runner/businessTransaction';
import {
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  createRequest,
  EmulatorBusiness,
  getStockLevel,
} from '../support/fixtures';

let business;

function postRequest(request) {
  return business.admin.call('postOp', request);
}

async function listConcurrentRefusals(requests) {
  const outcomes = await Promise.allSettled(requests.map(postRequest));
  return outcomes.filter(({status}) => status === 'rejected').map(({reason}) => reason);
}

function buildShift({warehouseId}) {
  return {id: randomUUID(), warehouseId, openingFloat: 0};
}

beforeEach(async () => {
  business = await EmulatorBusiness.create();
});

test('two concurrent requests with one clientOpId post once', async () => {
  const product = await addProduct(business, {onHand: 10});
  const request = createRequest('postSale', buildSale(business, [buildLine(product)]));
  const [first, second] = await Promise.all([postRequest(request), postRequest(request)]);
  expect([second, (await getStockLevel(business, product)).onHand]).toEqual([first, 9]);
});

test('one of two concurrent sales of the last unit is refused', async () => {
  const product = await addProduct(business, {onHand: 1});
  const requests = [1, 2].map(() => createRequest('postSale', buildSale(business, [buildLine(product)])));
  expect(await listConcurrentRefusals(requests)).toMatchObject([buildRefusal('insufficientStock')]);
});

test('one of two concurrent operations that a query keeps exclusive is refused', async () => {
  const requests = [1, 2].map(() => createRequest('openShift', buildShift(business)));
  expect(await listConcurrentRefusals(requests)).toMatchObject([buildRefusal('invalidStatus')]);
});

test('an open transaction that has queried a collection does not block that collection in another business', async () => {
  const otherBusiness = await EmulatorBusiness.create();
  const shift = buildShift(otherBusiness);
  const {businessId, warehouseId, admin} = business;
  const result = await runBusinessTransaction({businessId, userId: admin.userId, role: 'admin'}, [], async unit => {
    await unit.query(QUERIES.shifts({where: {userId: admin.userId, warehouseId, status: 'open'}}));
    return otherBusiness.admin.post('openShift', shift);
  });
  expect(result.id).toBe(shift.id);
});
