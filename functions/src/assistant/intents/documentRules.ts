import { hasAny, hasTime, type ParsedQuestion } from '../parsing/parseQuestion';
import { asksDocumentField, asksDuration, asksValidity } from './commonRules';

/** "Do I need a visa?" and "How much is an ENG1?" name a document but ask for nothing in the vault. */
export function asksOutsideVault(question: ParsedQuestion): boolean {
  const { mentions, unknownTokenCount } = question;
  const asksTiming =
    asksDuration(question) ||
    hasAny(question, 'when', 'remaining', 'end', 'next', 'first', 'soon', 'revalidation');
  if (
    mentions.length === 0 ||
    asksDocumentField(question) ||
    asksTiming ||
    hasAny(question, 'seaTime')
  ) {
    return false;
  }
  if (hasAny(question, 'need')) return true;

  const asksCoverage =
    hasTime(question) ||
    hasAny(question, 'acceptable', 'ready', 'enough', 'join', 'signOff', 'contract');
  if (asksCoverage || hasAny(question, 'possess', 'missing')) return false;
  const namesCategory = mentions.some(({ category }) => category !== null);
  return (
    unknownTokenCount > 0 ||
    hasAny(question, 'can') ||
    (!namesCategory && hasAny(question, 'which', 'howMany'))
  );
}

/** Example: "When does my CDC expire?" */
export function asksNamedDocument(question: ParsedQuestion): boolean {
  const { mentions } = question;
  if (mentions.length === 0 || (hasAny(question, 'seaTime') && !hasAny(question, 'document'))) {
    return false;
  }
  // "Which courses expire this year?" filters a list.
  const filtersList =
    mentions.length === 1 &&
    mentions[0]?.category === 'stcw' &&
    mentions[0].nameTokens.length === 0 &&
    (hasTime(question) ||
      question.unknownTokenCount > 0 ||
      hasAny(question, 'expired', 'renew', 'soon', 'next', 'first', 'signOff'));
  return !filtersList;
}

/** Example: "Will anything lapse while I am on board?" */
export function asksExpiryBeforeSignOff(question: ParsedQuestion): boolean {
  if (!hasAny(question, 'signOff', 'contract', 'onBoard') || hasTime(question)) return false;
  if (hasAny(question, 'first') && !hasAny(question, 'before')) return false;
  if (hasAny(question, 'document')) return true;
  const asksList =
    hasAny(question, 'before') ||
    (hasAny(question, 'which', 'all', 'possess') &&
      !hasAny(question, 'when') &&
      !asksDuration(question));
  return asksList && asksValidity(question) && !asksDuration(question);
}

/** Beside a document field, an unknown word is probably the name of a document. */
export function namesUnknownDocument(question: ParsedQuestion): boolean {
  if (asksDocumentField(question) && !asksValidity(question)) return true;
  const asksList =
    hasAny(question, 'next', 'first') ||
    (hasAny(question, 'which', 'all') && !hasAny(question, 'when'));
  const concernsDocument = asksDocumentField(question) || hasAny(question, 'document');
  return question.hasUnknownName && concernsDocument && !asksList;
}

/** Example: "What expires this year?" */
export function asksExpiryInPeriod(question: ParsedQuestion): boolean {
  const asksRemainingTime = hasAny(question, 'document') && hasAny(question, 'remaining', 'end');
  return hasTime(question) && (asksValidity(question) || asksRemainingTime);
}

/** Example: "Which documents are valid?" */
export function asksDocumentList(question: ParsedQuestion): boolean {
  if (hasAny(question, 'noExpiry')) return true;
  if (hasAny(question, 'expired', 'renew', 'soon', 'end', 'next', 'first')) return false;
  if (hasAny(question, 'expiry')) return hasAny(question, 'all') && hasAny(question, 'when');
  return hasAny(question, 'valid')
    ? hasAny(question, 'which', 'howMany')
    : hasAny(question, 'document') && !hasAny(question, 'need') && question.unknownTokenCount === 0;
}

/** Example: "Are all my certificates in date?" */
export function asksExpired(question: ParsedQuestion): boolean {
  if (hasAny(question, 'soon', 'next', 'first')) return false;
  return hasAny(question, 'expiry')
    ? hasAny(question, 'already')
    : hasAny(question, 'expired', 'valid');
}

/** Example: "Which one should I do first?" */
export function asksPriority(question: ParsedQuestion): boolean {
  return (
    question.unknownTokenCount === 0 &&
    hasAny(question, 'which', 'document') &&
    hasAny(question, 'first', 'soon')
  );
}
