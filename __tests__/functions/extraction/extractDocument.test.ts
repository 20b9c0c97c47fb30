import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { MAX_EXTRACTION_BYTE_COUNT } from '../../../src/lib/callables/extractDocument';
import labels from '../../fixtures/certificates/labels.json';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { expireTrial } from '../../support/backend/serverData';
import { createTestAccount } from '../../support/backend/testAccount';
import { buildScannedPdf, buildTextPdf } from '../../support/extraction/buildPdf';
import {
  CERTIFICATE_NUMBER,
  certificateJpeg,
  certificatePdf,
  encryptedCertificatePdf,
  listCertificateLines,
} from '../../support/extraction/minimalCertificate';

const JPEG = 'image/jpeg';
const PDF = 'application/pdf';
const JPEG_FRAME_MARKER = Buffer.of(0xff, 0xc0);
const JPEG_HEIGHT_OFFSET = 5;
const JPEG_WIDTH_OFFSET = 7;

let account;

beforeAll(async () => {
  account = await createTestAccount();
});

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../../fixtures/certificates', fileName));
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

/** Changes only the frame header, because encoding 40 megapixels takes seconds. */
function replaceJpegSize(jpeg, width, height) {
  const copy = Buffer.from(jpeg);
  const frameIndex = copy.indexOf(JPEG_FRAME_MARKER);
  copy.writeUInt16BE(height, frameIndex + JPEG_HEIGHT_OFFSET);
  copy.writeUInt16BE(width, frameIndex + JPEG_WIDTH_OFFSET);
  return copy;
}

function buildRequest(mimeType, contents) {
  return {
    hasConsent: true,
    pages: contents.map((content) => ({ mimeType, contentBase64: content.toString('base64') })),
  };
}

function extractUploads(mimeType, ...contents) {
  return account.callFunction('extractDocument', buildRequest(mimeType, contents));
}

describe('extractDocument', () => {
  it.each([
    ['blurred', 'uk-eng1-1'],
    ['upside-down', 'vn-simulator-ecdis-1'],
    ['tilted', 'pa-endorsement-1'],
    ['stamped and has two pages', 'cn-competency-1'],
    ['machine-readable', 'us-crew-visa-1'],
  ])('reads a document that is %s', async (_, id) => {
    const { files, category, number, issueDate, expiryDate } = labels.find(
      (label) => label.id === id,
    );

    const { fields } = await extractUploads(JPEG, ...files.map(readFixture));

    expect(fields).toMatchObject({ category, number, issueDate, expiryDate });
  });

  it('reads a grayscale PNG', async () => {
    const { fields } = await extractUploads(
      'image/png',
      await sharp(certificateJpeg).toColourspace('b-w').png().toBuffer(),
    );

    expect(fields.number).toBe(CERTIFICATE_NUMBER);
  });

  it('reads a PDF, taking O and 0 from its text layer', async () => {
    const pdf = buildTextPdf(listCertificateLines('BT-0O17-4471'));

    const { fields } = await extractUploads(PDF, pdf);

    expect(fields).toMatchObject({
      name: 'Basic Training',
      number: 'BT-0O17-4471',
      expiryDate: '2029-03-13',
    });
  });

  it('reads a PDF that has no text layer', async () => {
    const { fields } = await extractUploads(
      PDF,
      buildScannedPdf(certificateJpeg, await sharp(certificateJpeg).metadata()),
    );

    expect(fields).toMatchObject({ number: CERTIFICATE_NUMBER, expiryDate: '2029-03-13' });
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
    ['five pages', 'invalidRequest', JPEG, Array(5).fill(certificateJpeg)],
    ['an unsupported mimeType', 'invalidRequest', 'image/svg+xml', [Buffer.from('<svg/>')]],
    [
      'too many bytes',
      'uploadTooLarge',
      JPEG,
      [certificateJpeg, Buffer.concat([certificateJpeg], MAX_EXTRACTION_BYTE_COUNT)],
    ],
    [
      'a truncated JPEG',
      'imageUnreadable',
      JPEG,
      [certificateJpeg.subarray(0, certificateJpeg.length / 2)],
    ],
    ['a PDF labelled as a JPEG', 'imageUnreadable', JPEG, [certificatePdf]],
    ['a JPEG labelled as a PDF', 'pdfDamaged', PDF, [certificateJpeg]],
    ['a truncated PDF', 'pdfDamaged', PDF, [certificatePdf.subarray(0, -40)]],
    ['a corrupt PDF', 'pdfDamaged', PDF, [Buffer.from('%PDF-1.4\ncorrupt\n%%EOF')]],
    ['an encrypted PDF', 'pdfPasswordProtected', PDF, [encryptedCertificatePdf]],
  ])('refuses %s with %s', async (_, reason, mimeType, contents) => {
    await expectRefusal(extractUploads(mimeType, ...contents), 'invalid-argument', reason);
  });

  it('refuses an image of more than 40 megapixels', async () => {
    const image = replaceJpegSize(certificateJpeg, 8000, 5001);

    await expectRefusal(extractUploads(JPEG, image), 'invalid-argument', 'uploadTooLarge');
  });

  it('refuses a request without consent', async () => {
    const request = { ...buildRequest(JPEG, [certificateJpeg]), hasConsent: false };

    await expectRefusal(
      account.callFunction('extractDocument', request),
      'failed-precondition',
      'noConsent',
    );
  });

  it('refuses a request after the trial', async () => {
    const expiredAccount = await createTestAccount();
    await expireTrial(expiredAccount.uid);

    await expectRefusal(
      expiredAccount.callFunction('extractDocument', buildRequest(JPEG, [certificateJpeg])),
      'permission-denied',
      'noEntitlement',
    );
  });
});
