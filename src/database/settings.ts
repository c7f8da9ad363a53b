import type {Permission} from '@cratewell/domain';

import type {SqlReader, SqlTransaction} from './Database';

export async function getSetting<Value>(sql: SqlReader, key: string): Promise<Value | null> {
  const [row] = await sql.query<{value: string}>('SELECT value FROM settings WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Stores `value` as JSON. With `permission`, it is deleted before a role without that permission uses the device. */
export async function putSetting(
  transaction: SqlTransaction,
  key: string,
  value: unknown,
  permission?: Permission,
): Promise<void> {
  await transaction.query('INSERT OR REPLACE INTO settings VALUES (?, ?, ?)', [
    key,
    JSON.stringify(value),
    permission ?? null,
  ]);
  transaction.markChanged('settings');
}

export async function deleteSetting(transaction: SqlTransaction, key: string): Promise<void> {
  await transaction.query('DELETE FROM settings WHERE key = ?', [key]);
  transaction.markChanged('settings');
}
