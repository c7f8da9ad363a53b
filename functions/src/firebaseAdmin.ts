import {once} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type DocumentReference, type Firestore} from 'firebase-admin/firestore';

// The Admin SDK takes the project and the emulator addresses from the environment.
const getApp = once(() => initializeApp());

export function getDatabase(): Firestore {
  return getFirestore(getApp());
}

export function getAccounts(): Auth {
  return getAuth(getApp());
}

export function getBusinessReference(businessId: string): DocumentReference {
  return getDatabase().doc(`businesses/${businessId}`);
}
