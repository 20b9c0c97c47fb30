import { splitPhrases } from '../text/splitPhrases';
import type { CatalogueDefinitions } from './catalogueDefinition';

export const OTHER_DOCUMENTS = {
  medicalFitness: {
    title: 'Seafarer Medical Certificate',
    category: 'medical',
    aliases: splitPhrases(`
      ENG1 | ENG 1 | PEME | Medical Fitness | Medical Examination
      Medical Certificate for Service at Sea | Health Certificate for Seafarers
      Physical Examination | Certificate of Fitness for Sea Service | Certificado médico
      Медичне свідоцтво | Giấy chứng nhận sức khỏe | Sertifikat Kesehatan | Świadectwo zdrowia
      Sağlık raporu | Helseerklæring | 健康证明
    `),
    fallbackAliases: splitPhrases(`
      Medical Certificate | Health Certificate | Fitness Certificate | Medical Report | Medikal
      Медкомісія | 体检 | मेडिकल | মেডিকেল
    `),
    excludedNamePattern: /first aid|awareness|health (?:and|&) safety/i,
  },
  drugAndAlcoholTest: {
    title: 'Drug and Alcohol Test',
    category: 'medical',
    aliases: splitPhrases(`
      D&A | Drug and Alcohol | Alcohol and Drug | Drug Test | Drug Screening | Alcohol Test
    `),
  },
  yellowFever: {
    title: 'Yellow Fever Vaccination',
    category: 'other',
    aliases: splitPhrases(`
      ICVP | Yellow Fever | Yellow Card | International Certificate of Vaccination
      Fièvre jaune | Febra galbenă | Жовта лихоманка | Sốt vàng | 黄热病
    `),
  },
  offshoreMedical: {
    title: 'Offshore Medical Certificate',
    category: 'medical',
    aliases: splitPhrases(`
      OGUK | OEUK | UKOOA | OGUK Medical | OEUK Medical | Offshore Medical Fitness
      Medical Certificate of Fitness for Offshore Work
    `),
  },
  shipsCook: {
    title: "Ship's Cook Certificate",
    category: 'other',
    aliases: ["Ship's Cook", 'NC III', 'NC3', "Ship's Catering"],
    fallbackAliases: ['Cook'],
  },
  ecdisTypeSpecific: {
    title: 'ECDIS Type-Specific Training',
    category: 'other',
    aliases: splitPhrases(`
      Type Specific | Furuno ECDIS | JRC ECDIS | Transas ECDIS | Wärtsilä ECDIS | Sperry ECDIS
      Kongsberg ECDIS | ECDIS Familiarization | ECDIS Familiarisation
    `),
    fallbackAliases: ['Furuno', 'JRC', 'Transas'],
  },
  offshoreSurvival: {
    title: 'Offshore Survival (BOSIET/FOET/HUET)',
    category: 'other',
    aliases: splitPhrases(`
      BOSIET | FOET | HUET | Offshore Survival
      Basic Offshore Safety Induction and Emergency Training
      Further Offshore Emergency Training | Helicopter Underwater Escape Training
    `),
    refresherYears: 4,
  },
  dynamicPositioning: {
    title: 'Dynamic Positioning Certificate',
    category: 'other',
    aliases: ['DPO', 'DP', 'Dynamic Positioning', 'Dynamic Positioning Operator'],
    refresherYears: 5,
  },
  employmentAgreement: {
    title: "Seafarer's Employment Agreement",
    category: 'other',
    aliases: ['SEA', 'Employment Agreement', 'Contract of Employment'],
  },
  serviceLetter: {
    title: 'Sea Service Letter',
    category: 'other',
    aliases: splitPhrases(`
      Testimonial | Service Letter | Sea Service Testimonial | Sea Time Letter
    `),
    fallbackAliases: ['Certificate of Sea Service'],
  },
  // The next two courses are not STCW training, but their names contain the aliases of STCW courses.
  windIndustryTraining: {
    title: 'GWO Wind Industry Training',
    category: 'other',
    aliases: splitPhrases(`
      GWO BST | GWO Basic Safety | GWO Basic Training | GWO Basic Safety Training
      GWO Sea Survival | Global Wind Organisation Basic Safety Training
      Global Wind Organisation Sea Survival
    `),
    fallbackAliases: ['GWO', 'GWO First Aid'],
  },
  hydrogenSulphideTraining: {
    title: 'Hydrogen Sulphide (H2S) Training',
    category: 'other',
    aliases: ['Basic H2S', 'H2S Training (Basic)'],
    fallbackAliases: ['H2S'],
  },
} satisfies CatalogueDefinitions;
