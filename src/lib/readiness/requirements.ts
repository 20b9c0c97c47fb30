import type { CatalogueId } from '../catalogue/documentCatalogue';
import type { RankCode } from '../seaService/ranks';
import type { VesselType } from '../seaService/voyage';
import {
  DECK_OFFICERS,
  ENGINEERS,
  NON_CATERING_RANKS,
  OFFICERS,
  SENIOR_DECK_OFFICERS,
  SENIOR_OFFICERS,
} from './rankGroups';

interface RequirementDefinition {
  /** A document of any of these types meets the requirement. */
  catalogueIds: readonly CatalogueId[];
  /** Absent when the requirement applies to every rank. */
  ranks?: readonly RankCode[];
  /** Absent when the requirement applies to every vessel type. */
  vesselType?: VesselType;
  /** The validity that is expected after sign-off. Defaults to `DEFAULT_MARGIN_MONTHS`. */
  marginMonths?: number;
  /** The document's name or issuer must name the ship's flag state. */
  isFlagSpecific?: boolean;
  /** The cargo is unknown, so a valid certificate does not supersede one for another cargo. */
  isCargoSpecific?: boolean;
  /** This part of Basic Training stays valid after the combined certificate expires. */
  isRefresherExempt?: boolean;
}

export const DEFAULT_MARGIN_MONTHS = 1;

const LICENCES = ['certificateOfCompetency', 'merchantMarinerCredential'] as const;
const ADVANCED_TANKER_COURSES = [
  'advancedOilTanker',
  'advancedChemicalTanker',
  'advancedGasTanker',
] as const;

// A document that meets several requirements is reported under the first of them.
const DEFINITIONS = {
  passport: { catalogueIds: ['passport'], marginMonths: 6 },
  seamansBook: { catalogueIds: ['seamansBook', 'merchantMarinerCredential'], marginMonths: 3 },
  medical: { catalogueIds: ['medicalFitness'], marginMonths: 0 },
  basicTraining: { catalogueIds: ['basicTraining'] },
  securityAwareness: {
    catalogueIds: ['securityAwareness', 'designatedSecurityDuties', 'shipSecurityOfficer'],
  },

  competency: { catalogueIds: LICENCES, ranks: OFFICERS },
  // A licence that the flag state itself issued needs no endorsement.
  flagEndorsement: {
    catalogueIds: ['flagEndorsement', 'receiptOfApplication', ...LICENCES],
    ranks: OFFICERS,
    isFlagSpecific: true,
  },
  survivalCraft: { catalogueIds: ['survivalCraft'], ranks: OFFICERS },
  advancedFireFighting: { catalogueIds: ['advancedFireFighting'], ranks: OFFICERS },
  medicalCare: { catalogueIds: ['medicalCare'], ranks: SENIOR_DECK_OFFICERS },
  medicalFirstAid: { catalogueIds: ['medicalFirstAid', 'medicalCare'], ranks: OFFICERS },
  gmdss: { catalogueIds: ['gmdssOperator'], ranks: DECK_OFFICERS },
  ecdis: { catalogueIds: ['ecdisGeneric'], ranks: DECK_OFFICERS },
  radar: { catalogueIds: ['radarArpa'], ranks: DECK_OFFICERS },
  bridgeResourceManagement: {
    catalogueIds: ['bridgeResourceManagement'],
    ranks: SENIOR_DECK_OFFICERS,
  },
  engineResourceManagement: { catalogueIds: ['engineResourceManagement'], ranks: ENGINEERS },
  highVoltage: { catalogueIds: ['highVoltage'], ranks: [...ENGINEERS, 'electroTechnicalOfficer'] },

  deckRating: {
    catalogueIds: ['deckWatchRating', 'ableSeafarerDeck', ...LICENCES],
    ranks: ['bosun', 'pumpman', 'ableSeafarer', 'ordinarySeafarer'],
  },
  engineRating: {
    catalogueIds: ['engineWatchRating', 'ableSeafarerEngine', ...LICENCES],
    ranks: ['fitter', 'motorman', 'oiler', 'wiper'],
  },
  electroTechnicalRating: {
    catalogueIds: ['electroTechnicalRating', ...LICENCES],
    ranks: ['electroTechnicalRating'],
  },
  shipsCook: { catalogueIds: ['shipsCook'], ranks: ['chiefCook', 'secondCook'] },

  advancedTanker: {
    catalogueIds: ADVANCED_TANKER_COURSES,
    ranks: SENIOR_OFFICERS,
    vesselType: 'tanker',
    isCargoSpecific: true,
  },
  basicTanker: {
    catalogueIds: ['basicOilChemicalTanker', 'basicGasTanker', ...ADVANCED_TANKER_COURSES],
    ranks: NON_CATERING_RANKS.filter((rank) => !SENIOR_OFFICERS.includes(rank)),
    vesselType: 'tanker',
    isCargoSpecific: true,
  },
  crowdManagement: { catalogueIds: ['crowdManagement'], vesselType: 'passenger' },
  crisisManagement: {
    catalogueIds: ['crisisManagement'],
    ranks: SENIOR_OFFICERS,
    vesselType: 'passenger',
  },
  offshoreSurvival: { catalogueIds: ['offshoreSurvival'], vesselType: 'offshore' },
  offshoreMedical: { catalogueIds: ['offshoreMedical'], vesselType: 'offshore', marginMonths: 0 },
  dynamicPositioning: {
    catalogueIds: ['dynamicPositioning'],
    ranks: DECK_OFFICERS,
    vesselType: 'offshore',
  },
} satisfies Record<string, RequirementDefinition>;

const BASIC_TRAINING_PART_DEFINITIONS = {
  personalSurvival: { catalogueIds: ['personalSurvivalTechniques', 'basicTraining'] },
  fireFighting: { catalogueIds: ['firePreventionAndFireFighting', 'basicTraining'] },
  elementaryFirstAid: {
    catalogueIds: ['elementaryFirstAid', 'basicTraining'],
    isRefresherExempt: true,
  },
  personalSafety: {
    catalogueIds: ['personalSafetyAndSocialResponsibilities', 'basicTraining'],
    isRefresherExempt: true,
  },
} satisfies Record<string, RequirementDefinition>;

/** The profile stores these ids, so an id is never renamed. */
export type RequirementId = keyof typeof DEFINITIONS | keyof typeof BASIC_TRAINING_PART_DEFINITIONS;

export interface Requirement extends RequirementDefinition {
  id: RequirementId;
}

function listRequirements(definitions: Record<string, RequirementDefinition>): Requirement[] {
  return Object.entries(definitions).map(([id, definition]) => ({
    id: id as RequirementId,
    ...definition,
  }));
}

export const REQUIREMENTS: readonly Requirement[] = listRequirements(DEFINITIONS);

/** Together, these are equivalent to the `basicTraining` requirement. */
export const BASIC_TRAINING_PARTS: readonly Requirement[] = listRequirements(
  BASIC_TRAINING_PART_DEFINITIONS,
);
