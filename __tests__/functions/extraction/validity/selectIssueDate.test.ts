import { extractFromCertificate } from '../../../support/extraction/textPages';

describe('issue date', () => {
  it('is the printed issue date and not the examination date', () => {
    const { fields } = extractFromCertificate(
      'Date of issue: 14 March 2024\n\nDate of examination: 12 March 2024',
    );

    expect(fields.issueDate).toBe('2024-03-14');
  });

  it.each([
    ['a report date', 'Date collected: 12 March 2024\nDate reported: 14 March 2024'],
    ['a combined label', 'Completed: 12.03.2024\nDate of issue / expiry: 14.03.2024 / 13.03.2029'],
    ['a twenty-year period', 'Dated 14 March 2024\nValid until 13 March 2044'],
    ['a sentence', 'No. 447120\nI saw the applicant on 14 March 2024.\n\n\n\n20 March 2024'],
    [
      'a letter with a table of periods',
      `
      Ref: CR/418     14 March 2024


      Vessel     From            To
      Lark       14 Jan 2022     20 Sep 2022
      Tern       03 Mar 2023     17 Nov 2023`,
    ],
  ])('is extracted from %s', (_, text) => {
    expect(extractFromCertificate(text).fields.issueDate).toBe('2024-03-14');
  });

  it.each(['Date of examination: 12 March 2024', 'Valid from 12 March 2024'])(
    'falls back to "%s"',
    (text) => {
      expect(extractFromCertificate(text).fields.issueDate).toBe('2024-03-12');
    },
  );
});
