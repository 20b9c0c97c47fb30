export const LANGUAGES = ['en', 'ro', 'bn', 'fil', 'hi', 'my', 'si', 'uk', 'vi', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  ro: 'Română',
  bn: 'বাংলা',
  fil: 'Filipino',
  hi: 'हिन्दी',
  my: 'မြန်မာ',
  si: 'සිංහල',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  zh: '简体中文',
};

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const primarySubtag = languageTag.toLowerCase().split(/[-_]/)[0];
    // Android reports Filipino as `tl` (Tagalog).
    const languageCode = primarySubtag === 'tl' ? 'fil' : primarySubtag;
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return 'en';
}

/** Maritime English writes the day before the month. */
export function getFormattingLocale(language: Language): string {
  return language === 'en' ? 'en-GB' : language;
}
