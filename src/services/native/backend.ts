import {getReactNativePersistence, type Persistence} from 'firebase/auth';

import type {Backend, KeyValueStorage} from '../../api/Backend';
import {createFirebaseBackend} from '../../api/firebaseBackend';
import {createFirebaseClients} from '../../api/firebaseClients';
import type {FirebaseSettings} from '../types';

declare module 'firebase/auth' {
  // The React Native build exports this, but the package's types describe the browser build.
  export function getReactNativePersistence(storage: KeyValueStorage): Persistence;
}

export function createNativeBackend(settings: FirebaseSettings, authStorage: KeyValueStorage): Backend {
  return createFirebaseBackend(createFirebaseClients(settings, getReactNativePersistence(authStorage)));
}
