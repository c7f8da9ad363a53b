import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {getStockByProduct} from '../../src/database/catalog';
import {listUnsentEntries} from '../../src/database/queue';
import {findRecord, listRecords} from '../../src/database/records';
import {PosCart} from '../../src/store/PosCart';
import {addProduct, buildLine, buildSale, EmulatorBusiness} from '../support/fixtures';

const TIMEOUT_MS = 180_000;

let business;
let product;
let device;

beforeEach(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business, {onHand: 1000});
  device = await HeadlessDevice.start(business.admin);
});

afterEach(() => device.stop());

async function restoreCart() {
  const cart = new PosCart(device.session);
  cart.start();
  await cart.setCustomer(null);
  return cart;
}

function sellProduct(id) {
  return device.session.submitOperation('postSale', buildSale(business, [buildLine(product)], {id}));
}

async function listPostedIds() {
  device.setNetwork(true);
  await device.waitForSync();
  return (await business.listRecords('salesDocs')).map(invoice => invoice.id);
}

describe('a failing SQLite statement', () => {
  /** Charges a cart while the statements that `isFailing` selects by index fail, then kills the app. */
  async function chargeWithFailure(id, isFailing) {
    const cart = await restoreCart();
    if (cart.getDraft().lines.length === 0) {
      await cart.addProduct({product, packId: null});
    }
    await device.session.database.query('SELECT 1');
    let statementCount = 0;
    device.interceptStatement = () => {
      if (isFailing(statementCount++)) {
        throw new Error('disk I/O error');
      }
    };
    const payload = {...cart.buildPayload(id, business.warehouseId), tenders: [{method: 'cash', amount: 1000}]};
    const isShownComplete = await cart.submit('postSale', payload).then(
      () => true,
      () => false,
    );
    const reachedCount = statementCount;
    await device.crashAndRestart();
    return {id, isShownComplete, reachedCount, isCartKept: (await restoreCart()).getDraft().lines.length > 0};
  }

  test.each([
    ['one statement fails offline', false, (index, failingIndex) => index === failingIndex],
    ['every later statement fails too, online', true, (index, failingIndex) => index >= failingIndex],
  ])(
    'leaves either a posted sale or the cart, as shown, when %s',
    async (_, hasNetwork, isFailing) => {
      device.setNetwork(hasNetwork);
      const attempts = [];
      for (let failingIndex = 0; failingIndex <= (attempts.at(-1)?.reachedCount ?? 0); failingIndex++) {
        if (hasNetwork) {
          await device.waitForSync();
        }
        attempts.push(await chargeWithFailure(`sale-${failingIndex}`, index => isFailing(index, failingIndex)));
      }
      const postedIds = await listPostedIds();
      expect(new Set(attempts.map(attempt => attempt.isShownComplete))).toEqual(new Set([false, true]));
      expect(attempts).toMatchObject(
        attempts.map(({id}) => ({isShownComplete: postedIds.includes(id), isCartKept: !postedIds.includes(id)})),
      );
    },
    TIMEOUT_MS,
  );
});

test('a full database refuses the next sale and keeps the earlier ones', async () => {
  device.setNetwork(false);
  const {database} = device.session;
  const [{page_count: pageCount}] = await database.query('PRAGMA page_count');
  await database.query(`PRAGMA max_page_count = ${pageCount + 3}`);
  const completedIds = [];
  const sellUntilFailure = async () => {
    for (let index = 100; ; index++) {
      await sellProduct(`sale-${index}`);
      completedIds.push(`sale-${index}`);
    }
  };
  await expect(sellUntilFailure()).rejects.toThrow('database or disk is full');
  await device.restart();
  expect(await listPostedIds()).toEqual(completedIds);
});

describe('rebuilding a damaged cache', () => {
  let entriesBefore;

  beforeEach(async () => {
    device.setNetwork(false);
    await sellProduct('queued');
    const {database} = device.session;
    for (const statement of [
      "INSERT INTO record_terms VALUES ('products', 'orphan', '', 'orphan')",
      "INSERT INTO records VALUES ('customers', 'garbage', 99, NULL, '', '[]', '{not json')",
      "UPDATE records SET change_seq = 999, data = json_set(data, '$.onHand', 5) WHERE collection = 'stockLevels'",
      "UPDATE sync_cursors SET position = '[not json'",
    ]) {
      await database.query(statement);
    }
    entriesBefore = await listUnsentEntries(database);
    await device.session.rebuildCache();
  });

  test('keeps the queue and the unsent invoice', async () => {
    const {database} = device.session;
    expect([await listUnsentEntries(database), await findRecord(database, 'salesDocs', 'queued')]).toMatchObject([
      entriesBefore,
      {total: 1000},
    ]);
  });

  test("restores the server's records", async () => {
    await listPostedIds();
    const {database} = device.session;
    expect({
      onHand: (await getStockByProduct(database, [product.id], business.warehouseId)).get(product.id).onHand,
      customers: await listRecords(database, 'customers'),
      orphanTerms: await database.query("SELECT * FROM record_terms WHERE id = 'orphan'"),
    }).toEqual({onHand: 999, customers: [], orphanTerms: []});
  });
});
