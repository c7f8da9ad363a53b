import {
  MAX_RESULT_LOOKUPS,
  RefusalError,
  takeBatch,
  type OperationOutcome,
  type OperationRequest,
  type OperationResult,
  type SerializedError,
} from '@cratewell/domain';
import {chunk, zip} from 'es-toolkit';

import {ServerFaultError} from '../api/errors';
import type {SqlTransaction} from '../database/Database';
import {
  getReferencedIds,
  listSendableEntries,
  listUnacknowledgedIds,
  markEntriesSent,
  recordFailedAttempt,
  refuseEntry,
  type QueueEntry,
} from '../database/queue';
import {acknowledgeEntries, deleteEntry, deleteSyncedEntries} from '../database/queueOutcomes';
import type {SyncContext} from './syncState';

/** How long a new operation waits for the server's response before it counts as done offline. */
export const ONLINE_ATTEMPT_TIMEOUT_MS = 1500;
/** Consecutive server faults after which a batch is sent singly, or a single entry is marked as refused. */
const MAX_SERVER_FAULTS = 3;

/** A user waiting for the response. It lives in memory only, so after a restart every entry is an offline one. */
interface OnlineAttempt {
  timer: ReturnType<typeof setTimeout>;
  resolve(result: OperationResult | null): void;
  reject(error: RefusalError): void;
  onReverted?(transaction: SqlTransaction): Promise<void>;
}

/** An entry of a batch, with the server's outcome. `attempt` is present when a user still waits for it. */
interface SentEntry {
  entry: QueueEntry;
  outcome: OperationOutcome;
  wasOffline: boolean;
  attempt: OnlineAttempt | undefined;
}

/** An entry stays pending when its online refusal came late, or when it depends on an entry that did not post. */
async function recordRefusals(transaction: SqlTransaction, sentEntries: readonly SentEntry[]): Promise<void> {
  const unpostedIds = new Set<unknown>();
  for (const {entry, outcome, wasOffline, attempt} of sentEntries) {
    if ('result' in outcome) {
      continue;
    }
    if (attempt) {
      await deleteEntry(transaction, entry.clientOpId);
      await attempt.onReverted?.(transaction);
    } else if (wasOffline && !getReferencedIds(entry.payload).some(id => unpostedIds.has(id))) {
      await refuseEntry(transaction, entry.clientOpId, outcome.error);
    }
    unpostedIds.add(entry.payload.id);
  }
}

/** Sends the queue in order and in batches, and records each outcome. */
export class QueueSender {
  /** The highest `changeSeq` that the server has acknowledged. */
  acknowledgedChangeSeq = 0;
  private readonly onlineAttempts = new Map<string, OnlineAttempt>();
  private serverFaultCount = 0;
  /** Entries of a batch that kept failing; they are sent one at a time to find the cause. */
  private failedBatchIds = new Set<string>();

  constructor(private readonly context: SyncContext) {}

