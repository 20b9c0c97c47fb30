import { pbkdf2 } from 'node:crypto';
import { promisify } from 'node:util';

import { registerCleanup } from './cleanupTasks';

/** Replaces noble's PBKDF2 with Node's faster, equivalent one for the current test. */
export function mockKeyDerivation() {
  const pbkdf2Mock = jest
    .spyOn(jest.requireActual('@noble/hashes/pbkdf2.js'), 'pbkdf2Async')
    .mockImplementation(
      async (_hash, password, salt, { c, dkLen }) =>
        new Uint8Array(await promisify(pbkdf2)(password, salt, c, dkLen, 'sha256')),
    );
  registerCleanup(() => pbkdf2Mock.mockRestore());
  return pbkdf2Mock;
}
