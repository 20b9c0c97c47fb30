import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAdminFirestore } from '../../support/backend/adminSdk';
import { createTestAccount } from '../../support/backend/testAccount';
import { buildTextPdf } from '../../support/extraction/buildPdf';

const ENTRY_PATH = path.join(__dirname, '../../support/extraction/runExtractionProcess.ts');
const PROCESS_TIMEOUT_MS = 150_000;
const DOCUMENT_NUMBER = 'COP26479703939';
const PDF_LINES = ['BASIC TRAINING', `Certificate No. ${DOCUMENT_NUMBER}`];
const photo = readFileSync(
  path.join(__dirname, '../../fixtures/certificates/ph-proficiency-1.jpg'),
);

/** Runs the handler with one empty directory as its working, home and temporary directory. */
function runHandlerInChildProcess(request) {
  const directory = mkdtempSync(path.join(tmpdir(), 'extraction-'));
  const initialModificationTime = statSync(directory).mtimeMs;
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', require.resolve('tsx'), ENTRY_PATH],
    {
      cwd: directory,
      env: { ...process.env, HOME: directory, TMPDIR: directory, TSX_DISABLE_CACHE: '1' },
      input: JSON.stringify(request),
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

describe.each([
  ['a photo', 'image/jpeg', photo, 'stcw'],
  ['a PDF', 'application/pdf', buildTextPdf(PDF_LINES), 'stcw'],
  [
    'a refused PDF',
    'application/pdf',
    buildTextPdf(PDF_LINES, { isEncrypted: true }),
    'pdfPasswordProtected',
  ],
])('extractDocument with %s', (_, mimeType, content, expectedOutput) => {
  const contentBase64 = content.toString('base64');
  let uid;
  let processResult;

  beforeAll(async () => {
    ({ uid } = await createTestAccount());
    processResult = runHandlerInChildProcess({
      auth: { uid },
      data: { hasConsent: true, pages: [{ mimeType, contentBase64 }] },
    });
  });

  it('logs nothing', () => {
    expect(processResult.output).toBe(expectedOutput);
  });

  it('writes no file', () => {
    expect(processResult.isDirectoryModified).toBe(false);
  });

  it('stores neither the page nor its text in Firestore', async () => {
    const databaseJson = await serializeDatabase(uid);
    const plaintexts = [DOCUMENT_NUMBER, contentBase64, JSON.stringify(content)];

    expect(plaintexts.some((plaintext) => databaseJson.includes(plaintext))).toBe(false);
  });
});
