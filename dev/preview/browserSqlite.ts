import {once} from 'es-toolkit';
import {Asset} from 'expo-asset';
import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import {createSqlJsService} from '../support/sqlJsService';

/** sql.js can only export a whole database, so commits are saved together after this pause. */
const SAVE_DELAY_MS = 300;

const unsavedDatabases = new Map<string, () => Uint8Array | null>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

/** Writes every committed change to IndexedDB. */
export async function saveDatabases(): Promise<void> {
  for (const [name, exportBytes] of [...unsavedDatabases]) {
    const bytes = exportBytes();
    if (bytes) {
      unsavedDatabases.delete(name);
      await set(name, bytes);
    }
  }
}

export const loadSqlJs = once(() => initSqlJs({locateFile: () => Asset.fromModule(wasmAsset).uri}));

export const browserSqlite = createSqlJsService(loadSqlJs, {
  load: name => get(name),
  onCommit(name, exportBytes) {
    unsavedDatabases.set(name, exportBytes);
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveDatabases, SAVE_DELAY_MS);
  },
  save(name, bytes) {
    unsavedDatabases.delete(name);
    return set(name, bytes);
  },
});
