import { findCatalogueEntry } from '../catalogue/findCatalogueEntry';
import type { IsoDate } from '../dates/isoDate';
import {
  DOCUMENT_CATEGORIES,
  type DocumentCategory,
  type DocumentFields,
} from '../documents/documentFields';
import {
  getDocumentStatus,
  isConfirmedDocument,
  isCurrentDocument,
} from '../documents/documentStatus';
import type { DocumentContent } from '../documents/vaultDocument';
import type { Translator } from '../localization/createTranslator';
import { createCvTable, type ColumnDefinition } from './createCvTable';
import type { CvTable } from './cvModel';
import { CV_SECTION_IDS, type CvSectionId } from './cvSections';

const SECTION_IDS_BY_CATEGORY: Record<DocumentCategory, CvSectionId> = {
  passport: 'travelDocuments',
  seamansBook: 'travelDocuments',
  visa: 'travelDocuments',
  coc: 'licences',
  flagEndorsement: 'licences',
  stcw: 'courses',
  medical: 'medicals',
  other: 'otherDocuments',
};

function getSectionId({ name, category }: DocumentFields): CvSectionId {
  const isVaccination = category === 'other' && findCatalogueEntry(name)?.id === 'yellowFever';
  return isVaccination ? 'medicals' : SECTION_IDS_BY_CATEGORY[category];
}

/** Returns the documents that the CV lists: current, reviewed, and in a visible section. */
export function selectCvDocuments<Document extends DocumentContent>(
  documents: readonly Document[],
  hiddenSectionIds: readonly CvSectionId[],
): Document[] {
  return documents.filter(
    (document) =>
      isCurrentDocument(document) &&
      isConfirmedDocument(document) &&
      !hiddenSectionIds.includes(getSectionId(document)),
  );
}

function defineColumns(
  currentDate: IsoDate,
  { t, formatDate }: Translator,
): ColumnDefinition<DocumentFields>[] {
  function isExpired(document: DocumentFields): boolean {
    return getDocumentStatus(document, currentDate) === 'expired';
  }
  return [
    { label: t('cv.columns.document'), width: 167, getLines: ({ name }) => [name] },
    { label: t('documents.fields.number'), width: 80, getLines: ({ number }) => [number] },
    { label: t('documents.fields.issuer'), width: 136, getLines: ({ issuer }) => [issuer] },
    {
      label: t('cv.columns.issueDate'),
      width: 70,
      getLines: ({ issueDate }) => [issueDate && formatDate(issueDate)],
    },
    {
      label: t('cv.columns.expiryDate'),
      width: 70,
      getLines: (document) => [
        document.noExpiry
          ? t('documents.fields.noExpiry')
          : document.expiryDate && formatDate(document.expiryDate),
        isExpired(document) && t('documents.status.expired'),
      ],
      isWarning: isExpired,
    },
  ];
}

function compareDocuments(first: DocumentFields, second: DocumentFields): number {
  const categoryOrder =
    DOCUMENT_CATEGORIES.indexOf(first.category) - DOCUMENT_CATEGORIES.indexOf(second.category);
  if (categoryOrder !== 0 || first.name === second.name) return categoryOrder;
  return first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1;
}

/** Returns one table for each section that has any of `documents`. */
export function buildDocumentTables(
  documents: readonly DocumentFields[],
  currentDate: IsoDate,
  translator: Translator,
): CvTable[] {
  const columns = defineColumns(currentDate, translator);
  const sortedDocuments = [...documents].sort(compareDocuments);
  const sectionIds = sortedDocuments.map(getSectionId);

  return CV_SECTION_IDS.flatMap((id) => {
    const entries = sortedDocuments.filter((_, index) => sectionIds[index] === id);
    if (entries.length === 0) return [];
    return { id, title: translator.t(`cv.sections.${id}`), ...createCvTable(columns, entries) };
  });
}
