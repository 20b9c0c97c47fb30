import type { IsoDate } from '../dates/isoDate';
import type { VaultRecord } from '../records/vaultRecord';
import type { Rank } from './ranks';

export const VESSEL_TYPES = [
  'tanker',
  'bulk',
  'container',
  'offshore',
  'passenger',
  'general',
  'other',
] as const;

export type VesselType = (typeof VESSEL_TYPES)[number];

export const MAX_VOYAGE_COUNT = 2000;

/** Applies to `vesselName`, `company` and `engineType`. */
export const MAX_VOYAGE_TEXT_LENGTH = 80;

/** The fields that the sea time rules read. The assistant receives exactly these. */
export interface VoyageSummary {
  vesselName: string;
  vesselType: VesselType;
  /** ISO 3166-1 alpha-2 code; `null` when an imported file did not state it. */
  flag: string | null;
  rank: Rank;
  signOn: IsoDate;
  signOff: IsoDate | null;
  plannedSignOff: IsoDate | null;
}

export interface VoyageContent extends VoyageSummary {
  imo: string | null;
  company: string | null;
  grossTonnage: number | null;
  deadweightTonnage: number | null;
  engineType: string | null;
  enginePowerKw: number | null;
}

export type Voyage = VaultRecord<VoyageContent>;
