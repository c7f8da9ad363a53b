import {getConditions, type Business, type Member, type PageRequest, type RecordQuery} from '@cratewell/domain';
import {withTimeout} from 'es-toolkit';
import {deleteApp} from 'firebase/app';
import {onIdTokenChanged, sendPasswordResetEmail, signInWithEmailAndPassword, signOut, type User} from 'firebase/auth';
import {doc as listenerDoc, onSnapshot} from 'firebase/firestore';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore/lite';
import {httpsCallable} from 'firebase/functions';

import type {Backend} from './Backend';
import {AccessError, isForbidden, translateError} from './errors';
import type {FirebaseClients} from './firebaseClients';

const REQUEST_TIMEOUT_MS = 20_000;
/** Above the time that any call takes. An abandoned call is safe to repeat with its `clientOpId`. */
const CALL_TIMEOUT_MS = 70_000;

async function sendRequest<Result>(request: () => Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    throw translateError(error);
  }
}

export function createFirebaseBackend({app, auth, functions, firestore, listenerFirestore}: FirebaseClients): Backend {
  async function getUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AccessError('sessionExpired');
    }
    return auth.currentUser;
  }

  /** A permission error may come from a token with stale claims, so it gets one retry with a fresh token. */
  async function sendAsMember<Result>(request: () => Promise<Result>, timeoutMs?: number): Promise<Result> {
    const user = await sendRequest(getUser);
    try {
      return await sendRequest(request, timeoutMs);
    } catch (error) {
      if (!isForbidden(error)) {
        throw error;
      }
      await sendRequest(() => user.getIdToken(true));
      // A request must not be repeated in the name of a member who has signed in since.
      if (auth.currentUser?.uid !== user.uid) {
        throw new AccessError('sessionExpired');
      }
      return sendRequest(request, timeoutMs);
    }
  }

  async function fetchDocument<Data>(path: string): Promise<Data | null> {
    const snapshot = await sendAsMember(() => getDoc(doc(firestore, `businesses/${path}`)));
    return (snapshot.data() as Data | undefined) ?? null;
  }

  function buildQuery(businessId: string, recordQuery: RecordQuery, page?: PageRequest): Query {
    return query(
      collection(firestore, 'businesses', businessId, recordQuery.collection),
      ...getConditions(recordQuery).map(({field, operator, value}) => where(field, operator, value)),
      ...[...recordQuery.orderBy, documentId()].map(field => orderBy(field, recordQuery.direction)),
      ...(page?.after ? [startAfter(...page.after)] : []),
      ...(page ? [limit(page.limit)] : []),
    );
  }

  const getUserSettingsPath = ({businessId, userId}: Member): string => `${businessId}/userSettings/${userId}`;

  return {
    async signIn(email, password) {
      await sendRequest(() => signInWithEmailAndPassword(auth, email, password));
    },
    signOut: () => signOut(auth),
    sendPasswordReset: email => sendRequest(() => sendPasswordResetEmail(auth, email)),
    watchUser: listener => onIdTokenChanged(auth, user => listener(user?.uid ?? null)),

    async fetchMembership() {
      const user = await sendRequest(getUser);
      const {businessId} = (await sendRequest(() => user.getIdTokenResult())).claims;
      try {
        const member =
          typeof businessId === 'string' ? await fetchDocument<Member>(`${businessId}/members/${user.uid}`) : null;
        if (member?.active) {
          return member;
        }
      } catch (error) {
        if (!isForbidden(error)) {
          throw error;
        }
      }
      throw new AccessError('noAccess');
    },

    async call(name, request) {
      // The SDK encodes undefined as null, which would clear a field; JSON omits it.
      const data: unknown = JSON.parse(JSON.stringify(request));
      const response = await sendAsMember(
        () => httpsCallable(functions, name, {timeout: CALL_TIMEOUT_MS})(data),
        CALL_TIMEOUT_MS,
      );
      return response.data as never;
    },

    async fetchBusiness(businessId) {
      const business = await fetchDocument<Business>(businessId);
      if (!business) {
        throw new AccessError('noAccess');
      }
      return business;
    },

    watchBusiness: (businessId, onChange, onError) =>
      onSnapshot(
        listenerDoc(listenerFirestore, 'businesses', businessId),
        snapshot => {
          if (snapshot.exists() && !snapshot.metadata.fromCache) {
            onChange(snapshot.data() as Business);
          }
        },
        onError,
      ),

    fetchRecord: (businessId, collectionName, id) => fetchDocument(`${businessId}/${collectionName}/${id}`),

    async fetchPage(businessId, recordQuery, page) {
      const snapshot = await sendAsMember(() => getDocs(buildQuery(businessId, recordQuery, page)));
      return snapshot.docs.map(document => document.data() as never);
    },

    async countRecords(businessId, recordQuery) {
      return (await sendAsMember(() => getCount(buildQuery(businessId, recordQuery)))).data().count;
    },

    async fetchLastWarehouseId(member) {
      return (await fetchDocument<{lastWarehouseId: string}>(getUserSettingsPath(member)))?.lastWarehouseId ?? null;
    },

    saveLastWarehouseId: (member, lastWarehouseId) =>
      sendAsMember(() => setDoc(doc(firestore, `businesses/${getUserSettingsPath(member)}`), {lastWarehouseId})),

    close: () => deleteApp(app),
  };
}
