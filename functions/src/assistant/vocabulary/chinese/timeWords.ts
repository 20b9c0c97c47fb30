import type { Vocabulary } from '../vocabulary';

export const CHINESE_TIME_WORDS: Vocabulary = {
  concepts: {
    before: '前 | 之前 | 以前',
    until: '到 | 至 | 截至 | 为止',
    after: '以来 | 从 | 起 | 之后 | 以后',
    offsetPrefix: '再过',
    offsetSuffix: '后 | 之后 | 以后',
    day: '天 | 天数',
    week: '周 | 星期 | 礼拜',
    month: '月 | 个月',
    year: '年',
    dayOfMonthSuffix: '日 | 号',
    particle: '个 | 份',
    oneWeek: '这周 | 本周',
    halfYear: '半年',
    today: '今天 | 现在',
    tomorrow: '明天',
    nextWeek: '下周 | 下星期 | 下个星期',
    lastMonth: '上个月 | 上月',
    thisMonth: '这个月 | 本月 | 这月',
    nextMonth: '下个月 | 下月',
    lastYear: '去年',
    thisYear: '今年 | 年底 | 今年年底 | 今年底',
    nextYear: '明年 | 明年年底 | 明年底',
    periodMiddle: '中旬',
    periodEnd: '底 | 末 | 下旬 | 年底 | 今年年底 | 今年底 | 明年年底 | 明年底',
    unsupportedTime: '春节 | 过年 | 夏天 | 冬天 | 国庆 | 上半年 | 下半年 | 季度 | 半',
  },
  numbers: `
    一 | 二/两 | 三 | 四 | 五 | 六 | 七 | 八 | 九 | 十 | 十一 | 十二 | 十三 | 十四 | 十五 | 十六
    十七 | 十八 | 十九 | 二十 | 二十一 | 二十二 | 二十三 | 二十四 | 二十五 | 二十六 | 二十七
    二十八 | 二十九 | 三十 | 三十一
  `,
  months: `
    1月/一月 | 2月/二月 | 3月/三月 | 4月/四月 | 5月/五月 | 6月/六月 | 7月/七月 | 8月/八月
    9月/九月 | 10月/十月 | 11月/十一月 | 12月/十二月
  `,
};
