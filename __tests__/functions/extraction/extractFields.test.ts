import fc from 'fast-check';

import { buildExtractionResult } from '../../support/buildExtractionResult';
import { extractFromCertificate, extractFromText } from '../../support/extraction/textPages';

describe('extractFields', () => {
  it.each([
    ['a page without text', ''],
    [
      'a shop receipt',
      'HARBOUR CAFE\nNo. 447120\nDate: 14 Mar 2024\nCoffee 3.50\nPaid by VISA card',
    ],
    [
      'a blank form',
      `
      SEAFARER MEDICAL CERTIFICATE
      Issued under the Maritime Labour Convention of 23 February 2006
      Certificate No. ________
      Date of issue ________     Date of expiry ________
      This certificate is valid for two years.
      Form No. 4104 Rev. 12/08/2020`,
    ],
  ])('returns blank fields for %s', (_, pageText) => {
    expect(extractFromText(pageText)).toEqual(buildExtractionResult());
  });

  it('reports a confidence for exactly the fields that were read', () => {
    const { fieldConfidence } = extractFromCertificate('Date of issue: 14 Mar 2024');

    expect(Object.keys(fieldConfidence).sort()).toEqual(['category', 'issueDate', 'name']);
  });

  it('reports the lowest field confidence as the overall confidence', () => {
    const result = extractFromCertificate('No. 447120\nDate of issue: 03/04/2024');

    expect(result.confidence).toBe(result.fieldConfidence.issueDate);
  });

  it('returns a confidence from 0 to 1 for arbitrary text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('\n', '   ', 'Valid until ', 'No. ', '03/04/2024', '<<'),
    );

    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
        const { confidence } = extractFromCertificate(fragments.join(''));
        return confidence >= 0 && confidence <= 1;
      }),
      { seed: 1 },
    );
  });
});
