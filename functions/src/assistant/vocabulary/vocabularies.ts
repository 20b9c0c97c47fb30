import type { Language } from '../../../../src/lib/localization/languages';
import { BENGALI_NAMES } from './bengali/names';
import { BENGALI_QUESTION_WORDS } from './bengali/questionWords';
import { BENGALI_TIME_WORDS } from './bengali/timeWords';
import { BURMESE_NAMES } from './burmese/names';
import { BURMESE_QUESTION_WORDS } from './burmese/questionWords';
import { BURMESE_TIME_WORDS } from './burmese/timeWords';
import { CHINESE_NAMES } from './chinese/names';
import { CHINESE_QUESTION_WORDS } from './chinese/questionWords';
import { CHINESE_TIME_WORDS } from './chinese/timeWords';
import { ENGLISH_MODIFIER_WORDS } from './english/modifierWords';
import { ENGLISH_NAMES } from './english/names';
import { ENGLISH_QUESTION_WORDS } from './english/questionWords';
import { ENGLISH_TIME_WORDS } from './english/timeWords';
import { FILIPINO_NAMES } from './filipino/names';
import { FILIPINO_QUESTION_WORDS } from './filipino/questionWords';
import { FILIPINO_TIME_WORDS } from './filipino/timeWords';
import { HINDI_NAMES } from './hindi/names';
import { HINDI_QUESTION_WORDS } from './hindi/questionWords';
import { HINDI_TIME_WORDS } from './hindi/timeWords';
import { ROMANIAN_NAMES } from './romanian/names';
import { ROMANIAN_QUESTION_WORDS } from './romanian/questionWords';
import { ROMANIAN_TIME_WORDS } from './romanian/timeWords';
import { SINHALA_NAMES } from './sinhala/names';
import { SINHALA_QUESTION_WORDS } from './sinhala/questionWords';
import { SINHALA_TIME_WORDS } from './sinhala/timeWords';
import { listSpellingVariants } from './ukrainian/listSpellingVariants';
import { UKRAINIAN_NAMES } from './ukrainian/names';
import { UKRAINIAN_QUESTION_WORDS } from './ukrainian/questionWords';
import { UKRAINIAN_TIME_WORDS } from './ukrainian/timeWords';
import { VIETNAMESE_NAMES } from './vietnamese/names';
import { VIETNAMESE_QUESTION_WORDS } from './vietnamese/questionWords';
import { VIETNAMESE_TIME_WORDS } from './vietnamese/timeWords';
import type { Vocabulary } from './vocabulary';

const UKRAINIAN_VOCABULARIES = [UKRAINIAN_QUESTION_WORDS, UKRAINIAN_TIME_WORDS, UKRAINIAN_NAMES];

export const VOCABULARIES: Record<Language, readonly Vocabulary[]> = {
  en: [ENGLISH_QUESTION_WORDS, ENGLISH_MODIFIER_WORDS, ENGLISH_TIME_WORDS, ENGLISH_NAMES],
  ro: [ROMANIAN_QUESTION_WORDS, ROMANIAN_TIME_WORDS, ROMANIAN_NAMES],
  bn: [BENGALI_QUESTION_WORDS, BENGALI_TIME_WORDS, BENGALI_NAMES],
  fil: [FILIPINO_QUESTION_WORDS, FILIPINO_TIME_WORDS, FILIPINO_NAMES],
  hi: [HINDI_QUESTION_WORDS, HINDI_TIME_WORDS, HINDI_NAMES],
  my: [BURMESE_QUESTION_WORDS, BURMESE_TIME_WORDS, BURMESE_NAMES],
  si: [SINHALA_QUESTION_WORDS, SINHALA_TIME_WORDS, SINHALA_NAMES],
  uk: [...UKRAINIAN_VOCABULARIES, ...UKRAINIAN_VOCABULARIES.flatMap(listSpellingVariants)],
  vi: [VIETNAMESE_QUESTION_WORDS, VIETNAMESE_TIME_WORDS, VIETNAMESE_NAMES],
  zh: [CHINESE_QUESTION_WORDS, CHINESE_TIME_WORDS, CHINESE_NAMES],
};
