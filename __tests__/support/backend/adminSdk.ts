import { getBackendPorts, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/backend/backendAddresses';

// Importing this module directs the Admin SDK, and so any in-process code of functions/, to the
// emulators. It is for *.test.ts files; serverData.ts works in both Jest projects.
const ports = getBackendPorts();
Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
});

export { getAdminAuth, getAdminFirestore } from '../../../functions/src/firebaseAdmin';
