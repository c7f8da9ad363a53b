import {parseFirebaseSettings} from './firebaseSettings';

test('a missing setting is named', () => {
  expect(() => parseFirebaseSettings({apiKey: 'key'})).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID was not set');
});

test('the emulators are used only when their host is set', () => {
  expect(parseFirebaseSettings({apiKey: 'key', projectId: 'shop', emulatorHost: ''}).emulator).toBeUndefined();
});
