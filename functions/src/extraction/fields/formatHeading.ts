const MINOR_WORDS = new Set('a and at da de del do for in la of on the to'.split(' '));
const SHORT_WORDS = new Set('aid air bay gas inc law ltd new oil pte pvt sea use'.split(' '));
const MAX_ABBREVIATION_LENGTH = 3;

function formatWord(word: string, index: number): string {
  // `toLowerCase` converts the Turkish "İ" to "i" and a second, combining dot.
  const lowerCaseWord = word.replaceAll('İ', 'I').toLowerCase();
  const isMinorWord = MINOR_WORDS.has(lowerCaseWord);
  if (isMinorWord && index > 0) return lowerCaseWord;
  const hasVowel = /[AEIOUYÆØ]/.test(word.normalize('NFD'));
  const isAbbreviation = word.length <= MAX_ABBREVIATION_LENGTH || !hasVowel;
  return isAbbreviation && !isMinorWord && !SHORT_WORDS.has(lowerCaseWord)
    ? word
    : word.charAt(0) + lowerCaseWord.slice(1);
}

/** Trims punctuation, and converts a heading that is printed in capitals to title case. */
export function formatHeading(heading: string): string {
  const text = heading.replace(/\s+/g, ' ').replace(/["“”]|^[\s:/,.-]+|[\s:/,-]+$/g, '');
  return /[a-z]{2}/.test(text) ? text : text.replace(/[\p{Script=Latin}']+/gu, formatWord);
}
