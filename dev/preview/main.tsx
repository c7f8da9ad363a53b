import {registerRootComponent} from 'expo';
import {browserLocalPersistence} from 'firebase/auth';
import type {ReactElement} from 'react';

import type {Backend} from '../../src/api/Backend';
import {createFirebaseBackend} from '../../src/api/firebaseBackend';
import {createFirebaseClients} from '../../src/api/firebaseClients';
import {App} from '../../src/App';
import {EMULATOR_FIREBASE_SETTINGS} from '../support/emulatorSettings';
import {browserServices} from './browserServices';
import {saveDatabases} from './browserSqlite';

function createBackend(): Backend {
  return createFirebaseBackend(createFirebaseClients(EMULATOR_FIREBASE_SETTINGS, browserLocalPersistence));
}

function Preview(): ReactElement {
  return <App services={browserServices} createBackend={createBackend} />;
}

// End-to-end tests call this before they reload the page to simulate a restart.
Object.assign(window, {saveDatabases});

registerRootComponent(Preview);
