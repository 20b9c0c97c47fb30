import { findDates } from '../../../src/lib/dates/findDates';

function findCandidates(text) {
  return findDates(text).map((match) => match.candidates);
}

describe('findDates', () => {
  it.each([
    '2027-03-24',
    '2027/3/24',
    '2027. 03. 24',
    '2027-Mar-24',
    '2027年3月24日',
    '24.03.2027',
    '24/03/27',
    '03/24/2027',
    '24 03 2027',
    '24.III.2027',
    '24-MAR-27',
    '24MAR2027',
    "24 Mar '27",
    'March 24th, 2027',
    '24th day of March 2027',
    '24 БЕР/MAR 27',
    '24 MAR/MARS 2027',
    '24 martie 2027',
    '24 березня 2027',
    'ika-24 ng Marso 2027',
    'ngày 24 tháng 3 năm 2027',
    '२४ मार्च २०२७',
    '২৪ মার্চ ২০২৭',
    '2027 මාර්තු 24',
    '၂၄ မတ် ၂၀၂၇',
    '24 de marzo de 2027',
    '24 Maret 2027',
    '24. mars 2027',
  ])('parses %s', (text) => {
    expect(findCandidates(text)).toEqual([['2027-03-24']]);
  });

  it('returns both readings of an ambiguous date, day-first before month-first', () => {
    expect(findCandidates('03/04/2027')).toEqual([['2027-04-03', '2027-03-04']]);
  });

  it('returns null for the convention that gives no calendar date', () => {
    expect(findDates('13/01/2027')).toMatchObject([{ dayFirst: '2027-01-13', monthFirst: null }]);
  });

  it('returns the position and the original text', () => {
    expect(findDates('on २४/३/२०२७.')).toMatchObject([
      { rawText: '२४/३/२०२७', startIndex: 3, endIndex: 12 },
    ]);
  });

  it.each([
    '24.03.2027-23.03.2032',
    '24-03-2027 - 23-03-2032',
    '24-03-2027-23-03-2032',
    '2027-03-24 - 2032-03-23',
    '2027.03.24-2032.03.23',
    '24 Mar 2027 to March 23, 2032',
    '24/03/27-23/03/32',
  ])('separates the two dates of %s', (text) => {
    expect(findCandidates(text)).toEqual([['2027-03-24'], ['2032-03-23']]);
  });

  it('maps a high two-digit year to the 1900s', () => {
    expect(findCandidates('24 MAR 85')).toEqual([['1985-03-24']]);
  });

  it.each(['31/02/2027', 'March 2027', 'STCW 1978', '12 days 2027', '1.2.27.4', '06011/2024/04'])(
    'finds no date in %s',
    (text) => {
      expect(findDates(text)).toEqual([]);
    },
  );
});
