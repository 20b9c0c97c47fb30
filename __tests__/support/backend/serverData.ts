import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { getBackendPorts, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/backend/backendAddresses';
import { MILLISECONDS_PER_DAY } from '../../../src/lib/dates/isoDate';

/** Creates a client whose token the emulator does not verify. `undefined` means signed out. */
export function createMockTokenFirestore(mockUserToken) {
  const client = getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(client, LOOPBACK_HOST, getBackendPorts().firestore, { mockUserToken });
  return client;
}

// The emulator applies no security rules to the token `owner`.
const firestore = createMockTokenFirestore('owner');

/** Resolves to `undefined` when the document does not exist. */
export async function readServerDocument(documentPath) {
  return (await getDoc(doc(firestore, documentPath))).data();
}

export async function listServerDocuments(collectionPath) {
  const snapshot = await getDocs(collection(firestore, collectionPath));
  return snapshot.docs.map((document) => document.data());
}

/** Creates the document or merges `fields` into it. A `Date` is stored as a Timestamp. */
export function writeServerDocument(documentPath, fields) {
  return setDoc(doc(firestore, documentPath), fields, { merge: true });
}

export function deleteServerDocument(documentPath) {
  return deleteDoc(doc(firestore, documentPath));
}

export function createAccountDocument(uid) {
  const fields = { trialStart: new Date(), subscription: null, deletionStartedAt: null };
  return writeServerDocument(`users/${uid}`, fields);
}

export function getTimeDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY);
}

export function setTrialStart(uid, trialStart) {
  return writeServerDocument(`users/${uid}`, { trialStart: new Date(trialStart) });
}

export function expireTrial(uid) {
  return setTrialStart(uid, getTimeDaysAgo(15));
}
