import { CONFIDENCE_THRESHOLD } from '../../../../src/lib/callables/extractDocument';
import { extractFromCertificate } from '../../../support/extraction/textPages';

const AMBIGUOUS_DATES = 'Issued on 03/04/2024\nValid until 03/04/2029';

describe('date order', () => {
  it('reports both readings if nothing fixes the order', () => {
    expect(extractFromCertificate(AMBIGUOUS_DATES).ambiguousFields).toEqual([
      { field: 'issueDate', rawText: '03/04/2024', candidates: ['2024-04-03', '2024-03-04'] },
      { field: 'expiryDate', rawText: '03/04/2029', candidates: ['2029-04-03', '2029-03-04'] },
    ]);
  });

  it('gives an ambiguous date low confidence', () => {
    expect(extractFromCertificate(AMBIGUOUS_DATES).fieldConfidence.expiryDate).toBeLessThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  it.each([
    ['Date of birth 25/12/1990', '2029-04-03'],
    ['Date of birth 12/25/1990', '2029-03-04'],
    ['All dates are DD/MM/YYYY', '2029-04-03'],
    ['(month/day/year)', '2029-03-04'],
  ])('takes the order from "%s"', (evidence, expectedDate) => {
    expect(extractFromCertificate(`${evidence}\n${AMBIGUOUS_DATES}`)).toMatchObject({
      fields: { expiryDate: expectedDate },
      ambiguousFields: [],
    });
  });

  it('takes no evidence from a date in another format', () => {
    expect(
      extractFromCertificate(`${AMBIGUOUS_DATES}\nRev. 25.12.2019`).ambiguousFields,
    ).toHaveLength(2);
  });

  it('reports an expiry that is calculated from an ambiguous issue date', () => {
    const { ambiguousFields } = extractFromCertificate('Issued on 03/04/2024\nValid for 5 years');

    expect(ambiguousFields[1]).toMatchObject({
      field: 'expiryDate',
      candidates: ['2029-04-03', '2029-03-04'],
    });
  });
});
