import type { Vocabulary } from '../vocabulary';

export const ROMANIAN_NAMES: Vocabulary = {
  documents: {
    passport: 'pasaport*',
    seamansBook: 'carnet* | carnet* de marinar | livret*',
    medicalFitness: `
      medical* | fisa medicala | fisei medicale | aviz* medical* | analize* | analize* medical*
      vizita medicala | control* medical*
    `,
    certificateOfCompetency:
      'brevet* | certificat* de competenta | certificat* de capacitate | licent*',
    yellowFever: 'febr* galben* | vaccin*',
    drugAndAlcoholTest: 'antidrog | drog* | test* antidrog | test* de droguri | alcool',
    basicTraining: `
      curs* de baza | instruire* de baza | pregatire* de baza | siguranta de baza
    `,
    firePreventionAndFireFighting: `
      incendi* | psi | stinger* incendi* | lupta contra incendi* | lupta cu focul
    `,
    advancedFireFighting: `
      incendi* | psi | stinger* incendi* | lupta contra incendi* | lupta cu focul
      incendi* avansat* | psi avansat
    `,
    elementaryFirstAid: 'prim* ajutor',
    medicalFirstAid: 'prim* ajutor',
    medicalCare: 'ingrijir* medical*',
    survivalCraft: `
      barci de salvare | barca de salvare | ambarcatiuni de salvare | mijloace de salvare
    `,
    personalSurvivalTechniques: 'supravietuire',
    securityAwareness: 'securitate',
    designatedSecurityDuties: 'securitate',
    shipSecurityOfficer: 'securitate',
    fastRescueBoats: 'barc* rapid* | barc* rapid* de salvare',
    highVoltage: 'inalta tensiune',
    dangerousGoods: 'marfuri periculoase',
  },
  categories: {
    visa: 'viza | vize* | vizei',
    stcw: 'curs* | stcw ul | stcw uri*',
    flagEndorsement: 'andors* | endorsement* | atestat* | atestat* de recunoastere',
  },
  ranks: {
    master: 'comandant* | cdt',
    chiefOfficer: 'capitan* | secund* | capitan* secund* | ofiter* secund*',
    secondOfficer: 'ofiter* 2 | ofiter* ii | ofiter* doi | ofiter* punte 2',
    thirdOfficer: 'ofiter* 3 | ofiter* iii | ofiter* trei | ofiter* punte 3',
    chiefEngineer: 'sef* mecanic* | mecanic* sef',
    secondEngineer: 'mecanic* secund* | secund* mecanic* | mecanic* 2',
    thirdEngineer: 'mecanic* 3',
    fourthEngineer: 'mecanic* 4',
    deckCadet: 'cadet* | practicant*',
    engineCadet: 'cadet* | practicant*',
    bosun: 'nostrom* | sef* de echipaj',
    ableSeafarer: 'timonier*',
    motorman: 'motorist*',
    chiefCook: 'bucatar*',
    secondCook: 'bucatar*',
  },
  vesselTypes: {
    tanker: 'tanc* | petrolier* | chimic*',
    bulk: 'vrachier* | mineralier*',
    container: 'portcontainer* | container*',
    passenger: 'pasager* | croazier*',
    general: 'cargou* | marfuri generale',
  },
  countries: {
    US: 'sua | american* | statele unite',
    CN: 'chinez*',
    PA: 'panamez*',
    LR: 'liberian*',
    MT: 'maltez*',
    AU: 'australian*',
    RO: 'roman*',
    MH: 'insulele marshall',
    BR: 'brazilia',
  },
};
