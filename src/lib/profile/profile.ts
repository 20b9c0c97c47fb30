import type { CvSectionId } from '../cv/cvSections';
import type { IsoDate, IsoInstant } from '../dates/isoDate';
import { DEFAULT_ALERT_WINDOW_DAYS, type DocumentCategory } from '../documents/documentFields';
import type { Language } from '../localization/languages';
import type { VaultRecord } from '../records/vaultRecord';
import type { Rank } from '../seaService/ranks';
import type { VesselType } from '../seaService/voyage';

/** The next contract, as entered in the readiness check. */
export interface PlannedContract {
  signOn: IsoDate;
  contractMonths: number;
  rank: Rank | null;
  vesselType: VesselType | null;
  flag: string | null;
}

/** The fields that the user edits in the profile form. */
export interface ProfileFields {
  displayName: string | null;
  /** ISO 3166-1 alpha-2 code. */
  nationality: string | null;
  birthDate: IsoDate | null;
  currentRank: Rank | null;
  /** The rank that the CV applies for; `currentRank` is used when it is `null`. */
  desiredRank: Rank | null;
  availabilityDate: IsoDate | null;
  phoneNumber: string | null;
  contactEmail: string | null;
  address: string | null;
  nearestAirport: string | null;
  spokenLanguages: string | null;
  education: string | null;
  nextOfKin: string | null;
}

/** The user's corrections to the built-in requirements of the readiness check. */
export interface RequirementOverrides {
  dismissedRequirementIds: string[];
  /** Maps a requirement id to the id of the document that the user selected for it. */
  linkedDocumentIds: Partial<Record<string, string>>;
}

export interface ProfileContent extends ProfileFields, RequirementOverrides {
  /** When the vault was set up. */
  createdAt: IsoInstant | null;
  /** The language that the user last selected; `null` follows the device's language. */
  language: Language | null;
  defaultAlertWindowDays: Record<DocumentCategory, number>;
  /** The rank selected in the promotion tracker. */
  targetRank: Rank | null;
  plannedContract: PlannedContract | null;
  hiddenCvSectionIds: CvSectionId[];
  /** The CV is in English when this is `false`. */
  isCvInInterfaceLanguage: boolean;
}

export type Profile = VaultRecord<ProfileContent>;

export const DEFAULT_PROFILE_CONTENT: ProfileContent = {
  displayName: null,
  nationality: null,
  birthDate: null,
  currentRank: null,
  desiredRank: null,
  availabilityDate: null,
  phoneNumber: null,
  contactEmail: null,
  address: null,
  nearestAirport: null,
  spokenLanguages: null,
  education: null,
  nextOfKin: null,
  createdAt: null,
  language: null,
  dismissedRequirementIds: [],
  linkedDocumentIds: {},
  defaultAlertWindowDays: DEFAULT_ALERT_WINDOW_DAYS,
  targetRank: null,
  plannedContract: null,
  hiddenCvSectionIds: [],
  isCvInInterfaceLanguage: false,
};
