import type { VendorServices } from '../src/services/AppServices';
import type { FirebaseClients } from '../src/services/firebase/initializeFirebase';
import { createFakeMediaStore } from './FakeMediaStore';

export function createFakeVendorServices(firebase: FirebaseClients) {
  return {
    billing: null,
    mediaStore: createFakeMediaStore(firebase),
    push: null,
  } satisfies VendorServices;
}
