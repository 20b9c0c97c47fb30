import { addDaysToDate } from '../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../src/lib/dates/isoDate';
import type { Rank } from '../../src/lib/seaService/ranks';
import type { VoyageContent } from '../../src/lib/seaService/voyage';
import { getDemoRecordId } from './getDemoRecordId';

// The vessels and companies are fictional; each IMO number has a valid check digit.
const PARTICULARS_BY_VESSEL_TYPE = {
  tanker: {
    company: 'Northstrand Tankers',
    grossTonnage: 29_940,
    deadweightTonnage: 49_990,
    engineType: 'MAN B&W 6G50ME-C',
    enginePowerKw: 8_200,
  },
  container: {
    company: 'Halden Container Line',
    grossTonnage: 54_210,
    deadweightTonnage: 67_680,
    engineType: 'Wärtsilä 8RT-flex96C',
    enginePowerKw: 45_760,
  },
  bulk: {
    company: 'Istros Bulk Carriers',
    grossTonnage: 43_010,
    deadweightTonnage: 81_600,
    engineType: 'MAN B&W 6S60MC-C',
    enginePowerKw: 10_170,
  },
};

/** The day offsets are relative to the current date. */
type VoyageRow = [
  vesselName: string,
  imo: string,
  vesselType: keyof typeof PARTICULARS_BY_VESSEL_TYPE,
  flag: string,
  rank: Rank,
  signOnDayOffset: number,
  signOffDayOffset: number,
];

const VOYAGE_ROWS: VoyageRow[] = [
  ['Northstrand Aurora', '9841201', 'tanker', 'MH', 'secondOfficer', -100, 100],
  ['Northstrand Vega', '9813773', 'tanker', 'MH', 'secondOfficer', -335, -175],
  ['Northstrand Lyra', '9784520', 'tanker', 'LR', 'secondOfficer', -555, -400],
  ['Northstrand Vega', '9813773', 'tanker', 'MH', 'secondOfficer', -825, -675],
  ['Northstrand Altair', '9749037', 'tanker', 'MT', 'thirdOfficer', -1080, -905],
  ['Northstrand Lyra', '9784520', 'tanker', 'LR', 'thirdOfficer', -1340, -1165],
  ['Northstrand Altair', '9749037', 'tanker', 'MT', 'ableSeafarer', -1500, -1395],
  // These two voyages overlap by 6 days.
  ['Halden Express', '9462184', 'container', 'SG', 'ableSeafarer', -1985, -1820],
  ['Halden Strait', '9447354', 'container', 'LR', 'ableSeafarer', -2130, -1980],
  ['Halden Bay', '9430662', 'container', 'PT', 'ordinarySeafarer', -2400, -2225],
  ['Istros Pioneer', '9598414', 'bulk', 'PA', 'deckCadet', -2660, -2520],
  ['Istros Harvest', '9573294', 'bulk', 'MT', 'deckCadet', -2880, -2750],
  ['Istros Pioneer', '9598414', 'bulk', 'PA', 'deckCadet', -3090, -2970],
  ['Istros Delta', '9526148', 'bulk', 'CY', 'deckCadet', -3290, -3200],
];

export function buildDemoVoyages(currentDate: IsoDate): (VoyageContent & { id: string })[] {
  return VOYAGE_ROWS.map((row, index) => {
    const [vesselName, imo, vesselType, flag, rank, signOnDayOffset, signOffDayOffset] = row;
    const endDate = addDaysToDate(currentDate, signOffDayOffset);
    const hasEnded = endDate <= currentDate;
    return {
      ...PARTICULARS_BY_VESSEL_TYPE[vesselType],
      id: getDemoRecordId('voyage', index),
      vesselName,
      imo,
      vesselType,
      flag,
      rank,
      signOn: addDaysToDate(currentDate, signOnDayOffset),
      signOff: hasEnded ? endDate : null,
      plannedSignOff: hasEnded ? null : endDate,
    };
  });
}
