import {
  getCountryName,
  getRankName,
  joinCaptionParts,
} from '../../../../src/lib/localization/displayNames';
import { formatDateRange } from '../../../../src/lib/localization/formatDateRange';
import { selectCurrentRank } from '../../../../src/lib/seaService/rankSelection';
import type { VoyageSummary } from '../../../../src/lib/seaService/voyage';
import { getVoyageEnd } from '../../../../src/lib/seaService/voyageDates';
import { tokenizeText } from '../lexicon/tokenizeText';
import { hasAnyConcept } from '../parsing/question';
import type { Period } from '../parsing/timeExpression';
import type { AnswerContext } from './reply';

interface FilteredVoyages {
  voyages: VoyageSummary[];
  /** Example: "Second Officer · Tanker". Empty when the question has no filter. */
  filterCaption: string;
}

function allowsValue<Value>(allowedValues: readonly Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

/** Returns the voyages that match the question's filter and have a day in `period`. */
export function filterVoyages(period: Period | null, context: AnswerContext): FilteredVoyages {
  const { question, vault, currentDate, t } = context;
  const { ranks: namedRanks, rankTexts, vesselTypes, flags, vesselNames } = question.voyageFilter;
  const currentRank =
    hasAnyConcept(question, 'currentRank') && selectCurrentRank(vault, vault.voyages, currentDate);
  const ranks = currentRank && namedRanks.length === 0 ? [currentRank] : namedRanks;
  const voyages = vault.voyages.filter(
    (voyage) =>
      (allowsValue(ranks, voyage.rank) ||
        rankTexts.includes(tokenizeText(voyage.rank).join(' '))) &&
      allowsValue(vesselTypes, voyage.vesselType) &&
      allowsValue(flags, voyage.flag) &&
      allowsValue(vesselNames, voyage.vesselName) &&
      (!period ||
        (voyage.signOn <= period.endDate && getVoyageEnd(voyage, currentDate) >= period.startDate)),
  );

  // "Cadet" stands for three ranks, of which the caption names those that were served.
  const captionRanks =
    ranks.length > 0 && voyages.length > 0 ? [...new Set(voyages.map(({ rank }) => rank))] : ranks;
  const filterCaption = joinCaptionParts([
    ...captionRanks.map((rank) => getRankName(rank, t)),
    ...vesselTypes.map((vesselType) => t(`vesselTypes.${vesselType}`)),
    ...flags.map((flag) => getCountryName(flag, t)),
    ...vesselNames,
    period && formatDateRange(period.startDate, period.endDate, context),
  ]);
  return { voyages, filterCaption };
}
