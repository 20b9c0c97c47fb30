/** Splits a vocabulary table whose phrases are separated by `|` or line breaks. */
export function splitPhrases(table: string): string[] {
  return table
    .split(/[|\n]/)
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '');
}
