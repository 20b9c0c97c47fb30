const MINOR_WORDS = new Set('a and at de del for in of on the to'.split(' '));
const SHORT_WORDS = new Set('aid air bay gas inc law ltd new oil pte pvt sea use'.split(' '));
const MAX_ABBREVIATION_LENGTH = 3;

function formatWord(word: string, index: number): string {
  const lowerCaseWord = word.toLowerCase();
  const isMinorWord = MINOR_WORDS.has(lowerCaseWord);
  if (isMinorWord && index > 0) return lowerCaseWord;
  const isAbbreviation = word.length <= MAX_ABBREVIATION_LENGTH || !/[AEIOUY]/.test(word);
  return isAbbreviation && !isMinorWord && !SHORT_WORDS.has(lowerCaseWord)
    ? word
    : word.charAt(0) + lowerCaseWord.slice(1);
}

/** Trims punctuation, and converts a heading that is printed in capitals to title case. */
export function formatHeading(heading: string): string {
  const text = heading.replace(/\s+/g, ' ').replace(/["“”]|^[\s:/,.-]+|[\s:/,-]+$/g, '');
  return /[a-z]{2}/.test(text) ? text : text.replace(/[A-Za-z']+/g, formatWord);
}
