import {isDeepStrictEqual} from 'node:util';

import {
  canReadCollection,
  COLLECTION_NAMES,
  getSyncedCollections,
  getSyncQuery,
  matchesQuery,
  type CollectionName,
  type Records,
} from '@cratewell/domain';
import {memoize, sum} from 'es-toolkit';

import {reconcileBusiness} from '../../scripts/reconcile/index';
import {listRecords} from '../../src/database/records';
import type {Session} from '../../src/sync/Session';
import type {EmulatorBusiness} from '../support/EmulatorBusiness';
import {sumChanges, type FigureChanges, type Model} from './Model';

type ListStored = <Collection extends CollectionName>(collection: Collection) => Promise<Records[Collection][]>;

/** Each accepted operation posted, with the result that its user saw, and nothing else did. */
async function checkOperations(model: Model, listStored: ListStored): Promise<string[]> {
  const storedResults = new Map((await listStored('operationResults')).map(result => [result.id, result]));
  const violations = [...storedResults.keys()]
    .filter(clientOpId => !model.acceptedOperations.has(clientOpId))
    .map(clientOpId => `${clientOpId} posted, but was shown as failed or was discarded.`);
  for (const [clientOpId, {result}] of model.acceptedOperations) {
    const stored = storedResults.get(clientOpId);
    if (!stored) {
      violations.push(`${clientOpId} was shown as done, but did not post.`);
    } else if (result && (result.changeSeq !== stored.changeSeq || (result.number ?? null) !== stored.number)) {
      violations.push(`${clientOpId} returned ${JSON.stringify(result)}, but is stored as ${JSON.stringify(stored)}.`);
    }
  }
  return violations;
}

/** Returns the server's figures in the model's terms. */
async function listStoredFigures(listStored: ListStored): Promise<FigureChanges> {
  const figures: FigureChanges = [];
  for (const {id, onHand} of await listStored('stockLevels')) {
    figures.push([`onHand/${id}`, onHand]);
  }
  // A count's variance depends on the order of arrival, which the model does not know.
  for (const {productId, warehouseId, qty, reason} of await listStored('stockMovements')) {
    if (reason === 'count' || reason === 'countOffset') {
      figures.push([`onHand/${productId}_${warehouseId}`, -qty]);
    }
  }
  for (const {line, warehouseId, status} of await listStored('stockAdjustments')) {
    if (line) {
      const levelId = `${line.productId}_${warehouseId}`;
      figures.push([`adjustment/${levelId}`, line.qty], [`onHand/${levelId}`, status === 'applied' ? -line.qty : 0]);
    }
  }
  (await listStored('customers')).forEach(({id, balance}) => figures.push([`customer/${id}`, balance]));
  (await listStored('suppliers')).forEach(({id, balance}) => figures.push([`supplier/${id}`, balance]));
  (await listStored('shifts')).forEach(({totals}) => figures.push(['drawerCash', totals.cashIn - totals.cashOut]));
  for (const {revenue, invoiceCount, expenses, paymentsByMethod} of await listStored('dailyTotals')) {
    figures.push(...Object.entries({revenue, invoiceCount, expenses, money: sum(Object.values(paymentsByMethod))}));
  }
  return figures;
}

/** Nothing was applied twice or in part. */
async function checkFigures(model: Model, listStored: ListStored): Promise<string[]> {
  const expectedFigures = model.sumFigures();
  const storedFigures = sumChanges(await listStoredFigures(listStored));
  return [...new Set([...expectedFigures.keys(), ...storedFigures.keys()])].flatMap(figure => {
    const [expected = 0, actual = 0] = [expectedFigures.get(figure), storedFigures.get(figure)];
    return expected === actual ? [] : `${figure} is ${actual}, expected ${expected}.`;
  });
}

/** The cache equals the server, holds nothing that the role may not read, and the queue is empty. */
async function checkDevice({database, member}: Session, listStored: ListStored): Promise<string[]> {
  const violations: string[] = [];
  for (const collection of getSyncedCollections(member.role)) {
    const query = getSyncQuery(collection, member);
    const indexRecords = (records: {id: string}[]): Map<string, object> =>
      new Map(records.filter(record => matchesQuery(query, record)).map(record => [record.id, record]));
    const cachedRecords = indexRecords(await listRecords(database, collection));
    // The cache stores JSON, which has no negative zero.
    const storedRecords = indexRecords(JSON.parse(JSON.stringify(await listStored(collection))));
    for (const id of new Set([...cachedRecords.keys(), ...storedRecords.keys()])) {
      const [cached, stored] = [cachedRecords.get(id), storedRecords.get(id)];
      if (!isDeepStrictEqual(cached, stored)) {
        violations.push(`${collection}/${id} is ${JSON.stringify(cached)}, expected ${JSON.stringify(stored)}.`);
      }
    }
  }
  for (const collection of COLLECTION_NAMES.filter(name => !canReadCollection(member.role, name))) {
    const records = await listRecords(database, collection);
    violations.push(...records.map(({id}) => `${collection}/${id} is cached, but the role may not read it.`));
  }
  const queuedRows = await database.query<{id: string}>(
    'SELECT client_op_id AS id FROM queue UNION SELECT client_op_id FROM pending_effects',
  );
  violations.push(...queuedRows.map(({id}) => `${id} is still in the queue.`));
  return violations.map(violation => `Device of ${member.role} ${member.userId}: ${violation}`);
}

/** Returns every broken guarantee. The devices must have synced, with nothing in flight. */
export async function listViolations(
  business: EmulatorBusiness,
  model: Model,
  sessions: readonly Session[],
): Promise<string[]> {
  const listStored = memoize((collection: CollectionName) => business.listRecords(collection)) as ListStored;
  const violations = [...(await checkOperations(model, listStored)), ...(await checkFigures(model, listStored))];
  for (const session of sessions) {
    violations.push(...(await checkDevice(session, listStored)));
  }
  const discrepancies = await reconcileBusiness(business.businessId);
  return [...violations, ...discrepancies.map(discrepancy => `Reconciliation: ${JSON.stringify(discrepancy)}`)];
}
