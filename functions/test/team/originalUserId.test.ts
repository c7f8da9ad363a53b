import {
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  createRequest,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {buildExpense} from '../business/fixtures';

let business;
let manager;
let formerCashier;
let product;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  manager = await business.addMember('manager');
  formerCashier = await business.addMember('cashier');
  product = await addProduct(business);
  await business.admin.call('setRole', {userId: formerCashier.userId, active: false});
});

function getOptions(member = formerCashier) {
  return {offline: true, occurredAt: new Date().toISOString(), originalUserId: member.userId};
}

function buildQueuedSale(lineFields = {}) {
  return buildSale(business, [buildLine(product, lineFields)]);
}

describe("a deactivated cashier's sale at a changed price, submitted by a manager", () => {
  let result;

  beforeAll(async () => {
    result = await manager.post('postSale', buildQueuedSale({unitPrice: 900}), getOptions());
  });

  test('belongs to the cashier', async () => {
    expect((await business.getRecord('salesDocs', result.id)).createdBy).toBe(formerCashier.userId);
  });

  test("is checked under the cashier's role", () => {
    expect(result.flags).toEqual(['priceChanged']);
  });

  test('is logged with both members', async () => {
    expect((await business.listRecords('auditEvents')).filter(event => event.subjectId === result.id)).toMatchObject([
      {type: 'submittedForMember', userId: formerCashier.userId, managerId: manager.userId},
    ]);
  });
});

test('an operation that the member already posted is not posted again', async () => {
  const cashier = await business.addMember('cashier');
  const request = createRequest('postSale', buildQueuedSale());
  const firstResult = await cashier.call('postOp', request);
  expect(await manager.call('postOp', {...request, ...getOptions(cashier)})).toEqual(firstResult);
});

test("an operation above the member's role is forbidden", async () => {
  await expect(manager.post('saveExpense', buildExpense(), getOptions())).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});

test('a cashier cannot submit for another member', async () => {
  const cashier = await business.addMember('cashier');
  await expect(cashier.post('postSale', buildQueuedSale(), getOptions(manager))).rejects.toMatchObject(
    buildRefusal('forbidden'),
  );
});

test("a manager cannot use an admin's id for an operation that is never queued", async () => {
  await expect(
    manager.post('saveBusiness', {version: 1, name: 'Renamed'}, {originalUserId: business.admin.userId}),
  ).rejects.toMatchObject(buildRefusal('forbidden'));
});

test('a user who is not a member is not found', async () => {
  await expect(manager.post('postSale', buildQueuedSale(), getOptions({userId: 'unknown'}))).rejects.toMatchObject(
    buildRefusal('notFound'),
  );
});
