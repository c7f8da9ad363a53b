import type {Business} from '@cratewell/domain';

import {AccessError, ConnectionError, isForbidden} from '../api/errors';
import type {NetworkService} from '../services/types';
import {getRetryDelayMs} from './backoff';
import {DeltaSync} from './DeltaSync';
import {QueueSender} from './QueueSender';
import type {SyncContext} from './syncState';

/**
 * The one loop of a session. It sends the queue, and pulls only when nothing is left to send and every
 * entry that has posted is acknowledged. Otherwise an entry's effects would add to records that include it.
 */
export class SyncLoop {
  readonly sender: QueueSender;
  private readonly deltaSync: DeltaSync;
  private hasNetwork = true;
  private isStopped = false;
  private failureCount = 0;
  /** Set when the listener may have missed a change. */
  private isBusinessStale = true;
  private requiredChangeSeq = 0;
  /** Every entry that posted up to this `changeSeq` is acknowledged. */
  private checkedChangeSeq = 0;
  private verifiedMembersSeq: number | undefined;
  private isWakeRequested = false;
  private endWait: (() => void) | null = null;
  private stopListener: (() => void) | null = null;
  private stopWatchingNetwork: (() => void) | null = null;
  private readonly pendingTasks: (() => Promise<void>)[] = [];

  constructor(
    private readonly context: SyncContext,
    private readonly network: NetworkService,
    /** Reads the membership again, and ends or replaces the session if it changed. */
    private readonly verifyMembership: (cause?: AccessError) => Promise<void>,
  ) {
    this.sender = new QueueSender(context);
    this.deltaSync = new DeltaSync(context);
    this.verifiedMembersSeq = context.store.getState().business?.changeSeqByCollection.members;
  }

  start(): void {
    this.stopWatchingNetwork = this.network.subscribe(hasNetwork => {
      const wasConnected = this.hasNetwork;
      this.hasNetwork = hasNetwork;
      if (!hasNetwork) {
        this.goOffline();
      } else if (!wasConnected) {
        this.retryNow();
      }
    });
    void this.run();
  }

  /** Does not wait for a request in flight: its response is dropped, and the next session repeats it. */
  stop(): void {
    this.isStopped = true;
    this.stopWatchingNetwork?.();
    this.closeListener();
    this.sender.endOnlineAttempts();
    this.wake();
  }

  /** Skips the backoff and contacts the server now, even if the device reports no network. */
  retryNow(): void {
    this.hasNetwork = true;
    this.failureCount = 0;
    this.isBusinessStale = true;
    this.closeListener();
    this.wake();
  }

  /** Makes the loop look for work. */
  wake(): void {
    this.isWakeRequested = true;
    this.endWait?.();
  }

  /** Makes the loop fetch a change that it knows of, without waiting for the listener. */
  requireChangeSeq(changeSeq: number): void {
    this.requiredChangeSeq = Math.max(this.requiredChangeSeq, changeSeq);
    this.wake();
  }

  /** Runs `task` between two steps, when no page is in flight, or after the last one. */
  runBetweenSteps(task: () => Promise<void>): Promise<void> {
    if (this.isStopped) {
      return task();
    }
    return new Promise((resolve, reject) => {
      this.pendingTasks.push(() => task().then(resolve, reject));
      this.wake();
    });
  }

  private async run(): Promise<void> {
    while (!this.isStopped) {
      this.isWakeRequested = false;
      await this.runPendingTasks();
      try {
        if (this.hasNetwork && (await this.runStep())) {
          this.failureCount = 0;
          this.context.store.setState({isOffline: !this.hasNetwork});
        } else {
          await this.waitForWake();
        }
      } catch (error) {
        await this.handleFailure(error);
        await this.waitForWake(getRetryDelayMs(++this.failureCount));
      }
    }
    await this.runPendingTasks();
  }

  private async runPendingTasks(): Promise<void> {
    for (const task of this.pendingTasks.splice(0)) {
      await task();
    }
  }

  /** Returns false when there is nothing to do. */
  private async runStep(): Promise<boolean> {
    if (await this.sender.sendBatch()) {
      return true;
    }
    const {backend, store} = this.context;
    const {business, member} = store.getState();
    if (
      !business ||
      this.isBusinessStale ||
      business.changeSeq < Math.max(this.requiredChangeSeq, this.sender.acknowledgedChangeSeq)
    ) {
      this.acceptBusiness(await backend.fetchBusiness(member.businessId));
      this.isBusinessStale = false;
      this.openListener(member.businessId);
      return true;
    }
    const membersSeq = business.changeSeqByCollection.members;
    if (membersSeq !== this.verifiedMembersSeq) {
      await this.verifyMembership();
      this.verifiedMembersSeq = membersSeq;
      return true;
    }
    if (this.checkedChangeSeq < business.changeSeq) {
      await this.sender.acknowledgePostedEntries();
      this.checkedChangeSeq = business.changeSeq;
    }
    return this.deltaSync.pullPage(business);
  }

  private async handleFailure(error: unknown): Promise<void> {
    this.sender.endOnlineAttempts();
    // Firebase drops a disabled user, which stops the loop, before the request reports why.
    if (this.isStopped && !(error instanceof AccessError && error.reason === 'noAccess')) {
      return;
    }
    if (error instanceof ConnectionError) {
      this.goOffline();
    } else if (error instanceof AccessError || isForbidden(error)) {
      // If this check cannot reach the server, the next attempt fails in the same way and repeats it.
      await this.verifyMembership(error instanceof AccessError ? error : undefined).catch(() => undefined);
    }
  }

  private goOffline(): void {
    this.isBusinessStale = true;
    this.closeListener();
    this.sender.endOnlineAttempts();
    this.context.store.setState({isOffline: true});
  }

  private acceptBusiness(business: Business): void {
    const {store} = this.context;
    if (business.changeSeq > (store.getState().business?.changeSeq ?? 0)) {
      store.setState({business});
      this.wake();
    }
  }

  private openListener(businessId: string): void {
    if (this.isStopped) {
      return;
    }
    this.stopListener ??= this.context.backend.watchBusiness(
      businessId,
      business => this.acceptBusiness(business),
      () => {
        // A listener fails when the token's role is stale. The fetch refreshes the token and reopens it.
        this.closeListener();
        this.isBusinessStale = true;
        this.wake();
      },
    );
  }

  private closeListener(): void {
    this.stopListener?.();
    this.stopListener = null;
  }

  private async waitForWake(timeoutMs?: number): Promise<void> {
    if (this.isWakeRequested) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>(resolve => {
      this.endWait = resolve;
      timer = timeoutMs === undefined ? undefined : setTimeout(resolve, timeoutMs);
    });
    clearTimeout(timer);
  }
}
