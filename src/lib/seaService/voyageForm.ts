import { object, string, type InferType } from 'yup';

import type { IsoDate } from '../dates/isoDate';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalDateSchema,
  REQUIRED_MESSAGE,
  requiredDateSchema,
} from '../validation/fieldSchemas';
import { vesselTypeSchema } from '../validation/recordFieldSchemas';
import { encodeValidationMessage } from '../validation/validationMessage';
import { MAX_RANK_LENGTH } from './ranks';
import { MAX_VESSEL_QUANTITY, parseImoNumber, parseVesselQuantity } from './vesselParticulars';
import { MAX_VOYAGE_TEXT_LENGTH, type VoyageContent, type VoyageSummary } from './voyage';
import {
  findActiveVoyage,
  isVoyageActive,
  normalizeSignOff,
  type VoyageDates,
} from './voyageDates';

export interface VoyageFormContext {
  currentDate: IsoDate;
  /** The voyage that prevents the edited one from becoming active. */
  blockingVoyage: VoyageSummary | null;
}

export const SECOND_ACTIVE_VOYAGE_MESSAGE = encodeValidationMessage(
  'voyageErrors.secondActiveVoyage',
);

function createParsableTextSchema(parseText: (text: string) => unknown, message: string) {
  return createOptionalTextSchema(MAX_VOYAGE_TEXT_LENGTH).test(
    'parsable',
    message,
    (text) => text === null || parseText(text) !== null,
  );
}

const quantitySchema = createParsableTextSchema(
  parseVesselQuantity,
  encodeValidationMessage('voyageErrors.invalidQuantity', { max: MAX_VESSEL_QUANTITY }),
);

const endDateSchema = optionalDateSchema.test(
  'dateOrder',
  encodeValidationMessage('voyageErrors.endBeforeSignOn'),
  (endDate, { parent }) => {
    const { signOn } = parent as Partial<VoyageDates>;
    return !endDate || !signOn || endDate >= signOn;
  },
);

const signOffSchema = endDateSchema.test(
  'singleActiveVoyage',
  SECOND_ACTIVE_VOYAGE_MESSAGE,
  (_signOff, { parent, options }) => {
    const { blockingVoyage, currentDate } = options.context as VoyageFormContext;
    const dates = normalizeSignOff(parent as VoyageDates, currentDate);
    return !blockingVoyage || !dates.signOn || !isVoyageActive(dates, currentDate);
  },
);

export const voyageFormSchema = object({
  vesselName: createRequiredTextSchema(MAX_VOYAGE_TEXT_LENGTH),
  imo: createParsableTextSchema(parseImoNumber, encodeValidationMessage('voyageErrors.invalidImo')),
  vesselType: vesselTypeSchema.required(REQUIRED_MESSAGE),
  flag: string().required(REQUIRED_MESSAGE),
  rank: createRequiredTextSchema(MAX_RANK_LENGTH),
  signOn: requiredDateSchema,
  signOff: signOffSchema,
  // `signOff` supersedes this field, and the form then hides it.
  plannedSignOff: optionalDateSchema.when('signOff', { is: null, then: () => endDateSchema }),
  company: createOptionalTextSchema(MAX_VOYAGE_TEXT_LENGTH),
  grossTonnage: quantitySchema,
  deadweightTonnage: quantitySchema,
  engineType: createOptionalTextSchema(MAX_VOYAGE_TEXT_LENGTH),
  enginePowerKw: quantitySchema,
});

export type VoyageFormValues = InferType<typeof voyageFormSchema>;

/** An `editedVoyage` that is already active stays editable even when another is active too. */
export function findBlockingVoyage<Entry extends VoyageDates>(
  editedVoyage: VoyageDates | null,
  otherVoyages: readonly Entry[],
  currentDate: IsoDate,
): Entry | null {
  if (editedVoyage && isVoyageActive(editedVoyage, currentDate)) return null;
  return findActiveVoyage(otherVoyages, currentDate);
}

/** Returns the form values that describe the vessel rather than the contract. */
export function toVesselFormValues(voyage: Partial<VoyageContent>): Partial<VoyageFormValues> {
  return {
    vesselName: voyage.vesselName ?? '',
    imo: voyage.imo ?? '',
    vesselType: voyage.vesselType,
    flag: voyage.flag ?? undefined,
    company: voyage.company ?? '',
    grossTonnage: String(voyage.grossTonnage ?? ''),
    deadweightTonnage: String(voyage.deadweightTonnage ?? ''),
    engineType: voyage.engineType ?? '',
    enginePowerKw: String(voyage.enginePowerKw ?? ''),
  };
}

export function toVoyageFormValues(voyage: Partial<VoyageContent>): Partial<VoyageFormValues> {
  const { rank, signOn, signOff = null, plannedSignOff = null } = voyage;
  return { ...toVesselFormValues(voyage), rank, signOn, signOff, plannedSignOff };
}

export function toVoyageContent(values: VoyageFormValues, currentDate: IsoDate): VoyageContent {
  return {
    ...normalizeSignOff(values, currentDate),
    imo: parseImoNumber(values.imo ?? ''),
    grossTonnage: parseVesselQuantity(values.grossTonnage ?? ''),
    deadweightTonnage: parseVesselQuantity(values.deadweightTonnage ?? ''),
    enginePowerKw: parseVesselQuantity(values.enginePowerKw ?? ''),
  };
}
