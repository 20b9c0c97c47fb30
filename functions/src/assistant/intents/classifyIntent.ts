import { hasAnyConcept, type ParsedQuestion } from '../parsing/question';
import { asksValidity, isUnsupported } from './commonRules';
import {
  asksDocumentList,
  asksExpiredDocuments,
  asksExpiryBeforeSignOff,
  asksExpiryInPeriod,
  asksLastExpiry,
  asksNamedDocument,
  asksNextExpiry,
  asksOutsideVault,
  asksPriority,
  asksRenewalOrder,
  namesUnknownDocument,
} from './documentRules';
import { asksPromotion, asksRevalidation } from './qualificationRules';
import { asksReadiness } from './readinessRules';
import {
  asksContract,
  asksSeaTime,
  asksSingleVoyage,
  asksVoyages,
  asksVoyagesByLength,
} from './seaServiceRules';

export type Intent =
  | 'readiness'
  | 'document'
  | 'documentList'
  | 'expired'
  | 'nextExpiry'
  | 'lastExpiry'
  | 'expiryInPeriod'
  | 'expiryBeforeSignOff'
  | 'renewalOrder'
  | 'seaTime'
  | 'contract'
  | 'promotion'
  | 'revalidation'
  | 'voyages'
  | 'overlaps'
  | 'help'
  | 'thanks'
  | 'unknownDocument'
  | 'unsupported';

/**
 * The first rule that matches applies. A rule that matches without a topic concept also limits
 * `unknownTokenCount`, because an unknown word may be the topic.
 */
const INTENT_RULES: readonly [Intent, (question: ParsedQuestion) => boolean][] = [
  ['unsupported', isUnsupported],
  ['overlaps', (question) => hasAnyConcept(question, 'overlap') && !asksValidity(question)],
  ['revalidation', asksRevalidation],
  ['promotion', asksPromotion],
  ['unsupported', asksOutsideVault],
  ['document', asksNamedDocument],
  ['readiness', asksReadiness],
  ['renewalOrder', asksRenewalOrder],
  ['lastExpiry', asksLastExpiry],
  ['voyages', asksVoyagesByLength],
  ['expiryBeforeSignOff', asksExpiryBeforeSignOff],
  ['contract', asksContract],
  ['voyages', asksSingleVoyage],
  ['seaTime', asksSeaTime],
  ['voyages', asksVoyages],
  ['unknownDocument', namesUnknownDocument],
  ['expiryInPeriod', asksExpiryInPeriod],
  ['renewalOrder', (question) => hasAnyConcept(question, 'renew', 'revalidation')],
  ['documentList', asksDocumentList],
  ['expired', asksExpiredDocuments],
  ['nextExpiry', asksNextExpiry],
  ['renewalOrder', asksPriority],
  ['thanks', (question) => hasAnyConcept(question, 'thanks')],
  ['help', (question) => hasAnyConcept(question, 'help')],
];

export function classifyIntent(question: ParsedQuestion): Intent {
  return INTENT_RULES.find(([, matchesRule]) => matchesRule(question))?.[0] ?? 'unsupported';
}
