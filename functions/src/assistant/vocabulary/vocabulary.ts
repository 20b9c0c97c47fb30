import type { CatalogueId } from '../../../../src/lib/catalogue/documentCatalogue';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import type { CountryCode } from '../../../../src/lib/localization/countries';
import type { RankCode } from '../../../../src/lib/seaService/ranks';
import type { VesselType } from '../../../../src/lib/seaService/voyage';

/** The subjects of a question. A question that has none of them can be a follow-up. */
export const TOPIC_CONCEPTS = [
  'expiry',
  'expired',
  'valid',
  'noExpiry',
  'renew',
  'number',
  'issuer',
  'issue',
  'missing',
  'ready',
  'signOff',
  'onBoard',
  'seaTime',
  'promotion',
  'revalidation',
  'overlap',
  'outOfScope',
] as const;

type ContextConcept =
  | 'document'
  // A document that the catalogue lacks, such as a driving licence.
  | 'otherDocument'
  | 'possess'
  | 'join'
  // A general verb, such as "start" or "go", that means `join` only in the context of a voyage.
  | 'start'
  // A general verb that means `promotion` only before a rank.
  | 'become'
  // A general noun that means a flag endorsement only beside a country.
  | 'confirmation'
  // A noun, such as "flight" or "job", that is out of scope unless the question is about documents.
  | 'travel'
  | 'sail'
  | 'time'
  | 'contract'
  | 'vessel'
  // A vessel type that voyages do not record separately, such as a chemical tanker.
  | 'vesselSubtype'
  | 'rank'
  | 'currentRank'
  // A general noun, such as "officer", that names several ranks only after a word such as "as".
  | 'rankGroup'
  | 'type'
  | 'flag'
  | 'help'
  | 'thanks';

type ModifierConcept =
  | 'which'
  | 'all'
  | 'when'
  | 'howMany'
  | 'howLong'
  | 'can'
  | 'need'
  | 'enough'
  | 'acceptable'
  | 'remaining'
  | 'distance'
  | 'progress'
  | 'total'
  | 'first'
  | 'next'
  | 'last'
  | 'longest'
  | 'shortest'
  | 'current'
  | 'soon'
  | 'already'
  | 'end'
  // A preposition that introduces a filter: "as bosun", "on tankers".
  | 'filterPrefix'
  // A condition on voyages that the engine does not apply, such as an exclusion.
  | 'unsupportedFilter';

type TimeConcept =
  | 'before'
  | 'until'
  | 'after'
  // These make the adjacent duration an offset from today: "in 2 weeks", "2 weeks later".
  | 'offsetPrefix'
  | 'offsetSuffix'
  | 'day'
  | 'week'
  | 'month'
  | 'year'
  // These make the adjacent number a day of the month: "ngày 1", "1st".
  | 'dayOfMonthPrefix'
  | 'dayOfMonthSuffix'
  // Is skipped inside a date or a duration: "1 of July", "6 个 月".
  | 'particle'
  | 'oneWeek'
  | 'oneMonth'
  | 'halfYear'
  | 'oneYear'
  | 'today'
  | 'tomorrow'
  | 'nextWeek'
  | 'lastMonth'
  | 'thisMonth'
  | 'nextMonth'
  | 'lastYear'
  | 'thisYear'
  | 'nextYear'
  | 'periodMiddle'
  | 'periodEnd'
  // A time that the engine does not convert to a date, such as a season or a holiday.
  | 'unsupportedTime';

export type Concept =
  (typeof TOPIC_CONCEPTS)[number] | ContextConcept | ModifierConcept | TimeConcept | 'stopWord';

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
