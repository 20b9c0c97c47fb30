export const UNLIMITED_TERMS = {
  /** Needs no label. */
  statement: `
    does not expire | do not expire | will not expire | shall not expire | never expires
    no expiry | no expiration | no date of expiry | without expiry | without expiration
    non-expiring | not subject to expiry | not have an expiry | valid for life
    valid for lifetime | valid for the life | life of person vaccinated
    life of the person vaccinated | lifetime validity | lifelong validity | valid indefinitely
    indefinite validity | indefinite period | unlimited validity
    unlimited period | unlimited duration | unlimited time | permanently valid
    valid permanently | without time limit | without limit of time | no time limit
    not limited in time | not time limited | valid until revoked | valid until cancelled
    长期有效 | 终身有效`,
  /** Means "no expiry" only as the value of an expiry label. */
  term: `
    unlimited | indefinite | indefinitely | permanent | perpetual | lifetime | lifelong | life
    for life | never | no limit | not limited | further notice | illimitée | à vie | indefinido
    ilimitado | permanente | unbefristet | onbeperkt | ubegrenset | bezterminowo | nelimitat
    süresiz | seumur hidup | không thời hạn | vô thời hạn | 长期 | 终身`,
  /** May also mean that the field was left empty. */
  placeholder: 'n/a | not applicable | not required | none | nil',
};

/** Regular expression alternatives, by the number that they spell. */
export const NUMBER_WORDS = {
  1: 'one|un',
  2: 'two|dos|deux',
  3: 'three|tres|trois',
  4: 'four|cuatro|quatre',
  5: 'five|cinco|cinq',
  6: 'six|seis',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  10: 'ten|diez|dix',
  11: 'eleven',
  12: 'twelve',
  14: 'fourteen',
  15: 'fifteen',
  18: 'eighteen',
  20: 'twenty',
  30: 'thirty',
  40: 'forty',
  50: 'fifty',
  60: 'sixty',
  70: 'seventy',
  80: 'eighty',
  90: 'ninety',
};

export const YEAR_UNITS = 'years?|yrs?|jahre?|jaar|tahun|年|(?:anos?|ans|ani|anni|lata?|yil)\\b';
export const MONTH_UNITS = 'months?|meses|mois|luni|monate|bulan|个月';
export const WEEK_UNITS = 'weeks?|semanas|semaines';
export const DAY_UNITS = 'days|dias|jours';

/** Stems of the words that introduce a validity period. */
export const VALIDITY_STEMS = `
  va[li]{1,2}d | expir | lapse | in ?force | effective | good ?for | vigen | valab | gultig
  geldig | gyldig | wazn | berlaku | 有效期 | restricted to | be renewed`;
