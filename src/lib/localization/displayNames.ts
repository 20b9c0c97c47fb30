import { isRankCode, type Rank } from '../seaService/ranks';
import type { Translate } from './createTranslator';
import { isCountryCode } from './countries';

/** Returns the translated name of a built-in rank, or any other rank as the user typed it. */
export function getRankName(rank: Rank, t: Translate): string {
  return isRankCode(rank) ? t(`ranks.${rank}`) : rank;
}

/** Returns the translated name for an ISO 3166-1 alpha-2 code, or an unknown code unchanged. */
export function getCountryName(countryCode: string, t: Translate): string {
  return isCountryCode(countryCode) ? t(`countries.${countryCode}`) : countryCode;
}

/** Joins the non-empty `parts` of a caption: "Second Officer · Tanker · Liberia". */
export function joinCaptionParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
