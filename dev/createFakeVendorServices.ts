import type { VendorServices } from '../src/services/AppServices';
import type { FirebaseClients } from '../src/services/firebase/initializeFirebase';
import { createFakeBilling } from './FakeBilling';
import { createFakeMediaStore } from './FakeMediaStore';
import { createFakePush } from './FakePush';

export function createFakeVendorServices(firebase: FirebaseClients) {
  return {
    billing: createFakeBilling(firebase),
    mediaStore: createFakeMediaStore(firebase),
    push: createFakePush(),
  } satisfies VendorServices;
}
