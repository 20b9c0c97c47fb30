import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { CONFIDENCE, limitConfidence, type FieldReading } from '../fields/fieldReading';
import type { ParsedDocument } from '../parseDocument';
import { calculateExpiry } from './calculateExpiry';
import { calculateUnlimitedConfidence } from './calculateUnlimitedConfidence';
import { hasUnexplainedDate, mayBeContradicted } from './contradictions';
import type { DateReading } from './dateReading';
import { findValidityPeriods } from './findValidityPeriods';
import { hasOverridingRemark } from './hasOverridingRemark';
import { isOwnExpiry } from './isOwnExpiry';
import { listDateCandidates, type DateCandidate } from './listDateCandidates';
import { selectIssueDate } from './selectIssueDate';
import { selectPrintedExpiry } from './selectPrintedExpiry';
import type { ValidityContext } from './validityContext';

export interface Validity {
  issueDate: DateReading | null;
  expiryDate: DateReading | null;
  noExpiry: FieldReading<boolean> | null;
}

function buildUnlimitedValidity(context: ValidityContext, confidence: number): Validity {
  const { candidates, category } = context;
  const issueDate = selectIssueDate(candidates, null, category);
  const isContradicted =
    hasUnexplainedDate(issueDate?.value ?? null, null, candidates) || hasOverridingRemark(context);
  const noExpiry = { value: true, confidence: isContradicted ? CONFIDENCE.low : confidence };
  return { issueDate, expiryDate: null, noExpiry };
}

function countLabelledExpiries({ dates, links }: ParsedDocument): number {
  return dates.filter((date) => links.get(date)?.label.role === 'expiry').length;
}

/** Selects the dates. An expiry is flagged unless it is the document's own and uncontradicted. */
export function selectValidity(
  document: ParsedDocument,
  categoryReading: FieldReading<DocumentCategory>,
): Validity {
  const category = categoryReading.value;
  const unlimitedConfidence = calculateUnlimitedConfidence(document, category);
  const isDeclaredUnlimited = unlimitedConfidence >= CONFIDENCE.high;
  // Beside "unlimited", the only date under "Validity" is the start.
  const candidates = listDateCandidates(document, category).map((candidate): DateCandidate =>
    isDeclaredUnlimited && candidate.role === 'validity'
      ? { ...candidate, role: 'rangeStart' }
      : candidate,
  );
  const context = {
    document,
    category,
    candidates,
    periods: findValidityPeriods(document, category),
  };
  const printedExpiry = selectPrintedExpiry(candidates, document.mrz?.expiryDate ?? null, category);
  const issueDate = selectIssueDate(candidates, printedExpiry?.value ?? null, category);
  const expiry = printedExpiry ?? (issueDate && calculateExpiry(issueDate, context));

  if (unlimitedConfidence > (expiry?.confidence ?? 0)) {
    return buildUnlimitedValidity(context, expiry ? CONFIDENCE.low : unlimitedConfidence);
  }
  if (expiry === null) return { issueDate, expiryDate: null, noExpiry: null };

  // The category decides which of several expiries is the document's own.
  const dependsOnUncertainCategory =
    countLabelledExpiries(document) > 1 && categoryReading.confidence < CONFIDENCE.high;
  const isVerified =
    isOwnExpiry(expiry, issueDate?.value ?? null, context) &&
    !mayBeContradicted(issueDate?.value ?? null, expiry.value, context) &&
    !isDeclaredUnlimited &&
    !dependsOnUncertainCategory;
  const expiryDate = isVerified ? expiry : limitConfidence(expiry, CONFIDENCE.low);
  return { issueDate, expiryDate, noExpiry: { value: false, confidence: expiryDate.confidence } };
}
