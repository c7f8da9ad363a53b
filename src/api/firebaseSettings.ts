import {emulators} from '../../firebase.json';
import type {FirebaseSettings} from '../services/types';

interface Environment {
  apiKey?: string;
  projectId?: string;
  functionsRegion?: string;
  emulatorHost?: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(
      `${name} was not set when this build was made. Copy .env.example to .env, fill it in and build again.`,
    );
  }
  return value;
}

export function parseFirebaseSettings({
  apiKey,
  projectId,
  functionsRegion,
  emulatorHost,
}: Environment): FirebaseSettings {
  const ports = {auth: emulators.auth.port, firestore: emulators.firestore.port, functions: emulators.functions.port};
  return {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', apiKey),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', projectId),
    functionsRegion: functionsRegion || 'us-central1',
    emulator: emulatorHost ? {host: emulatorHost, ports} : undefined,
  };
}
