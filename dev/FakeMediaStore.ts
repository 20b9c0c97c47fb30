import { base64 } from '@scure/base';
import { httpsCallableFromURL } from 'firebase/functions';

import { IMAGE_REQUEST_TIMEOUT_MS } from '../src/lib/sync/syncTiming';
import type { FirebaseClients } from '../src/services/firebase/initializeFirebase';
import type { MediaStore } from '../src/services/interfaces/MediaStore';
import type { MediaRequest, MediaResponse } from './functions/accessFakeMedia';

/** Keeps the signed-in user's files on the development computer, through a dev-only function. */
export function createFakeMediaStore({ functions, getFunctionUrl }: FirebaseClients): MediaStore {
  const accessMedia = httpsCallableFromURL<MediaRequest, MediaResponse>(
    functions,
    getFunctionUrl('accessFakeMedia'),
    {
      timeout: IMAGE_REQUEST_TIMEOUT_MS,
    },
  );

  return {
    put: async (id, bytes) => {
      await accessMedia({ operation: 'put', id, contentBase64: base64.encode(bytes) });
    },
    get: async (id) => {
      const { contentBase64 } = (await accessMedia({ operation: 'get', id })).data;
      return contentBase64 === undefined ? null : base64.decode(contentBase64);
    },
    remove: async (id) => {
      await accessMedia({ operation: 'remove', id });
    },
  };
}
