import {randomUUID} from 'node:crypto';

import {once} from 'es-toolkit';
import {inMemoryPersistence} from 'firebase/auth';
import initSqlJs from 'sql.js';

import type {Backend} from '../../src/api/Backend';
import {ConnectionError} from '../../src/api/errors';
import {createFirebaseBackend} from '../../src/api/firebaseBackend';
import {createFirebaseClients} from '../../src/api/firebaseClients';
import {countEntries} from '../../src/database/queue';
import type {DataServices, SqliteService} from '../../src/services/types';
import type {Session} from '../../src/sync/Session';
import {SessionManager} from '../../src/sync/SessionManager';
import {waitUntil} from '../tooling/processes';
import {TEST_PASSWORD} from './ApiClient';
import {EMULATOR_FIREBASE_SETTINGS} from './emulatorSettings';
import {createSqlJsService} from './sqlJsService';

const SYNC_TIMEOUT_MS = 50_000;
const LOCAL_METHODS: readonly string[] = ['watchUser', 'watchBusiness', 'signOut', 'close'];

const loadSqlJs = once(() => initSqlJs());

/** Sits between the app and the server. `send` performs the request that the backend method `name` was called for. */
export type RequestInterceptor = (request: {
  name: string;
  args: unknown[];
  send(): Promise<unknown>;
}) => Promise<unknown>;

/** Returns SQLite whose databases are kept in `files` when they close. */
export function createMemorySqlite(files = new Map<string, Uint8Array>()): SqliteService {
  return createSqlJsService(loadSqlJs, {
    load: async name => files.get(name),
    onCommit: () => undefined,
    save: async (name, bytes) => void files.set(name, bytes),
  });
}

/** The app without its screens: the real queue, sync loop, SQLite and Firebase SDK, against the emulators. */
export class HeadlessDevice {
  /** The content of each closed database. */
  readonly files = new Map<string, Uint8Array>();
  interceptRequest: RequestInterceptor = ({send}) => send();
  /** Throw from it to make a statement fail. */
  interceptStatement: (sql: string) => void = () => undefined;
  manager!: SessionManager;
  private hasNetwork = true;
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  /** Outlives `restart`, as the stored Firebase user does on a device. */
  private readonly backend = createFirebaseBackend(
    createFirebaseClients(EMULATOR_FIREBASE_SETTINGS, inMemoryPersistence, randomUUID()),
  );

  /** Starts a device and, with `member`, signs in and waits for the first sync. */
  static async start(member?: {email: string}): Promise<HeadlessDevice> {
    const device = new HeadlessDevice();
    await device.startApp();
    if (member) {
      await device.signIn(member);
    }
    return device;
  }

  get session(): Session {
    const {session} = this.manager.store.getState();
    if (!session) {
      throw new Error('No member is signed in on the device.');
    }
    return session;
  }

  async signIn({email}: {email: string}, timeoutMs = SYNC_TIMEOUT_MS): Promise<void> {
    await this.manager.signIn(email, TEST_PASSWORD);
    const isSyncing = (): boolean => this.manager.store.getState().session?.store.getState().syncedChangeSeq === 0;
    await waitUntil(() => !isSyncing(), 'the first sync or a sign-out', timeoutMs);
  }

  /** Signs the current member out, restores the network and signs `member` in. */
  async switchMember(member: {email: string}): Promise<void> {
    await this.manager.signOut();
    this.interceptRequest = ({send}) => send();
    this.setNetwork(true);
    await this.signIn(member);
  }

  setNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.networkListeners.forEach(listener => listener(hasNetwork));
  }

  /** Ends the app, dropping whatever was only in memory, and starts it again. */
  async restart(): Promise<void> {
    await this.manager.stop();
    await this.startApp();
  }

  /** Ends the app with no further statement reaching SQLite, so an open transaction is lost, and starts it again. */
  async crashAndRestart(): Promise<void> {
    this.interceptStatement = () => {
      throw new Error('The app has been killed.');
    };
    await this.manager.stop();
    this.interceptStatement = () => undefined;
    await this.startApp();
  }

  /** Waits until no entry is pending and the cache holds everything that the server had by then. */
  async waitForSync(timeoutMs = SYNC_TIMEOUT_MS): Promise<void> {
    // A role change replaces the session, and closes the old one's database.
    const isQueueSent = (): Promise<boolean> =>
      countEntries(this.session.database).then(
        counts => counts.pendingCount === 0,
        () => false,
      );
    await waitUntil(isQueueSent, 'the queue to be sent', timeoutMs);
    const {changeSeq} = await this.backend.fetchBusiness(this.session.member.businessId);
    await waitUntil(
      () => this.session.store.getState().syncedChangeSeq >= changeSeq,
      `changeSeq ${changeSeq}`,
      timeoutMs,
    );
  }

  /** Restores the network and waits for the sync that follows. */
  async reconnect(): Promise<void> {
    this.setNetwork(true);
    await this.waitForSync();
  }

  async stop(): Promise<void> {
    await this.manager.stop();
    await this.backend.close();
  }

  private async startApp(): Promise<void> {
    const sqlite = createMemorySqlite(this.files);
    const services: DataServices = {
      sqlite: {
        open: async name => {
          const connection = await sqlite.open(name);
          const execute: typeof connection.execute = async (sql, parameters) => {
            this.interceptStatement(sql);
            return connection.execute(sql, parameters);
          };
          return {...connection, execute};
        },
      },
      network: {
        subscribe: listener => {
          this.networkListeners.add(listener);
          listener(this.hasNetwork);
          return () => this.networkListeners.delete(listener);
        },
      },
    };
    this.manager = await SessionManager.start(services, () => this.createInterceptedBackend());
  }

  private createInterceptedBackend(): Backend {
    const requestMethods = (
      Object.entries(this.backend) as [string, (...args: unknown[]) => Promise<unknown>][]
    ).filter(([name]) => !LOCAL_METHODS.includes(name));
    const interceptedMethods = requestMethods.map(([name, method]) => [
      name,
      (...args: unknown[]) =>
        this.hasNetwork
          ? this.interceptRequest({name, args, send: () => method(...args)})
          : Promise.reject(new ConnectionError('The device has no network.')),
    ]);
    return {...this.backend, ...Object.fromEntries(interceptedMethods), close: async () => undefined};
  }
}
