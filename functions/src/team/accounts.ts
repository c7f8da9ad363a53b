import {randomBytes} from 'node:crypto';

import {RefusalError, type Role} from '@cratewell/domain';
import {applicationDefault} from 'firebase-admin/app';
import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';

import {getAccounts, getBusinessReference} from '../firebaseAdmin';

/** Resolves to null when the account does not exist. Firebase lets a user delete their own account. */
export async function catchMissingAccount<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      return null;
    }
    throw error;
  }
}

export function findAccount(email: string): Promise<UserRecord | null> {
  return catchMissingAccount(getAccounts().getUserByEmail(email));
}

export async function setClaims(userId: string, businessId: string, role: Role): Promise<void> {
  await getAccounts().setCustomUserClaims(userId, {businessId, role});
}

/** Claims alone are no membership: an invitation that failed halfway leaves them without a member document. */
async function hasMembership({uid, customClaims}: UserRecord): Promise<boolean> {
  const businessId: unknown = customClaims?.businessId;
  return (
    typeof businessId === 'string' &&
    (await getBusinessReference(businessId).collection('members').doc(uid).get()).exists
  );
}

/**
 * Creates an account that nobody can sign in to until its owner sets a password. An account that
 * belongs to no business is deleted first, so whoever registered the address gains nothing.
 */
export async function issueAccount(email: string, businessId: string, role: Role): Promise<string> {
  const account = await findAccount(email);
  if (account) {
    if (account.customClaims?.businessId !== businessId && (await hasMembership(account))) {
      throw new RefusalError('emailInUse', `${email} belongs to another business.`);
    }
    await getAccounts().deleteUser(account.uid);
  }
  const {uid} = await getAccounts().createUser({email, password: randomBytes(32).toString('base64url')});
  await setClaims(uid, businessId, role);
  return uid;
}

/** Disables or enables sign-in. Disabling also revokes the refresh tokens, so that enabling revives no session. */
export async function setAccountEnabled(userId: string, isEnabled: boolean): Promise<void> {
  await getAccounts().updateUser(userId, {disabled: !isEnabled});
  if (!isEnabled) {
    await getAccounts().revokeRefreshTokens(userId);
  }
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
