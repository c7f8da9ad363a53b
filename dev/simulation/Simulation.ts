import {setTimeout as sleep} from 'node:timers/promises';

import type {OperationName, Role} from '@cratewell/domain';

import {ApiClient} from '../support/ApiClient';
import {EmulatorBusiness} from '../support/EmulatorBusiness';
import {HeadlessDevice} from '../support/HeadlessDevice';
import {SeededRandom} from '../support/random';
import {waitUntil} from '../tooling/processes';
import {FaultyDevice} from './FaultyDevice';
import {Model} from './Model';
import {isStorageFailure, Operator} from './Operator';
import {listViolations} from './verify';
import {GENERATORS, pickOperation} from './workload';

const STAFF_ROLES: readonly Role[] = ['manager', 'cashier', 'clerk'];
const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, 0, 0, 60_000, -60_000, DAY_MS, -3 * DAY_MS, -200 * DAY_MS];
const SYNC_TIMEOUT_MS = 300_000;
const MAX_COVERAGE_PASSES = 4;

function ignoreStorageFailure(error: unknown): void {
  if (!isStorageFailure(error)) {
    throw error;
  }
}

/** Several devices trading in one business under injected faults. The seed fixes the choices, but not the timing. */
export class Simulation {
  submittedCount = 0;

  /** Each acts on one member of staff. The admin's role and account never change. */
  private readonly incidents: Record<string, (operator: Operator) => Promise<unknown>> = {
    'crash during a write': async operator => {
      operator.faultyDevice.failStorageAfter(this.random.getInteger(0, 25));
      await this.performOperations(operator, 2, {isQueueableOnly: true}).catch(ignoreStorageFailure);
      await operator.faultyDevice.device.crashAndRestart();
    },
    'role change': operator => this.changeMember(operator, {role: this.random.pickItem(STAFF_ROLES)}),
    'deactivation and reactivation': async operator => {
      await this.changeMember(operator, {active: false});
      await this.changeMember(operator, {active: true});
    },
    'clock change': async ({faultyDevice}) => {
      faultyDevice.clockOffsetMs = this.random.pickItem(CLOCK_OFFSETS_MS);
    },
    'queue sent by the admin': operator => this.handOverDevice(operator),
    'cache rebuild': operator => operator.session.rebuildCache(),
  };

  private constructor(
    private readonly business: EmulatorBusiness,
    readonly model: Model,
    private readonly random: SeededRandom,
    private readonly admin: Operator,
    private readonly staff: readonly Operator[],
  ) {}

  static async start(seed: number): Promise<Simulation> {
    const business = await EmulatorBusiness.create();
    const model = new Model();
    const random = new SeededRandom(seed);
    const startOperator = async (role: Role): Promise<Operator> => {
      const member = role === 'admin' ? business.admin : await business.addMember(role);
      // Requests draw from their own generator, because their number depends on timing.
      const faultRandom = new SeededRandom(random.getInteger(0, 2 ** 31));
      const faultyDevice = new FaultyDevice(await HeadlessDevice.start(member), member, faultRandom, model);
      return new Operator(role, faultyDevice, business, random, model);
    };
    const admin = await startOperator('admin');
    const staff: Operator[] = [];
    for (const role of STAFF_ROLES) {
      staff.push(await startOperator(role));
    }
    return new Simulation(business, model, random, admin, staff);
  }

  private get operators(): Operator[] {
    return [this.admin, ...this.staff];
  }

  /** Posts every operation once, without faults, which also gives the later ones records to act on. */
  async postEveryOperation(): Promise<void> {
    const {admin, model} = this;
    // A clerk's adjustment needs a review, and one with a skewed clock is flagged for one.
    const clerk = this.staff[STAFF_ROLES.indexOf('clerk')] ?? admin;
    await admin.performOperation('saveProduct');
    await clerk.faultyDevice.device.waitForSync();
    clerk.faultyDevice.clockOffsetMs = DAY_MS;
    clerk.faultyDevice.setNetwork(false);
    await clerk.performOperation('adjustStock');
    clerk.faultyDevice.setNetwork(true);
    await clerk.waitForQueue();
    for (let pass = 0; pass < MAX_COVERAGE_PASSES; pass++) {
      for (const op of Object.keys(GENERATORS) as OperationName[]) {
        if (model.listRecordIds(op).length === 0) {
          await admin.faultyDevice.device.waitForSync();
          await admin.performOperation(op);
        }
      }
      // Invoicing and cancelling each use up an order.
      await admin.performOperation('saveSalesOrder');
    }
  }

