import type { Vocabulary } from '../vocabulary';

export const BENGALI_TIME_WORDS: Vocabulary = {
  concepts: {
    before: 'আগে | পূর্বে | age',
    until: 'পর্যন্ত | মধ্যে | নাগাদ | porjonto | moddhe',
    after: `
      থেকে | পর | পরে | theke | por | pore | বাড়ি গিয়ে | বাড়ি ফিরে | bari giye | bari fire
    `,
    offsetSuffix: 'পর | পরে | por | pore',
    day: 'দিন* | din | diner | dine',
    week: 'সপ্তাহ* | soptah*',
    month: 'মাস* | mas | mash | mase | mashe | maser | masher',
    year: 'বছর* | সাল* | bochor* | bosor* | sal | sale',
    dayOfMonthSuffix: 'তারিখ* | লা | রা | ঠা | ই | শে | tarikh*',
    today: 'আজ | আজকে | এখন | aj | ajke | ekhon',
    tomorrow: 'আগামীকাল | কাল | kal',
    nextWeek: 'আগামী সপ্তাহ* | পরের সপ্তাহ* | সামনের সপ্তাহ*',
    lastMonth: 'গত মাস*',
    thisMonth: 'এই মাস* | এ মাস* | চলতি মাস* | ei mas*',
    nextMonth: `
      আগামী মাস* | পরের মাস* | সামনের মাস* | agami mas* | porer mas* | samner mas*
    `,
    lastYear: 'গত বছর* | goto bochor*',
    thisYear: 'এই বছর* | এ বছর* | এবছর* | চলতি বছর* | ei bochor* | ei bosor*',
    nextYear: 'আগামী বছর* | পরের বছর* | সামনের বছর* | agami bochor*',
    periodMiddle: 'মাঝামাঝি',
    periodEnd: 'শেষে | শেষের',
    unsupportedTime: 'ঈদ* | পূজা* | শীত* | গ্রীষ্ম* | দেড় | আড়াই | সাড়ে',
  },
  numbers: `
    এক/ek | দুই/দু/dui | তিন/tin | চার/char | পাঁচ/pach | ছয়/ছ/choy | সাত | আট | নয়/noy
    দশ/dosh | এগারো | বারো
  `,
  months: `
    জানুয়ার* | ফেব্রুয়ার* | মার্চ* | এপ্রিল* | মে | জুন* | জুলাই* | আগস্ট*/আগষ্ট* | সেপ্টেম্বর*
    অক্টোবর* | নভেম্বর* | ডিসেম্বর*
  `,
};
