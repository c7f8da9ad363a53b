import type {CollectionName} from '@cratewell/domain';
import {Mutex} from 'async-mutex';

import type {SqliteConnection, SqliteService, SqlValue} from '../services/types';

/** What a transaction changed, so that the queries which read it run again. */
export type Topic = CollectionName | 'queue' | 'settings';

export interface SqlReader {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlTransaction extends SqlReader {
  markChanged(...topics: Topic[]): void;
}

/** The statements of each schema version, oldest first. A released version is never edited. */
export type Migrations = readonly (readonly string[])[];

/** The database was closed, by a sign-out or a change of role, before a statement could run. */
export class ClosedDatabaseError extends Error {}

/** One SQLite connection. Reads and transactions run one at a time, so no read sees uncommitted rows. */
export class Database implements SqlReader {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  private isClosed = false;

  private constructor(
    private readonly name: string,
    private readonly connection: SqliteConnection,
  ) {}

  static async open(sqlite: SqliteService, name: string, migrations: Migrations): Promise<Database> {
    const database = new Database(name, await sqlite.open(name));
    await database.query('PRAGMA journal_mode = WAL');
    // A completed sale must survive a power cut, and deleted costs must not stay in free pages.
    await database.query('PRAGMA synchronous = FULL');
    await database.query('PRAGMA secure_delete = ON');
    // SQLite finds no writable temporary directory on Android, which large sorts and statement journals need.
    await database.query('PRAGMA temp_store = MEMORY');
    await database.migrate(migrations);
    return database;
  }

  query<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.execute<Row>(sql, parameters));
  }

  /** Runs `work` atomically. It must use `transaction` only: a call on the database would deadlock. */
  async transact<Result>(work: (transaction: SqlTransaction) => Promise<Result>): Promise<Result> {
    const changedTopics = new Set<Topic>();
    const result = await this.mutex.runExclusive(async () => {
      await this.execute('BEGIN IMMEDIATE');
      try {
        const workResult = await work({
          query: (sql, parameters) => this.execute(sql, parameters),
          markChanged: (...topics) => topics.forEach(topic => changedTopics.add(topic)),
        });
        await this.execute('COMMIT');
        return workResult;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK fails; the first error is the cause.
        await this.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    if (changedTopics.size > 0) {
      this.listeners.forEach(listener => listener(changedTopics));
    }
    return result;
  }

  /** Calls `listener` after each commit that changed something. Returns the unsubscribe function. */
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isClosed) {
        this.isClosed = true;
        await this.connection.close();
      }
    });
  }

  private execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    // The native library finds a connection by its name, which the next session may have opened again.
    if (this.isClosed) {
      return Promise.reject(new ClosedDatabaseError(`Database ${this.name} is closed.`));
    }
    return this.connection.execute(sql, parameters) as Promise<Row[]>;
  }

  private async migrate(migrations: Migrations): Promise<void> {
    const [row] = await this.query<{user_version: number}>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Error(`The database has schema version ${version}; this build supports up to ${migrations.length}.`);
    }
    if (version < migrations.length) {
      await this.transact(async transaction => {
        for (const statement of migrations.slice(version).flat()) {
          await transaction.query(statement);
        }
        await transaction.query(`PRAGMA user_version = ${migrations.length}`);
      });
    }
  }
}
