import type { BackendServices } from '../AppServices';
import { createCloudFunctions } from './createCloudFunctions';
import { createFirebaseAuthentication } from './createFirebaseAuthentication';
import { createFirestoreVault } from './createFirestoreVault';
import type { FirebaseClients } from './initializeFirebase';

export function createFirebaseServices(clients: FirebaseClients): BackendServices {
  const authentication = createFirebaseAuthentication(clients.auth);
  return {
    authentication,
    cloudFunctions: createCloudFunctions(clients, authentication),
    remoteVault: createFirestoreVault(clients.firestore),
  };
}
