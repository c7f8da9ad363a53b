import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {parseFirebaseSettings} from './src/api/firebaseSettings';
import {App} from './src/App';
import {createNativeBackend, nativeServices} from './src/services/native';

function createBackend(authStorage) {
  // The bundler writes these values into the build; see .env.example.
  const settings = parseFirebaseSettings({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsRegion: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
    emulatorHost: __DEV__ ? process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST : undefined,
  });
  return createNativeBackend(settings, authStorage);
}

registerRootComponent(() => createElement(App, {services: nativeServices, createBackend}));
