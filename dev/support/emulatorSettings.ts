import {emulators} from '../../firebase.json';
import {parseFirebaseSettings} from '../../src/api/firebaseSettings';

export const PROJECT_ID = 'demo-cratewell';
export const EMULATOR_HOST = '127.0.0.1';
export const FUNCTIONS_REGION = 'us-central1';
export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};
export const AUTH_ORIGIN = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
export const FUNCTIONS_ORIGIN = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}`;

/** Points the Admin SDK and the operator commands at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

export const EMULATOR_FIREBASE_SETTINGS = parseFirebaseSettings({
  apiKey: 'emulator',
  projectId: PROJECT_ID,
  emulatorHost: EMULATOR_HOST,
});
