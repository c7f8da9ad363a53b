import {randomUUID} from 'node:crypto';

import {AUTH_ORIGIN, EMULATOR_ENVIRONMENT, PROJECT_ID} from '../../../dev/support/emulatorSettings';
import {ApiClient, TEST_PASSWORD} from '../../../test/support/fixtures';

export function createEmail() {
  return `member-${randomUUID()}@test.example`;
}

/** Calls the Auth emulator as a client does, and returns the response body. */
export async function callAccountsApi(method, body) {
  const response = await fetch(`${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Returns the unused set-password mails that the Auth emulator sent to `email`. */
export async function listMails(email) {
  const response = await fetch(`${AUTH_ORIGIN}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const {oobCodes} = await response.json();
  return oobCodes.filter(mail => mail.email === email && mail.requestType === 'PASSWORD_RESET');
}

/** Sets `TEST_PASSWORD` with the code of the latest mail, and signs in. */
export async function acceptInvitation(email) {
  const {oobCode} = (await listMails(email)).at(-1);
  await callAccountsApi('resetPassword', {oobCode, newPassword: TEST_PASSWORD});
  return ApiClient.signIn(email);
}

export function getClaims({idToken}) {
  return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());
}

/** Returns the HTTP status of `client`'s read of the business document. */
export async function getReadStatus({idToken}, {businessId}) {
  const origin = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}`;
  const url = `${origin}/v1/projects/${PROJECT_ID}/databases/(default)/documents/businesses/${businessId}`;
  return (await fetch(url, {headers: {Authorization: `Bearer ${idToken}`}})).status;
}
