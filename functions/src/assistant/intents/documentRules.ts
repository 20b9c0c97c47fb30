import { hasAnyConcept, hasTimeExpression, type ParsedQuestion } from '../parsing/question';
import { asksDocumentField, asksDuration, asksValidity } from './commonRules';

/** "Do I need a visa?" and "How much is an ENG1?" name a document but ask for nothing in the vault. */
export function asksOutsideVault(question: ParsedQuestion): boolean {
  const { mentions, unknownTokenCount } = question;
  const asksTiming =
    asksDuration(question) ||
    hasAnyConcept(question, 'when', 'remaining', 'end', 'next', 'first', 'soon', 'revalidation');
  if (
    mentions.length === 0 ||
    asksDocumentField(question) ||
    asksTiming ||
    hasAnyConcept(question, 'seaTime')
  ) {
    return false;
  }
  if (hasAnyConcept(question, 'need')) return true;

  const asksCoverage =
    hasTimeExpression(question) ||
    hasAnyConcept(question, 'acceptable', 'ready', 'enough', 'join', 'signOff', 'contract');
  if (asksCoverage || hasAnyConcept(question, 'possess', 'missing')) return false;
  const namesCategory = mentions.some(({ category }) => category !== null);
  return (
    unknownTokenCount > 0 ||
    hasAnyConcept(question, 'can') ||
    (!namesCategory && hasAnyConcept(question, 'which', 'howMany'))
  );
}

/** Example: "When does my CDC expire?" */
export function asksNamedDocument(question: ParsedQuestion): boolean {
  const { mentions } = question;
  if (
    mentions.length === 0 ||
    (hasAnyConcept(question, 'seaTime') && !hasAnyConcept(question, 'document'))
  ) {
    return false;
  }
  // "Which courses expire this year?" filters a list.
  const filtersList =
    mentions.length === 1 &&
    mentions[0]?.category === 'stcw' &&
    mentions[0].nameTokens.length === 0 &&
    (hasTimeExpression(question) ||
      question.unknownTokenCount > 0 ||
      hasAnyConcept(question, 'expired', 'renew', 'soon', 'next', 'first', 'signOff'));
  return !filtersList;
}

/** In "Home for 2 months, what do I renew first?", the leave does not limit the list. */
export function asksRenewalOrder(question: ParsedQuestion): boolean {
  const hasDeadline = hasAnyConcept(question, 'before', 'until', 'contract');
  const concernsLeave = hasAnyConcept(question, 'signOff') && question.periods.length === 0;
  return (
    hasAnyConcept(question, 'renew') &&
    !hasDeadline &&
    (concernsLeave || hasAnyConcept(question, 'first'))
  );
}

/** Example: "Which expires last?" */
export function asksLastExpiry(question: ParsedQuestion): boolean {
  return (
    hasAnyConcept(question, 'longest') &&
    hasAnyConcept(question, 'expiry', 'valid', 'document') &&
    !hasAnyConcept(question, 'expired')
  );
}

/** Example: "Will anything lapse while I am on board?" */
export function asksExpiryBeforeSignOff(question: ParsedQuestion): boolean {
  if (!hasAnyConcept(question, 'signOff', 'contract', 'onBoard') || hasTimeExpression(question)) {
    return false;
  }
  if (hasAnyConcept(question, 'first') && !hasAnyConcept(question, 'before')) return false;
  if (hasAnyConcept(question, 'document')) return true;
  const asksList =
    hasAnyConcept(question, 'before') ||
    (hasAnyConcept(question, 'valid') && hasAnyConcept(question, 'signOff')) ||
    (hasAnyConcept(question, 'which', 'all', 'possess') &&
      !hasAnyConcept(question, 'when') &&
      !asksDuration(question));
  return asksList && asksValidity(question) && !asksDuration(question);
}

/** Beside a document field, an unknown word is probably the name of a document. */
export function namesUnknownDocument(question: ParsedQuestion): boolean {
  if (asksDocumentField(question) && !asksValidity(question)) return true;
  const asksList =
    hasAnyConcept(question, 'next', 'first') ||
    (hasAnyConcept(question, 'which', 'all') && !hasAnyConcept(question, 'when'));
  const concernsDocument = asksDocumentField(question) || hasAnyConcept(question, 'document');
  return question.hasUnknownName && concernsDocument && !asksList;
}

/** Example: "What expires this year?" */
export function asksExpiryInPeriod(question: ParsedQuestion): boolean {
  const asksRemainingTime =
    hasAnyConcept(question, 'document', 'which') && hasAnyConcept(question, 'remaining', 'end');
  return hasTimeExpression(question) && (asksValidity(question) || asksRemainingTime);
}

/** Example: "Which documents are valid?" */
export function asksDocumentList(question: ParsedQuestion): boolean {
  if (hasAnyConcept(question, 'noExpiry')) return true;
  if (hasAnyConcept(question, 'expired', 'renew', 'soon', 'end', 'next', 'first')) return false;
  if (hasAnyConcept(question, 'expiry')) {
    return hasAnyConcept(question, 'all') && hasAnyConcept(question, 'when');
  }
  if (hasAnyConcept(question, 'valid')) return hasAnyConcept(question, 'which', 'howMany');
  const mentionsVault =
    hasAnyConcept(question, 'document') ||
    (hasAnyConcept(question, 'all') && hasAnyConcept(question, 'possess'));
  const maxUnknownTokenCount = hasAnyConcept(question, 'all') ? 1 : 0;
  return (
    mentionsVault &&
    !hasAnyConcept(question, 'need') &&
    question.unknownTokenCount <= maxUnknownTokenCount
  );
}

/** Example: "Are all my certificates in date?" */
export function asksExpiredDocuments(question: ParsedQuestion): boolean {
  if (hasAnyConcept(question, 'soon', 'next', 'first')) return false;
  return hasAnyConcept(question, 'expiry')
    ? hasAnyConcept(question, 'already')
    : hasAnyConcept(question, 'expired', 'valid');
}

/** Example: "Which one should I do first?" */
export function asksPriority(question: ParsedQuestion): boolean {
  return (
    question.unknownTokenCount === 0 &&
    hasAnyConcept(question, 'which', 'document') &&
    hasAnyConcept(question, 'first', 'soon')
  );
}

/** Example: "What is ending soon?" */
export function asksNextExpiry(question: ParsedQuestion): boolean {
  return (
    asksValidity(question) ||
    (asksPriority(question) && hasAnyConcept(question, 'end', 'remaining'))
  );
}
