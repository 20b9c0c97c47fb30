import type { CatalogueId } from '../../../../src/lib/catalogue/documentCatalogue';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import type { CountryCode } from '../../../../src/lib/localization/countries';
import type { RankCode } from '../../../../src/lib/seaService/ranks';
import type { VesselType } from '../../../../src/lib/seaService/voyage';
import type { Concept } from './concepts';

/**
 * Maps a code to its phrases, which `|` or a line break separates. A word that ends in `*` matches
 * any suffix. Matching ignores case, accents, punctuation and a final "s". A phrase that is listed
 * under several codes has all of them.
 */
export type PhraseTable<Code extends string> = Partial<Record<Code, string>>;

export interface Vocabulary {
  concepts?: PhraseTable<Concept>;
  documents?: PhraseTable<CatalogueId>;
  categories?: PhraseTable<DocumentCategory>;
  ranks?: PhraseTable<RankCode>;
  vesselTypes?: PhraseTable<VesselType>;
  countries?: PhraseTable<CountryCode>;
  /** The numbers from 1 upward, in order; `/` separates the spellings of one number. */
  numbers?: string;
  /** January to December in the format of `numbers`, for the forms that `MONTH_NUMBERS` lacks. */
  months?: string;
  /** Words that do not affect the answer, separated by white space. */
  stopWords?: string;
}
