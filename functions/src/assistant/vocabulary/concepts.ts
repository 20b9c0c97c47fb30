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
  // "It" or "they", which can refer to the documents of the previous question.
  | 'pronoun'
  // The infinitive "be". Unlike "was", it does not introduce a rank that the user has held.
  | 'copula'
  | 'possess'
  | 'join'
  | 'sail'
  | 'time'
  | 'contract'
  | 'vessel'
  // A vessel type that voyages do not record separately, such as a chemical tanker.
  | 'vesselSubtype'
  | 'rank'
  | 'currentRank'
  | 'type'
  | 'flag'
  | 'help'
  | 'thanks';

/** A word with several senses. The parser selects one from the rest of the question. */
type AmbiguousConcept =
  // "Start" and "go" mean `join` in a question about a voyage.
  | 'possibleJoin'
  // "Become" means `promotion` in a question that names a rank.
  | 'possiblePromotion'
  // The Ukrainian "підтвердження" (confirmation) is a flag endorsement beside a country.
  | 'possibleEndorsement'
  // "Officer" and "chief" are ranks after a word such as "as".
  | 'possibleRank'
  // "Where is" asks for the `issuer` beside a word of origin, and otherwise for a location.
  | 'possibleIssuer'
  // "Flight" and "job" are `outOfScope` unless the question is about documents.
  | 'possibleOutOfScope';

type ModifierConcept =
  | 'which'
  | 'all'
  | 'when'
  | 'howMany'
  | 'howLong'
  | 'howFar'
  | 'can'
  | 'need'
  | 'enough'
  | 'acceptable'
  | 'remaining'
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
  | (typeof TOPIC_CONCEPTS)[number]
  | ContextConcept
  | AmbiguousConcept
  | ModifierConcept
  | TimeConcept
  | 'stopWord';
