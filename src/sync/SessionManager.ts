import type {Member} from '@cratewell/domain';
import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';

import type {Backend, KeyValueStorage} from '../api/Backend';
import {AccessError, type AccessErrorReason} from '../api/errors';
import {Database} from '../database/Database';
import {DEVICE_MIGRATIONS} from '../database/migrations';
import {deleteSetting, getSetting, putSetting} from '../database/settings';
import type {DataServices} from '../services/types';
import {Session} from './Session';

const MEMBER_KEY = 'member';

export type CreateBackend = (authStorage: KeyValueStorage) => Backend;

export interface AuthState {
  session: Session | null;
  /** Why the last session ended, unless the user signed out. */
  signOutCause: AccessErrorReason | null;
}

/** Signs members in and out, and keeps a session across restarts without the network. */
export class SessionManager {
  readonly store = createStore<AuthState>(() => ({session: null, signOutCause: null}));
  /** Sessions open and close one at a time. */
  private readonly mutex = new Mutex();
  private stopWatchingUser: (() => void) | null = null;

  private constructor(
    readonly backend: Backend,
    private readonly services: DataServices,
    private readonly deviceDatabase: Database,
  ) {}

  static async start(services: DataServices, createBackend: CreateBackend): Promise<SessionManager> {
    const database = await Database.open(services.sqlite, 'device', DEVICE_MIGRATIONS);
    const backend = createBackend({
      getItem: key => getSetting(database, key),
      setItem: (key, value) => database.transact(transaction => putSetting(transaction, key, value)),
      removeItem: key => database.transact(transaction => deleteSetting(transaction, key)),
    });
    const manager = new SessionManager(backend, services, database);
    // Firebase checks the stored user over the network first, so the session does not wait for it.
    const member = await getSetting<Member>(database, MEMBER_KEY);
    if (member) {
      await manager.applyMembership(member);
    }
    manager.stopWatchingUser = backend.watchUser(userId => {
      const {session} = manager.store.getState();
      if (session && session.member.userId !== userId) {
        // The session ends even when the storage clean-up fails, and the next one restricts the cache.
        manager.endSession('sessionExpired', session.member.userId).catch(() => undefined);
      }
    });
    return manager;
  }

  /** Rejects with an `AccessError` or a `ConnectionError`, and then leaves nobody signed in. */
  async signIn(email: string, password: string): Promise<void> {
    this.store.setState({signOutCause: null});
    await this.backend.signIn(email, password);
    try {
      const member = await this.backend.fetchMembership();
      await this.mutex.runExclusive(() => this.applyMembership(member));
    } catch (error) {
      await this.backend.signOut();
      throw error;
    }
  }

  /** The queue stays on the device. */
  signOut(): Promise<void> {
    return this.endSession(null);
  }

  /** Releases everything without signing out, as when the app is closed. */
  async stop(): Promise<void> {
    this.stopWatchingUser?.();
    await this.mutex.runExclusive(() => this.store.getState().session?.close({isSignOut: false}));
    await this.backend.close();
    await this.deviceDatabase.close();
  }

  /** `userId` is the member of the session that asks. A late response must not affect the next member's session. */
  private async verifyMembership(userId: string, cause?: AccessError): Promise<void> {
    try {
      if (cause && cause.reason !== 'tooManyAttempts') {
        throw cause;
      }
      const member = await this.backend.fetchMembership();
      await this.mutex.runExclusive(async () => {
        if (this.store.getState().session?.member.userId === member.userId) {
          await this.applyMembership(member);
        }
      });
    } catch (error) {
      if (!(error instanceof AccessError) || error.reason === 'tooManyAttempts') {
        throw error;
      }
      await this.endSession(error.reason, userId);
    }
  }

  /** Opens a session for `member`, replacing the current one if the role changed. */
  private async applyMembership(member: Member): Promise<void> {
    await this.deviceDatabase.transact(transaction => putSetting(transaction, MEMBER_KEY, member));
    const {session} = this.store.getState();
    if (session?.member.userId === member.userId && session.member.role === member.role) {
      session.store.setState({member});
      return;
    }
    let nextSession: Session | null = null;
    try {
      await session?.close({isSignOut: false});
      nextSession = await Session.open(this.backend, this.services, member, cause =>
        this.verifyMembership(member.userId, cause),
      );
    } finally {
      // After a storage failure the sign-in screen shows, and not a session whose database is closed.
      this.store.setState({session: nextSession});
    }
  }

  /** With `userId`, the session of any other member stays. */
  private endSession(signOutCause: AccessErrorReason | null, userId?: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const {session} = this.store.getState();
      if (session && userId && session.member.userId !== userId) {
        return;
      }
      // `noAccess` can arrive just after the session ended as expired, and is the better explanation.
      if (session || signOutCause === 'noAccess') {
        this.store.setState({session: null, signOutCause});
      }
      if (session) {
        // Each step runs even if an earlier one fails, so that a full disk leaves nobody signed in.
        await session
          .close({isSignOut: true})
          .finally(() => this.deviceDatabase.transact(transaction => deleteSetting(transaction, MEMBER_KEY)))
          .finally(() => this.backend.signOut());
      }
    });
  }
}
