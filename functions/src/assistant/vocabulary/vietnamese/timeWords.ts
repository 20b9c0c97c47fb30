import type { Vocabulary } from '../vocabulary';

export const VIETNAMESE_TIME_WORDS: Vocabulary = {
  concepts: {
    before: 'trước | trước khi',
    until: 'đến | cho đến | đến hết',
    after: 'sau | từ | kể từ',
    offsetPrefix: 'sau',
    offsetSuffix: 'nữa | sau | tháng sau | tuần sau',
    day: 'ngày | số ngày',
    week: 'tuần | tuần tới | tuần sau',
    month: 'tháng | tháng tới | tháng sau | số tháng | tháng tư',
    year: 'năm | năm tới',
    dayOfMonthPrefix: 'ngày | mùng',
    oneWeek: 'tuần này',
    halfYear: 'nửa năm',
    today: 'hôm nay | bây giờ',
    tomorrow: 'ngày mai | mai',
    nextWeek: 'tuần sau | tuần tới',
    lastMonth: 'tháng trước',
    thisMonth: 'tháng này',
    nextMonth: 'tháng sau | tháng tới',
    lastYear: 'năm ngoái | năm trước',
    thisYear: 'năm nay | cuối năm | cuối năm nay | hết năm nay',
    nextYear: 'năm sau | năm tới | sang năm',
    periodMiddle: 'giữa',
    periodEnd: 'cuối | cuối năm | cuối năm nay | hết năm nay',
    unsupportedTime: 'tết | mùa hè | mùa đông | rưỡi',
  },
  numbers: `
    một | hai | ba | bốn | năm | sáu | bảy | tám | chín | mười | mười một | mười hai
  `,
  months: `
    tháng 1/thg 1/tháng giêng | tháng 2/thg 2/tháng hai | tháng 3/thg 3/tháng ba
    tháng 4/thg 4/tháng tư | tháng 5/thg 5 | tháng 6/thg 6 | tháng 7/thg 7/tháng bảy
    tháng 8/thg 8/tháng tám | tháng 9/thg 9/tháng chín | tháng 10/thg 10/tháng mười
    tháng 11/thg 11/tháng mười một | tháng 12/thg 12/tháng mười hai
  `,
};
