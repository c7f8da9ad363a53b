import {
  getBusinessDate,
  isQueueable,
  OPERATIONS,
  parseInput,
  type Business,
  type Member,
  type OperationName,
  type OperationResult,
  type Payload,
  type PayloadInput,
} from '@cratewell/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Backend} from '../api/Backend';
import {ConnectionError, type AccessError} from '../api/errors';
import {resetCache, restrictCache} from '../database/cache';
import type {Database, SqlReader, SqlTransaction} from '../database/Database';
import {insertEffects} from '../database/effects';
import {insertEntry, listSendableEntries, reassignEntries, requeueEntry} from '../database/queue';
import {deleteEntry} from '../database/queueOutcomes';
import {putRecords} from '../database/records';
import {deleteSetting, putSetting} from '../database/settings';
import type {DataServices} from '../services/types';
import {createId} from './createId';
import {openBusinessDatabase} from './openBusinessDatabase';
import {planOperation} from './plans';
import {toRecord, type PlanContext} from './plans/plan';
import {SyncLoop} from './SyncLoop';
import {SETTING_KEYS, type SyncContext, type SyncState} from './syncState';
import {waitForChange} from './waitForChange';

export interface SubmitOptions {
  /** Pass the same id when repeating an operation whose response was lost. */
  clientOpId?: string;
  /** Runs in the transaction that queues the operation, such as clearing the cart. */
  onQueued?(transaction: SqlTransaction): Promise<void>;
  /** Undoes `onQueued`, in the transaction that removes an operation which the server refused in time. */
  onReverted?(transaction: SqlTransaction): Promise<void>;
}

/** One member's work in one business: the cache, the queue and the loop that synchronizes them with the server. */
export class Session implements SyncContext {
  private readonly loop: SyncLoop;

  private constructor(
    readonly backend: Backend,
    readonly database: Database,
    readonly store: StoreApi<SyncState>,
    services: DataServices,
    verifyMembership: (cause?: AccessError) => Promise<void>,
  ) {
    this.loop = new SyncLoop(this, services.network, verifyMembership);
    this.loop.start();
  }

  /** Opens the business's database without the network, and starts syncing. */
  static async open(
    backend: Backend,
    services: DataServices,
    member: Member,
    verifyMembership: (cause?: AccessError) => Promise<void>,
  ): Promise<Session> {
    const {database, state} = await openBusinessDatabase(services.sqlite, member);
    const store = createStore(() => state);
    return new Session(backend, database, store, services, verifyMembership);
  }

  get member(): Member {
    return this.store.getState().member;
  }

  get business(): Business {
    const {business} = this.store.getState();
    if (!business) {
      throw new Error('The business was read before the first sync fetched it.');
    }
    return business;
  }

  /**
   * The route of every write. Resolves to the server's result, or to null when the operation is
   * safely queued. Rejects with a `RefusalError`, or a `ConnectionError` if it cannot be queued.
   */
  async submitOperation<Name extends OperationName>(
    op: Name,
    input: PayloadInput<Name>,
    options: SubmitOptions = {},
  ): Promise<OperationResult | null> {
    const payload = parseInput(OPERATIONS[op].schema, input) as Payload<Name>;
    const clientOpId = options.clientOpId ?? createId();
    return isQueueable(op, payload)
      ? this.queueOperation(op, payload, clientOpId, options)
      : this.postOperation(op, payload, clientOpId);
  }

  createPlanContext(sql: SqlReader, clientOpId: string): PlanContext {
    const {business, member} = this;
    const occurredAt = new Date().toISOString();
    return {
      sql,
      business,
      member,
      clientOpId,
      time: {occurredAt, date: getBusinessDate(occurredAt, business.timeZone)},
    };
  }

  /** Waits, for a few seconds at most, until the cache holds `changeSeq`. */
  waitForChangeSeq(changeSeq: number): Promise<void> {
    this.loop.requireChangeSeq(changeSeq);
    return waitForChange(this.store, () => this.store.getState().syncedChangeSeq >= changeSeq);
  }

  /** Contacts the server now, without waiting for the backoff. */
  retrySync(): void {
    this.loop.retryNow();
  }

