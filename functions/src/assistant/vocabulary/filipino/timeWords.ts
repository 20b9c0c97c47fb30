import type { Vocabulary } from '../vocabulary';

export const FILIPINO_TIME_WORDS: Vocabulary = {
  concepts: {
    before: 'bago',
    until: 'hanggang',
    after: 'mula | pagkatapos | simula noong',
    offsetPrefix: 'pagkalipas | makalipas | pagkatapos',
    day: 'araw | araw pa | tulog',
    week: 'linggo*',
    month: 'buwan | buwang | buwan pa',
    year: 'taon | taong',
    particle: 'na | ng | ika',
    halfYear: 'kalahating taon',
    today: 'ngayon',
    tomorrow: 'bukas',
    nextWeek: 'susunod na linggo',
    lastMonth: 'nakaraang buwan',
    thisMonth: 'ngayong buwan | buwang ito | katapusan ng buwan',
    nextMonth: 'susunod na buwan',
    lastYear: 'nakaraang taon | noong isang taon',
    thisYear: 'ngayong taon | taong ito | katapusan ng taon | matapos ang taon',
    nextYear: 'susunod na taon',
    periodMiddle: 'kalagitnaan',
    periodEnd: 'katapusan | katapusan ng buwan | katapusan ng taon | matapos ang taon',
    unsupportedTime: 'pasko | tag init | tag ulan',
  },
  numbers: `
    isa/isang | dalawa/dalawang | tatlo/tatlong | apat | lima/limang | anim | pito/pitong
    walo/walong | siyam | sampu/sampung | labing isang | labindalawang
  `,
  months: `
    ene | peb | mar | abr | may/sa may/ng may | hun | hul | ago | sept | okt | nob | dis
  `,
};
