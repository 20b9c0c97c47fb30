import { formatCsv } from '../csv/formatCsv';
import { isCountryCode } from '../localization/countries';
import { loadMessages, type Messages } from '../localization/messages';
import { isRankCode } from '../seaService/ranks';
import type { VoyageContent } from '../seaService/voyage';
import { sortVoyagesNewestFirst } from '../seaService/voyageDates';

const EXPORTED_FIELDS = [
  'vesselName',
  'imo',
  'vesselType',
  'flag',
  'rank',
  'signOn',
  'signOff',
  'plannedSignOff',
  'company',
  'grossTonnage',
  'deadweightTonnage',
  'engineType',
  'enginePowerKw',
] as const;

function formatRow(voyage: VoyageContent, messages: Messages): (string | number | null)[] {
  const { vesselType, flag, rank, signOff, plannedSignOff } = voyage;
  const cells = {
    ...voyage,
    vesselType: messages.vesselTypes[vesselType],
    flag: flag !== null && isCountryCode(flag) ? messages.countries[flag] : flag,
    rank: isRankCode(rank) ? messages.ranks[rank] : rank,
    signOff: signOff ?? (plannedSignOff ? null : messages.voyageStatus.onBoard),
  };
  return EXPORTED_FIELDS.map((field) => cells[field]);
}

/** Writes English names and ISO dates, which agencies read and every language re-imports. */
export function formatVoyageCsv(voyages: readonly VoyageContent[]): string {
  const messages = loadMessages('en');
  return formatCsv([
    EXPORTED_FIELDS.map((field) => messages.voyageFields[field]),
    ...sortVoyagesNewestFirst(voyages).map((voyage) => formatRow(voyage, messages)),
  ]);
}
