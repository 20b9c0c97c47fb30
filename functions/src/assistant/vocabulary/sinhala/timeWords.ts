import type { Vocabulary } from '../vocabulary';

export const SINHALA_TIME_WORDS: Vocabulary = {
  concepts: {
    before: 'කලින් | පෙර | kalin',
    until: 'දක්වා | තෙක් | වෙනකම් | වනතුරු | තුරු | වන විට | wenakam',
    after: 'පසු | පස්සේ | සිට | ඉඳන් | passe',
    offsetSuffix: 'පසු | පස්සේ | කින් | passe | kin',
    day: 'දින | දවස්* | dawas* | dina',
    week: 'සති | sathi',
    month: 'මාස* | masa | mase',
    year: 'අවුරුදු | වසර* | වර්ෂ* | awurudu',
    dayOfMonthSuffix: 'වෙනිදා* | වැනිදා* | වනදා* | දා | වැනි | වෙනි | weni*',
    particle: 'ක් | ක | කට | k | kata',
    oneWeek: 'සතියක* | මේ සතිය*',
    oneMonth: 'මාසයක* | මාසෙක*',
    oneYear: 'අවුරුද්දක* | වසරක*',
    today: 'අද | දැන් | ada',
    tomorrow: 'හෙට | heta',
    nextWeek: 'ලබන සති* | ඊළඟ සතිය*',
    lastMonth: 'ගිය මාසේ | පසුගිය මාසයේ',
    thisMonth: 'මේ මාසේ | මේ මාසය* | මෙම මාසය* | me mase',
    nextMonth: 'ලබන මාසේ | ලබන මාසය* | ඊළඟ මාසේ | ඊළඟ මාසය* | labana mase',
    lastYear: 'ගිය අවුරුද්දේ | පසුගිය වසරේ',
    thisYear: 'මේ අවුරුද්ද* | මේ වසර* | මෙම වසර* | me awurudde',
    nextYear: 'ලබන අවුරුද්ද* | ලබන වසරේ | labana awurudde',
    periodMiddle: 'මැද',
    periodEnd: 'අග | අගදී',
    unsupportedTime: 'නත්තල* | හමාර*',
  },
  numbers: `
    එක් | දෙක*/deka* | තුන*/thuna* | හතර*/hathara* | පහ/පහක*/pahak* | හය*/haya* | හත/හතක*
    අට/අටක* | නවය*/නමය* | දහය* | එකොළහ* | දොළහ*
  `,
  months: `
    ජනවාරි*/දුරුතු | පෙබරවාරි*/නවම් | මාර්තු*/මැදින් | අප්‍රේල්*/බක් | මැයි*/වෙසක්
    ජූනි*/ජුනි*/පොසොන් | ජූලි*/ජුලි*/ඇසළ | අගෝස්තු*/නිකිණි | සැප්තැම්බර්*/බිනර | ඔක්තෝබර්*/වප්
    නොවැම්බර්*/ඉල් | දෙසැම්බර්*/උඳුවප්
  `,
};
