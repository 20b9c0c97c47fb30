/** The message key prefixes of each page's sections, in order. Each has a `title` and a `text`. */
export const LEGAL_SECTION_KEYS = {
  privacy: [
    'legal.privacy.vault',
    'legal.privacy.account',
    'legal.privacy.ai',
    'legal.privacy.sharing',
    'legal.privacy.control',
  ],
  terms: [
    'legal.terms.guidance',
    'legal.terms.responsibility',
    'legal.terms.recoveryCode',
    'legal.terms.subscription',
    'legal.terms.use',
  ],
} as const;
