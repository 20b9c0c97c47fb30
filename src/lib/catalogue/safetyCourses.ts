import { splitPhrases } from '../text/splitPhrases';
import type { CatalogueDefinitions } from './catalogueDefinition';

// Matches "Basic Rigging Training", but not "Basic STCW Training".
const INNER_SUBJECT_PATTERN =
  /\bbasic (?!safety|stcw|sea\b|marine|maritime|refresher|training|and\b)[a-z]+ (?:[a-z]+ )?(?:training|safety)/;
// Matches "Basic Training in Welding", but not "Basic Training in accordance with".
const TRAILING_SUBJECT_PATTERN = /basic training in (?!accordance|compliance|safety)/;

export const SAFETY_COURSES = {
  basicTraining: {
    title: 'Basic Training',
    category: 'stcw',
    aliases: splitPhrases(`
      BT | BST | Basic Safety | Basic Safety Training | STCW Basic
      Safety Familiarization and Basic Training | Huấn luyện nghiệp vụ cơ bản | 基本安全
    `),
    fallbackAliases: ['VI/1'],
    excludedNamePattern: new RegExp(
      `${INNER_SUBJECT_PATTERN.source}|${TRAILING_SUBJECT_PATTERN.source}`,
      'i',
    ),
    refresherYears: 5,
  },
  personalSurvivalTechniques: {
    title: 'Personal Survival Techniques',
    category: 'stcw',
    aliases: ['PST', 'Personal Survival', 'Sea Survival'],
    refresherYears: 5,
  },
  firePreventionAndFireFighting: {
    title: 'Fire Prevention and Fire Fighting',
    category: 'stcw',
    aliases: ['FPFF', 'Fire Prevention', 'Basic Fire Fighting', 'Basic Firefighting'],
    fallbackAliases: ['Fire Fighting', 'Firefighting'],
    excludedNamePattern: /helicopter|helideck/i,
    refresherYears: 5,
  },
  elementaryFirstAid: {
    title: 'Elementary First Aid',
    category: 'stcw',
    aliases: ['EFA', 'Basic First Aid'],
    fallbackAliases: ['First Aid'],
    excludedNamePattern: /\bmental|psychological/i,
  },
  personalSafetyAndSocialResponsibilities: {
    title: 'Personal Safety and Social Responsibilities',
    category: 'stcw',
    aliases: ['PSSR', 'Social Responsibility', 'Social Responsibilities'],
  },
  survivalCraft: {
    title: 'Survival Craft and Rescue Boats',
    category: 'stcw',
    aliases: splitPhrases(`
      PSCRB | SCRB | PSC&RB | CPSC | Survival Craft | Lifeboatman
      Survival Craft and Rescue Boats other than Fast Rescue Boats | 精通救生艇筏和救助艇
    `),
    refresherYears: 5,
  },
  fastRescueBoats: {
    title: 'Fast Rescue Boats',
    category: 'stcw',
    aliases: ['FRB', 'PFRB', 'Fast Rescue Craft'],
    refresherYears: 5,
  },
  advancedFireFighting: {
    title: 'Advanced Fire Fighting',
    category: 'stcw',
    aliases: splitPhrases(`
      AFF | ATFF | Advanced Firefighting | Advance Fire Fighting | Adv Fire Fighting
      Advanced Training in Fire Fighting | 高级消防
    `),
    refresherYears: 5,
  },
  medicalFirstAid: {
    title: 'Medical First Aid',
    category: 'stcw',
    aliases: ['MFA', 'MEFA', 'Medical Emergency First Aid', '精通急救'],
  },
  medicalCare: {
    title: 'Medical Care',
    category: 'stcw',
    aliases: splitPhrases(`
      MECA | Medicare | Medical Care on Board | Ship Captain's Medical | Ship Master's Medical
      船上医护
    `),
    refresherYears: 5,
  },
  shipSecurityOfficer: {
    title: 'Ship Security Officer',
    category: 'stcw',
    aliases: ['SSO', 'Vessel Security Officer', 'VI/5'],
  },
  securityAwareness: {
    title: 'Security Awareness',
    category: 'stcw',
    aliases: ['SAT', 'PSA', 'SSA', 'Security-Related Awareness', '保安意识'],
    excludedNamePattern: /\b(?:cyber|information|data|it)[ -]?security/i,
  },
  designatedSecurityDuties: {
    title: 'Designated Security Duties',
    category: 'stcw',
    aliases: splitPhrases(`
      DSD | SDSD | PDSD | STSDSD | VPDSD | Security Duties
      Security Awareness and Designated Security Duties
    `),
  },
} satisfies CatalogueDefinitions;
