import {
  roundQty,
  type BreakdownEntry,
  type DailyBreakdown,
  type DailyTotals,
  type RecordFields,
  type RecordKey,
} from '@cratewell/domain';
import {groupBy} from 'es-toolkit';

import type {UnitOfWork} from '../runner/UnitOfWork';
import {addAmounts} from './amounts';

/**
 * With 20,000 distinct products in a day, a shard holds 2,500 entries: about 280 KB at the longest
 * id. Stored documents depend on this count and on `getShardId`.
 */
const SHARD_COUNT = 8;

type Dimension = DailyBreakdown['dimension'];
export type DailyTotalsChange = Partial<Omit<RecordFields<DailyTotals>, 'date'>>;

function formatShardId(date: string, dimension: Dimension, shardIndex: number): string {
  return `${date}_${dimension}_${shardIndex}`;
}

export function listShardIds(date: string, dimension: Dimension): string[] {
  return Array.from({length: SHARD_COUNT}, (_, shardIndex) => formatShardId(date, dimension, shardIndex));
}

function getShardId(date: string, dimension: Dimension, id: string): string {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521, 0);
  return formatShardId(date, dimension, hash % SHARD_COUNT);
}

export function listBreakdownReads(date: string, dimension: Dimension, ids: readonly string[]): RecordKey[] {
  return ids.map(id => ({collection: 'dailyBreakdowns', id: getShardId(date, dimension, id)}));
}

export function parseBreakdown(
  breakdown: Pick<DailyBreakdown, 'entriesJson'> | undefined,
): Map<string, BreakdownEntry> {
  return new Map(breakdown ? (JSON.parse(breakdown.entriesJson) as [string, BreakdownEntry][]) : []);
}

/** Adds `changes` to `entries` in place. */
export function addBreakdownEntries(
  entries: Map<string, BreakdownEntry>,
  changes: Iterable<[id: string, entry: BreakdownEntry]>,
): void {
  for (const [id, [count, revenue, cost]] of changes) {
    const entry = entries.get(id) ?? [0, 0, 0];
    entries.set(id, [roundQty(entry[0] + count), entry[1] + revenue, entry[2] + cost]);
  }
}

export async function addDailyTotals(unit: UnitOfWork, date: string, change: DailyTotalsChange): Promise<void> {
  const totals = await unit.find('dailyTotals', date);
  unit.upsert('dailyTotals', date, {
    date,
    revenue: (totals?.revenue ?? 0) + (change.revenue ?? 0),
    costOfGoods: (totals?.costOfGoods ?? 0) + (change.costOfGoods ?? 0),
    invoiceCount: (totals?.invoiceCount ?? 0) + (change.invoiceCount ?? 0),
    expenses: (totals?.expenses ?? 0) + (change.expenses ?? 0),
    stockWrittenOff: (totals?.stockWrittenOff ?? 0) + (change.stockWrittenOff ?? 0),
    netByTaxRateBp: addAmounts(totals?.netByTaxRateBp, change.netByTaxRateBp),
    taxByTaxRateBp: addAmounts(totals?.taxByTaxRateBp, change.taxByTaxRateBp),
    paymentsByMethod: addAmounts(totals?.paymentsByMethod, change.paymentsByMethod),
  });
}

/** Buffers `changes` for `applyBreakdownChanges`, so that a batch decodes and encodes each shard once. */
export async function addDailyBreakdown(
  unit: UnitOfWork,
  date: string,
  dimension: Dimension,
  changes: readonly [id: string, entry: BreakdownEntry][],
): Promise<void> {
  const shards = Object.entries(groupBy(changes, ([id]) => getShardId(date, dimension, id)));
  await unit.load(shards.map(([id]) => ({collection: 'dailyBreakdowns', id})));
  for (const [shardId, shardChanges] of shards) {
    const earlierChanges = unit.breakdownChangesByShardId.get(shardId);
    if (!earlierChanges) {
      // Writing the shard now makes it count towards the transaction's size limit.
      const entriesJson = unit.peek('dailyBreakdowns', shardId)?.entriesJson ?? '[]';
      unit.upsert('dailyBreakdowns', shardId, {date, dimension, entriesJson});
    }
    unit.breakdownChangesByShardId.set(shardId, [...(earlierChanges ?? []), ...shardChanges]);
  }
}

/** Call it once, before the commit. */
export function applyBreakdownChanges(unit: UnitOfWork): void {
  for (const [shardId, changes] of unit.breakdownChangesByShardId) {
    const entries = parseBreakdown(unit.peek('dailyBreakdowns', shardId));
    addBreakdownEntries(entries, changes);
    unit.update('dailyBreakdowns', shardId, {entriesJson: JSON.stringify([...entries])});
  }
}
