import { extractFromCertificate, extractFromText } from '../../support/extraction/textPages';

describe('dates in separate cells', () => {
  it.each([
    'Expiry date     27          01          2028',
    'Expiry date     27          1           2028',
    'Expiry date     2028        01          27',
    'Expiry date     27       January        2028',
    'Expiry date: 27          JAN          2028',
    'Expiry date     2   7   0   1   2   0   2   8',
    'Expiry date: Day 27 Month 01 Year 2028',
  ])('reads %j', (bodyText) => {
    expect(extractFromCertificate(bodyText).fields.expiryDate).toBe('2028-01-27');
  });

  it('takes the order of day and month from the column headers', () => {
    const result = extractFromCertificate(`
                          Month       Day         Year
      Expiration date     2           7           2028`);
    expect(result).toMatchObject({ fields: { expiryDate: '2028-02-07' }, ambiguousFields: [] });
  });
});

describe('labels in adjacent rows', () => {
  it('does not join the last word of a heading to the label below it', () => {
    const { fields } = extractFromText('Acknowledgement of Application\nDate: 14 October 2026');
    expect(fields.issueDate).toBe('2026-10-14');
  });

  it('does not take "Issued in" for the caption of the date above it', () => {
    const { fields } = extractFromText(`
      SCHENGEN VISA

      FROM           UNTIL
      21-12-25       20-12-27
      ISSUED IN                   ON
      MANILA                      18-11-25`);
    expect(fields.issueDate).toBe('2025-11-18');
  });
});

describe('numbers on forms', () => {
  it.each([
    ['Certificate No....AFF..0712/.24....', 'AFF.0712/24'],
    ['Ne SD-7712', 'SD-7712'],
  ])('reads %j', (bodyText, expectedNumber) => {
    expect(extractFromCertificate(bodyText).fields.number).toBe(expectedNumber);
  });
});
