import { createFakeFilePicker } from '../../../dev/fakes/createFakeFilePicker';
import { MAX_EXTRACTION_BYTE_COUNT } from '../../../src/lib/callables/extractDocument';
import { pickPdf } from '../../../src/services/scan/pickScanFiles';

it('resolves to null on cancellation', async () => {
  expect(await pickPdf(createFakeFilePicker())).toBeNull();
});

describe.each([
  ['an oversized file', new Uint8Array(MAX_EXTRACTION_BYTE_COUNT + 1), 'scan.pdfTooLarge'],
  ['an empty file', new Uint8Array(0), 'scan.notPdf'],
  ['an HTML file', Buffer.from('<html>'), 'scan.notPdf'],
])('%s', (_description, bytes, messageKey) => {
  let filePicker;

  beforeEach(() => {
    filePicker = createFakeFilePicker();
    filePicker.queueFile('certificate.pdf', bytes);
  });

  it(`is refused with ${messageKey}`, async () => {
    await expect(pickPdf(filePicker)).rejects.toMatchObject({ messageKey });
  });

  it('leaves no plaintext copy', async () => {
    await Promise.allSettled([pickPdf(filePicker)]);

    expect([...filePicker.undeletedCopyNames]).toEqual([]);
  });
});
