import {
  getMonth,
  getMonthRange,
  QUERIES,
  type BreakdownEntry,
  type DailyBreakdown,
  type DailyTotals,
  type DateRange,
  type MonthlyBreakdown,
} from '@cratewell/domain';
import {chunk, groupBy} from 'es-toolkit';

import {getBusinessReference} from '../firebaseAdmin';
import {addBreakdownEntries, listShardIds, parseBreakdown} from '../posting/dailyTotals';
import type {BusinessSnapshot} from './BusinessSnapshot';

/** About 280 KB at the longest id, like a full daily shard. */
const ENTRIES_PER_CHUNK = 2500;
/** Together these bound the documents in memory to 192. */
const DOCUMENTS_PER_PAGE = 64;
const CONCURRENT_MONTHS = 3;

type Dimension = DailyBreakdown['dimension'];
type Entries = Map<string, BreakdownEntry>;
type CacheKey = Pick<MonthlyBreakdown, 'month' | 'dimension' | 'changeSeq'>;

async function sumDailyBreakdowns(
  snapshot: BusinessSnapshot,
  dimension: Dimension,
  days: readonly DailyTotals[],
): Promise<Entries> {
  const entries: Entries = new Map();
  const shardIds = days.flatMap(day => listShardIds(day.date, dimension));
  for (const ids of chunk(shardIds, DOCUMENTS_PER_PAGE)) {
    for (const shard of await snapshot.findMany('dailyBreakdowns', ids)) {
      addBreakdownEntries(entries, parseBreakdown(shard));
    }
  }
  return entries;
}

/** Returns null unless every chunk is stored for `key`. */
async function readMonthlyBreakdown(snapshot: BusinessSnapshot, key: CacheKey): Promise<Entries | null> {
  const entries: Entries = new Map();
  let readCount = 0;
  for await (const record of snapshot.scan(QUERIES.monthlyBreakdowns({where: key}), DOCUMENTS_PER_PAGE)) {
    addBreakdownEntries(entries, parseBreakdown(record));
    readCount += 1;
    if (readCount === record.chunkCount) {
      return entries;
    }
  }
  return null;
}

/** Needs no transaction: one `key` always yields the same chunks, and a reader ignores an incomplete set. */
async function writeMonthlyBreakdown(snapshot: BusinessSnapshot, key: CacheKey, entries: Entries): Promise<void> {
  const {business, now, userId} = snapshot;
  const collectionReference = getBusinessReference(business.id).collection('monthlyBreakdowns');
  const chunks = chunk([...entries], ENTRIES_PER_CHUNK);
  await Promise.all(
    chunks.map((chunkEntries, chunkIndex) => {
      const record: MonthlyBreakdown = {
        ...key,
        id: `${key.month}_${key.dimension}_${chunkIndex}`,
        businessId: business.id,
        createdAt: now,
        updatedAt: now,
        updatedBy: userId,
        version: 1,
        chunkCount: chunks.length,
        entriesJson: JSON.stringify(chunkEntries),
      };
      return collectionReference.doc(record.id).set(record);
    }),
  );
}

/** Sums the `days` of `month` that lie in `range`. A whole month comes from the cache, which is rebuilt when stale. */
async function sumMonth(
  snapshot: BusinessSnapshot,
  dimension: Dimension,
  range: DateRange,
  [month, days]: [string, DailyTotals[]],
): Promise<Entries> {
  const monthRange = getMonthRange(month);
  if (range.from > monthRange.from || range.to < monthRange.to) {
    return sumDailyBreakdowns(snapshot, dimension, days);
  }
  const key = {month, dimension, changeSeq: Math.max(...days.map(day => day.changeSeq))};
  const cachedEntries = await readMonthlyBreakdown(snapshot, key);
  if (cachedEntries) {
    return cachedEntries;
  }
  const entries = await sumDailyBreakdowns(snapshot, dimension, days);
  await writeMonthlyBreakdown(snapshot, key, entries);
  return entries;
}

/**
 * Returns the totals of `range` by product or by customer, highest revenue first, without entries
 * that net to zero. `days` are the daily totals of `range`.
 */
export async function sumBreakdowns(
  snapshot: BusinessSnapshot,
  dimension: Dimension,
  range: DateRange,
  days: readonly DailyTotals[],
): Promise<[id: string, entry: BreakdownEntry][]> {
  const months = Object.entries(groupBy(days, day => getMonth(day.date)));
  const entries: Entries = new Map();
  for (const batch of chunk(months, CONCURRENT_MONTHS)) {
    for (const monthEntries of await Promise.all(batch.map(month => sumMonth(snapshot, dimension, range, month)))) {
      addBreakdownEntries(entries, monthEntries);
    }
  }
  return [...entries]
    .filter(([, entry]) => entry.some(figure => figure !== 0))
    .sort(([idA, [, revenueA]], [idB, [, revenueB]]) => revenueB - revenueA || (idA < idB ? -1 : 1));
}
