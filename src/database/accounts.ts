import type {Records} from '@cratewell/domain';

import type {SqlReader} from './Database';
import {selectRecords} from './records';

export type AccountCollection = 'customers' | 'suppliers';

/** Returns the accounts with a positive balance, including the queue's effects, largest first. */
export async function listOwingAccounts<Collection extends AccountCollection>(
  sql: SqlReader,
  collection: Collection,
): Promise<Records[Collection][]> {
  const candidates = await selectRecords(
    sql,
    collection,
    `SELECT data FROM records WHERE collection = ?1
     AND (data ->> 'balance' > 0 OR id IN (SELECT record_id FROM pending_effects WHERE collection = ?1))
     ORDER BY sort_key`,
    [collection],
  );
  return candidates.filter(account => account.balance > 0).sort((a, b) => b.balance - a.balance);
}
