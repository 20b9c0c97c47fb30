import type { CatalogueId } from '../catalogue/documentCatalogue';
import { normalizeForSearch } from '../text/normalizeText';
import type { ClassifiedDocument } from './classifyDocuments';
import type { MatchInput, RequirementMatch } from './matchRequirements';
import {
  getValidityStatus,
  type ReadinessContract,
  type ReadinessDocument,
  type ReadinessItem,
} from './readiness';

type CatalogueIdList = readonly (CatalogueId | null)[];

/** These record past employment and are never renewed. */
const EMPLOYMENT_RECORD_IDS: CatalogueIdList = ['employmentAgreement', 'serviceLetter'];
const FLAG_SPECIFIC_IDS: CatalogueIdList = [
  'flagEndorsement',
  'receiptOfApplication',
  'flagSeamansBook',
];
/** Two documents of one of these types can be unrelated, such as visas for two countries. */
const GENERIC_IDS: CatalogueIdList = [
  null,
  'otherVisa',
  'ecdisTypeSpecific',
  'gasFuelledShips',
  'polarWaters',
  ...FLAG_SPECIFIC_IDS,
];

function isRelevant(
  { catalogueId, issuingCountry }: ClassifiedDocument<ReadinessDocument>,
  { flag }: ReadinessContract,
): boolean {
  if (EMPLOYMENT_RECORD_IDS.includes(catalogueId)) return false;
  const isFromOtherFlagState = flag !== null && issuingCountry !== null && issuingCountry !== flag;
  return !(isFromOtherFlagState && FLAG_SPECIFIC_IDS.includes(catalogueId));
}

/** Documents with equal keys are successive issues of the same document. */
export function getEquivalenceKey(
  classifiedDocument: ClassifiedDocument<ReadinessDocument>,
): string {
  const { document, catalogueId, issuingCountry } = classifiedDocument;
  if (!GENERIC_IDS.includes(catalogueId)) return `${catalogueId}`;
  if (issuingCountry) return `${catalogueId}:${issuingCountry}`;
  return normalizeForSearch(`${document.category}:${document.name}:${document.issuer}`);
}

export function createDocumentItem<Document extends ReadinessDocument>(
  document: Document,
  contract: ReadinessContract,
): ReadinessItem<Document> {
  return {
    id: `document:${document.id ?? document.name}`,
    requirementId: null,
    document,
    status: getValidityStatus(document, contract),
    marginMonths: 0,
  };
}

/** Lists the held documents, such as visas, that meet no requirement and expire before sign-off. */
export function listAdditionalItems<Document extends ReadinessDocument>(
  { classifiedDocuments, contract }: MatchInput<Document>,
  matches: readonly RequirementMatch<Document>[],
): ReadinessItem<Document>[] {
  const matchedDocuments = new Set(
    matches.flatMap(({ item, equivalentDocuments }) => [item.document, ...equivalentDocuments]),
  );
  const bestDocuments = new Map<string, Document>();
  for (const classifiedDocument of classifiedDocuments) {
    const key = getEquivalenceKey(classifiedDocument);
    if (!bestDocuments.has(key) && isRelevant(classifiedDocument, contract)) {
      bestDocuments.set(key, classifiedDocument.document);
    }
  }
  return [...bestDocuments.values()]
    .filter((document) => !matchedDocuments.has(document))
    .map((document) => createDocumentItem(document, contract))
    .filter(({ status }) => status !== 'covered');
}
