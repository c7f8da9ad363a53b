import {mock} from 'node:test';

import {isQueueable, RefusalError, takeBatch, type OperationRequest, type Role} from '@cratewell/domain';
import {parse, startOfDay, subDays, subHours} from 'date-fns';
import {sortBy, takeWhile} from 'es-toolkit';

import type {Caller} from '../../functions/src/runner/authorization';
import {runOperations} from '../../functions/src/runner/runOperations';

export const OPENING_TIME = '08:00';
export const CLOSING_TIME = '18:00';

interface HistoryEntry {
  role: Role;
  timeMs: number;
  request: OperationRequest;
}

/** Runs `work` with this process's `Date` stopped at `timeMs`. The server code stamps its records from `Date`. */
export async function runAtTime<Result>(timeMs: number, work: () => Promise<Result>): Promise<Result> {
  mock.timers.enable({apis: ['Date'], now: timeMs});
  try {
    return await work();
  } finally {
    mock.timers.reset();
  }
}

/** Converts a local `HH:mm` on a past day to a timestamp. Today's opening hours are scaled to end by `now`. */
export function getTimeMs(now: Date, daysAgo: number, timeOfDay: string): number {
  const parseTimeMs = (text: string): number => parse(text, 'HH:mm', subDays(now, daysAgo)).getTime();
  const [openingMs, closingMs] = [parseTimeMs(OPENING_TIME), parseTimeMs(CLOSING_TIME)];
  const endMs = Math.min(closingMs, now.getTime());
  const startMs = Math.min(openingMs, Math.max(startOfDay(now).getTime(), subHours(now, 2).getTime()));
  const dayFraction = (parseTimeMs(timeOfDay) - openingMs) / (closingMs - openingMs);
  return Math.round(startMs + dayFraction * (endMs - startMs));
}

/** An earlier entry can share a later one's transaction only as an offline operation, which carries its own time. */
function canPostTogether(earlier: HistoryEntry, later: HistoryEntry): boolean {
  const {op, payload} = earlier.request;
  return earlier.role === later.role && (earlier.timeMs === later.timeMs || isQueueable(op, payload as object));
}

function takeEntryBatch(entries: readonly HistoryEntry[]): HistoryEntry[] {
  const maxCount = takeBatch(entries.map(({request}) => request)).length;
  return takeWhile(entries.slice(0, maxCount), (entry, index) =>
    entries.slice(0, index).every(earlier => canPostTogether(earlier, entry)),
  );
}

/** Collects dated operations in any order, and posts them in time order through the server's own runner. */
export class History {
  private entries: HistoryEntry[] = [];

  constructor(
    readonly now: Date,
    private readonly getCaller: (role: Role) => Promise<Caller>,
  ) {}

  add(role: Role, daysAgo: number, timeOfDay: string, requests: readonly OperationRequest[]): void {
    const timeMs = getTimeMs(this.now, daysAgo, timeOfDay);
    this.entries.push(...requests.map(request => ({role, timeMs, request})));
  }

  /** Posts what was added since the last call. Throws on a refusal, and on a flag unless the request was `offline`. */
  async post(): Promise<void> {
    this.entries = sortBy(this.entries, ['timeMs']);
    while (this.entries.length > 0) {
      const batch = takeEntryBatch(this.entries);
      this.entries.splice(0, batch.length);
      await this.postBatch(batch);
    }
  }

  private async postBatch(batch: readonly HistoryEntry[]): Promise<void> {
    const lastEntry = batch.at(-1);
    if (!lastEntry) {
      return;
    }
    const {role, timeMs: postingTimeMs} = lastEntry;
    const requests = batch.map(({timeMs, request}) =>
      timeMs < postingTimeMs ? {...request, offline: true, occurredAt: new Date(timeMs).toISOString()} : request,
    );
    const caller = await this.getCaller(role);
    const outcomes = await runAtTime(postingTimeMs, () => runOperations(caller, requests));
    outcomes.forEach((outcome, index) => {
      const {op, offline} = batch[index]?.request ?? {};
      if (outcome instanceof RefusalError) {
        throw new Error(`The sample's ${op} was refused: ${outcome.message}`);
      }
      if (outcome.flags.length > 0 && !offline) {
        throw new Error(`The sample's ${op} was flagged ${outcome.flags.join(', ')}.`);
      }
    });
  }
}
