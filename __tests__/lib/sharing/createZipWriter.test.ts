import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { createZipWriter } from '../../../src/lib/sharing/createZipWriter';

function createMemoryWriter() {
  const chunks = [];
  const zipWriter = createZipWriter({ appendBytes: async (bytes) => chunks.push(bytes) });
  return { ...zipWriter, getWrittenBytes: () => Buffer.concat(chunks) };
}

it.each([0, 1, 65_535, 65_536, 500_000])('round-trips an entry of %d bytes', async (byteCount) => {
  const writer = createMemoryWriter();
  const bytes = randomBytes(byteCount);

  await writer.addEntry('Hộ chiếu.jpg', bytes);
  await writer.finishArchive();

  expect(bytes.equals(unzipSync(writer.getWrittenBytes())['Hộ chiếu.jpg'])).toBe(true);
});

it('writes an entry to the sink before the archive is finished', async () => {
  const writer = createMemoryWriter();

  await writer.addEntry('page.jpg', randomBytes(200_000));

  expect(writer.getWrittenBytes().length).toBeGreaterThan(200_000);
});

it('rejects when the sink rejects', async () => {
  const writer = createZipWriter({ appendBytes: () => Promise.reject(new Error('ENOSPC')) });

  await expect(writer.addEntry('page.jpg', randomBytes(1))).rejects.toThrow('ENOSPC');
});
