import {randomUUID} from 'node:crypto';

import {canReadCollection, COLLECTION_NAMES, ROLES} from '@cratewell/domain';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, setLogLevel, where} from 'firebase/firestore';

import {PROJECT_ID} from '../../dev/support/emulatorSettings';
import {getBusinessReference} from '../src/firebaseAdmin';

const EVERY_MEMBER = ['warehouses', 'products', 'stockLevels', 'memberProfiles'];
const SELLING = ['customers', 'salesDocs', 'creditNotes', 'payments', 'accountEntries', 'priceLists', 'prices'];
const STOCK = [
  'stockMovements',
  'stockAdjustments',
  'stockCountParts',
  'stockTransfers',
  'expectedDeliveries',
  'goodsReceipts',
];
const PURCHASING = [
  'suppliers',
  'purchaseOrders',
  'supplierBills',
  'supplierPayments',
  'supplierEntries',
  'purchaseCosts',
];
const MANAGEMENT = ['productCosts', 'documentCosts', 'expenses', 'reviewItems', 'auditEvents', 'shifts'];
const MANAGER_COLLECTIONS = [...EVERY_MEMBER, ...SELLING, ...STOCK, ...PURCHASING, ...MANAGEMENT];

/** What each role may read of other people's documents, written out independently of the domain's table. */
const READABLE_COLLECTIONS = {
  admin: [...MANAGER_COLLECTIONS, 'members'],
  manager: MANAGER_COLLECTIONS,
  cashier: [...EVERY_MEMBER, ...SELLING],
  clerk: [...EVERY_MEMBER, ...STOCK],
  purchaser: [...EVERY_MEMBER, ...PURCHASING],
};

const businessId = randomUUID();
const businessPath = `businesses/${businessId}`;
let environment;

/** Each role's member has the role's name as their user id. */
function connectAsUser(userId, claims = {businessId, role: userId}) {
  return environment.authenticatedContext(userId, claims).firestore();
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

async function listAllowedCollections(sendRequest) {
  const results = await Promise.all(COLLECTION_NAMES.map(name => isAllowed(sendRequest(`${businessPath}/${name}`))));
  return COLLECTION_NAMES.filter((_, index) => results[index]).sort();
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({projectId: PROJECT_ID});
  const business = getBusinessReference(businessId);
  await Promise.all([
    business.set({name: 'Test Wholesale'}),
    ...COLLECTION_NAMES.map(name => business.collection(name).doc('existing').set({userId: 'someone-else'})),
    ...ROLES.map(role => business.collection('members').doc(role).set({role, active: true})),
    business.collection('members').doc('deactivated').set({role: 'admin', active: false}),
    business.collection('shifts').doc('own').set({userId: 'cashier'}),
  ]);
});

afterAll(() => environment.cleanup());

describe.each(ROLES)('the role %s', role => {
  const expectedCollections = [...READABLE_COLLECTIONS[role]].sort();

  test('gets documents of exactly its collections', async () => {
    const firestore = connectAsUser(role);
    expect(await listAllowedCollections(path => getDoc(doc(firestore, path, 'existing')))).toEqual(expectedCollections);
  });

  test('lists exactly its collections', async () => {
    const firestore = connectAsUser(role);
    expect(await listAllowedCollections(path => getDocs(collection(firestore, path)))).toEqual(expectedCollections);
  });

  test('has the same collections in the table that the app syncs by', () => {
    const ownShifts = role === 'cashier' ? ['shifts'] : [];
    expect(COLLECTION_NAMES.filter(name => canReadCollection(role, name)).sort()).toEqual(
      [...expectedCollections, ...ownShifts].sort(),
    );
  });

  test.each([
    ['creates', (firestore, path) => setDoc(doc(firestore, path, 'new'), {userId: role})],
    ['changes', (firestore, path) => setDoc(doc(firestore, path, 'existing'), {userId: role})],
    ['deletes', (firestore, path) => deleteDoc(doc(firestore, path, 'existing'))],
  ])('%s no business record', async (_, write) => {
    const firestore = connectAsUser(role);
    expect(await listAllowedCollections(path => write(firestore, path))).toEqual([]);
  });

  test.each([
    ['the business', businessPath],
    ['its own member document', `${businessPath}/members/${role}`],
  ])('reads but does not write %s', async (_, path) => {
    const reference = doc(connectAsUser(role), path);
    expect([
      await isAllowed(getDoc(reference)),
      await isAllowed(setDoc(reference, {role: 'admin', active: true})),
    ]).toEqual([true, false]);
  });
});

describe.each([
  ['a visitor who is not signed in', () => environment.unauthenticatedContext().firestore()],
  ['an account without claims', () => connectAsUser('admin', {})],
  ['an account with claims but no membership', () => connectAsUser('stranger', {businessId, role: 'admin'})],
  ['an admin of another business', () => connectAsUser('admin', {businessId: randomUUID(), role: 'admin'})],
  ['a deactivated member', () => connectAsUser('deactivated', {businessId, role: 'admin'})],
  ['a member whose role claim is stale', () => connectAsUser('cashier', {businessId, role: 'manager'})],
])('%s', (_, connectOutsider) => {
  test('reads no collection', async () => {
    const firestore = connectOutsider();
    expect(await listAllowedCollections(path => getDoc(doc(firestore, path, 'existing')))).toEqual([]);
  });

  test('does not read the business', async () => {
    expect(await isAllowed(getDoc(doc(connectOutsider(), businessPath)))).toBe(false);
  });
});

test('a cashier lists their own shifts', async () => {
  const ownShifts = await getDocs(
    query(collection(connectAsUser('cashier'), `${businessPath}/shifts`), where('userId', '==', 'cashier')),
  );
  expect(ownShifts.docs.map(shift => shift.id)).toEqual(['own']);
});

test('nobody lists businesses', async () => {
  expect(await isAllowed(getDocs(collection(connectAsUser('admin'), 'businesses')))).toBe(false);
});

describe('userSettings', () => {
  function writeSettings(firestore, ownerId, fields = {lastWarehouseId: 'main'}) {
    return isAllowed(setDoc(doc(firestore, `${businessPath}/userSettings/${ownerId}`), fields));
  }

  test('are written by their owner', async () => {
    expect(await writeSettings(connectAsUser('cashier'), 'cashier')).toBe(true);
  });

  test('are not written by an admin', async () => {
    expect(await writeSettings(connectAsUser('admin'), 'cashier')).toBe(false);
  });

  test('are not read by an admin', async () => {
    expect(await isAllowed(getDoc(doc(connectAsUser('admin'), `${businessPath}/userSettings/cashier`)))).toBe(false);
  });

  test('are not written by a deactivated owner', async () => {
    expect(await writeSettings(connectAsUser('deactivated', {businessId, role: 'admin'}), 'deactivated')).toBe(false);
  });

  test.each([
    [{lastWarehouseId: 'main', role: 'admin'}],
    [{lastWarehouseId: 7}],
    [{lastWarehouseId: 'x'.repeat(65)}],
    [{}],
  ])('refuse the fields %j', async fields => {
    expect(await writeSettings(connectAsUser('cashier'), 'cashier', fields)).toBe(false);
  });
});
