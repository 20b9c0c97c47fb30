import fc from 'fast-check';

import { sanitizeFileName } from '../../../src/lib/sharing/sanitizeFileName';

it.each([
  'Hộ chiếu',
  'Паспорт моряка',
  'পাসপোর্ট',
  'ගමන් බලපත්\u200dරය',
  '海员证',
  "Seaman's book (CDC)",
])('retains %s', (name) => {
  expect(sanitizeFileName(name)).toBe(name);
});

it.each([
  ['US C1/D visa', 'US C1-D visa'],
  ['..\\Medical: "new"?', 'Medical new'],
  ['Line\nbreak\u0000.', 'Line break'],
  ['scan\u202egpj', 'scan gpj'],
  ['CON', 'CON_'],
  ['...', ''],
])('converts %j to %j', (text, expectedName) => {
  expect(sanitizeFileName(text)).toBe(expectedName);
});

it('leaves room for the longest suffix within 255 bytes', () => {
  const fileName = `${sanitizeFileName('🚢'.repeat(120))} (2000) - 4.jpg`;

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it('never returns a path separator or a leading dot', () => {
  fc.assert(fc.property(fc.string(), (text) => !/^\.|[/\\]/.test(sanitizeFileName(text))));
});
