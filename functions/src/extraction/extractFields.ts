import type { AmbiguousField, ExtractionResult } from '../../../src/lib/callables/extractDocument';
import { MAX_ISSUER_LENGTH, MAX_NAME_LENGTH } from '../../../src/lib/documents/documentFields';
import { addNumberSubjects } from './fields/addNumberSubjects';
import { CONFIDENCE, type FieldReading } from './fields/fieldReading';
import { selectIdentity, type DocumentIdentity } from './fields/selectIdentity';
import { selectIssuer } from './fields/selectIssuer';
import { selectNumber } from './fields/selectNumber';
import { selectValidity, type Validity } from './validity/selectValidity';
import { parseDocument } from './parseDocument';
import type { TextPage } from './textLine';

interface Readings extends DocumentIdentity, Validity {
  number: FieldReading<string> | null;
  issuer: FieldReading<string> | null;
}

function listAmbiguousFields(readings: Partial<Readings>): AmbiguousField[] {
  return (['issueDate', 'expiryDate'] as const).flatMap((field) => {
    const reading = readings[field];
    return reading && reading.possibleDates.length > 1
      ? [{ field, rawText: reading.rawText, candidates: reading.possibleDates }]
      : [];
  });
}

function buildResult(readings: Partial<Readings>): ExtractionResult {
  const confidenceEntries = Object.entries(readings).flatMap(([field, reading]) =>
    reading ? [[field, reading.confidence] as const] : [],
  );
  const confidences = confidenceEntries.map(([, confidence]) => confidence);
  return {
    fields: {
      name: readings.name?.value.slice(0, MAX_NAME_LENGTH) ?? null,
      category: readings.category?.value ?? null,
      number: readings.number?.value ?? null,
      issuer: readings.issuer?.value.slice(0, MAX_ISSUER_LENGTH) ?? null,
      issueDate: readings.issueDate?.value ?? null,
      expiryDate: readings.expiryDate?.value ?? null,
      noExpiry: readings.noExpiry?.value ?? null,
    },
    fieldConfidence: Object.fromEntries(confidenceEntries),
    ambiguousFields: listAmbiguousFields(readings),
    confidence: confidences.length > 0 ? Math.min(...confidences) : 0,
  };
}

/** Returns false for a blank form, although it may print a form number and a revision date. */
function hasFilledFields(number: Readings['number'], { issueDate, expiryDate }: Validity): boolean {
  // A calculated expiry has the `rawText` of the issue date.
  const hasPrintedExpiry = expiryDate !== null && expiryDate.rawText !== issueDate?.rawText;
  return (
    hasPrintedExpiry ||
    (number?.confidence ?? 0) > CONFIDENCE.low ||
    (issueDate?.confidence ?? 0) > CONFIDENCE.minimal ||
    (number !== null && issueDate !== null)
  );
}

/** Extracts the fields of one document from the positioned text of its pages. */
export function extractFields(pages: TextPage[]): ExtractionResult {
  const document = parseDocument(pages);
  const identity = selectIdentity(document);
  if (identity === null) return buildResult({});

  const category = identity.category.value;
  const number = selectNumber(document, category, identity.name?.value ?? '');
  const validity = selectValidity(addNumberSubjects(document, number), identity.category);
  if (!hasFilledFields(number, validity)) return buildResult({});
  return buildResult({
    ...identity,
    number,
    issuer: selectIssuer(document, category),
    ...validity,
  });
}
