import type {Database, SqlJsStatic} from 'sql.js';

import type {SqliteService, SqlRow} from '../../src/services/types';

/** Where the in-memory databases of sql.js go between runs. */
export interface DatabaseStorage {
  load(name: string): Promise<Uint8Array | undefined>;
  /** Called after each commit. `exportBytes` returns null while a transaction is open. */
  onCommit(name: string, exportBytes: () => Uint8Array | null): void;
  /** Called with the final content when a database closes. */
  save(name: string, bytes: Uint8Array): Promise<void>;
}

function exportDatabase(database: Database): Uint8Array {
  const bytes = database.export();
  // Exporting reopens the connection, which resets its pragmas.
  database.run('PRAGMA secure_delete = ON');
  return bytes;
}

/** Real SQLite compiled to WebAssembly, for the preview and the tests. */
export function createSqlJsService(loadSqlJs: () => Promise<SqlJsStatic>, storage: DatabaseStorage): SqliteService {
  return {
    async open(name) {
      const database = new (await loadSqlJs()).Database(await storage.load(name));
      let isExportable = true;
      return {
        async execute(sql, parameters) {
          if (sql.startsWith('BEGIN') || sql === 'ROLLBACK') {
            isExportable = sql === 'ROLLBACK';
          }
          const statement = database.prepare(sql, [...parameters]);
          const rows: SqlRow[] = [];
          try {
            while (statement.step()) {
              rows.push(statement.getAsObject() as SqlRow);
            }
          } finally {
            statement.free();
          }
          if (sql === 'COMMIT') {
            isExportable = true;
            storage.onCommit(name, () => (isExportable ? exportDatabase(database) : null));
          }
          return rows;
        },
        async close() {
          // As on a device, closing loses an open transaction.
          if (!isExportable) {
            database.run('ROLLBACK');
          }
          const bytes = database.export();
          isExportable = false;
          database.close();
          await storage.save(name, bytes);
        },
      };
    },
  };
}
