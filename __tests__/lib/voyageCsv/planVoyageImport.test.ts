import { buildVoyageContent } from '../../support/builders';
import { planCsvImport, summarizeIssues } from '../../support/seaService/planCsvImport';

const HEADER = 'Ship,Rank,Joined,S/Off';
const VALID_ROW = 'Baltic Trader,3/O,2025-01-01,2025-06-30';

function planWithCell(header, cell) {
  return planCsvImport([`${HEADER},${header}`, `${VALID_ROW},"${cell}"`]);
}

describe.each([
  ['missingValue', ',AB,2024-01-01,2024-06-30'],
  ['missingValue', 'Aurora,AB,,2024-06-30'],
  ['invalidDate', 'Aurora,AB,2024-02-30,2024-06-30'],
  ['invalidDate', 'Aurora,AB,2024-01-01,June 2024'],
  ['endBeforeSignOn', 'Aurora,AB,2024-06-30,2024-01-01'],
  ['tooLong', `${'A'.repeat(81)},AB,2024-01-01,2024-06-30`],
  ['extraCells', 'Aurora,AB,2024-01-01,2024-06-30,000'],
  ['missingSignOff', 'Aurora,AB,2024-01-01,'],
])('a row with the defect %s: %s', (cause, invalidRow) => {
  const lines = ['Sea service', '', HEADER, invalidRow, VALID_ROW];

  it('is listed with its line and cause', () => {
    expect(summarizeIssues(planCsvImport(lines).rejections)).toEqual([[4, cause]]);
  });

  it('does not prevent importing the other rows', () => {
    expect(planCsvImport(lines).voyages).toMatchObject([{ vesselName: 'Baltic Trader' }]);
  });
});

describe('duplicates', () => {
  it('skips a row that matches a saved voyage', () => {
    const existingVoyages = [buildVoyageContent({ vesselName: 'MV BALTIC TRADER' })];

    expect(planCsvImport([HEADER, VALID_ROW], { existingVoyages })).toMatchObject({
      voyages: [],
      duplicateCount: 1,
    });
  });

  it('imports a repeated row once', () => {
    expect(planCsvImport([HEADER, VALID_ROW, VALID_ROW]).voyages).toHaveLength(1);
  });
});

describe('the single active voyage', () => {
  const ACTIVE_ROW = 'Aurora,2/O,2026-09-30,present';

  it('is the latest open row of the file', () => {
    const { rejections } = planCsvImport([HEADER, 'Pearl,2/O,2026-01-01,present', ACTIVE_ROW]);

    expect(summarizeIssues(rejections)).toEqual([[2, 'secondActiveVoyage']]);
  });

  it('remains the saved one', () => {
    const existingVoyages = [buildVoyageContent({ signOff: null })];
    const { rejections } = planCsvImport([HEADER, ACTIVE_ROW], { existingVoyages });

    expect(summarizeIssues(rejections)).toEqual([[2, 'secondActiveVoyage']]);
  });
});

it.each([
  ['GRT', '29,733', { grossTonnage: 29_733 }],
  ['DWT (mt)', '49 999 MT', { deadweightTonnage: 49_999 }],
  ['BHP', '10,000', { enginePowerKw: 7460 }],
  ['Engine power (BHP)', '10000', { enginePowerKw: 7460 }],
  ['M/E power (BHP)', '10000', { enginePowerKw: 7460 }],
  ['Main engine (HP)', '10000', { enginePowerKw: 7460, engineType: null }],
  ['Power', '10.000 BHP', { enginePowerKw: 7460 }],
  ['BHP', '9,480 kW', { enginePowerKw: 9480 }],
  ['IMO No.', '9319466', { imo: '9319466' }],
  ['Flag', 'Atlantis', { flag: null }],
])('reads the %s cell %s as %j', (header, cell, expectedFields) => {
  expect(planWithCell(header, cell).voyages).toMatchObject([expectedFields]);
});

describe('warnings', () => {
  it.each([
    ['Flag', 'Atlantis', 'unreadableValue'],
    ['GT', '#REF!', 'unreadableValue'],
    ['Type', 'Icebreaker', 'unknownVesselType'],
  ])('report the %s cell %s as %s', (header, cell, cause) => {
    expect(summarizeIssues(planWithCell(header, cell).warnings)).toEqual([[2, cause]]);
  });

  it.each([
    ['Aurora,Cadet,2025-01-01,2025-06-30', 'unknownRank'],
    ['Aurora,AB,2015-01-01,2025-06-30', 'longVoyage'],
  ])('report the row %s as %s', (row, cause) => {
    expect(summarizeIssues(planCsvImport([HEADER, row]).warnings)).toEqual([[2, cause]]);
  });
});
