import {attempt} from 'es-toolkit';
import {NitroSQLite, open} from 'react-native-nitro-sqlite';

import type {SqliteService, SqlRow} from '../types';

/** The files that this JavaScript runtime has opened at least once. */
const openedFileNames = new Set<string>();

export const sqlite: SqliteService = {
  async open(name) {
    const fileName = `${name}.sqlite`;
    if (!openedFileNames.has(fileName)) {
      // A native connection outlives a reload of the JavaScript, and its name cannot be opened twice.
      // `close` throws when there is none.
      attempt(() => NitroSQLite.native.close(fileName));
      openedFileNames.add(fileName);
    }
    const connection = open({name: fileName});
    return {
      // Only the asynchronous API is used: a synchronous call throws while other work is queued.
      execute: async (sql, parameters) => (await connection.executeAsync<SqlRow>(sql, [...parameters])).rows._array,
      close: async () => connection.close(),
    };
  },
};