  /**
   * Makes the first sending of an entry an online one. Resolves to the result, or to null when no
   * response arrives in time. On a refusal the entry is deleted together with `onReverted`, and it rejects.
   */
  startOnlineAttempt(clientOpId: string, onReverted: OnlineAttempt['onReverted']): Promise<OperationResult | null> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => this.endOnlineAttempt(clientOpId), ONLINE_ATTEMPT_TIMEOUT_MS);
      this.onlineAttempts.set(clientOpId, {timer, resolve, reject, onReverted});
    });
  }

  /** Resolves the attempt to null; the entry is sent again as an offline one. */
  endOnlineAttempt(clientOpId: string): void {
    this.takeAttempt(clientOpId)?.resolve(null);
  }

  endOnlineAttempts(): void {
    [...this.onlineAttempts.keys()].forEach(clientOpId => this.endOnlineAttempt(clientOpId));
  }

  /** Sends one batch. Returns false when there is nothing to send. */
  async sendBatch(): Promise<boolean> {
    const {backend, database, store} = this.context;
    const batch = takeBatch(await listSendableEntries(database, store.getState().member.userId));
    const entries = batch.some(entry => this.failedBatchIds.has(entry.clientOpId)) ? batch.slice(0, 1) : batch;
    if (entries.length === 0) {
      return false;
    }
    await database.transact(transaction =>
      markEntriesSent(
        transaction,
        entries.map(entry => entry.clientOpId),
      ),
    );
    const requests = entries.map(entry => this.toRequest(entry));
    const response = await backend
      .call('postOps', {ops: requests})
      .catch((error: unknown) => this.handleFailure(entries, error));
    this.serverFaultCount = 0;
    if (response) {
      await this.recordOutcomes(
        zip(entries, requests, response.results).map(([entry, request, outcome]) => ({
          entry,
          outcome,
          wasOffline: request.offline === true,
          attempt: this.takeAttempt(entry.clientOpId),
        })),
      );
    }
    return true;
  }

  /** Acknowledges the entries that have posted but that this session does not send again, such as another member's. */
  async acknowledgePostedEntries(): Promise<void> {
    const {backend, database} = this.context;
    for (const clientOpIds of chunk(await listUnacknowledgedIds(database), MAX_RESULT_LOOKUPS)) {
      const {results} = await backend.call('getOperationResults', {clientOpIds});
      await database.transact(transaction => acknowledgeEntries(transaction, results));
    }
  }

  private toRequest({op, payload, clientOpId, occurredAt, userId, senderId}: QueueEntry): OperationRequest {
    const offlineFields = !this.onlineAttempts.has(clientOpId) && {offline: true, occurredAt};
    return {op, payload, clientOpId, ...offlineFields, ...(userId !== senderId && {originalUserId: userId})};
  }

  private takeAttempt(clientOpId: string): OnlineAttempt | undefined {
    const attempt = this.onlineAttempts.get(clientOpId);
    this.onlineAttempts.delete(clientOpId);
    clearTimeout(attempt?.timer);
    return attempt;
  }

  /** Rethrows `error`, unless it has isolated a failing entry so that the others can be sent. */
  private async handleFailure(entries: readonly QueueEntry[], error: unknown): Promise<null> {
    const {database} = this.context;
    const clientOpIds = entries.map(entry => entry.clientOpId);
    const isServerFault = error instanceof ServerFaultError;
    const lastError: SerializedError = {code: isServerFault ? 'internal' : 'unavailable', message: String(error)};
    // The attempt count is only shown, so a failure to store it must not replace `error`.
    await database
      .transact(transaction => recordFailedAttempt(transaction, clientOpIds, lastError))
      .catch(() => undefined);
    if (!isServerFault || ++this.serverFaultCount < MAX_SERVER_FAULTS) {
      throw error;
    }
    const [onlyId] = clientOpIds;
    if (onlyId && clientOpIds.length === 1) {
      await database.transact(transaction => refuseEntry(transaction, onlyId, lastError));
    } else {
      this.failedBatchIds = new Set(clientOpIds);
    }
    return null;
  }

  private async recordOutcomes(sentEntries: readonly SentEntry[]): Promise<void> {
    const results = sentEntries.flatMap(({entry, outcome}) =>
      'result' in outcome ? [{...outcome.result, clientOpId: entry.clientOpId}] : [],
    );
    try {
      await this.context.database.transact(async transaction => {
        await acknowledgeEntries(transaction, results);
        await recordRefusals(transaction, sentEntries);
        // The result of a repeated request can be older than the cache, so that no pull follows it.
        const {syncedChangeSeq, member} = this.context.store.getState();
        await deleteSyncedEntries(transaction, syncedChangeSeq, member.role);
      });
    } catch (error) {
      sentEntries.forEach(({attempt}) => attempt?.resolve(null));
      throw error;
    }
    this.acknowledgedChangeSeq = Math.max(this.acknowledgedChangeSeq, ...results.map(result => result.changeSeq));
    for (const {outcome, attempt} of sentEntries) {
      if ('result' in outcome) {
        attempt?.resolve(outcome.result);
      } else {
        const {details, message} = outcome.error;
        attempt?.reject(new RefusalError(details?.reason ?? 'validation', message, details));
      }
    }
  }
}
