import {open} from 'react-native-nitro-sqlite';

import type {SqliteService, SqlRow} from '../types';

export const sqlite: SqliteService = {
  async open(name) {
    const connection = open({name: `${name}.sqlite`});
    return {
      // Only the asynchronous API is used: a synchronous call throws while other work is queued.
      execute: async (sql, parameters) => (await connection.executeAsync<SqlRow>(sql, [...parameters])).rows._array,
      close: async () => connection.close(),
    };
  },
};
