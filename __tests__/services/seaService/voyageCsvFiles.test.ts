import { zipSync } from 'fflate';

import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { pickVoyageFile } from '../../../src/services/seaService/voyageCsvFiles';

const CSV_TEXT = 'Ship,Rank,Joined,S/Off\nBjørn,AB,2025-01-01,2025-06-30';

function createPickerWithFile(bytes) {
  const { filePicker } = createFakeDeviceServices();
  filePicker.queueFile('Sea service.csv', new Uint8Array(bytes));
  return filePicker;
}

it.each([
  ['Latin-1 text', Buffer.from(CSV_TEXT, 'latin1'), 'notUtf8'],
  ['UTF-16 text', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le'), 'notUtf8'],
  [
    'an .xlsx archive',
    zipSync({ 'xl/workbook.xml': new Uint8Array(Buffer.from(CSV_TEXT)) }),
    'notUtf8',
  ],
  ['more than 5 MB', new Uint8Array(5_000_001), 'tooLarge'],
])('rejects %s', async (_description, bytes, reason) => {
  await expect(pickVoyageFile(createPickerWithFile(bytes), 'en')).rejects.toMatchObject({ reason });
});

it.each([
  ['readable', CSV_TEXT],
  ['unreadable', 'No table'],
])('deletes the copy of a file that is %s', async (_description, text) => {
  const filePicker = createPickerWithFile(Buffer.from(text));

  await Promise.allSettled([pickVoyageFile(filePicker, 'en')]);

  expect([...filePicker.undeletedCopyNames]).toEqual([]);
});
