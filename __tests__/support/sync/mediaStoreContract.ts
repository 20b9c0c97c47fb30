/* eslint-disable jest/no-export -- The test file of each implementation imports these tests. */
import { randomBytes, randomUUID } from 'node:crypto';

const LARGE_FILE_BYTE_COUNT = 6_000_000;

/** Defines the tests of a MediaStore. Each call of `createMediaStore` signs a new user in. */
export function defineMediaStoreContract(createMediaStore) {
  let mediaStore;
  let id;

  beforeAll(async () => {
    mediaStore = await createMediaStore();
  });

  beforeEach(() => {
    id = randomUUID();
  });

  it('resolves to null for an unknown id', async () => {
    expect(await mediaStore.get(id)).toBeNull();
  });

  it('returns the exact bytes of a 6 MB object', async () => {
    const bytes = randomBytes(LARGE_FILE_BYTE_COUNT);

    await mediaStore.put(id, new Uint8Array(bytes));

    expect(bytes.equals(await mediaStore.get(id))).toBe(true);
  });

  it('replaces an object on a second put', async () => {
    await mediaStore.put(id, Uint8Array.of(1, 2, 3));

    await mediaStore.put(id, Uint8Array.of(4));

    expect(await mediaStore.get(id)).toEqual(Uint8Array.of(4));
  });

  it('removes an object', async () => {
    await mediaStore.put(id, Uint8Array.of(1));

    await mediaStore.remove(id);

    expect(await mediaStore.get(id)).toBeNull();
  });

  it('accepts the removal of an unknown id', async () => {
    await expect(mediaStore.remove(id)).resolves.toBeUndefined();
  });

  it("does not return another user's object", async () => {
    const otherMediaStore = await createMediaStore();

    await mediaStore.put(id, Uint8Array.of(1));

    expect(await otherMediaStore.get(id)).toBeNull();
  });

  it("does not change another user's object", async () => {
    const otherMediaStore = await createMediaStore();
    await mediaStore.put(id, Uint8Array.of(1));

    await otherMediaStore.put(id, Uint8Array.of(2));
    await otherMediaStore.remove(id);

    expect(await mediaStore.get(id)).toEqual(Uint8Array.of(1));
  });
}
