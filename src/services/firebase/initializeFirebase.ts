import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
}

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  getFunctionUrl: (name: string) => string;
}

/** `appName` is part of the stored session's key, so it must be the same at every launch. */
export function initializeFirebase(
  appName: string,
  settings: FirebaseSettings,
  persistence: Persistence,
): FirebaseClients {
  // At the default level the SDK prints every failed request with its body, and rejects as well.
  setLogLevel('silent');
  const app = initializeApp(settings, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  return {
    app,
    auth,
    firestore: getFirestore(app),
    functions,
    getFunctionUrl: (name) =>
      `https://${functions.region}-${settings.projectId}.cloudfunctions.net/${name}`,
  };
}
