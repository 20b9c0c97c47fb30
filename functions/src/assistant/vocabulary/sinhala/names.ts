import type { Vocabulary } from '../vocabulary';

export const SINHALA_NAMES: Vocabulary = {
  documents: {
    passport: 'ගමන් බලපත්‍ර* | විදේශ ගමන් බලපත්‍ර* | පාස්පෝ* | පාස්පොට්* | ගමන් බලපත*',
    seamansBook: 'සීඩීසී* | සී ඩී සී | නාවික පොත* | නැවි පොත* | සීමන් බුක්* | සීමන්ස් බුක්*',
    medicalFitness: 'වෛද්‍ය* | මෙඩිකල්* | සෞඛ්‍ය*',
    certificateOfCompetency: 'නිපුණතා* | සීඕසී* | ප්‍රවීණතා* | බලපත්‍ර*',
    yellowFever: 'කහ උණ* | එන්නත* | යෙලෝ ෆීවර්',
    basicTraining: 'මූලික පුහුණු* | බේසික් ට්‍රේනිං | මූලික ආරක්ෂ*',
    firePreventionAndFireFighting: 'ගිනි නිවීම* | ෆයර් ෆයිටින්*',
    advancedFireFighting: 'ගිනි නිවීම* | ෆයර් ෆයිටින්* | උසස් ගිනි නිවීම*',
    elementaryFirstAid: 'ප්‍රථමාධාර*',
    medicalFirstAid: 'ප්‍රථමාධාර*',
    schengenVisa: 'ෂෙන්ගන්* | ශෙන්ගන්* | ෂෙංගන්*',
  },
  categories: {
    visa: 'වීසා* | විසා*',
    stcw: 'පාඨමාලා* | කෝස්*',
    flagEndorsement: 'එන්ඩෝස්මන්ට්* | අනුමැති* | පිටසන*',
  },
  ranks: {
    master: 'කපිතාන්* | කැප්ටන්* | මාස්ටර්*',
    chiefOfficer: 'ප්‍රධාන නිලධාරි* | ප්‍රධාන නිලධාරී* | චීෆ් ඔෆිසර්*',
    secondOfficer: 'දෙවන නිලධාර* | දෙවැනි නිලධාර* | සෙකන්ඩ් ඔෆිසර්*',
    thirdOfficer: 'තෙවන නිලධාර* | තුන්වන නිලධාර* | තුන්වැනි නිලධාර* | තර්ඩ් ඔෆිසර්*',
    chiefEngineer: 'ප්‍රධාන ඉංජිනේරු* | චීෆ් ඉංජිනියර්*',
    secondEngineer: 'දෙවන ඉංජිනේරු* | දෙවැනි ඉංජිනේරු*',
    thirdEngineer: 'තෙවන ඉංජිනේරු* | තුන්වන ඉංජිනේරු*',
    deckCadet: 'කැඩෙට්* | කැඩේට්*',
    engineCadet: 'කැඩෙට්* | කැඩේට්*',
    bosun: 'බෝසන්*',
  },
  vesselTypes: {
    tanker: 'ටැංකර්* | ටැන්කර්* | තෙල් නැව* | ටැංකි*',
    bulk: 'බල්ක්* | තොග',
    container: 'කන්ටේනර්* | බහාලුම්*',
    passenger: 'මගී',
  },
  countries: {
    US: 'ඇමරිකා* | ඇමෙරිකා* | ඇමරිකන් | අමෙරිකා*',
    CN: 'චීන*',
    PA: 'පැනමා*',
    LR: 'ලයිබීරියා*',
    AU: 'ඕස්ට්‍රේලියා*',
    LK: 'ශ්‍රී ලංකා* | ලංකා*',
  },
};
