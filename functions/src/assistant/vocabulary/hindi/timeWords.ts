import type { Vocabulary } from '../vocabulary';

export const HINDI_TIME_WORDS: Vocabulary = {
  concepts: {
    before: 'पहले | pehle | pahle | phle',
    until: 'तक | tak',
    after: `
      बाद | baad | घर जाकर | घर जाके | घर जा कर | ghar jaake | ghar jake | ghar jakar
      ghar jaakar
    `,
    offsetSuffix: 'बाद | में | baad | me | mein',
    day: 'दिन | दिनों | din | dino',
    week: 'हफ्त* | सप्ताह | haft*',
    month: 'महीन* | महिन* | माह | mahin* | maheen*',
    year: 'साल | वर्ष* | सालों | saal | sal',
    dayOfMonthSuffix: 'तारीख | tarikh | tareekh',
    halfYear: 'आधे साल | आधा साल',
    today: 'आज | अभी | aaj | abhi',
    tomorrow: 'कल | kal',
    nextWeek: 'अगले हफ्ते | अगले सप्ताह | agle hafte',
    lastMonth: 'पिछले महीने | pichle mahine',
    thisMonth: 'इस महीने | इसी महीने | is mahine | iss mahine | is month',
    nextMonth: 'अगले महीने | अगले माह | agle mahine | agle month',
    lastYear: 'पिछले साल | पिछले वर्ष | pichle saal',
    thisYear: `
      इस साल | इस वर्ष | इसी साल | साल के अंत | is saal | iss saal | is sal | is year
    `,
    nextYear: 'अगले साल | अगले वर्ष | agle saal | agle sal',
    periodMiddle: 'मध्य',
    periodEnd: 'अंत | आखिर | साल के अंत',
    unsupportedTime: 'दिवाली | होली | गर्मी* | सर्दी* | डेढ़ | ढाई | साढ़े | holi | dedh | dhai',
  },
  numbers: `
    एक/ek | दो/do | तीन/teen | चार/char | पांच/panch/paanch | छह/छः/छ/chhe/che | सात/saat
    आठ/aath | नौ/nau | दस/das | ग्यारह | बारह/barah
  `,
};
