import type { IsoDate } from '../dates/isoDate';
import { DEFAULT_ALERT_WINDOW_DAYS, type DocumentCategory } from '../documents/documentFields';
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

export interface ProfileContent {
  displayName: string | null;
  /** ISO 3166-1 alpha-2 code. */
  nationality: string | null;
  birthDate: IsoDate | null;
  currentRank: Rank | null;
  defaultAlertWindowDays: Record<DocumentCategory, number>;
  /** The rank selected in the promotion tracker. */
  targetRank: Rank | null;
  plannedContract: PlannedContract | null;
}

export type Profile = VaultRecord<ProfileContent>;

export const DEFAULT_PROFILE_CONTENT: ProfileContent = {
  displayName: null,
  nationality: null,
  birthDate: null,
  currentRank: null,
  defaultAlertWindowDays: DEFAULT_ALERT_WINDOW_DAYS,
  targetRank: null,
  plannedContract: null,
};
