import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  initializeFirebase,
  type FirebaseClients,
} from '../src/services/firebase/initializeFirebase';
import {
  getBackendPorts,
  LOOPBACK_HOST,
  PROJECT_ID,
  type BackendPorts,
} from './backend/backendAddresses';

interface EmulatedFirebaseOptions {
  appName: string;
  persistence: Persistence;
  host?: string;
  ports?: Pick<BackendPorts, 'auth' | 'firestore' | 'functions'>;
}

export function initializeEmulatedFirebase({
  appName,
  persistence,
  host = LOOPBACK_HOST,
  ports = getBackendPorts(),
}: EmulatedFirebaseOptions): FirebaseClients {
  // The emulators accept any API key. Tests attribute a request to its app by the `key` parameter.
  const clients = initializeFirebase(
    appName,
    { apiKey: appName, projectId: PROJECT_ID },
    persistence,
  );
  const { auth, firestore, functions } = clients;
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {
    ...clients,
    getFunctionUrl: (name) =>
      `http://${host}:${ports.functions}/${PROJECT_ID}/${functions.region}/${name}?key=${appName}`,
  };
}
