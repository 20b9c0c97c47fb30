import { buildTextPage } from '../../../../bench/extraction/buildTextPage';
import { mergeRowFragments } from '../../../../functions/src/extraction/layout/mergeRowFragments';

function mergeTexts(...rowTexts) {
  const fragments = rowTexts.flatMap((rowText) => buildTextPage(rowText));
  return mergeRowFragments(fragments).map(({ text }) => text);
}

describe('mergeRowFragments', () => {
  it('removes a character that two overlapping fragments share', () => {
    expect(mergeTexts('No. R', '    RI-4471')).toEqual(['No. RI-4471']);
  });

  it('keeps a repeated character if the fragments do not overlap', () => {
    expect(mergeTexts('No. R', '      RI-4471')).toEqual(['No. R RI-4471']);
  });
});
