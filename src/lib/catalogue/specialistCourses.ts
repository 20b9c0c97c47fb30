import { splitPhrases } from '../text/splitPhrases';
import type { CatalogueDefinitions } from './catalogueDefinition';

export const SPECIALIST_COURSES = {
  basicOilChemicalTanker: {
    title: 'Basic Oil and Chemical Tanker Training',
    category: 'stcw',
    aliases: splitPhrases(`
      BTOCT | BTOC | OCTF | OCTCO | Basic Oil Tanker | Basic Chemical Tanker
      Basic Oil and Chemical | Oil and Chemical Tanker Familiarization | Basic Tanker Training
      Basic Training for Oil and Chemical Tanker
    `),
    fallbackAliases: splitPhrases(`
      Oil and Chemical Tanker | Tanker Familiarization | Tanker Familiarisation | Basic Tanker
    `),
    refresherYears: 5,
  },
  advancedOilTanker: {
    title: 'Advanced Oil Tanker Training',
    category: 'stcw',
    aliases: ['ATOT', 'TASCO', 'Advanced Oil', 'Advanced Training for Oil Tanker'],
    refresherYears: 5,
  },
  advancedChemicalTanker: {
    title: 'Advanced Chemical Tanker Training',
    category: 'stcw',
    aliases: splitPhrases(`
      ATCT | CHEMCO | Advanced Chemical | Advanced Training for Chemical Tanker
    `),
    refresherYears: 5,
  },
  basicGasTanker: {
    title: 'Basic Liquefied Gas Tanker Training',
    category: 'stcw',
    aliases: splitPhrases(`
      LGTF | BTLGT | GTFC | Basic Gas Tanker | Basic Gas Tanker Training
      Gas Tanker Familiarization | Gas Tanker Familiarisation
      Basic Training for Liquefied Gas Tanker
    `),
    fallbackAliases: ['Gas Tanker', 'Basic Gas'],
    refresherYears: 5,
  },
  advancedGasTanker: {
    title: 'Advanced Liquefied Gas Tanker Training',
    category: 'stcw',
    aliases: splitPhrases(`
      GASCO | ATLGT | Advanced Gas | Advanced Training for Liquefied Gas Tanker
    `),
    refresherYears: 5,
  },
  crowdManagement: {
    title: 'Crowd Management',
    category: 'stcw',
    aliases: ['Crowd Control'],
    refresherYears: 5,
  },
  crisisManagement: {
    title: 'Crisis Management and Human Behaviour',
    category: 'stcw',
    aliases: ['CMHB', 'Crisis Management'],
    refresherYears: 5,
  },
  gasFuelledShips: {
    title: 'IGF Code Training',
    category: 'stcw',
    aliases: splitPhrases(`
      IGF | IGF Code | IGF Basic Training | Gas-Fuelled Ships | Gas-Fueled Ships
      Basic Training for Service on Ships Subject to the IGF Code
      Basic Training for Ships Subject to the IGF Code
    `),
    refresherYears: 5,
  },
  polarWaters: {
    title: 'Polar Waters Training',
    category: 'stcw',
    aliases: splitPhrases(`
      Polar Code | Polar Waters | Polar Basic Training
      Basic Training for Ships Operating in Polar Waters
    `),
    refresherYears: 5,
  },
  ecdisGeneric: {
    title: 'ECDIS',
    category: 'stcw',
    aliases: splitPhrases(`
      ECDIS Generic | Model Course 1.27 | Electronic Chart Display and Information System
    `),
  },
  radarArpa: {
    title: 'Radar/ARPA',
    category: 'stcw',
    aliases: splitPhrases(`
      ARPA | ROC-ARPA | RANSCO | Radar Navigation | Radar Observer | Radar Simulator
      Automatic Radar Plotting Aids
    `),
    fallbackAliases: ['Radar'],
  },
  bridgeResourceManagement: {
    title: 'Bridge Resource Management',
    category: 'stcw',
    aliases: ['BRM', 'BTM', 'SSBT', 'Bridge Team Management', 'Bridge Teamwork'],
    fallbackAliases: splitPhrases(`
      HELM | Human Element, Leadership and Management | Maritime Resource Management
    `),
    refresherYears: 5,
  },
  engineResourceManagement: {
    title: 'Engine Resource Management',
    category: 'stcw',
    aliases: splitPhrases(`
      ERM | ERRM | Engine Room Resource Management | Engine Team Management
    `),
    refresherYears: 5,
  },
  highVoltage: {
    title: 'High Voltage',
    category: 'stcw',
    aliases: ['HV'],
  },
  dangerousGoods: {
    title: 'Dangerous Goods (HAZMAT)',
    category: 'stcw',
    aliases: splitPhrases(`
      HAZMAT | IMDG | Dangerous Goods | Hazardous Materials | Hazardous Cargo
      Dangerous and Hazardous
    `),
  },
} satisfies CatalogueDefinitions;
