import { splitPhrases } from '../../../../src/lib/text/splitPhrases';

/** Returns a phrase list with each of `prefixes` before each of `suffixes`. */
export function combinePhrases(prefixes: string, suffixes: string): string {
  return splitPhrases(prefixes)
    .flatMap((prefix) => splitPhrases(suffixes).map((suffix) => `${prefix} ${suffix}`))
    .join(' | ');
}
