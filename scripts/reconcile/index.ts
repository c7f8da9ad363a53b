import {COLLECTION_NAMES, getCollectionQuery, type Business, type CollectionName} from '@cratewell/domain';
import {without} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';

import {getBusinessReference, getDatabase} from '../../functions/src/firebaseAdmin';
import {scanRecords} from '../../functions/src/firestoreQuery';
import {createCustomerCheck, createInvoiceCheck, createShiftCheck, createSupplierCheck} from './accounts';
import {Comparison, type Check, type Discrepancy} from './Comparison';
import {createDailyTotalsCheck} from './dailyTotals';
import {createNumberCheck} from './numbers';
import {createLowStockCheck, createMovementCheck, createStockLevelCheck} from './stock';

const CHECK_FACTORIES: ((comparison: Comparison, business: Business) => Check)[] = [
  createStockLevelCheck,
  createMovementCheck,
  createLowStockCheck,
  createInvoiceCheck,
  createCustomerCheck,
  createSupplierCheck,
  createShiftCheck,
  createDailyTotalsCheck,
  createNumberCheck,
];

/** A cost record is attributed to the customer of its document, so `documentCosts` comes last. */
const SCAN_ORDER: CollectionName[] = [...without(COLLECTION_NAMES, 'documentCosts'), 'documentCosts'];

async function visitCollection<Collection extends CollectionName>(
  transaction: Transaction,
  businessId: string,
  collection: Collection,
  checks: readonly Check[],
): Promise<void> {
  const visitors = checks.flatMap(check => check[collection] ?? []) as ((record: object) => void)[];
  if (visitors.length > 0) {
    for await (const record of scanRecords(businessId, getCollectionQuery(collection), {transaction})) {
      visitors.forEach(visit => visit(record));
    }
  }
}

/**
 * Recomputes every maintained figure of a business from its source records, and returns those that
 * differ. It shares no arithmetic with the posting code, and takes no lock: every page is read at
 * the time of the first read, which Firestore serves for an hour.
 */
export async function reconcileBusiness(businessId: string): Promise<Discrepancy[]> {
  const snapshot = await getBusinessReference(businessId).get();
  if (!snapshot.exists) {
    throw new Error(`Business ${businessId} does not exist.`);
  }
  const comparison = new Comparison();
  const checks = CHECK_FACTORIES.map(createCheck => createCheck(comparison, snapshot.data() as Business));
  await getDatabase().runTransaction(
    async transaction => {
      for (const collection of SCAN_ORDER) {
        await visitCollection(transaction, businessId, collection, checks);
      }
    },
    {readOnly: true, readTime: snapshot.readTime},
  );
  checks.forEach(check => check.finish?.());
  return comparison.listDiscrepancies();
}
