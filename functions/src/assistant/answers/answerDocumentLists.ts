import { addDaysToDate } from '../../../../src/lib/dates/dateArithmetic';
import {
  MAX_ALERT_WINDOW_DAYS,
  type DocumentFields,
} from '../../../../src/lib/documents/documentFields';
import { expiresBeforeSignOff } from '../../../../src/lib/documents/documentLists';
import { getDocumentStatus } from '../../../../src/lib/documents/documentStatus';
import { classifyDocuments } from '../../../../src/lib/readiness/classifyDocuments';
import { listAdditionalItems } from '../../../../src/lib/readiness/listAdditionalItems';
import { hasAnyConcept } from '../parsing/question';
import { buildDocumentList, buildExpiredList } from './buildDocumentList';
import { createListAnswer } from './createListAnswer';
import { declineUnclearDate } from './declineQuestion';
import { findSignOffDate } from './findSignOffDate';
import type { AnswerContext } from './reply';
import { resolveFuturePeriod, resolvePastPeriod } from './resolvePeriod';

const MIN_NEXT_DOCUMENT_COUNT = 3;
const LAST_DOCUMENT_COUNT = 3;

/** Omits employment records, and documents of which the vault holds a later issue. */
function selectRenewableDocuments(
  documents: readonly DocumentFields[],
  { currentDate }: AnswerContext,
) {
  // Every document that is due for renewal expires during a contract of this length.
  const signOff = addDaysToDate(currentDate, MAX_ALERT_WINDOW_DAYS + 1);
  const contract = { signOn: currentDate, signOff, rank: null, vesselType: null, flag: null };
  const input = {
    classifiedDocuments: classifyDocuments(documents),
    contract,
    linkedDocumentIds: {},
  };
  return new Set(listAdditionalItems(input, []).map(({ document }) => document));
}

export const answerExpiredDocuments = createListAnswer(({ expired }, context) => [
  expired.length === 0 && context.t('answers.documents.none.expired'),
  buildExpiredList(expired, context),
]);

export const answerDocumentList = createListAnswer(({ expired, upcoming, undated }, context) => {
  const { question, t } = context;
  const validDocuments = [...upcoming, ...undated];
  if (hasAnyConcept(question, 'noExpiry')) {
    return [
      undated.length === 0 && t('answers.documents.none.noExpiry'),
      buildDocumentList('noExpiry', undated, context),
    ];
  }
  if (!hasAnyConcept(question, 'valid')) {
    return [buildDocumentList('all', [...expired, ...validDocuments], context)];
  }
  return [
    validDocuments.length === 0 && t('answers.documents.none.valid'),
    buildDocumentList('valid', validDocuments, context),
    buildExpiredList(expired, context),
  ];
});

export const answerNextExpiry = createListAnswer(({ expired, upcoming }, context) => {
  const lastExpiringIndex = upcoming.findLastIndex(
    (document) => getDocumentStatus(document, context.currentDate) === 'expiring',
  );
  const nextDocuments = upcoming.slice(0, Math.max(MIN_NEXT_DOCUMENT_COUNT, lastExpiringIndex + 1));
  return [
    upcoming.length === 0 && context.t('answers.documents.noneUpcoming'),
    buildDocumentList('next', nextDocuments, context),
    buildExpiredList(expired, context),
  ];
});

export const answerLastExpiry = createListAnswer(({ upcoming, undated }, context) => [
  upcoming.length === 0 && context.t('answers.documents.noneUpcoming'),
  buildDocumentList('last', upcoming.slice(-LAST_DOCUMENT_COUNT).reverse(), context),
  buildDocumentList('noExpiry', undated, context),
]);

export const answerRenewalOrder = createListAnswer(({ expired, upcoming, undated }, context) => {
  const renewableDocuments = selectRenewableDocuments(
    [...expired, ...upcoming, ...undated],
    context,
  );
  const dueDocuments = [...expired, ...upcoming].filter(
    (document) =>
      renewableDocuments.has(document) &&
      getDocumentStatus(document, context.currentDate) !== 'valid',
  );
  if (dueDocuments.length > 0) return [buildDocumentList('renewalOrder', dueDocuments, context)];
  return [
    context.t('answers.documents.noneDue'),
    buildDocumentList('next', upcoming.slice(0, 1), context),
  ];
});

export const answerExpiryInPeriod = createListAnswer(({ expired, upcoming }, context) => {
  const { question, currentDate, t, formatDate } = context;
  const isPastTense = hasAnyConcept(question, 'expired', 'already');
  const period =
    isPastTense && hasAnyConcept(question, 'last')
      ? resolvePastPeriod(context)
      : resolveFuturePeriod(context);
  if (!period) return declineUnclearDate(context);

  const { endDate } = period;
  const includesPast = period.startDate < currentDate && (isPastTense || endDate < currentDate);
  // A document that expires before a future period is not valid in it either.
  const startsLater = period.startDate > currentDate && !hasAnyConcept(question, 'valid');
  const startDate = includesPast || startsLater ? period.startDate : currentDate;
  const documents = [...expired, ...upcoming].filter(
    ({ expiryDate }) => startDate <= expiryDate && expiryDate <= endDate,
  );
  const range = { start: formatDate(startDate), end: formatDate(endDate) };
  return [
    documents.length === 0 && t('answers.documents.noneInPeriod', range),
    buildDocumentList('inPeriod', documents, context, range),
    !includesPast && buildExpiredList(expired, context),
  ];
});

export const answerExpiryBeforeSignOff = createListAnswer(({ expired, upcoming }, context) => {
  const { currentDate, t, formatDate } = context;
  const signOff = findSignOffDate(context);
  if (!signOff) return [t('answers.documents.noSignOff')];
  const date = formatDate(signOff);
  const documents = upcoming.filter(({ expiryDate }) =>
    expiresBeforeSignOff(expiryDate, signOff, currentDate),
  );
  return [
    documents.length === 0 && t('answers.documents.noneBeforeSignOff', { date }),
    buildDocumentList('beforeSignOff', documents, context, { date }),
    buildExpiredList(expired, context),
  ];
});
