import { createMemoryServer } from '../../support/sync/createMemoryServer';
import { defineRemoteVaultContract } from '../../support/sync/remoteVaultContract';

describe('RemoteVault contract', () => {
  defineRemoteVaultContract(() => ({
    remoteVault: createMemoryServer().remoteVault,
    uid: 'user-1',
  }));
});
