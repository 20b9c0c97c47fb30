import type { IsoDate } from '../dates/isoDate';
import { getDocumentStatus } from '../documents/documentStatus';
import type { DocumentContent } from '../documents/vaultDocument';
import { createTranslator, type Translator } from '../localization/createTranslator';
import { getCountryName, getRankName } from '../localization/displayNames';
import type { Language } from '../localization/languages';
import type { ProfileContent, ProfileFields } from '../profile/profile';
import type { VoyageContent } from '../seaService/voyage';
import type { CvModel } from './cvModel';
import { buildDocumentTables, selectCvDocuments } from './documentTables';
import { buildSeaServiceTables } from './seaServiceTables';

interface CvSource {
  profile: ProfileContent;
  documents: readonly DocumentContent[];
  voyages: readonly VoyageContent[];
  currentDate: IsoDate;
  interfaceLanguage: Language;
}

export function omitExpiredDocuments(source: CvSource): CvSource {
  const documents = source.documents.filter(
    (document) => getDocumentStatus(document, source.currentDate) !== 'expired',
  );
  return { ...source, documents };
}

function isSeekingOtherRank({ currentRank, desiredRank }: ProfileFields): boolean {
  return desiredRank !== null && desiredRank !== currentRank;
}

function getSubheading(profile: ProfileFields, { t }: Translator): string | null {
  const rank = profile.desiredRank ?? profile.currentRank;
  if (rank === null) return null;
  const rankName = getRankName(rank, t);
  return isSeekingOtherRank(profile) ? t('cv.applyingFor', { rank: rankName }) : rankName;
}

function buildPersonalDetails(
  profile: ProfileContent,
  { t, formatDate }: Translator,
): CvModel['personalDetails'] {
  const { nationality, birthDate } = profile;
  // The subheading already shows the current rank unless a different one is sought.
  const currentRank = isSeekingOtherRank(profile) ? profile.currentRank : null;
  const values: [keyof ProfileFields, string | null][] = [
    ['nationality', nationality && getCountryName(nationality, t)],
    ['birthDate', birthDate && formatDate(birthDate)],
    ['currentRank', currentRank && getRankName(currentRank, t)],
    ['nearestAirport', profile.nearestAirport],
    ['spokenLanguages', profile.spokenLanguages],
    ['address', profile.address],
    ['education', profile.education],
    ['nextOfKin', profile.nextOfKin],
  ];
  const fields = values.flatMap(([field, value]) =>
    value ? { label: t(`profile.fields.${field}`), value } : [],
  );
  if (fields.length === 0 || profile.hiddenCvSectionIds.includes('personal')) return null;
  return { title: t('cv.sections.personal'), fields };
}

/** Builds the CV without its hidden and empty sections. */
export function buildCvModel(source: CvSource): CvModel {
  const { profile, voyages, currentDate } = source;
  const language = profile.isCvInInterfaceLanguage ? source.interfaceLanguage : 'en';
  const translator = createTranslator(language);
  const { t, formatDate } = translator;
  const { displayName, availabilityDate, hiddenCvSectionIds } = profile;
  const documents = selectCvDocuments(source.documents, hiddenCvSectionIds);

  return {
    language,
    documentTitle: displayName ? t('cv.documentTitle', { name: displayName }) : t('cv.untitled'),
    heading: displayName ?? t('cv.untitled'),
    subheading: getSubheading(profile, translator),
    availability: availabilityDate && t('cv.availableFrom', { date: formatDate(availabilityDate) }),
    contactLines: [profile.phoneNumber, profile.contactEmail].filter((line) => line !== null),
    personalDetails: buildPersonalDetails(profile, translator),
    tables: [
      ...buildDocumentTables(documents, currentDate, translator),
      ...buildSeaServiceTables(voyages, currentDate, translator).filter(
        ({ id }) => !hiddenCvSectionIds.includes(id),
      ),
    ],
    footnote: t('cv.footnote', { date: formatDate(currentDate) }),
  };
}