  async retryEntry(clientOpId: string): Promise<void> {
    await this.database.transact(transaction => requeueEntry(transaction, clientOpId));
    this.retrySync();
  }

  async discardEntry(clientOpId: string): Promise<void> {
    await this.database.transact(transaction => deleteEntry(transaction, clientOpId));
    this.loop.wake();
  }

  /** Sends, as this member, the entries that `userId` queued. The server allows it to managers. */
  async takeOverEntries(userId: string): Promise<void> {
    await this.database.transact(transaction => reassignEntries(transaction, userId, this.member.userId));
    this.retrySync();
  }

  /** Downloads everything again. The queue and drafts stay. */
  rebuildCache(): Promise<void> {
    return this.loop.runBetweenSteps(async () => {
      // The screens close first, so that the open cart is not repriced against an empty cache.
      this.store.setState({hasSyncedOnce: false, progress: null, syncedChangeSeq: 0});
      await this.database.transact(async transaction => {
        await resetCache(transaction);
        await deleteSetting(transaction, SETTING_KEYS.hasSyncedOnce);
      });
    });
  }

  async selectWarehouse(warehouseId: string): Promise<void> {
    await this.database.transact(transaction => putSetting(transaction, SETTING_KEYS.warehouseId, warehouseId));
    this.store.setState({warehouseId});
    // The server's copy only preselects the warehouse at the next sign-in, so a failure loses nothing.
    this.backend.saveLastWarehouseId(this.member, warehouseId).catch(() => undefined);
  }

  /** With `isSignOut`, what a cashier may not read is deleted at once; `open` does the rest for the next role. */
  async close({isSignOut}: {isSignOut: boolean}): Promise<void> {
    this.loop.stop();
    const restriction =
      isSignOut &&
      this.database.transact(async transaction => {
        await restrictCache(transaction, {userId: this.member.userId, role: 'cashier'});
        await deleteSetting(transaction, SETTING_KEYS.warehouseId);
      });
    // Both are queued at once, so that a page in flight cannot be stored between them.
    await Promise.all([restriction, this.database.close()]);
  }

  private async queueOperation<Name extends OperationName>(
    op: Name,
    payload: Payload<Name>,
    clientOpId: string,
    options: SubmitOptions,
  ): Promise<OperationResult | null> {
    let onlineAttempt: Promise<OperationResult | null> | null = null;
    const commit = this.database.transact(async transaction => {
      const context = this.createPlanContext(transaction, clientOpId);
      const {
        violations: [violation] = [],
        effects = [],
        records = [],
        subject = null,
        amount = null,
      } = await planOperation(op, payload, context);
      if (violation) {
        throw violation.error;
      }
      await insertEntry(transaction, {
        clientOpId,
        userId: this.member.userId,
        op,
        payload,
        occurredAt: context.time.occurredAt,
        subject,
        amount,
      });
      await insertEffects(transaction, clientOpId, effects);
      for (const record of records) {
        await putRecords(transaction, record.collection, [toRecord(record, context)], clientOpId);
      }
      await options.onQueued?.(transaction);
      // Started before the commit, so that the loop cannot read the entry first and send it as an offline one.
      if (!this.store.getState().isOffline) {
        onlineAttempt = this.loop.sender.startOnlineAttempt(clientOpId, options.onReverted);
      }
    });
    await commit.catch((error: unknown) => {
      this.loop.sender.endOnlineAttempt(clientOpId);
      throw error;
    });
    if (onlineAttempt) {
      this.loop.wake();
    }
    return onlineAttempt;
  }

  private async postOperation(op: OperationName, payload: unknown, clientOpId: string): Promise<OperationResult> {
    // The operation may refer to something that is still queued, so the queue goes first.
    const isQueueSent = async (): Promise<boolean> =>
      (await listSendableEntries(this.database, this.member.userId)).length === 0;
    if (!(await isQueueSent())) {
      this.retrySync();
      await waitForChange(this.database, isQueueSent);
    }
    try {
      const result = await this.backend.call('postOp', {op, payload, clientOpId});
      await this.waitForChangeSeq(result.changeSeq);
      return result;
    } catch (error) {
      if (error instanceof ConnectionError) {
        this.retrySync();
      }
      throw error;
    }
  }
}
