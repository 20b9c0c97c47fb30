import type { Vocabulary } from '../vocabulary';

export const ROMANIAN_TIME_WORDS: Vocabulary = {
  concepts: {
    before: 'inainte*',
    until: 'pana',
    after: 'dupa | din | de la | incepand',
    offsetPrefix: 'peste | in | dupa',
    day: 'zi | zile*',
    week: 'saptaman*',
    month: 'luna | luni*',
    year: 'an | ani | anul',
    particle: 'de | lui',
    oneWeek: 'saptamana asta | saptamana aceasta',
    halfYear: 'jumatate de an | juma de an',
    today: 'azi | astazi | acum',
    tomorrow: 'maine',
    nextWeek: 'saptamana viitoare',
    lastMonth: 'luna trecuta',
    thisMonth: 'luna asta | luna aceasta | aceasta luna | sfarsitul lunii | finalul lunii',
    nextMonth: 'luna viitoare | luna urmatoare',
    lastYear: 'anul trecut',
    thisYear: 'anul asta | anul acesta | acest an | sfarsitul anului | finalul anului',
    nextYear: 'anul viitor | la anul | anul urmator | la anu',
    periodMiddle: 'mijloc* | jumatatea',
    periodEnd: `
      sfarsit* | final* | sfarsitul lunii | finalul lunii | sfarsitul anului | finalul anului
    `,
    unsupportedTime: 'vara | iarna | toamna | primavara | craciun | paste | si jumatate',
  },
  numbers: `
    un/o/una | doua/doi | trei | patru | cinci | sase | sapte | opt | noua | zece | unsprezece
    douasprezece
  `,
  months: `
    ian | feb | mar | apr | mai/luna mai | iun | iul | aug | sep | oct | nov | dec
  `,
};
