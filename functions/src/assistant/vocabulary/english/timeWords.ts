import type { Vocabulary } from '../vocabulary';

export const ENGLISH_TIME_WORDS: Vocabulary = {
  concepts: {
    before: 'before | prior to | earlier than',
    until: `
      valid until | valid till | valid upto | valid up to | good until | good till | until | till
      til | untill | by | upto | up to | through | thru
    `,
    after: 'after | since | from | beyond',
    offsetPrefix: 'in | after',
    offsetSuffix: 'later | from now | from today',
    day: 'day | number of day | sleep',
    week: 'week | wk | wks',
    month: 'month | mth | mo | mos | mnth | mon',
    year: 'year | yr | yrs',
    dayOfMonthSuffix: 'st | nd | rd | th',
    particle: 'of | the | , | more',
    oneWeek: 'this week | coming week',
    halfYear: 'half a year | half year',
    oneYear: 'within the next year | in the next year | coming year',
    today: 'today | now | immediately | right away',
    tomorrow: 'tomorrow | tmrw',
    nextWeek: 'next week',
    lastMonth: 'last month',
    thisMonth: 'this month | end of the month | end of month | month end',
    nextMonth: 'next month | coming month',
    lastYear: 'last year | last yr',
    thisYear: `
      this year | end of the year | end of year | year end | current year | this yr
      before new year | by new year
    `,
    nextYear: 'next year | next yr',
    periodMiddle: 'mid | middle',
    periodEnd: `
      end of | late | end of the month | end of month | month end | end of the year | end of year
      year end
    `,
    unsupportedTime: `
      summer | winter | spring | autumn | christmas | easter | diwali | eid | monday | tuesday
      wednesday | thursday | friday | saturday | sunday | quarter | and a half | fortnight
    `,
  },
  numbers: `
    one/a/an | two/couple | three | four | five | six | seven | eight | nine | ten | eleven
    twelve
  `,
  months: 'jan | feb | mar | apr | may | jun | jul | aug | sep | oct | nov | dec',
};
