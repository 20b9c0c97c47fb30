import { pickDocumentFields } from '../documents/documentFields';
import { isCurrentDocument } from '../documents/documentStatus';
import type { VaultDocument } from '../documents/vaultDocument';
import type { ProfileContent, RequirementOverrides } from '../profile/profile';
import { resolveDocumentLinks } from '../readiness/documentLinks';
import type { ReadinessDocument } from '../readiness/readiness';
import type { VoyageSummary } from '../seaService/voyage';

/** Everything that the assistant receives from the vault. */
export interface VaultSummary
  extends
    Pick<ProfileContent, 'currentRank' | 'targetRank' | 'plannedContract'>,
    RequirementOverrides {
  documents: ReadinessDocument[];
  voyages: VoyageSummary[];
}

interface VaultRecords {
  documents: readonly VaultDocument[];
  voyages: readonly VoyageSummary[];
  profile: ProfileContent;
}

function summarizeDocument(document: VaultDocument): ReadinessDocument {
  return { id: document.id, ...pickDocumentFields(document) };
}

// Fields are listed by name, so that a field added to a record is not sent by accident.
function summarizeVoyage(voyage: VoyageSummary): VoyageSummary {
  const { vesselName, vesselType, flag, rank, signOn, signOff, plannedSignOff } = voyage;
  return { vesselName, vesselType, flag, rank, signOn, signOff, plannedSignOff };
}

/** Omits images, personal details, archived documents and unreviewed extraction results. */
export function buildVaultSummary({ documents, voyages, profile }: VaultRecords): VaultSummary {
  return {
    currentRank: profile.currentRank,
    targetRank: profile.targetRank,
    plannedContract: profile.plannedContract,
    dismissedRequirementIds: profile.dismissedRequirementIds,
    linkedDocumentIds: resolveDocumentLinks(documents, profile.linkedDocumentIds),
    documents: documents.filter(isCurrentDocument).map(summarizeDocument),
    voyages: voyages.map(summarizeVoyage),
  };
}
