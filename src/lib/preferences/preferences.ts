import type { Language } from '../localization/languages';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'nightWatch'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Settings of this phone. They are needed before sign-in, so they are not in the vault. */
export interface Preferences {
  /** `null` follows the device's language. */
  language: Language | null;
  theme: ThemePreference;
  /** Suspends image transfers and queued extractions. */
  isDataSaverEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  theme: 'system',
  isDataSaverEnabled: false,
};
