import { planCsvImport, summarizeIssues } from '../../support/seaService/planCsvImport';

function planDates(datePairs, options = {}) {
  const rows = datePairs.map((dates, index) => `Vessel ${index};AB;${dates}`);
  return planCsvImport(['Ship;Rank;Joined;S/Off', ...rows], options);
}

it.each([
  '2025-03-04',
  '2025/3/4',
  '20250304',
  '4 March 2025',
  '04-MAR-25',
  'Mar 4, 2025',
  '4th Mar. 2025',
  '2025年3月4日',
  '2025-03-04 00:00:00',
  '45720',
])('reads %s as 4 March 2025 without ambiguity', (cell) => {
  expect(planDates([`${cell};2025-06-30`]).voyages).toMatchObject([{ signOn: '2025-03-04' }]);
});

it.each(['', '-', 'Present', 'till date', 'Still on board'])(
  'reads the sign-off %j as an active voyage',
  (cell) => {
    expect(planDates([`2026-09-30;${cell}`]).voyages).toMatchObject([
      { signOff: null, plannedSignOff: null },
    ]);
  },
);

it('reads a future sign-off as plannedSignOff', () => {
  expect(planDates(['2026-09-30;2027-04-18']).voyages).toMatchObject([
    { signOff: null, plannedSignOff: '2027-04-18' },
  ]);
});

describe('day and month order', () => {
  it.each([
    ['13/09/2025', '2025-04-03'],
    ['09/13/2025', '2025-03-04'],
  ])('follows the value %s elsewhere in the file', (signOff, expectedSignOn) => {
    expect(planDates([`03/04/2025;${signOff}`]).voyages[0].signOn).toBe(expectedSignOn);
  });

  it.each([
    ['no value determines it', ['03/04/2025;05/09/2025']],
    ['only an ISO date has a day above 12', ['03/04/2025;2025-09-30']],
    ['values contradict each other', ['03/04/2025;13/09/2025', '01/20/2024;05/20/2024']],
  ])('is requested before any import when %s', (_description, datePairs) => {
    expect(planDates(datePairs)).toMatchObject({
      voyages: [],
      dateOrder: null,
      ambiguousDate: {
        text: '03/04/2025',
        candidates: [{ date: '2025-04-03' }, { date: '2025-03-04' }],
      },
    });
  });

  it('applies the selected order to every row', () => {
    const { voyages } = planDates(['03/04/2025;09/05/2025', '01/02/2024;06/07/2024'], {
      selectedDateOrder: 'monthFirst',
    });

    expect(voyages.map((voyage) => voyage.signOn)).toEqual(['2025-03-04', '2024-01-02']);
  });

  it('rejects a row that contradicts the selected order', () => {
    const { rejections } = planDates(['03/04/2025;13/09/2025', '01/02/2024;05/20/2024'], {
      selectedDateOrder: 'dayFirst',
    });

    expect(summarizeIssues(rejections)).toEqual([[3, 'oppositeDateOrder']]);
  });
});

describe('a two-digit year', () => {
  const DATE_PAIRS = ['25-03-04;25-09-10'];

  it('offers the yearFirst reading', () => {
    expect(planDates(DATE_PAIRS).ambiguousDate.candidates).toEqual([
      { order: 'dayFirst', date: '2004-03-25' },
      { order: 'yearFirst', date: '2025-03-04' },
    ]);
  });

  it('is read first when the user selects yearFirst', () => {
    expect(planDates(DATE_PAIRS, { selectedDateOrder: 'yearFirst' }).voyages).toMatchObject([
      { signOn: '2025-03-04', signOff: '2025-09-10' },
    ]);
  });
});
