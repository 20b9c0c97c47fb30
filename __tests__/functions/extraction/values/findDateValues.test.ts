import { buildTextPage } from '../../../../bench/extraction/buildTextPage';
import { buildTextBlocks } from '../../../../functions/src/extraction/layout/buildTextBlocks';
import { findDateValues } from '../../../../functions/src/extraction/values/findDateValues';

function findDayFirstDates(pageText) {
  return buildTextBlocks(buildTextPage(pageText), 0)
    .flatMap(findDateValues)
    .map(({ match }) => match.dayFirst);
}

describe('findDateValues', () => {
  it.each([
    '210CT2027',
    '2l Oct 2O27',
    '21 Octobcr 2027',
    '21 OCT 20 27',
    '2 1/10/2027',
    '21.10, 2027',
    '21 X0B/OCT 27',
    '21   10   2027',
    '21 October\n2027',
    '__21-Oct-2027__',
    'until21Oct2027',
    '21 102027',
    '21.10 2027.',
    '21 OCTOCT 2027',
    'the twenty-first day of October 2027',
    '21 0ctober 2027',
  ])('repairs %j', (text) => {
    expect(findDayFirstDates(text)).toEqual(['2027-10-21']);
  });

  it('ignores the date-like part of a number', () => {
    expect(findDayFirstDates('TR/21/10/2027')).toEqual([]);
  });
});
