import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import { createVocabulary, findPhrases } from '../layout/findPhrases';
import { compareVerticalPositions, getLinePrefix, isOverlapping } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { COUNTRY_NAMES } from '../vocabulary/countryNames';

const COUNTRIES = createVocabulary(COUNTRY_NAMES);
// Further down, a country is more likely the holder's nationality.
const LETTERHEAD_LINE_COUNT = 7;

/** Returns the English name of the state in the MRZ, the letterhead or "the Government of …". */
export function findIssuingCountry({ blocks, lines, mrz }: ParsedDocument): string | null {
  const letterhead = lines.slice(0, LETTERHEAD_LINE_COUNT);
  const mention = findPhrases(blocks, COUNTRIES)
    .sort(compareVerticalPositions)
    .find(
      (match) =>
        letterhead.some((line) => isOverlapping(line, match)) ||
        /(?:government|republic) of (?:the )?$/i.test(getLinePrefix(match)),
    );
  const names = COUNTRY_NAMES[mrz?.issuingState ?? ''] ?? COUNTRY_NAMES[mention?.meaning ?? ''];
  return splitPhrases(names ?? '')[0] ?? null;
}
