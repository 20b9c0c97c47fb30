import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAdminFirestore } from '../../support/backend/adminSdk';
import { createTestAccount } from '../../support/backend/testAccount';
import {
  CERTIFICATE_NUMBER,
  certificateJpeg,
  certificatePdf,
  encryptedCertificatePdf,
} from '../../support/extraction/minimalCertificate';

const ENTRY_PATH = path.join(__dirname, '../../support/extraction/runExtractionProcess.ts');
const PROCESS_TIMEOUT_MS = 150_000;
const UPLOADS = [
  { mimeType: 'image/jpeg', content: certificateJpeg },
  { mimeType: 'application/pdf', content: certificatePdf },
  { mimeType: 'application/pdf', content: encryptedCertificatePdf },
];

/** Runs the handler with one empty directory as its working, home and temporary directory. */
function runHandlerInChildProcess(requests) {
  const directory = mkdtempSync(path.join(tmpdir(), 'extraction-'));
  const initialModificationTime = statSync(directory).mtimeMs;
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', require.resolve('tsx'), ENTRY_PATH],
    {
      cwd: directory,
      env: { ...process.env, HOME: directory, TMPDIR: directory, TSX_DISABLE_CACHE: '1' },
      input: JSON.stringify(requests),
      encoding: 'utf8',
      timeout: PROCESS_TIMEOUT_MS,
    },
  );
  // The modification time also changes for a file that was created and then deleted.
  const isDirectoryModified = statSync(directory).mtimeMs !== initialModificationTime;
  rmSync(directory, { recursive: true });
  return { output: stdout + stderr, isDirectoryModified };
}

/** Serializes the documents of the root collections and of the account's subcollections. */
async function serializeDatabase(uid) {
  const firestore = getAdminFirestore();
  const collections = [
    ...(await firestore.listCollections()),
    ...(await firestore.doc(`users/${uid}`).listCollections()),
  ];
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((document) => document.data())));
}

describe('extractDocument with a photo, a PDF and a refused PDF', () => {
  let uid;
  let processResult;

  beforeAll(async () => {
    ({ uid } = await createTestAccount());
    processResult = runHandlerInChildProcess(
      UPLOADS.map(({ mimeType, content }) => ({
        auth: { uid },
        data: {
          hasConsent: true,
          pages: [{ mimeType, contentBase64: content.toString('base64') }],
        },
      })),
    );
  });

  it('logs nothing', () => {
    expect(processResult.output).toBe('stcw\nstcw\npdfPasswordProtected\n');
  });

  it('writes no file', () => {
    expect(processResult.isDirectoryModified).toBe(false);
  });

  it('stores neither the pages nor their text in Firestore', async () => {
    const databaseJson = await serializeDatabase(uid);
    const plaintexts = [
      CERTIFICATE_NUMBER,
      ...UPLOADS.flatMap(({ content }) => [content.toString('base64'), JSON.stringify(content)]),
    ];

    expect(plaintexts.some((plaintext) => databaseJson.includes(plaintext))).toBe(false);
  });
});
