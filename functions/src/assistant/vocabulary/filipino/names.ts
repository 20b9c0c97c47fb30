import type { Vocabulary } from '../vocabulary';

export const FILIPINO_NAMES: Vocabulary = {
  documents: {
    passport: 'pasaporte*',
    medicalFitness: 'medikal | nagpamedical | saan ako nagpamedical',
    certificateOfCompetency: 'lisensya* | lisensiya*',
    seamansBook: 'libreta',
    yellowFever: 'bakuna*',
  },
  categories: {
    stcw: 'kurso* | pagsasanay',
  },
  ranks: {
    master: 'kapitan',
    chiefEngineer: 'hepe',
    secondOfficer: 'segundo | segundo opisyal',
    thirdOfficer: 'tersero | tersero opisyal',
    deckCadet: 'kadete',
    engineCadet: 'kadete',
    ableSeafarer: 'timonel',
    bosun: 'maestro amo',
    chiefCook: 'mayor | kusinero',
  },
  vesselTypes: {
    passenger: 'pampasahero*',
  },
  countries: {
    US: 'amerika',
    CN: 'tsina',
    PH: 'pilipinas',
  },
};
