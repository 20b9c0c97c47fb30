import { buildIsoDate } from '../../../../src/lib/dates/findDates';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import { restoreDigits } from './restoreDigits';

/** A machine-readable zone (ICAO 9303). A field whose check digit fails is `null`. */
export interface Mrz {
  /** P for a passport, V for a visa; I, A or C for an identity document. */
  documentCode: string | null;
  issuingState: string | null;
  number: string | null;
  birthDate: IsoDate | null;
  expiryDate: IsoDate | null;
}

const CHECK_WEIGHTS = [7, 3, 1];
const MIN_LINE_LENGTH = 26;

// OCR miscounts runs of "<", so fields are located relative to the two dates and not by column.
// Captures the prefix, then the birth date and the expiry with their check digits.
const DATA_LINE_PATTERN = /^(.*?)([\dOI]{7})[MFX<HNK-]([\dOI]{4,7})/;
// Both capture the document code and the issuing state; a card's header also has the number.
const NAME_LINE_PATTERN = /^([PVIACS])[A-Z<]([A-Z0]{3}|D<<)[A-Z0<]*<[A-Z0]/;
const CARD_HEADER_PATTERN = /^([IACS])?[A-Z<]([A-Z]{3}|D<<)([A-Z\d<]{9}\d)/;

function calculateCheckDigit(field: string): number {
  const products = [...field].map(
    (character, index) =>
      (character === '<' ? 0 : parseInt(character, 36)) * (CHECK_WEIGHTS[index % 3] ?? 0),
  );
  return products.reduce((sum, product) => sum + product, 0) % 10;
}

function hasValidCheckDigit(field: string): boolean {
  return String(calculateCheckDigit(field.slice(0, -1))) === field.slice(-1);
}

function parseDateField(rawField: string): IsoDate | null {
  const field = restoreDigits(rawField);
  return field.length === 7 && hasValidCheckDigit(field)
    ? buildIsoDate(field.slice(0, 2), field.slice(2, 4), field.slice(4, 6))
    : null;
}

function parseNumberField(rawField: string): string | null {
  if (rawField.length !== 10) return null;
  const readings = [
    rawField.slice(0, 2) + restoreDigits(rawField.slice(2)),
    restoreDigits(rawField),
    rawField,
  ];
  return readings.find(hasValidCheckDigit)?.slice(0, -1).replaceAll('<', '') ?? null;
}

function parseDataLine(line: string) {
  const [, prefix = '', birthField = '', expiryField = ''] = DATA_LINE_PATTERN.exec(line) ?? [];
  return { prefix, birthDate: parseDateField(birthField), expiryDate: parseDateField(expiryField) };
}

/** Parses the two-line zone of a passport or visa, or the three-line zone of a card. */
export function parseMrz(lineTexts: string[]): Mrz | null {
  const lines = lineTexts
    .map((text) => text.toUpperCase().replaceAll(' ', ''))
    .filter((text) => text.length >= MIN_LINE_LENGTH || text.includes('<<'));
  const data = lines
    .map(parseDataLine)
    .find(({ birthDate, expiryDate }) => birthDate ?? expiryDate);
  // On a card, the dates start their line and the number is in the header.
  const headerPattern = data?.prefix === '' ? CARD_HEADER_PATTERN : NAME_LINE_PATTERN;
  const header = lines.map((line) => headerPattern.exec(line)).find((match) => match !== null);
  if (!data && !header) return null;
  return {
    documentCode: header?.[1] ?? null,
    issuingState: header?.[2]?.replaceAll('<', '').replaceAll('0', 'O') ?? null,
    // In a two-line zone, the number and the three-letter nationality precede the birth date.
    number: parseNumberField(header?.[3] ?? data?.prefix.slice(-13, -3) ?? ''),
    birthDate: data?.birthDate ?? null,
    expiryDate: data?.expiryDate ?? null,
  };
}
