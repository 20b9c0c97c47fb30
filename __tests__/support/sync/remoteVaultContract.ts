/* eslint-disable jest/no-export -- The test file of each implementation imports these tests. */
const VAULT_KEY = { wrappedKey: 'Zmlyc3Q=', salt: 'c2FsdA==', kdfIterations: 310_000 };

/** Defines the tests of a RemoteVault. `createSubject` resolves to one for a new, empty account. */
export function defineRemoteVaultContract(createSubject) {
  let remoteVault;
  let uid;

  beforeEach(async () => {
    ({ remoteVault, uid } = await createSubject());
  });

  const getPath = (id) => `users/${uid}/documents/${id}`;
  const buildWrite = (path, ciphertext = 'AAAA') => ({ path, ciphertext, deleted: false });
  const toPaths = (records) => records.map(({ path }) => path);

  function writeRecords(paths, ciphertext = undefined) {
    return remoteVault.runTransaction([], async () =>
      paths.map((path) => buildWrite(path, ciphertext)),
    );
  }

  function listDocuments(query = {}) {
    const defaults = { updatedAfter: null, excludedVersions: [], startAfter: null, pageSize: 10 };
    return remoteVault.listRecords({
      collectionPath: `users/${uid}/documents`,
      ...defaults,
      ...query,
    });
  }

  it('has no vault key at first', async () => {
    expect(await remoteVault.getVaultKey(uid)).toBeNull();
  });

  it('keeps the first vault key', async () => {
    await remoteVault.createVaultKey(uid, VAULT_KEY);

    const resultingKey = await remoteVault.createVaultKey(uid, {
      ...VAULT_KEY,
      wrappedKey: 'BBBB',
    });

    expect([resultingKey, await remoteVault.getVaultKey(uid)]).toEqual([VAULT_KEY, VAULT_KEY]);
  });

  it('does not list the vault key as a record', async () => {
    await remoteVault.createVaultKey(uid, VAULT_KEY);

    expect(await listDocuments({ collectionPath: `users/${uid}/vault` })).toEqual([]);
  });

  it('gets the existing records among many paths of several collections', async () => {
    const documentPaths = Array.from({ length: 35 }, (_, index) => getPath(index));
    const paths = [...documentPaths, `users/${uid}/vault/profile`].sort();
    await writeRecords(paths);

    const records = await remoteVault.getRecords([...paths, getPath('absent')]);

    expect(toPaths(records).sort()).toEqual(paths);
  });

  it('lists records by write time, then by id', async () => {
    await writeRecords(['c', 'b'].map(getPath));
    await writeRecords([getPath('a')]);

    expect(toPaths(await listDocuments())).toEqual(['b', 'c', 'a'].map(getPath));
  });

  it('continues a page within records that share a write time', async () => {
    await writeRecords(['a', 'b', 'c'].map(getPath));
    const firstPage = await listDocuments({ pageSize: 2 });

    const secondPage = await listDocuments({ startAfter: firstPage.at(-1) });

    expect(toPaths(secondPage)).toEqual([getPath('c')]);
  });

  it.each([
    [-1, 1],
    [1, 0],
  ])('with updatedAfter %i ms from the write time lists %i record', async (offsetMs, count) => {
    await writeRecords([getPath('a')]);
    const [{ updatedAt }] = await listDocuments();

    const updatedAfter = new Date(Date.parse(updatedAt) + offsetMs).toISOString();

    expect(await listDocuments({ updatedAfter })).toHaveLength(count);
  });

  it('gives every write of a transaction the same version', async () => {
    const paths = [getPath('a'), `users/${uid}/vault/profile`];
    await writeRecords(paths);

    const [firstRecord, secondRecord] = await remoteVault.getRecords(paths);

    expect(firstRecord.updatedAt).toBe(secondRecord.updatedAt);
  });

  it('omits the records that have one of ten excludedVersions', async () => {
    for (const id of 'abcdefghijk') await writeRecords([getPath(id)]);
    const excludedVersions = (await listDocuments()).map(({ updatedAt }) => updatedAt);

    expect(toPaths(await listDocuments({ excludedVersions }))).toEqual([getPath('k')]);
  });

  it('commits nothing when a record that the transaction read has changed', async () => {
    const path = getPath('a');
    await writeRecords([path], 'first');

    const transaction = remoteVault.runTransaction([path], async () => {
      await writeRecords([path], 'second');
      return [buildWrite(path, 'third')];
    });

    await expect(transaction).rejects.toMatchObject({ name: 'RequestFailedError' });
    expect(await listDocuments()).toMatchObject([{ ciphertext: 'second' }]);
  });

  it('rejects a transaction with the error of planWrites', async () => {
    const error = new Error('Planning failed');

    await expect(
      remoteVault.runTransaction([getPath('a')], () => Promise.reject(error)),
    ).rejects.toBe(error);
  });
}
