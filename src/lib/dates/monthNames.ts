import { normalizeForSearch } from '../text/normalizeText';

/** Each row lists January to December; `/` separates the spellings of one month. */
const MONTH_NAME_ROWS = {
  english: `january/jan february/feb march/mar april/apr may june/jun july/jul august/aug
    september/sep/sept october/oct november/nov december/dec`,
  romanian: `ianuarie/ian februarie martie aprilie mai iunie/iun iulie/iul august septembrie
    octombrie noiembrie/noi decembrie`,
  filipino: `enero pebrero/peb marso abril mayo hunyo/hun hulyo/hul agosto setyembre/set oktubre
    nobyembre/nob disyembre/dis`,
  ukrainian: `січень/січня/січ лютий/лютого/лют березень/березня/бер квітень/квітня/кві/квіт
    травень/травня/тра/трав червень/червня/чер/черв липень/липня/лип серпень/серпня/сер/серп
    вересень/вересня/вер жовтень/жовтня/жов/жовт листопад/листопада/лис/лист
    грудень/грудня/гру/груд`,
  hindi: `जनवरी फ़रवरी/फरवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर/सितम्बर अक्टूबर/अक्तूबर
    नवंबर/नवम्बर दिसंबर/दिसम्बर`,
  bengali: `জানুয়ারি/জানুয়ারী ফেব্রুয়ারি/ফেব্রুয়ারী মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্টেম্বর অক্টোবর
    নভেম্বর ডিসেম্বর`,
  sinhala: `ජනවාරි පෙබරවාරි මාර්තු අප්‍රේල් මැයි ජූනි ජූලි අගෝස්තු සැප්තැම්බර් ඔක්තෝබර් නොවැම්බර්
    දෙසැම්බර්`,
  burmese: `ဇန်နဝါရီ ဖေဖော်ဝါရီ မတ် ဧပြီ မေ ဇွန် ဇူလိုင် ဩဂုတ်/သြဂုတ် စက်တင်ဘာ အောက်တိုဘာ နိုဝင်ဘာ
    ဒီဇင်ဘာ`,
  spanish: `enero/ene febrero marzo abril/abr mayo junio julio agosto/ago septiembre/setiembre
    octubre noviembre diciembre/dic`,
  portuguese: `janeiro fevereiro/fev março abril maio junho julho agosto setembro outubro/out
    novembro dezembro/dez`,
  french: `janvier/janv février/févr mars avril/avr mai juin juillet/juil août/aoû septembre
    octobre novembre décembre`,
  italian: `gennaio/gen febbraio marzo aprile maggio/mag giugno/giu luglio/lug agosto settembre
    ottobre/ott novembre dicembre`,
  german:
    'januar februar märz/mrz april mai juni juli august september oktober/okt november dezember',
  dutch:
    'januari februari maart/mrt/maa april mei juni juli augustus september oktober november december',
  norwegian:
    'januar februar mars/marts april mai/maj juni juli august september oktober november desember/des',
  indonesian: `januari februari/pebruari maret/mac april mei juni juli/julai agustus/agu/agt/ags/ogos
    september oktober november/nopember desember/disember`,
  polish: `stycznia/sty lutego/lut marca kwietnia/kwi maja czerwca/cze lipca/lip sierpnia/sie
    września/wrz października/paź listopada/lis grudnia/gru`,
  turkish: `ocak/oca şubat/şub mart nisan/nis mayıs/mayis haziran/haz temmuz/tem ağustos eylül/eyl
    ekim/eki kasım/kasim/kas aralık/aralik/ara`,
  russian: `января/янв февраля/фев марта/мар апреля/апр мая/май июня/июн июля/июл августа/авг
    сентября/сен октября/окт ноября/ноя декабря/дек`,
  greek: `ιανουαρίου/ιαν φεβρουαρίου/φεβ μαρτίου/μαρ απριλίου/απρ μαΐου/μαι ιουνίου/ιουν
    ιουλίου/ιουλ αυγούστου/αυγ σεπτεμβρίου/σεπ οκτωβρίου/οκτ νοεμβρίου/νοε δεκεμβρίου/δεκ`,
};

/** Maps each month name, in the form that `normalizeForSearch` returns, to its number (1 to 12). */
export const MONTH_NUMBERS: ReadonlyMap<string, number> = new Map(
  Object.values(MONTH_NAME_ROWS).flatMap((row) =>
    normalizeForSearch(row)
      .split(/\s+/)
      .flatMap((spellings, index) =>
        spellings.split('/').map((name) => [name, index + 1] as const),
      ),
  ),
);

/** Returns 1 to 12 for a month's name or abbreviation, or `null` for any other word. */
export function parseMonthName(name: string): number | null {
  return MONTH_NUMBERS.get(normalizeForSearch(name)) ?? null;
}
