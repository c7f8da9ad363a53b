import type {Member, RecordKey} from '@cratewell/domain';
import {Mutex} from 'async-mutex';

import {getDatabase} from '../firebaseAdmin';
import {applyBreakdownChanges} from '../posting/dailyTotals';
import {updateLowStockCount} from '../posting/lowStock';
import {requireActiveMember, type Caller} from './authorization';
import {CachedTransaction} from './CachedTransaction';
import {UnitOfWork} from './UnitOfWork';

/** Lowers contention within one instance. Correctness rests on the transaction alone. */
const mutexesByBusinessId = new Map<string, Mutex>();

/** Runs `work` in one Firestore transaction as an active member. `keys` are read in the first request. */
export async function runBusinessTransaction<Result>(
  caller: Caller,
  keys: readonly RecordKey[],
  work: (unit: UnitOfWork, member: Member) => Promise<Result>,
): Promise<Result> {
  const {businessId, userId} = caller;
  const mutex = mutexesByBusinessId.get(businessId) ?? new Mutex();
  mutexesByBusinessId.set(businessId, mutex);
  try {
    return await mutex.runExclusive(() =>
      getDatabase().runTransaction(async transaction => {
        const initialKeys: RecordKey[] = [{collection: 'members', id: userId}, ...keys];
        const unit = new UnitOfWork(await CachedTransaction.open(transaction, businessId, initialKeys), userId);
        const result = await work(unit, requireActiveMember(caller, unit.peek('members', userId)));
        await updateLowStockCount(unit);
        applyBreakdownChanges(unit);
        unit.commit();
        return result;
      }),
    );
  } finally {
    if (!mutex.isLocked()) {
      mutexesByBusinessId.delete(businessId);
    }
  }
}
