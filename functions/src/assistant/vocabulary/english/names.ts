import type { Vocabulary } from '../vocabulary';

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
    basicOilChemicalTanker:
      'tanker cert* | tanker course | tanker training | tanker endorsement | dce',
    advancedOilTanker: `
      tanker cert* | tanker course | tanker training | tanker endorsement | dce | advanced tanker
      advanced tanker training
    `,
    advancedChemicalTanker: `
      tanker cert* | tanker course | tanker training | tanker endorsement | dce | advanced tanker
      advanced tanker training
    `,
    basicGasTanker: 'tanker cert* | tanker course | tanker training | tanker endorsement | dce',
    advancedGasTanker: `
      tanker cert* | tanker course | tanker training | tanker endorsement | dce | advanced tanker
      advanced tanker training
    `,
    ableSeafarerDeck: 'ab cert* | ab ticket | ab cop',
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
      endorsement | flag endorsement | flag state endorsement | flag document | flag doc
    `,
    medical: 'medical document | medical doc | medical paper',
  },
  ranks: {
    master: 'master | skipper',
    chiefOfficer: 'co | choff | chief mate | first officer | 1st officer',
    chiefEngineer: 'ce | cheng',
    secondEngineer: 'second eng',
    thirdEngineer: 'third eng',
    fourthEngineer: 'fourth eng',
    deckCadet: 'cadet | cadetship | trainee | apprentice',
    engineCadet: 'cadet | cadetship | trainee | apprentice',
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
  },
  countries: {
    US: 'us | u s | america',
    AU: 'australian | aussie',
    BR: 'brazilian',
    CA: 'canadian',
    SA: 'saudi',
  },
};
