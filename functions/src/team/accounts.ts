import {randomBytes} from 'node:crypto';

import {RefusalError, type Member, type Role} from '@cratewell/domain';
import {applicationDefault} from 'firebase-admin/app';
import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';

import {getAccounts, getBusinessReference} from '../firebaseAdmin';

/** Resolves to null when `request` fails with one of `codes`. */
async function catchAuthError<Result>(request: Promise<Result>, codes: readonly string[]): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && codes.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Resolves to null when the account does not exist. Firebase lets a user delete their own account. */
export function catchMissingAccount<Result>(request: Promise<Result>): Promise<Result | null> {
  return catchAuthError(request, ['auth/user-not-found']);
}

export function findAccount(email: string): Promise<UserRecord | null> {
  return catchMissingAccount(getAccounts().getUserByEmail(email));
}

export async function setClaims(userId: string, businessId: string, role: Role): Promise<void> {
  await getAccounts().setCustomUserClaims(userId, {businessId, role});
}

/** Claims alone are no membership: provisioning that failed halfway leaves them without a member document. */
async function hasMembership({uid, customClaims}: UserRecord): Promise<boolean> {
  const businessId: unknown = customClaims?.businessId;
  return (
    typeof businessId === 'string' &&
    (await getBusinessReference(businessId).collection('members').doc(uid).get()).exists
  );
}

/** Refuses `account` when it is a member of any business. */
export async function requireNoMembership(account: UserRecord | null): Promise<void> {
  if (account && (await hasMembership(account))) {
    throw new RefusalError('emailInUse', `${account.email} belongs to another business.`);
  }
}

/**
 * Gives a member an account that nobody can sign in to until its owner sets a password, unless they have one. Another
 * account with the address is deleted first, so whoever registered it gains nothing. Safe to repeat, also concurrently.
 */
export async function issueAccount({
  userId,
  email,
  businessId,
  role,
  active,
}: Pick<Member, 'userId' | 'email' | 'businessId' | 'role' | 'active'>): Promise<void> {
  const account = await findAccount(email);
  if (account?.uid === userId && account.customClaims?.businessId === businessId) {
    return;
  }
  if (account && account.uid !== userId) {
    await requireNoMembership(account);
    await catchMissingAccount(getAccounts().deleteUser(account.uid));
  }
  await catchAuthError(
    getAccounts().createUser({uid: userId, email, password: randomBytes(32).toString('base64url'), disabled: !active}),
    ['auth/uid-already-exists', 'auth/email-already-exists'],
  );
  await setClaims(userId, businessId, role);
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
