import {timeout} from 'es-toolkit';
import {FirebaseError} from 'firebase/app';

import {ConnectionError, ServerFaultError, translateError} from './errors';

test('a timeout is a connection error', async () => {
  expect(await timeout(0).catch(translateError)).toBeInstanceOf(ConnectionError);
});

test.each([
  ['internal', ConnectionError],
  ['INTERNAL', ServerFaultError],
])('functions/internal with the message %s is a %p', (message, errorClass) => {
  expect(translateError(new FirebaseError('functions/internal', message))).toBeInstanceOf(errorClass);
});
