import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

// initializeApp is idempotent. Calling it on use keeps module loading free of credential lookups.

export function getAdminFirestore(): Firestore {
  return getFirestore(initializeApp());
}

export function getAdminAuth(): Auth {
  return getAuth(initializeApp());
}

/** Auth errors have a string `code`; Firestore errors have a numeric gRPC status. */
export function hasErrorCode(error: unknown, code: string | number): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
