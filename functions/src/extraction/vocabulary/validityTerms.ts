export const UNLIMITED_TERMS = {
  /** Needs no label. */
  statement: `
    does not expire | do not expire | will not expire | shall not expire | never expires
    no expiry | no expiration | no date of expiry | without expiry | without expiration
    non-expiring | not subject to expiry | not have an expiry | valid for life
    valid for lifetime | valid for the life | life of person vaccinated
    life of the person vaccinated | lifetime validity | lifelong validity | valid indefinitely
    indefinite validity | indefinite period | unlimited validity | validity unlimited
    unlimited period | unlimited duration | unlimited time | permanently valid
    valid permanently | without time limit | without limit of time | no time limit
    not limited in time | not time limited | 长期有效 | 终身有效`,
  /** Means "no expiry" only as the value of an expiry label. */
  term: `
    unlimited | indefinite | indefinitely | permanent | perpetual | lifetime | lifelong | life
    for life | never | no limit | not limited | further notice | illimitée | à vie | indefinido
    ilimitado | permanente | unbefristet | onbeperkt | ubegrenset | bezterminowo | nelimitat
    süresiz | seumur hidup | không thời hạn | vô thời hạn | 长期 | 终身`,
  /** May also mean that the field was left empty. */
  placeholder: 'n/a | not applicable | none | nil',
};

/** Words for 1 to 12, as regular expression alternatives. */
export const NUMBER_WORDS = [
  'one|un',
  'two|dos|deux',
  'three|tres|trois',
  'four|cuatro|quatre',
  'five|cinco|cinq',
  'six|seis',
  'seven',
  'eight',
  'nine',
  'ten|diez|dix',
  'eleven',
  'twelve',
];

export const YEAR_UNITS = 'years?|yrs?|anos?|ans|ani|anni|jahre?|jaar|lata?|yil|tahun|年';
export const MONTH_UNITS = 'months?|meses|mois|luni|monate|bulan|个月';
export const DAY_UNITS = 'days|dias|jours';

/** Stems of the words that introduce a validity period. */
export const VALIDITY_STEMS = `
  va[li]{1,2}d | expir | lapse | in ?force | effective | good ?for | vigen | valab | gultig
  geldig | gyldig | wazn | berlaku | 有效期`;

/** Near one of these stems, a period is a limit, has exceptions or describes something else. */
export const CONDITION_STEMS = `
  maximum | up to | exceed | more than | at least | unless | under the age | under 18 | vision
  passport | stay | within | approval | accredit | begin | qr code | link`;
