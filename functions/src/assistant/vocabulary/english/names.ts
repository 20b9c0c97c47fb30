import { combinePhrases } from '../combinePhrases';
import type { Vocabulary } from '../vocabulary';

const TANKER_CERTIFICATES =
  'tanker cert* | tanker course | tanker training | tanker endorsement | tanker cop | dce';

/** Without one of `qualifiers`, a phrase refers to every tanker certificate. */
function listTankerCertificates(qualifiers: string): string {
  return `${TANKER_CERTIFICATES} | ${combinePhrases(qualifiers, TANKER_CERTIFICATES)}`;
}

export const ENGLISH_NAMES: Vocabulary = {
  documents: {
    passport: 'ppt | pass port | travel document | international passport',
    seamansBook: `
      seaman book | sea book | sbook | s book | seamansbook | record book | seaman card
    `,
    medicalFitness: `
      medical | med cert | med | fit to work | fitness | medical exam* | medical check*
    `,
    certificateOfCompetency: `
      licence | license | ticket | competency | chief mate certificate | master certificate
      national licence | national license
    `,
    gmdssOperator: `
      radio licence | radio license | radio certificate | radio operator | gmdss operator
    `,
    yellowFever: 'vaccin* | yf | yellow fever vaccin* | yellow fever shot | yellow book',
    drugAndAlcoholTest: 'drug | d and a | drug alcohol | drug and alcohol test',
    basicTraining: 'solas training | basic stcw | basic course | basic safety course',
    firePreventionAndFireFighting: 'fire fighting | firefighting | fire',
    advancedFireFighting: `
      fire fighting | firefighting | fire | advanced fire | adv fire | adv ff | advanced ff
      advance firefighting | adv firefighting
    `,
    elementaryFirstAid: 'first aid',
    medicalFirstAid: 'first aid | medical course | medical training',
    medicalCare: 'medical course | medical training',
    survivalCraft: `
      lifeboat | life boat | psc | rescue boat | proficiency in survival craft | survival
    `,
    personalSurvivalTechniques: 'survival',
    securityAwareness: 'security | isps',
    designatedSecurityDuties: 'security | isps',
    shipSecurityOfficer: 'security | isps | security officer',
    fastRescueBoats: 'fast rescue | frc',
    bridgeResourceManagement: 'bridge resource | bridge team',
    ecdisGeneric: 'ecdis',
    ecdisTypeSpecific: 'ecdis',
    basicOilChemicalTanker: listTankerCertificates(
      'basic | oil | chemical | basic oil | basic chemical',
    ),
    advancedOilTanker: `advanced tanker | ${listTankerCertificates('advanced | oil | advanced oil')}`,
    advancedChemicalTanker: `advanced tanker | ${listTankerCertificates('advanced | chemical | advanced chemical')}`,
    basicGasTanker: listTankerCertificates('basic | gas | lng | lpg | basic gas'),
    advancedGasTanker: `advanced tanker | ${listTankerCertificates('advanced | gas | lng | lpg | advanced gas')}`,
    ableSeafarerDeck: 'ab cert* | ab ticket* | ab cop',
    shipsCook: 'cook cert*',
    usCrewVisa: 'us visa | u s visa | usa visa | american visa | c1 | c1 d visa',
    usVisitorVisa: 'us visa | u s visa | usa visa | american visa | b1',
    schengenVisa: 'eu visa | europe* visa',
    offshoreMedical: 'offshore medical',
  },
  categories: {
    visa: 'visa',
    stcw: 'stcw | course | training | cop | stcw 95 | stcw 2010',
    flagEndorsement: `
      endorsement | flag endorsement | flag state endorsement | flag document | flag doc | coe
    `,
    medical: 'medical document | medical doc | medical paper',
  },
  ranks: {
    master: 'master | skipper | officer | deck officer',
    chiefOfficer: `
      co | choff | chief mate | first officer | 1st officer | officer | deck officer | chief
    `,
    secondOfficer: 'officer | deck officer',
    thirdOfficer: 'officer | deck officer',
    chiefEngineer: 'ce | cheng | chief | officer | engineer | engineer officer',
    secondEngineer: 'second eng | officer | engineer | engineer officer',
    thirdEngineer: 'third eng | officer | engineer | engineer officer',
    fourthEngineer: 'fourth eng | officer | engineer | engineer officer',
    deckCadet: 'cadet | cadetship | trainee | apprentice',
    engineCadet: 'cadet | cadetship | trainee | apprentice | trainee engineer | cadet engineer',
    electroTechnicalCadet: 'cadet | cadetship | trainee | apprentice | cadet electrician',
    chiefCook: 'cook',
    secondCook: 'cook',
  },
  vesselTypes: {
    tanker: `
      oil tanker | chemical tanker | gas tanker | product tanker | oil | tanker time
    `,
    bulk: 'dry bulk | bulkcarrier',
    container: 'box ship',
    other: 'ro ro | car carrier',
  },
  countries: {
    US: 'us | u s | america',
    AU: 'australian | aussie | oz',
    BR: 'brazilian',
    CA: 'canadian',
    SA: 'saudi',
  },
};
