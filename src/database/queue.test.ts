import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {ClosedDatabaseError, Database} from './Database';
import {BUSINESS_MIGRATIONS} from './migrations';
import {insertEntry, listSendableEntries, listUnacknowledgedIds, markEntriesSent, refuseEntry} from './queue';
import {deleteEntry} from './queueOutcomes';

const REFUSAL = {code: 'not-found', message: 'Refused.'};

let database;

/** Each payload's `id` is also its `clientOpId`. */
function queuePayloads(payloads, userId = 'cashier') {
  return database.transact(async transaction => {
    for (const payload of payloads) {
      const entry = {clientOpId: payload.id, userId, op: 'postSale', payload};
      await insertEntry(transaction, {...entry, occurredAt: '2026-01-05T00:00:00.000Z', subject: null, amount: null});
    }
  });
}

function refuseQueuedEntry(clientOpId) {
  return database.transact(transaction => refuseEntry(transaction, clientOpId, REFUSAL));
}

async function listSendableIds() {
  return (await listSendableEntries(database, 'cashier')).map(entry => entry.clientOpId);
}

beforeEach(async () => {
  database = await Database.open(createMemorySqlite(), 'queue', BUSINESS_MIGRATIONS);
});

afterEach(() => database.close());

test('a refused entry blocks its indirect dependants', async () => {
  await queuePayloads([
    {id: 'customer'},
    {id: 'sale', customerId: 'customer'},
    {id: 'payment', docIds: ['sale']},
    {id: 'other'},
  ]);
  await refuseQueuedEntry('customer');
  expect(await listSendableIds()).toEqual(['other']);
});

test('a refused entry does not block an earlier one that refers to it', async () => {
  await queuePayloads([{id: 'sale', shiftId: 'shift'}, {id: 'shift'}]);
  await refuseQueuedEntry('shift');
  expect(await listSendableIds()).toEqual(['sale']);
});

test("another member's entry blocks its dependants", async () => {
  await queuePayloads([{id: 'customer'}], 'colleague');
  await queuePayloads([{id: 'sale', customerId: 'customer'}, {id: 'other'}]);
  expect(await listSendableIds()).toEqual(['other']);
});

test('discarding a refused entry releases its dependants', async () => {
  await queuePayloads([{id: 'customer'}, {id: 'sale', customerId: 'customer'}]);
  await refuseQueuedEntry('customer');
  await database.transact(transaction => deleteEntry(transaction, 'customer'));
  expect(await listSendableIds()).toEqual(['sale']);
});

test('only an entry that was sent can have posted', async () => {
  await queuePayloads([{id: 'sent'}, {id: 'unsent'}]);
  await database.transact(transaction => markEntriesSent(transaction, ['sent']));
  expect(await listUnacknowledgedIds(database)).toEqual(['sent']);
});

test('an entry of schema version 1 counts as sent', async () => {
  const sqlite = createMemorySqlite();
  await database.close();
  database = await Database.open(sqlite, 'queue', BUSINESS_MIGRATIONS.slice(0, 1));
  await queuePayloads([{id: 'sale'}]);
  await database.close();
  database = await Database.open(sqlite, 'queue', BUSINESS_MIGRATIONS);
  expect(await listUnacknowledgedIds(database)).toEqual(['sale']);
});

test('a closed database queues nothing', async () => {
  await database.close();
  await expect(queuePayloads([{id: 'sale'}])).rejects.toThrow(ClosedDatabaseError);
});
