import { buildTextPage } from '../../../../bench/extraction/buildTextPage';
import { applyTextLayer } from '../../../../functions/src/extraction/pages/applyTextLayer';

function correctText(recognizedText, probability, textLayer) {
  return applyTextLayer(buildTextPage(recognizedText, probability), textLayer)[0].text;
}

describe('applyTextLayer', () => {
  it('replaces a look-alike character', () => {
    expect(correctText('No. A417.0W1', 0.99, 'No. A417.OW1')).toBe('No. A417.OW1');
  });

  it('replaces an uncertain digit', () => {
    expect(correctText('18.03.2029', 0.6, '13.03.2029')).toBe('13.03.2029');
  });

  it('keeps the probability of a replaced digit', () => {
    const [{ characters }] = applyTextLayer(buildTextPage('2028', 0.6), '2029');

    expect(characters.map(({ probability }) => probability)).toEqual([1, 1, 1, 0.6]);
  });

  it('keeps a certain digit that the layer contradicts', () => {
    expect(correctText('13.03.2029', 0.99, '18.03.2029')).toBe('13.03.2029');
  });
});
