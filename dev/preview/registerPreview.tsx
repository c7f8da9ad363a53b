import {registerRootComponent} from 'expo';
import {browserLocalPersistence} from 'firebase/auth';

import type {Backend} from '../../src/api/Backend';
import {createFirebaseBackend} from '../../src/api/firebaseBackend';
import {createFirebaseClients} from '../../src/api/firebaseClients';
import {App} from '../../src/App';
import type {SqliteService} from '../../src/services/types';
import {EMULATOR_FIREBASE_SETTINGS} from '../support/emulatorSettings';
import {browserServices} from './browserServices';

function createBackend(): Backend {
  return createFirebaseBackend(createFirebaseClients(EMULATOR_FIREBASE_SETTINGS, browserLocalPersistence));
}

/** Starts the app in the page, against the emulators and with the browser's stand-ins. */
export function registerPreview(sqlite: SqliteService): void {
  const services = {...browserServices, sqlite};
  registerRootComponent(() => <App services={services} createBackend={createBackend} />);
}
