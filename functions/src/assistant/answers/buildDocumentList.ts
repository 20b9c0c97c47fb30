import type { DocumentFields } from '../../../../src/lib/documents/documentFields';
import { hasExpiryDate } from '../../../../src/lib/documents/documentStatus';
import type { MessageValues } from '../../../../src/lib/localization/createTranslator';
import { joinCaptionParts } from '../../../../src/lib/localization/displayNames';
import { expiresBefore } from './describeDocument';
import { findSupersededDocuments } from './findSupersededDocuments';
import type { AnswerContext, ReplyList } from './reply';

type ListName =
  'all' | 'valid' | 'noExpiry' | 'next' | 'last' | 'renewalOrder' | 'inPeriod' | 'beforeSignOff';

/** Example: "Passport: Expires 3 Aug 2029". `document` must be confirmed. */
function formatDocumentItem(
  document: DocumentFields,
  { currentDate, t, formatDate }: AnswerContext,
): string {
  const tense = expiresBefore(document, currentDate) ? 'expired' : 'expires';
  const detail = hasExpiryDate(document)
    ? t(`readiness.reasons.${tense}`, { date: formatDate(document.expiryDate) })
    : t('readiness.reasons.noExpiry');
  return t('answers.listItem', { name: document.name, detail });
}

export function buildDocumentList(
  listName: ListName,
  documents: readonly DocumentFields[],
  context: AnswerContext,
  values: MessageValues = {},
): ReplyList {
  return {
    heading: context.t(`answers.documents.${listName}`, { ...values, count: documents.length }),
    items: documents.map((document) => formatDocumentItem(document, context)),
  };
}

/** Marks each document that has a later issue, because it needs no renewal. */
export function buildExpiredList(
  documents: readonly DocumentFields[],
  context: AnswerContext,
): ReplyList {
  const { vault, t } = context;
  const supersededDocuments = findSupersededDocuments(vault.documents);
  return {
    heading: t('answers.documents.expired', { count: documents.length }),
    items: documents.map((document) =>
      joinCaptionParts([
        formatDocumentItem(document, context),
        supersededDocuments.has(document) && t('answers.documents.superseded'),
      ]),
    ),
  };
}
