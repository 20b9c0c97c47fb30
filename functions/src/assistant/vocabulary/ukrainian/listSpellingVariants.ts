import type { Vocabulary } from '../vocabulary';

type LetterTable = Record<string, string>;

// prettier-ignore
const OFFICIAL_LETTERS: LetterTable = {
  а: 'a', б: 'b', в: 'v', г: 'h', ґ: 'g', д: 'd', е: 'e', є: 'ie', ж: 'zh', з: 'z', и: 'y', і: 'i',
  ї: 'i', й: 'i', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u',
  ф: 'f', х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ь: '', ю: 'iu', я: 'ia', ы: 'y', э: 'e',
};

const LETTER_TABLES: readonly LetterTable[] = [
  // Colloquial Cyrillic: "шо", "шось" and "якшо" for "що", "щось" and "якщо".
  { щ: 'ш' },
  // The official romanisation and the common informal ones.
  OFFICIAL_LETTERS,
  { ...OFFICIAL_LETTERS, є: 'ye', ї: 'yi', й: 'y', щ: 'sch', ю: 'yu', я: 'ya' },
  { ...OFFICIAL_LETTERS, г: 'g', є: 'e', и: 'i', й: 'y', х: 'h', щ: 'sh', ю: 'yu', я: 'ya' },
  { ...OFFICIAL_LETTERS, г: 'g', є: 'je', ї: 'ji', й: 'j', х: 'h', ц: 'c', ю: 'ju', я: 'ja' },
];

/** Returns one copy of `vocabulary` for each of `LETTER_TABLES`. */
export function listSpellingVariants(vocabulary: Vocabulary): Vocabulary[] {
  // The keys are ASCII, so replacing letters in the JSON text changes only the phrases.
  const json = JSON.stringify(vocabulary);
  return LETTER_TABLES.map((letters) => {
    const variantJson = json.replace(
      /\p{Script=Cyrillic}/gu,
      (letter) => letters[letter] ?? letter,
    );
    return JSON.parse(variantJson) as Vocabulary;
  });
}
