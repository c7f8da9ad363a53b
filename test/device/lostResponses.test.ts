import {waitUntil} from '../../dev/tooling/processes';
import {ConnectionError, ServerFaultError} from '../../src/api/errors';
import {findRecord} from '../../src/database/records';
import {addCustomer} from '../support/fixtures';
import {buildInvoiceNumbers, PosFixture} from './PosFixture';

let pos;
let business;
let cashier;
let device;

beforeEach(async () => {
  pos = await PosFixture.create();
  ({business, cashier, device} = pos);
});

afterEach(() => pos.stopDevices());

describe('a lost response', () => {
  beforeEach(async () => {
    pos.interceptNextBatch(async ({send}) => {
      await send();
      throw new ConnectionError('The response was lost.');
    });
    await pos.sellProduct();
    await device.waitForSync();
  });

  test('posts one invoice', async () => {
    expect(await pos.listInvoiceNumbers()).toEqual(buildInvoiceNumbers(1));
  });

  test('deducts the shown stock once', async () => {
    expect(await pos.getShownStock()).toBe(99);
  });
});

describe('a lost response, after its member has signed out,', () => {
  async function sellWithLostResponse(saleFields = {}) {
    pos.interceptNextBatch(async ({send}) => {
      await send();
      device.setNetwork(false);
      throw new ConnectionError('The response was lost.');
    });
    await pos.sellProduct({}, saleFields);
    await waitUntil(() => device.session.store.getState().isOffline, 'the lost response', 30_000);
  }

  test.each(['cashier', 'purchaser'])('deducts the stock shown to a %s once', async role => {
    await sellWithLostResponse();
    await device.switchMember(await business.addMember(role));
    expect(await pos.getShownStock()).toBe(99);
  });

  test("raises the customer's shown balance once", async () => {
    const {id: customerId} = await addCustomer(business, {creditLimit: 5000});
    await device.waitForSync();
    await sellWithLostResponse({customerId, method: 'account'});
    await device.switchMember(business.admin);
    expect((await findRecord(device.session.database, 'customers', customerId)).balance).toBe(1000);
  });

  test('numbers the provisional invoice', async () => {
    await sellWithLostResponse({id: 'sale'});
    await device.switchMember(business.admin);
    expect((await findRecord(device.session.database, 'salesDocs', 'sale')).number).toBe('INV-000001');
  });
});

test("a request that arrives during the next member's session deducts the shown stock once", async () => {
  const sentRequest = new Promise(resolve => pos.interceptNextBatch(({args}) => new Promise(() => resolve(args[1]))));
  await pos.sellProduct();
  await device.switchMember(business.admin);
  await cashier.call('postOps', await sentRequest);
  await device.waitForSync();
  expect(await pos.getShownStock()).toBe(99);
});

test('a sale that posts although every response is a server fault deducts the shown stock once', async () => {
  device.interceptRequest = async ({args, send}) => {
    const response = await send();
    if (args[0] === 'postOps') {
      device.session.retrySync();
      throw new ServerFaultError('INTERNAL');
    }
    return response;
  };
  await pos.sellProduct();
  await device.waitForSync();
  expect(await pos.getShownStock()).toBe(99);
});
