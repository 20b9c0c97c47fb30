import { getCatalogueEntry } from '../../../../src/lib/catalogue/documentCatalogue';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentFields } from '../../../../src/lib/documents/documentFields';
import { isConfirmedDocument } from '../../../../src/lib/documents/documentStatus';
import { getCountryName, joinCaptionParts } from '../../../../src/lib/localization/displayNames';
import { asksDocumentField } from '../intents/commonRules';
import type { DocumentMention } from '../parsing/findDocumentMentions';
import { hasAnyConcept, hasTimeExpression } from '../parsing/question';
import {
  createDocumentResolver,
  findRelatedCategory,
  type DocumentMatch,
} from './createDocumentResolver';
import { declineUnknownDocument } from './declineQuestion';
import { describeDocument, describeUnreviewedScans, expiresBefore } from './describeDocument';
import { findSignOffDate } from './findSignOffDate';
import type { AnswerContext, Reply } from './reply';
import { resolveContract } from './resolveContract';
import { resolveFuturePeriod } from './resolvePeriod';

/** Returns the date through which the question expects the document to be valid, if it has one. */
function findCoverageDate(context: AnswerContext): IsoDate | null {
  const { question, currentDate } = context;
  if (
    hasAnyConcept(question, 'join') ||
    (hasAnyConcept(question, 'next') && hasAnyConcept(question, 'contract'))
  ) {
    return resolveContract(context)?.contract.signOff ?? null;
  }
  if (hasTimeExpression(question)) {
    const endDate = resolveFuturePeriod(context)?.endDate;
    return endDate && endDate >= currentDate ? endDate : null;
  }
  return hasAnyConcept(question, 'signOff', 'contract', 'onBoard')
    ? findSignOffDate(context)
    : null;
}

function selectHeading(
  { documents, isApproximate }: DocumentMatch,
  context: AnswerContext,
): string {
  const { question, currentDate, t } = context;
  if (isApproximate) return t('answers.document.closestMatch');
  const confirmedDocuments = documents.filter(isConfirmedDocument);
  const asksPossession =
    hasAnyConcept(question, 'possess') &&
    !asksDocumentField(question) &&
    !hasAnyConcept(question, 'remaining', 'howLong', 'howMany', 'which');
  if (!asksPossession || confirmedDocuments.length === 0) return '';
  const areAllExpired = confirmedDocuments.every((document) =>
    expiresBefore(document, currentDate),
  );
  return t(areAllExpired ? 'answers.document.heldExpired' : 'answers.document.held');
}

function describeMatch(match: DocumentMatch, context: AnswerContext): Reply {
  const coverageDate = findCoverageDate(context);
  const heading = selectHeading(match, context);
  const items = match.documents.map((document) =>
    describeDocument(document, coverageDate, context),
  );
  return items.length > 1 ? [{ heading, items }] : [[heading, ...items].join('\n').trim()];
}

function describeUnmatchedMention(mention: DocumentMention, context: AnswerContext): Reply {
  const { vault, t } = context;
  const { category, catalogueIds, countries, nameTokens } = mention;
  if (nameTokens.length > 0) return declineUnknownDocument(context);
  const name = joinCaptionParts([
    category
      ? t(`categories.${category}`)
      : catalogueIds.map((id) => getCatalogueEntry(id).title).join(' / '),
    ...countries.map((country) => getCountryName(country, t)),
  ]);
  const relatedCategory = findRelatedCategory(mention);
  const relatedNames = vault.documents
    .filter((document) => document.category === relatedCategory && isConfirmedDocument(document))
    .map((document) => document.name);
  return [
    t('answers.document.notFound', { name }),
    { heading: t('answers.document.sameCategory'), items: relatedNames },
  ];
}

export function answerDocument(context: AnswerContext): Reply {
  const resolveMention = createDocumentResolver(context.vault.documents, context.language);
  const describedDocuments = new Set<DocumentFields>();
  const reply: Reply = [];
  let hasUnmatchedMention = false;

  for (const mention of context.question.mentions) {
    const match = resolveMention(mention);
    // "ENG1 medical" mentions one document twice.
    const documents = match.documents.filter((document) => !describedDocuments.has(document));
    for (const document of documents) describedDocuments.add(document);
    if (documents.length > 0) reply.push(...describeMatch({ ...match, documents }, context));
    if (match.documents.length === 0) {
      reply.push(...describeUnmatchedMention(mention, context));
      hasUnmatchedMention = true;
    }
  }
  return [...reply, hasUnmatchedMention && describeUnreviewedScans(context)];
}
