import { compareDates, type IsoDate } from '../../../../src/lib/dates/isoDate';
import type { DocumentFields } from '../../../../src/lib/documents/documentFields';
import { hasExpiryDate, isConfirmedDocument } from '../../../../src/lib/documents/documentStatus';
import { describeUnreviewedScans } from './describeDocument';
import type { AnswerContext, Reply } from './reply';

type DatedDocument = DocumentFields & { expiryDate: IsoDate };

/** The confirmed documents. Dated ones are ordered by expiry date. */
interface DocumentGroups {
  expired: DatedDocument[];
  upcoming: DatedDocument[];
  undated: DocumentFields[];
}

/** Passes `buildReply` the documents in the question's scope, and states what was left out. */
export function createListAnswer(
  buildReply: (groups: DocumentGroups, context: AnswerContext) => Reply,
) {
  return (context: AnswerContext): Reply => {
    const { question, vault, currentDate, t } = context;
    const confirmedDocuments = vault.documents.filter(isConfirmedDocument);
    if (confirmedDocuments.length === 0) {
      return [t('answers.documents.empty'), describeUnreviewedScans(context)];
    }

    const category = question.mentions[0]?.category;
    const documents = confirmedDocuments.filter(
      (document) => !category || document.category === category,
    );
    const datedDocuments = documents
      .filter(hasExpiryDate)
      .sort((first, second) => compareDates(first.expiryDate, second.expiryDate));
    const groups = {
      expired: datedDocuments.filter(({ expiryDate }) => expiryDate < currentDate),
      upcoming: datedDocuments.filter(({ expiryDate }) => expiryDate >= currentDate),
      undated: documents.filter(({ noExpiry }) => noExpiry),
    };
    return [
      category ? t('answers.documents.scope', { category: t(`categories.${category}`) }) : '',
      ...buildReply(groups, context),
      describeUnreviewedScans(context),
    ];
  };
}
