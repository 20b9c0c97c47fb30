import type { DocumentContent } from '../documents/vaultDocument';
import type { Translator } from '../localization/createTranslator';
import { getCountryName, getRankName } from '../localization/displayNames';
import type { ProfileContent } from '../profile/profile';
import type { VoyageContent } from '../seaService/voyage';
import type { ContentByType, RecordType } from './recordTypes';

interface FieldDescription {
  name: string;
  label: string;
  /** The translated and formatted value; `null` when the field is empty. */
  value: string | null;
}

function toFieldDescriptions<Name extends string>(
  values: Record<Name, string | null>,
  getLabel: (name: Name) => string,
): FieldDescription[] {
  const names = Object.keys(values) as Name[];
  return names.map((name) => ({ name, label: getLabel(name), value: values[name] || null }));
}

function describeDocument(
  document: DocumentContent,
  { t, formatDate, formatDateTime }: Translator,
) {
  const { issueDate, expiryDate, archivedAt, imageIds } = document;
  const formValues = {
    name: document.name,
    category: t(`categories.${document.category}`),
    number: document.number,
    issuer: document.issuer,
    issueDate: issueDate && formatDate(issueDate),
    expiryDate: expiryDate && formatDate(expiryDate),
    noExpiry: document.noExpiry ? t('conflicts.yes') : null,
    alertWindowDays: t('common.days', { count: document.alertWindowDays }),
  };
  const otherValues = {
    archivedAt: archivedAt && formatDateTime(new Date(archivedAt)),
    imageIds: imageIds.length > 0 ? t('conflicts.fileCount', { count: imageIds.length }) : null,
  };
  return [
    ...toFieldDescriptions(formValues, (name) => t(`documents.fields.${name}`)),
    ...toFieldDescriptions(otherValues, (name) => t(`conflicts.fields.${name}`)),
  ];
}

function describeVoyage(voyage: VoyageContent, { t, formatDate, formatNumber }: Translator) {
  const formatQuantity = (quantity: number | null) =>
    quantity === null ? null : formatNumber(quantity);
  const values = {
    vesselName: voyage.vesselName,
    imo: voyage.imo,
    vesselType: t(`vesselTypes.${voyage.vesselType}`),
    flag: voyage.flag && getCountryName(voyage.flag, t),
    rank: getRankName(voyage.rank, t),
    signOn: formatDate(voyage.signOn),
    signOff: voyage.signOff && formatDate(voyage.signOff),
    plannedSignOff: voyage.plannedSignOff && formatDate(voyage.plannedSignOff),
    company: voyage.company,
    grossTonnage: formatQuantity(voyage.grossTonnage),
    deadweightTonnage: formatQuantity(voyage.deadweightTonnage),
    engineType: voyage.engineType,
    enginePowerKw: formatQuantity(voyage.enginePowerKw),
  };
  return toFieldDescriptions(values, (name) => t(`voyageFields.${name}`));
}

function describeProfile(profile: ProfileContent, { t, formatDate }: Translator) {
  const values = {
    displayName: profile.displayName,
    nationality: profile.nationality && getCountryName(profile.nationality, t),
    birthDate: profile.birthDate && formatDate(profile.birthDate),
    currentRank: profile.currentRank && getRankName(profile.currentRank, t),
    desiredRank: profile.desiredRank && getRankName(profile.desiredRank, t),
    availabilityDate: profile.availabilityDate && formatDate(profile.availabilityDate),
    phoneNumber: profile.phoneNumber,
    contactEmail: profile.contactEmail,
    address: profile.address,
    nearestAirport: profile.nearestAirport,
    spokenLanguages: profile.spokenLanguages,
    education: profile.education,
    nextOfKin: profile.nextOfKin,
  };
  return toFieldDescriptions(values, (name) => t(`profile.fields.${name}`));
}

const DESCRIBE_FUNCTIONS: {
  [Type in RecordType]: (
    content: ContentByType[Type],
    translator: Translator,
  ) => FieldDescription[];
} = { document: describeDocument, voyage: describeVoyage, profile: describeProfile };

/** Lists the fields that the user can see, in the order of their form. */
export function describeRecordFields<Type extends RecordType>(
  type: Type,
  content: ContentByType[Type],
  translator: Translator,
): FieldDescription[] {
  return DESCRIBE_FUNCTIONS[type](content, translator);
}
