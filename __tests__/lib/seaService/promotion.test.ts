import { addDaysToDate } from '../../../src/lib/dates/dateArithmetic';
import { calculatePromotionProgress } from '../../../src/lib/seaService/promotion';
import { buildVoyageContent } from '../../support/builders';

const CURRENT_DATE = '2027-01-08';

function buildCompletedVoyages(dayCountsByRank) {
  return Object.entries(dayCountsByRank).map(([rank, dayCount], index) => {
    const signOn = `${2010 + 4 * index}-01-01`;
    return buildVoyageContent({ rank, signOn, signOff: addDaysToDate(signOn, dayCount - 1) });
  });
}

/** By default, 101 days are served and 100 remain. */
function buildContract(rank, plannedSignOff = '2027-04-18') {
  return buildVoyageContent({ rank, signOn: '2026-09-30', signOff: null, plannedSignOff });
}

function getNearestRoute(targetRank, voyages) {
  return calculatePromotionProgress(targetRank, voyages, CURRENT_DATE).nearestRoute;
}

it.each([
  ['master', { deckCadet: 360, thirdOfficer: 300, secondOfficer: 147 }, 447, 1080],
  ['master', { secondOfficer: 400, chiefOfficer: 200 }, 560, 720],
  ['master', { secondOfficer: 100, chiefOfficer: 400 }, 500, 720],
  ['master', { secondOfficer: 1000, chiefOfficer: 30 }, 1030, 1080],
  ['chiefOfficer', { thirdOfficer: 500 }, 360, 360],
  ['chiefEngineer', { thirdEngineer: 360, secondEngineer: 360 }, 720, 720],
  ['secondEngineer', { thirdOfficer: 100, fourthEngineer: 90 }, 90, 360],
  ['thirdOfficer', { deckCadet: 200 }, 200, 360],
  ['thirdOfficer', { ordinarySeafarer: 200, ableSeafarer: 100 }, 300, 1080],
  ['electroTechnicalOfficer', { electroTechnicalRating: 400 }, 400, 1080],
])('toward %s with %j counts %i of %i days', (targetRank, service, countedDays, requiredDays) => {
  expect(getNearestRoute(targetRank, buildCompletedVoyages(service))).toMatchObject({
    countedDays,
    requiredDays,
  });
});

it('counts a day shared by two qualifying ranks once', () => {
  const voyages = [buildContract('thirdOfficer'), buildContract('secondOfficer')];

  expect(getNearestRoute('chiefOfficer', voyages).countedDays).toBe(101);
});

it('reports the rest of the contract as projected days', () => {
  expect(getNearestRoute('master', [buildContract('secondOfficer')])).toMatchObject({
    countedDays: 101,
    projectedDays: 201,
  });
});

it('returns the date on which the active voyage completes the route', () => {
  const voyages = [...buildCompletedVoyages({ thirdOfficer: 249 }), buildContract('secondOfficer')];

  expect(getNearestRoute('chiefOfficer', voyages).completionDate).toBe('2027-01-18');
});

it.each([
  ['is in a rank that does not qualify', [buildContract('bosun')]],
  ['is overdue', [buildContract('chiefOfficer', '2027-01-01')]],
  [
    'satisfies only one of two conditions',
    [...buildCompletedVoyages({ chiefOfficer: 200 }), buildContract('secondOfficer')],
  ],
])('returns no completionDate when the active voyage %s', (_description, voyages) => {
  expect(getNearestRoute('master', voyages).completionDate).toBeNull();
});
