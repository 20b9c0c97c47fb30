import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { MAX_EXTRACTION_BYTE_COUNT } from '../../../src/lib/callables/extractDocument';
import labels from '../../fixtures/certificates/labels.json';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { expireTrial } from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';
import { buildScannedPdf, buildTextPdf } from '../../support/extraction/buildPdf';

const JPEG = 'image/jpeg';
const PDF = 'application/pdf';
const PDF_LINES = [
  'BASIC TRAINING',
  'Certificate No. BT-0O17-4471',
  'Issued on 14 March 2024',
  'Valid until 13 March 2029',
];
const photo = readFixture('uk-eng1-1.jpg');
const textPdf = buildTextPdf(PDF_LINES);

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../../fixtures/certificates', fileName));
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

function buildRequest(mimeType, contents) {
  return {
    hasConsent: true,
    pages: contents.map((content) => ({ mimeType, contentBase64: content.toString('base64') })),
  };
}

async function extractUploads(mimeType, ...contents) {
  const account = await createTestAccount();
  return account.callFunction('extractDocument', buildRequest(mimeType, contents));
}

describe('extractDocument', () => {
  it.each([
    ['blurred', 'uk-eng1-1'],
    ['upside-down', 'vn-simulator-ecdis-1'],
    ['tilted', 'pa-endorsement-1'],
    ['stamped two-page', 'cn-competency-1'],
    ['machine-readable', 'us-crew-visa-1'],
  ])('reads a %s document', async (_, id) => {
    const { files, category, number, issueDate, expiryDate } = labels.find(
      (label) => label.id === id,
    );

    const { fields } = await extractUploads(JPEG, ...files.map(readFixture));

    expect(fields).toMatchObject({ category, number, issueDate, expiryDate });
  });

  it('reads a grayscale PNG', async () => {
    const { fields } = await extractUploads(
      'image/png',
      await sharp(photo).toColourspace('b-w').png().toBuffer(),
    );

    expect(fields.number).toBe('10194236');
  });

  it('reads a PDF, taking O and 0 from its text layer', async () => {
    const { fields } = await extractUploads(PDF, textPdf);

    expect(fields).toMatchObject({
      name: 'Basic Training',
      number: 'BT-0O17-4471',
      expiryDate: '2029-03-13',
    });
  });

  it('reads a PDF that has no text layer', async () => {
    const { fields } = await extractUploads(
      PDF,
      buildScannedPdf(photo, await sharp(photo).metadata()),
    );

    expect(fields).toMatchObject({ number: '10194236', expiryDate: '2027-07-11' });
  });

  it.each([
    [800, 600],
    [1, 1],
    [4000, 1],
  ])('returns no fields for a blank photo of %ix%i pixels', async (width, height) => {
    const { fieldConfidence } = await extractUploads(
      JPEG,
      await createBlankImage(width, height).jpeg().toBuffer(),
    );

    expect(fieldConfidence).toEqual({});
  });

  it.each([
    ['no pages', 'invalidRequest', JPEG, []],
    ['five pages', 'invalidRequest', JPEG, Array(5).fill(photo)],
    ['an unsupported mimeType', 'invalidRequest', 'image/svg+xml', [Buffer.from('<svg/>')]],
    [
      'too many bytes',
      'uploadTooLarge',
      JPEG,
      [photo, Buffer.concat([photo], MAX_EXTRACTION_BYTE_COUNT)],
    ],
    ['a truncated JPEG', 'imageUnreadable', JPEG, [photo.subarray(0, photo.length / 2)]],
    ['a PDF labelled as a JPEG', 'imageUnreadable', JPEG, [textPdf]],
    ['a JPEG labelled as a PDF', 'pdfDamaged', PDF, [photo]],
    ['a truncated PDF', 'pdfDamaged', PDF, [textPdf.subarray(0, -40)]],
    ['a corrupt PDF', 'pdfDamaged', PDF, [Buffer.from('%PDF-1.4\ncorrupt\n%%EOF')]],
    [
      'an encrypted PDF',
      'pdfPasswordProtected',
      PDF,
      [buildTextPdf(PDF_LINES, { isEncrypted: true })],
    ],
  ])('refuses %s with %s', async (_, reason, mimeType, contents) => {
    await expectRefusal(extractUploads(mimeType, ...contents), 'invalid-argument', reason);
  });

  it('refuses an image of more than 40 megapixels', async () => {
    const image = await createBlankImage(8000, 5001).jpeg().toBuffer();

    await expectRefusal(extractUploads(JPEG, image), 'invalid-argument', 'uploadTooLarge');
  });

  it('refuses a request without consent', async () => {
    const account = await createTestAccount();
    const request = { ...buildRequest(JPEG, [photo]), hasConsent: false };

    await expectRefusal(
      account.callFunction('extractDocument', request),
      'failed-precondition',
      'noConsent',
    );
  });

  it('refuses a request after the trial', async () => {
    const account = await createTestAccount();
    await expireTrial(account.uid);

    await expectRefusal(
      account.callFunction('extractDocument', buildRequest(JPEG, [photo])),
      'permission-denied',
      'noEntitlement',
    );
  });
});
