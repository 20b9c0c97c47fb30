import type { IsoDate } from '../dates/isoDate';
import type { Translator } from '../localization/createTranslator';
import { getCountryName, getRankName } from '../localization/displayNames';
import { truncateEarlierOpenVoyages } from '../seaService/earlierOpenVoyages';
import { calculateSeaTime, calculateSeaTimeBy, formatMonthsAndDays } from '../seaService/seaTime';
import type { VoyageContent } from '../seaService/voyage';
import { getVoyageEnd, getVoyageStatus, sortVoyagesNewestFirst } from '../seaService/voyageDates';
import { createCvTable, type ColumnDefinition } from './createCvTable';
import type { CvTable } from './cvModel';

interface RankTotal {
  label: string;
  servedDays: number;
}

function defineVoyageColumns(
  voyages: readonly VoyageContent[],
  currentDate: IsoDate,
  { t, formatDate, formatNumber }: Translator,
): ColumnDefinition<VoyageContent>[] {
  function formatParticular(
    voyage: VoyageContent,
    field: 'imo' | 'grossTonnage' | 'deadweightTonnage' | 'enginePowerKw',
  ) {
    const value = voyage[field];
    return value ? t(`cv.particulars.${field}`, { value }) : null;
  }

  function getSignOffLines(voyage: VoyageContent) {
    const status = getVoyageStatus(voyage, currentDate);
    if (status === 'onBoard') return [t('cv.onBoard')];
    return [formatDate(getVoyageEnd(voyage, currentDate)), status === 'overdue' && t('cv.planned')];
  }

  return [
    {
      label: t('cv.columns.vessel'),
      width: 82,
      getLines: (voyage) => [voyage.vesselName, formatParticular(voyage, 'imo')],
    },
    {
      label: t(
        voyages.some(({ company }) => company) ? 'cv.columns.rankAndCompany' : 'voyageFields.rank',
      ),
      width: 98,
      getLines: ({ rank, company }) => [getRankName(rank, t), company],
    },
    {
      label: t('cv.columns.typeAndFlag'),
      width: 68,
      getLines: ({ vesselType, flag }) => [
        t(`vesselTypes.${vesselType}`),
        flag && getCountryName(flag, t),
      ],
    },
    {
      label: t('cv.columns.tonnage'),
      width: 52,
      getLines: (voyage) => [
        formatParticular(voyage, 'grossTonnage'),
        formatParticular(voyage, 'deadweightTonnage'),
      ],
    },
    {
      label: t('cv.columns.engine'),
      width: 86,
      getLines: (voyage) => [voyage.engineType, formatParticular(voyage, 'enginePowerKw')],
    },
    { label: t('cv.columns.signOn'), width: 55, getLines: ({ signOn }) => [formatDate(signOn)] },
    { label: t('cv.columns.signOff'), width: 55, getLines: getSignOffLines },
    {
      label: t('cv.columns.days'),
      width: 27,
      isNumeric: true,
      getLines: (voyage) => [formatNumber(calculateSeaTime([voyage], currentDate).servedDays)],
    },
  ];
}

function defineTotalColumns({ t, formatNumber }: Translator): ColumnDefinition<RankTotal>[] {
  return [
    { label: t('voyageFields.rank'), width: 180, getLines: ({ label }) => [label] },
    {
      label: t('seaTime.title'),
      width: 283,
      getLines: ({ servedDays }) => [formatMonthsAndDays(servedDays, t)],
    },
    {
      label: t('cv.columns.days'),
      width: 60,
      isNumeric: true,
      getLines: ({ servedDays }) => [formatNumber(servedDays)],
    },
  ];
}

/** Returns the total of each rank in the order of `voyages`, then the total of several ranks. */
function listRankTotals(
  voyages: readonly VoyageContent[],
  currentDate: IsoDate,
  { t }: Translator,
): RankTotal[] {
  const servedDaysByRank = new Map(
    calculateSeaTimeBy('rank', voyages, currentDate).map(({ key, servedDays }) => [
      key,
      servedDays,
    ]),
  );
  const rankTotals = [...new Set(voyages.map(({ rank }) => rank))].map((rank) => ({
    label: getRankName(rank, t),
    servedDays: servedDaysByRank.get(rank) ?? 0,
  }));
  if (rankTotals.length === 1) return rankTotals;
  const { servedDays } = calculateSeaTime(voyages, currentDate);
  return [...rankTotals, { label: t('cv.allRanks'), servedDays }];
}

/** Lists only the voyages that have begun, and counts only the days up to `currentDate`. */
export function buildSeaServiceTables(
  voyages: readonly VoyageContent[],
  currentDate: IsoDate,
  translator: Translator,
): CvTable[] {
  const servedVoyages = sortVoyagesNewestFirst(
    truncateEarlierOpenVoyages(voyages, currentDate).filter(({ signOn }) => signOn <= currentDate),
  );
  if (servedVoyages.length === 0) return [];
  const rankTotals = listRankTotals(servedVoyages, currentDate, translator);
  return [
    {
      id: 'seaService',
      title: translator.t('cv.sections.seaService'),
      ...createCvTable(defineVoyageColumns(servedVoyages, currentDate, translator), servedVoyages),
    },
    {
      id: 'rankTotals',
      title: translator.t('cv.sections.rankTotals'),
      ...createCvTable(defineTotalColumns(translator), rankTotals),
    },
  ];
}
