import type { Vocabulary } from '../vocabulary';

export const BENGALI_NAMES: Vocabulary = {
  documents: {
    passport: 'পাসপোর্ট* | passporter',
    seamansBook: 'সিডিসি* | সিম্যান* বুক* | সীম্যান* বুক* | নাবিক বই* | নলি',
    seafarerIdentityDocument: 'এসআইডি*',
    medicalFitness: 'মেডিকেল* | মেডিক্যাল* | স্বাস্থ্য* | চিকিৎসা* | ডাক্তারি',
    certificateOfCompetency: 'সিওসি* | লাইসেন্স* | যোগ্যতা* সনদ*',
    gmdssOperator: 'জিএমডিএসএস*',
    yellowFever: 'ইয়েলো ফিভার* | পীতজ্বর* | হলুদ জ্বর* | টিকা* | ভ্যাকসিন*',
    basicTraining: 'বেসিক ট্রেনিং* | বেসিক সেফটি* | মৌলিক প্রশিক্ষণ*',
    firePreventionAndFireFighting: 'ফায়ার ফাইটিং* | অগ্নিনির্বাপ*',
    advancedFireFighting: `
      ফায়ার ফাইটিং* | অগ্নিনির্বাপ* | অ্যাডভান্স* ফায়ার ফাইটিং* | এডভান্স* ফায়ার ফাইটিং*
    `,
    elementaryFirstAid: 'ফার্স্ট এইড* | প্রাথমিক চিকিৎসা*',
    medicalFirstAid: 'ফার্স্ট এইড* | প্রাথমিক চিকিৎসা*',
    schengenVisa: 'শেনজেন* | শেঙ্গেন* | সেনজেন* | শেনগেন*',
  },
  categories: {
    visa: 'ভিসা* | visar',
    stcw: 'কোর্স* | এসটিসিডব্লিউ',
    flagEndorsement: 'এনডোর্সমেন্ট* | এন্ডোর্সমেন্ট*',
  },
  ranks: {
    master: 'ক্যাপ্টেন* | মাস্টার*',
    chiefOfficer: 'চিফ অফিসার* | চীফ অফিসার* | চিফ মেট* | প্রধান কর্মকর্তা*',
    secondOfficer: 'সেকেন্ড অফিসার* | দ্বিতীয় অফিসার* | সেকেন্ড মেট*',
    thirdOfficer: 'থার্ড অফিসার* | তৃতীয় অফিসার* | থার্ড মেট*',
    chiefEngineer: 'চিফ ইঞ্জিনিয়ার* | চীফ ইঞ্জিনিয়ার* | প্রধান প্রকৌশলী*',
    secondEngineer: 'সেকেন্ড ইঞ্জিনিয়ার*',
    thirdEngineer: 'থার্ড ইঞ্জিনিয়ার*',
    fourthEngineer: 'ফোর্থ ইঞ্জিনিয়ার*',
    deckCadet: 'ক্যাডেট*',
    engineCadet: 'ক্যাডেট*',
    bosun: 'বোসান* | সারেং*',
    ableSeafarer: 'এবি',
    oiler: 'অয়েলার*',
  },
  vesselTypes: {
    tanker: 'ট্যাংকার* | ট্যাঙ্কার* | তেলবাহী | tankere',
    bulk: 'বাল্ক* | বাল্ক ক্যারিয়ার*',
    container: 'কন্টেইনার* | কনটেইনার* | কন্টেনার*',
    offshore: 'অফশোর*',
    passenger: 'যাত্রীবাহী | ক্রুজ*',
  },
  countries: {
    US: 'আমেরিকা* | মার্কিন | ইউএস* | যুক্তরাষ্ট্র*',
    CN: 'চীন* | চায়না*',
    PA: 'পানামা*',
    LR: 'লাইবেরিয়া*',
    MH: 'মার্শাল*',
    AU: 'অস্ট্রেলিয়া*',
    BD: 'বাংলাদেশ*',
  },
};
