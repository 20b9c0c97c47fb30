import { countDaysBetween } from '../../../../src/lib/dates/dateArithmetic';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { EXPIRY_ROLES } from '../labels/findLabels';
import { getLineSuffix } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import type { UnlimitedValue } from '../values/findUnlimitedValues';
import { getOwnership } from '../vocabulary/subjects';
import { applyValidityPeriod } from './applyValidityPeriod';
import { CONFIDENCE, limitConfidence, type FieldReading } from '../fields/fieldReading';
import { followsForeignNumber } from './followsForeignNumber';
import { listDateCandidates, type DateCandidate } from './listDateCandidates';
import type { DateReading } from './dateReading';
import {
  findSentenceSubject,
  followsUnknownSubject,
  scoreOwnership,
} from '../fields/scoreOwnership';
import { selectIssueDate } from './selectIssueDate';
import { selectPrintedExpiry } from './selectPrintedExpiry';

export interface Validity {
  issueDate: DateReading | null;
  expiryDate: DateReading | null;
  noExpiry: FieldReading<boolean> | null;
}

const HIGH_CONFIDENCE_LINK_SCORE = 0.6;
// A vaccination certificate becomes valid ten days after it is issued.
const MAX_START_DELAY_DAYS = 31;
const VALIDITY_WORD_PATTERN = /valid|expir|vaccinated|有效/i;

/** Returns the confidence that `value` declares the scanned document unlimited, or 0. */
function calculateUnlimitedConfidence(
  value: UnlimitedValue,
  { links, subjects }: ParsedDocument,
  category: DocumentCategory,
): number {
  const link = links.get(value);
  if (link && EXPIRY_ROLES.includes(link.label.role)) {
    const score = link.score * scoreOwnership(link, subjects, category);
    if (score === 0) return 0;
    const isAmbiguous = value.meaning === 'placeholder' || /^(?:up )?to$/i.test(link.label.text);
    return score >= HIGH_CONFIDENCE_LINK_SCORE && !isAmbiguous ? CONFIDENCE.high : CONFIDENCE.low;
  }
  if (value.meaning !== 'statement') return 0;
  const subject = findSentenceSubject(value, subjects);
  // The category `other` includes documents that no subject names, such as a vaccination.
  const isForeign = subject
    ? getOwnership(subject.meaning, category) === 0
    : category !== 'other' && followsUnknownSubject(value, subjects);
  const isConditional = /unless|provided|subject to|\bbut\b|however|\bif\b/i.test(
    getLineSuffix(value),
  );
  const namesValidity = VALIDITY_WORD_PATTERN.test(`${value.firstLine.text} ${value.text}`);
  return isForeign || isConditional || !namesValidity || value.editCount > 1
    ? CONFIDENCE.low
    : CONFIDENCE.high;
}

function buildUnlimitedValidity(
  candidates: DateCandidate[],
  category: DocumentCategory,
  confidence: number,
): Validity {
  const issueDate = selectIssueDate(candidates, null, category);
  const hasLaterDate = candidates.some(
    ({ date }) =>
      issueDate !== null && countDaysBetween(issueDate.value, date) > MAX_START_DELAY_DAYS,
  );
  const noExpiry = { value: true, confidence: hasLaterDate ? CONFIDENCE.low : confidence };
  return { issueDate, expiryDate: null, noExpiry };
}

/** Detects an extension that has a period instead of a date, or a date that OCR could not read. */
function hasUndatedExtension({ labels, links }: ParsedDocument): boolean {
  const extensionLabels = labels.filter(({ role }) => role === 'extension');
  const linkedLines = [...links.values()].map(({ label }) => label.lastLine);
  return extensionLabels.some(
    (label) => /\d|year|month/i.test(getLineSuffix(label)) && !linkedLines.includes(label.lastLine),
  );
}

export function selectValidity(
  document: ParsedDocument,
  categoryReading: FieldReading<DocumentCategory>,
): Validity {
  const category = categoryReading.value;
  const unlimitedConfidence = Math.max(
    0,
    ...document.unlimitedValues.map((value) =>
      calculateUnlimitedConfidence(value, document, category),
    ),
  );
  // Beside "unlimited", the only date under "Validity" is the start.
  const candidates = listDateCandidates(document, category).map((candidate): DateCandidate =>
    unlimitedConfidence >= CONFIDENCE.high && candidate.role === 'validity'
      ? { ...candidate, role: 'rangeStart' }
      : candidate,
  );
  const printedExpiry = selectPrintedExpiry(candidates, document.mrz?.expiryDate ?? null, category);
  const issueDate = selectIssueDate(candidates, printedExpiry?.value ?? null, category);
  const expiry = applyValidityPeriod(document, candidates, issueDate, printedExpiry);

  if (unlimitedConfidence > (expiry?.confidence ?? 0)) {
    return buildUnlimitedValidity(
      candidates,
      category,
      expiry ? CONFIDENCE.low : unlimitedConfidence,
    );
  }
  if (expiry === null) return { issueDate, expiryDate: null, noExpiry: null };

  // The category decides which of several expiries is the document's own.
  const expiryCount = document.dates.filter(
    (date) => document.links.get(date)?.label.role === 'expiry',
  ).length;
  const mayBeForeign =
    expiry.value !== document.mrz?.expiryDate &&
    candidates.some(
      ({ date, source }) =>
        date === expiry.value && followsForeignNumber(source, document, category),
    );
  const isLowConfidence =
    unlimitedConfidence >= CONFIDENCE.high ||
    mayBeForeign ||
    hasUndatedExtension(document) ||
    (expiryCount > 1 && categoryReading.confidence < CONFIDENCE.high);
  const expiryDate = isLowConfidence ? limitConfidence(expiry, CONFIDENCE.low) : expiry;
  return { issueDate, expiryDate, noExpiry: { value: false, confidence: expiryDate.confidence } };
}
