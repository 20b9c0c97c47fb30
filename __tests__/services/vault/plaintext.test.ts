import { listServerDocuments } from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';
import { buildVoyageContent } from '../../support/builders';
import { createEmulatorDevice } from '../../support/sync/emulatorDevices';
import { JPEG_BYTES } from '../../support/sync/memoryDevices';

const DOCUMENT = { name: 'Medical certificate', number: 'BM-25-64566', expiryDate: '2038-06-01' };
const VESSEL_NAME = 'Nordic Aurora';
const DISPLAY_NAME = 'Arnel Salonga';
const BASE64_PATTERN = /[A-Za-z0-9+/]{16,}={0,2}/g;

let device;
let imageId;

/** Searches `content` and the decoded form of each base64 run in it. */
function findPlaintexts(content) {
  const bytes = Buffer.from(content);
  const base64Runs = bytes.toString('latin1').match(BASE64_PATTERN) ?? [];
  const searchedBytes = Buffer.concat([
    bytes,
    ...base64Runs.map((run) => Buffer.from(run, 'base64')),
  ]);
  const plaintexts = [
    ...Object.values(DOCUMENT),
    VESSEL_NAME,
    DISPLAY_NAME,
    JPEG_BYTES,
    device.vaultSession.dataKey,
  ];
  return plaintexts.filter((plaintext) => searchedBytes.includes(Buffer.from(plaintext)));
}

beforeAll(async () => {
  device = await createEmulatorDevice(await createTestAccount(), 'device-a');
  imageId = await device.images.saveImage(JPEG_BYTES);
  await device.createDocument({ ...DOCUMENT, imageIds: [imageId] });
  await device.records.createRecord('voyage', buildVoyageContent({ vesselName: VESSEL_NAME }));
  await device.records.updateProfile({ displayName: DISPLAY_NAME });
  await device.syncVault();
});

it('detects plaintext that is only base64-encoded', () => {
  const content = JSON.stringify({ ciphertext: btoa(JSON.stringify(DOCUMENT)) });

  expect(findPlaintexts(content)).toEqual(Object.values(DOCUMENT));
});

it('finds no plaintext in AsyncStorage', () => {
  const content = JSON.stringify([...device.services.keyValueStorage.entries]);

  expect(content.match(/ciphertext/g)).toHaveLength(3);
  expect(findPlaintexts(content)).toEqual([]);
});

it('finds no plaintext in the file store', () => {
  const { files } = device.services.fileStorage;

  expect(files.size).toBe(1);
  expect([...files.keys(), ...files.values()].flatMap(findPlaintexts)).toEqual([]);
});

it.each(['documents', 'voyages', 'vault'])(
  'finds no plaintext in the Firestore collection %s',
  async (name) => {
    const serverDocuments = await listServerDocuments(`users/${device.vaultSession.uid}/${name}`);

    expect(serverDocuments).not.toHaveLength(0);
    expect(findPlaintexts(JSON.stringify(serverDocuments))).toEqual([]);
  },
);

it('finds no plaintext in the MediaStore', async () => {
  expect(findPlaintexts(await device.services.mediaStore.get(imageId))).toEqual([]);
});
