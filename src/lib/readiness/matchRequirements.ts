import { addMonthsToDate } from '../dates/dateArithmetic';
import type { ClassifiedDocument } from './classifyDocuments';
import type { DocumentLinks } from './documentLinks';
import {
  getValidityStatus,
  type ReadinessContract,
  type ReadinessDocument,
  type ReadinessItem,
} from './readiness';
import {
  BASIC_TRAINING_PARTS,
  DEFAULT_MARGIN_MONTHS,
  REQUIREMENTS,
  type Requirement,
} from './requirements';

export interface MatchInput<Document> {
  /** The current, reviewed documents, best first. */
  classifiedDocuments: readonly ClassifiedDocument<Document>[];
  contract: ReadinessContract;
  /** Each link refers to one of `classifiedDocuments`. */
  linkedDocumentIds: DocumentLinks;
}

export interface RequirementMatch<Document> {
  item: ReadinessItem<Document>;
  /** The documents that `item` stands for, which must not be listed separately. */
  equivalentDocuments: Document[];
}

function isApplicable(requirement: Requirement, contract: ReadinessContract): boolean {
  const { ranks, vesselType, isFlagSpecific } = requirement;
  if (ranks && !ranks.some((rank) => rank === contract.rank)) return false;
  if (vesselType && vesselType !== contract.vesselType) return false;
  return !isFlagSpecific || contract.flag !== null;
}

function matchRequirement<Document extends ReadinessDocument>(
  requirement: Requirement,
  { classifiedDocuments, contract, linkedDocumentIds }: MatchInput<Document>,
): RequirementMatch<Document> {
  const { catalogueIds, isFlagSpecific, marginMonths = DEFAULT_MARGIN_MONTHS } = requirement;
  // An override that was made for one flag must not apply to another.
  const id = isFlagSpecific ? `${requirement.id}:${contract.flag}` : requirement.id;
  const candidates = classifiedDocuments
    .filter(({ catalogueId }) => catalogueId !== null && catalogueIds.includes(catalogueId))
    .filter(({ issuingCountry }) => !isFlagSpecific || issuingCountry === contract.flag)
    .map(({ document }) => document);

  const linkedDocumentId = linkedDocumentIds[id];
  const linkedDocument = linkedDocumentId
    ? classifiedDocuments.find(({ document }) => document.id === linkedDocumentId)?.document
    : null;
  const document = linkedDocument ?? candidates[0] ?? null;
  const marginEnd = addMonthsToDate(contract.signOff, marginMonths);
  const status = document ? getValidityStatus(document, contract, marginEnd) : 'missing';

  return {
    item: { id, requirementId: requirement.id, document, status, marginMonths },
    equivalentDocuments: requirement.isCargoSpecific ? [] : candidates,
  };
}

/** Matches the combined certificate, or its four parts for a user who holds separate ones. */
function matchBasicTraining<Document extends ReadinessDocument>(
  requirement: Requirement,
  input: MatchInput<Document>,
): RequirementMatch<Document>[] {
  const { item, equivalentDocuments } = matchRequirement(requirement, input);
  const partMatches = BASIC_TRAINING_PARTS.flatMap((part) => {
    const match = matchRequirement(part, input);
    const { document, status } = match.item;
    const hasExpiringCombinedCertificate =
      document !== null && document === item.document && status !== 'covered';
    return part.isRefresherExempt && hasExpiringCombinedCertificate ? [] : match;
  });
  const allCandidates = new Set(partMatches.flatMap((match) => match.equivalentDocuments));
  const hasSeparateParts = allCandidates.size > equivalentDocuments.length;
  // An undated combined certificate does not supersede the dated refreshers of its parts.
  const isCoveredByDate = item.status === 'covered' && !item.document?.noExpiry;
  const isLinked = item.id in input.linkedDocumentIds;

  if (hasSeparateParts && !isCoveredByDate && !isLinked) return partMatches;
  return [{ item, equivalentDocuments: [...allCandidates] }];
}

/** Returns the best document for each requirement that applies to the contract. */
export function matchRequirements<Document extends ReadinessDocument>(
  input: MatchInput<Document>,
): RequirementMatch<Document>[] {
  return REQUIREMENTS.filter((requirement) => isApplicable(requirement, input.contract)).flatMap(
    (requirement) =>
      requirement.id === 'basicTraining'
        ? matchBasicTraining(requirement, input)
        : matchRequirement(requirement, input),
  );
}