  /** Submits at least `operationCount` operations, in runs of up to `maxOfflineCount` without a network. */
  async runOperations(operationCount: number, maxOfflineCount: number): Promise<void> {
    const targetCount = this.submittedCount + operationCount;
    this.operators.forEach(operator => (operator.faultyDevice.injectsFaults = true));
    while (this.submittedCount < targetCount) {
      const operator = this.random.pickItem(this.operators);
      const isOffline = this.random.getFraction() < 0.5;
      if (isOffline) {
        operator.faultyDevice.setNetwork(false);
        await this.performOperations(operator, this.random.getInteger(1, maxOfflineCount), {isQueueableOnly: true});
      }
      if (operator !== this.admin && this.random.getFraction() < 0.4) {
        const [name, causeIncident] = this.random.pickItem(Object.entries(this.incidents));
        this.model.countEvent(`fault: ${name}`);
        await operator.ensureSignedIn();
        await causeIncident(operator).catch(ignoreStorageFailure);
      }
      // An offline device sends its queue while the others go on working.
      operator.faultyDevice.setNetwork(true);
      if (!isOffline) {
        await operator.waitForQueue();
        await this.performOperations(operator, this.random.getInteger(1, 6), {isQueueableOnly: false});
      }
    }
  }

  /** Ends the faults, lets every device finish, and returns the broken guarantees. */
  async settleAndVerify(): Promise<string[]> {
    for (const {faultyDevice} of this.operators) {
      faultyDevice.injectsFaults = false;
      faultyDevice.setNetwork(true);
      await faultyDevice.waitForLateRequests();
    }
    await this.admin.resolveRefusedEntries();
    for (const [index, operator] of this.staff.entries()) {
      // As a manager, the member may post what a demotion had made forbidden.
      await this.setRoleAndWait(operator, 'manager');
      await operator.resolveRefusedEntries();
      await this.setRoleAndWait(operator, STAFF_ROLES[index] ?? 'manager');
    }
    for (const {faultyDevice} of this.operators) {
      await faultyDevice.device.waitForSync(SYNC_TIMEOUT_MS);
    }
    const sessions = this.operators.map(operator => operator.session);
    return listViolations(this.business, this.model, sessions);
  }

  async stop(): Promise<void> {
    await Promise.all(this.operators.map(operator => operator.faultyDevice.device.stop()));
  }

  private async performOperations(
    operator: Operator,
    operationCount: number,
    {isQueueableOnly}: {isQueueableOnly: boolean},
  ): Promise<void> {
    for (let index = 0; index < operationCount; index++) {
      await operator.ensureSignedIn();
      const op = pickOperation(this.random, operator.session.member.role, isQueueableOnly);
      this.submittedCount += Number(await operator.performOperation(op, {isQueueableOnly}));
    }
  }

  /** Signing in each time keeps the token fresh. */
  private async changeMember(operator: Operator, changes: {role: Role} | {active: boolean}): Promise<void> {
    const admin = await ApiClient.signIn(this.business.admin.email);
    await admin.call('setRole', {userId: operator.faultyDevice.member.userId, ...changes});
  }

  private async setRoleAndWait(operator: Operator, role: Role): Promise<void> {
    await this.changeMember(operator, {role});
    const hasRole = async (): Promise<boolean> => {
      await operator.ensureSignedIn();
      return operator.session.member.role === role;
    };
    await waitUntil(hasRole, `role ${role} on the device of ${operator.name}`, SYNC_TIMEOUT_MS);
  }

  /** The admin signs in and starts sending the member's queue, and the member signs in again before it has ended. */
  private async handOverDevice(operator: Operator): Promise<void> {
    const {device, member} = operator.faultyDevice;
    await device.manager.signOut();
    await operator.ensureSignedIn(this.business.admin);
    await operator.session.takeOverEntries(member.userId).catch(ignoreStorageFailure);
    await sleep(this.random.getInteger(0, 500));
    await device.manager.signOut();
  }
}
