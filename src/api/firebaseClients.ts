import {initializeApp, type FirebaseApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import * as listenerSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions, type Functions} from 'firebase/functions';

import type {FirebaseSettings} from '../services/types';

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  /** For requests: the lite SDK decodes documents with far less CPU. */
  firestore: liteSdk.Firestore;
  /** For the one listener, which the lite SDK lacks. */
  listenerFirestore: listenerSdk.Firestore;
}

export function createFirebaseClients(
  {apiKey, projectId, functionsRegion, emulator}: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp({apiKey, projectId}, appName);
  const auth = initializeAuth(app, {persistence});
  const functions = getFunctions(app, functionsRegion);
  const firestore = liteSdk.getFirestore(app);
  const listenerFirestore = listenerSdk.getFirestore(app);
  if (emulator) {
    const {host, ports} = emulator;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
    connectFunctionsEmulator(functions, host, ports.functions);
    liteSdk.connectFirestoreEmulator(firestore, host, ports.firestore);
    listenerSdk.connectFirestoreEmulator(listenerFirestore, host, ports.firestore);
  }
  // The app reports lost connections and refusals itself; the SDKs would also log each one.
  liteSdk.setLogLevel('silent');
  listenerSdk.setLogLevel('silent');
  return {app, auth, functions, firestore, listenerFirestore};
}
