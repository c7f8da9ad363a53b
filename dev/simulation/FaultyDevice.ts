import {setTimeout as sleep} from 'node:timers/promises';

import type {OperationRequest} from '@cratewell/domain';

import {AccessError, ConnectionError, ServerFaultError} from '../../src/api/errors';
import {ONLINE_ATTEMPT_TIMEOUT_MS} from '../../src/sync/QueueSender';
import type {ApiClient} from '../support/ApiClient';
import type {HeadlessDevice, RequestInterceptor} from '../support/HeadlessDevice';
import type {SeededRandom} from '../support/random';
import type {Model} from './Model';

const REQUEST_FAULT_RATE = 0.15;
const TOKEN_EXPIRY_RATE = 0.004;
const RETRY_DELAY_MS = 20;

export class StorageFaultError extends Error {}

type SendRequest = () => Promise<unknown>;

/** A device with injected network, clock and storage faults. */
export class FaultyDevice {
  hasNetwork = true;
  /** Added to the times that the device reports. */
  clockOffsetMs = 0;
  injectsFaults = false;
  private readonly lateRequests = new Set<Promise<unknown>>();

  private readonly requestFaults: Record<string, (send: SendRequest) => Promise<unknown>> = {
    'dropped request': () => Promise.reject(new ConnectionError('The request was dropped.')),
    'dropped response': async send => {
      await send();
      throw new ConnectionError('The response was dropped.');
    },
    'server fault after the commit': async send => {
      await send();
      throw new ServerFaultError('INTERNAL');
    },
    'duplicated request': async send => {
      await send().catch(() => undefined);
      return send();
    },
    'delayed request': async send => {
      await this.waitForDelay();
      return send();
    },
    'delayed response': send => send().finally(() => this.waitForDelay()),
    'request that arrives after its timeout': send => {
      const lateRequest = this.waitForDelay()
        .then(send)
        .catch(() => undefined)
        .finally(() => this.lateRequests.delete(lateRequest));
      this.lateRequests.add(lateRequest);
      return Promise.reject(new ConnectionError('The request timed out.'));
    },
  };

  constructor(
    readonly device: HeadlessDevice,
    readonly member: ApiClient,
    private readonly random: SeededRandom,
    private readonly model: Model,
  ) {
    device.interceptRequest = request => this.interceptRequest(request);
  }

  get now(): string {
    return this.shiftTime(new Date().toISOString());
  }

  setNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.device.setNetwork(hasNetwork);
  }

  /** Lets `statementCount` more SQLite statements run, and fails every later one until the app restarts. */
  failStorageAfter(statementCount: number): void {
    let remainingCount = statementCount;
    this.device.interceptStatement = () => {
      if (remainingCount-- <= 0) {
        throw new StorageFaultError('The app was killed before this statement.');
      }
    };
  }

  /** A late request carries the token of whoever is signed in, so these must end before the member changes. */
  async waitForLateRequests(): Promise<void> {
    await Promise.all(this.lateRequests);
  }

  private shiftTime(time: string): string {
    return new Date(Date.parse(time) + this.clockOffsetMs).toISOString();
  }

  /** One delay in four exceeds the timeout of an online attempt. */
  private waitForDelay(): Promise<void> {
    return sleep(this.random.pickItem([30, 100, 300, ONLINE_ATTEMPT_TIMEOUT_MS + 100]));
  }

  private async interceptRequest({name, args, send}: Parameters<RequestInterceptor>[0]): Promise<unknown> {
    if (args[0] === 'postOps') {
      for (const request of (args[1] as {ops: OperationRequest[]}).ops) {
        request.occurredAt &&= this.shiftTime(request.occurredAt);
      }
    }
    if (!this.injectsFaults || name === 'signIn') {
      return send();
    }
    if (this.random.getFraction() < TOKEN_EXPIRY_RATE) {
      this.model.countEvent('fault: expired token');
      throw new AccessError('sessionExpired');
    }
    // Reads outnumber calls by far, and would otherwise take most of the faults.
    if (this.random.getFraction() >= REQUEST_FAULT_RATE / (name === 'call' ? 1 : 5)) {
      return send();
    }
    const [faultName, injectFault] = this.random.pickItem(Object.entries(this.requestFaults));
    this.model.countEvent(`fault: ${faultName}`);
    try {
      return await injectFault(send);
    } catch (error) {
      setTimeout(() => this.skipBackoff(), RETRY_DELAY_MS);
      throw error;
    }
  }

  private skipBackoff(): void {
    if (this.hasNetwork) {
      this.device.manager.store.getState().session?.retrySync();
    }
  }
}
