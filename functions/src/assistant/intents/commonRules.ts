import { hasAnyConcept, hasTimeExpression, type ParsedQuestion } from '../parsing/question';

const MAX_UNKNOWN_TOKEN_SHARE = 0.4;

export function asksValidity(question: ParsedQuestion): boolean {
  return hasAnyConcept(question, 'expiry', 'expired', 'valid', 'noExpiry', 'renew');
}

export function asksDocumentField(question: ParsedQuestion): boolean {
  return asksValidity(question) || hasAnyConcept(question, 'number', 'issuer', 'issue');
}

export function asksDuration(question: ParsedQuestion): boolean {
  return (
    hasAnyConcept(question, 'howLong') ||
    (hasAnyConcept(question, 'day', 'week', 'month', 'year') &&
      (hasAnyConcept(question, 'howMany', 'total') || !hasTimeExpression(question)))
  );
}

export function isUnsupported(question: ParsedQuestion): boolean {
  const { unknownTokenCount, tokenCount } = question;
  const isMostlyUnknown = unknownTokenCount > Math.max(1, tokenCount * MAX_UNKNOWN_TOKEN_SHARE);
  return isMostlyUnknown || hasAnyConcept(question, 'outOfScope');
}
