import {isQueueable, RefusalError, type OperationName, type OperationResult} from '@cratewell/domain';

import {AccessError, ConnectionError, ServerFaultError} from '../../src/api/errors';
import {ClosedDatabaseError} from '../../src/database/Database';
import {listSendableEntries, listUnsentEntries} from '../../src/database/queue';
import type {Session} from '../../src/sync/Session';
import type {ApiClient} from '../support/ApiClient';
import type {EmulatorBusiness} from '../support/EmulatorBusiness';
import type {SeededRandom} from '../support/random';
import {waitUntil} from '../tooling/processes';
import {StorageFaultError, type FaultyDevice} from './FaultyDevice';
import type {Model} from './Model';
import {GENERATORS} from './workload';
import {NoSubjectError, GeneratorContext, type GeneratedOperation} from './workload/GeneratorContext';

const SYNC_TIMEOUT_MS = 300_000;

export function isStorageFailure(error: unknown): boolean {
  return error instanceof StorageFaultError || error instanceof ClosedDatabaseError;
}

/** The person at one device. They tell the model what the app told them. */
export class Operator {
  private operationCount = 0;
  private lastSession: Session | undefined;

  constructor(
    readonly name: string,
    readonly faultyDevice: FaultyDevice,
    private readonly business: EmulatorBusiness,
    private readonly random: SeededRandom,
    private readonly model: Model,
  ) {}

  /** A fault can end the session at any moment. The operator then still holds the closed one, as an open screen does. */
  get session(): Session {
    const {device} = this.faultyDevice;
    this.lastSession = device.manager.store.getState().session ?? this.lastSession ?? device.session;
    return this.lastSession;
  }

  /** Signs in again if the session has ended. */
  async ensureSignedIn(member: ApiClient = this.faultyDevice.member): Promise<void> {
    const {faultyDevice} = this;
    while (!faultyDevice.device.manager.store.getState().session) {
      const {injectsFaults, hasNetwork} = faultyDevice;
      faultyDevice.injectsFaults = false;
      faultyDevice.setNetwork(true);
      try {
        await faultyDevice.waitForLateRequests();
        await faultyDevice.device.manager.signOut();
        await faultyDevice.device.signIn(member, SYNC_TIMEOUT_MS);
      } finally {
        faultyDevice.injectsFaults = injectsFaults;
        faultyDevice.setNetwork(hasNetwork);
      }
    }
  }

  /** Returns false when the business has no record for `op` to act on, or the app ended before it was submitted. */
  async performOperation(op: OperationName, {isQueueableOnly} = {isQueueableOnly: false}): Promise<boolean> {
    const {session} = this;
    const id = `${op}-${this.name}-${++this.operationCount}`;
    let operation: GeneratedOperation | undefined;
    try {
      const context = new GeneratorContext(id, session, this.faultyDevice.now, this.random, this.model, this.business);
      operation = await GENERATORS[op]?.(context);
      if (!operation || (isQueueableOnly && !isQueueable(op, operation.payload))) {
        return false;
      }
      const {payload, changes = []} = operation;
      const result = isQueueable(op, payload)
        ? await session.submitOperation(op, payload, {clientOpId: id})
        : await this.postUntilResponse(op, operation, id);
      this.model.acceptOperation(id, {op, recordId: 'id' in payload && payload.id, changes, result});
    } catch (error) {
      if (error instanceof RefusalError) {
        this.model.countEvent(`refused: ${error.details.reason}`);
      } else if (isStorageFailure(error)) {
        this.model.countEvent('outcome: not stored');
      } else if (!(error instanceof NoSubjectError)) {
        throw error;
      }
    }
    return operation !== undefined;
  }

  /** Waits until the signed-in member has nothing left to send. */
  async waitForQueue(): Promise<void> {
    const isQueueSent = async (): Promise<boolean> => {
      await this.ensureSignedIn();
      const {database, member} = this.session;
      // A role change closes the database.
      return (await listSendableEntries(database, member.userId).catch(() => null))?.length === 0;
    };
    await waitUntil(isQueueSent, `the queue of ${this.name}`, SYNC_TIMEOUT_MS);
  }

  /** Empties the queue as a person would: each refused entry is retried once, and discarded if it is refused again. */
  async resolveRefusedEntries(): Promise<void> {
    const retriedIds = new Set<string>();
    for (;;) {
      await this.waitForQueue();
      const entries = await listUnsentEntries(this.session.database);
      const refusedEntries = entries.filter(entry => entry.status === 'refused');
      if (refusedEntries.length === 0) {
        return;
      }
      for (const {clientOpId, lastError} of refusedEntries) {
        if (retriedIds.has(clientOpId)) {
          await this.session.discardEntry(clientOpId);
          this.model.discardOperation(clientOpId, `${lastError?.details?.reason ?? lastError?.message}`);
        } else {
          retriedIds.add(clientOpId);
          this.model.countEvent(`retried: ${lastError?.details?.reason ?? lastError?.code}`);
          await this.session.retryEntry(clientOpId);
        }
      }
    }
  }

  /** After a failure the user presses Retry, which repeats the `clientOpId`, until the server has responded. */
  private async postUntilResponse(
    op: OperationName,
    {payload}: GeneratedOperation,
    clientOpId: string,
  ): Promise<OperationResult | null> {
    for (;;) {
      try {
        return await this.session.submitOperation(op, payload, {clientOpId});
      } catch (error) {
        const isRequestFailure = [ConnectionError, ServerFaultError, AccessError].some(type => error instanceof type);
        if (!isRequestFailure && !isStorageFailure(error)) {
          throw error;
        }
        // A refusal is not recorded, so a copy that arrives after it could still post.
        await this.faultyDevice.waitForLateRequests();
        await this.ensureSignedIn();
      }
    }
  }
}
