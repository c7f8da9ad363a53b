import {randomBytes} from 'node:crypto';

import {RefusalError, type Role} from '@cratewell/domain';
import {applicationDefault} from 'firebase-admin/app';
import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';

import {getAccounts, getBusinessReference} from '../firebaseAdmin';

export async function findAccount(email: string): Promise<UserRecord | null> {
  try {
    return await getAccounts().getUserByEmail(email);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      return null;
    }
    throw error;
  }
}

export async function setClaims(userId: string, businessId: string, role: Role): Promise<void> {
  await getAccounts().setCustomUserClaims(userId, {businessId, role});
}

/**
 * Creates an account that nobody can sign in to until its owner sets a password. An account that
 * belongs to no business is deleted first, so whoever registered the address gains nothing.
 */
export async function issueAccount(email: string, businessId: string, role: Role): Promise<string> {
  const account = await findAccount(email);
  if (account) {
    const otherBusinessId: unknown = account.customClaims?.businessId;
    if (
      typeof otherBusinessId === 'string' &&
      otherBusinessId !== businessId &&
      (await getBusinessReference(otherBusinessId).get()).exists
    ) {
      throw new RefusalError('emailInUse', `${email} belongs to another business.`);
    }
    await getAccounts().deleteUser(account.uid);
  }
  const {uid} = await getAccounts().createUser({email, password: randomBytes(32).toString('base64url')});
  await setClaims(uid, businessId, role);
  return uid;
}

/** The Admin SDK only generates links, so Identity Toolkit is asked directly to send the mail. */
export async function sendSetPasswordMail(email: string): Promise<void> {
  const {FIREBASE_AUTH_EMULATOR_HOST: emulatorHost, GCLOUD_PROJECT: projectId = ''} = process.env;
  const origin = emulatorHost
    ? `http://${emulatorHost}/identitytoolkit.googleapis.com`
    : 'https://identitytoolkit.googleapis.com';
  // The emulator accepts "owner" as an administrator's token.
  const accessToken = emulatorHost ? 'owner' : (await applicationDefault().getAccessToken()).access_token;
  const response = await fetch(`${origin}/v1/projects/${projectId}/accounts:sendOobCode`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      'X-Goog-User-Project': projectId,
    },
    body: JSON.stringify({requestType: 'PASSWORD_RESET', email}),
  });
  if (!response.ok) {
    throw new Error(
      `accounts:sendOobCode for ${email} failed with status ${response.status}: ${await response.text()}`,
    );
  }
}
