import { createFakeFilePicker } from '../../../dev/fakes/createFakeFilePicker';
import { MAX_EXTRACTION_BYTE_COUNT } from '../../../src/lib/callables/extractDocument';
import { pickPdf } from '../../../src/services/scan/pickScanFiles';

it('resolves to null on cancellation', async () => {
  expect(await pickPdf(createFakeFilePicker())).toBeNull();
});

it.each([
  ['an oversized file', new Uint8Array(MAX_EXTRACTION_BYTE_COUNT + 1), 'scan.pdfTooLarge'],
  ['an empty file', new Uint8Array(0), 'scan.notPdf'],
  ['an HTML file', Buffer.from('<html>'), 'scan.notPdf'],
])('refuses %s and deletes its plaintext copy', async (_description, bytes, messageKey) => {
  const filePicker = createFakeFilePicker();
  filePicker.queueFile('certificate.pdf', bytes);

  await expect(pickPdf(filePicker)).rejects.toMatchObject({ messageKey });
  expect([...filePicker.undeletedCopyNames]).toEqual([]);
});
