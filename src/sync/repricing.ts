import {MAX_DOCUMENT_LINES, type Payload} from '@cratewell/domain';
import {chunk} from 'es-toolkit';

import type {SqlReader} from '../database/Database';
import {deleteSetting, getSetting, putSetting} from '../database/settings';
import type {Session} from './Session';

const SETTING_KEY = 'repricing';

/** A confirmed change of a category's prices, with each product at the version that the preview showed. */
export interface Repricing extends Payload<'repriceProducts'> {
  id: string;
  category: string;
}

/** Returns the repricing that this device started and has neither finished nor discarded. */
export function findUnfinishedRepricing(sql: SqlReader): Promise<Repricing | null> {
  return getSetting<Repricing>(sql, SETTING_KEY);
}

export function discardRepricing(session: Session): Promise<void> {
  return session.database.transact(transaction => deleteSetting(transaction, SETTING_KEY));
}

/**
 * Posts `repricing` in batches, and returns the names of the products that the server skipped.
 * It stays stored until the last batch has a response. Each batch has a fixed `clientOpId`, so
 * running it again, even after a restart, posts only the batches that the server has not seen.
 */
export async function runRepricing(
  session: Session,
  repricing: Repricing,
  onProgress: (fraction: number) => void,
): Promise<string[]> {
  await session.database.transact(transaction => putSetting(transaction, SETTING_KEY, repricing));
  const {id, changeBp} = repricing;
  const batches = chunk(repricing.lines, MAX_DOCUMENT_LINES);
  const skippedNames: string[] = [];
  for (const [index, lines] of batches.entries()) {
    onProgress(index / batches.length);
    const result = await session.submitOperation('repriceProducts', {changeBp, lines}, {clientOpId: `${id}-${index}`});
    skippedNames.push(...(result?.lineErrors ?? []).map(({name}) => name ?? ''));
  }
  await discardRepricing(session);
  return skippedNames;
}
