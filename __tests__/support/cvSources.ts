import { DOCUMENT_CATALOGUE } from '../../src/lib/catalogue/documentCatalogue';
import { addDaysToDate } from '../../src/lib/dates/dateArithmetic';
import { buildDocument, buildProfile, buildVoyage } from './builders';

const ISSUERS = [
  'Maritime Administration of Ukraine',
  'Навчальний центр «Альфа», Одеса',
  'Trường Đại học Hàng hải Việt Nam',
  'Odesa Maritime Academy',
];
const VESSEL_PREFIXES = ['Nordic', 'Pacific', 'Hải Phòng', 'Чорноморськ', 'Atlantic'];
const VESSEL_SUFFIXES = [
  'Aurora',
  'Meridian',
  'Trader',
  'Star',
  'Endeavour',
  'Bay',
  'Spirit',
  'Pearl',
];
const RANKS_NEWEST_FIRST = ['master', 'chiefOfficer', 'secondOfficer', 'thirdOfficer'];

export function buildCvSource({ profile = {}, ...overrides } = {}) {
  return {
    profile: buildProfile(profile),
    documents: [],
    voyages: [],
    currentDate: '2027-01-08',
    interfaceLanguage: 'en',
    ...overrides,
  };
}

/** Three documents and no voyage. */
export function buildCadetCvSource() {
  return buildCvSource({
    profile: {
      displayName: 'মোহাম্মদ তানভীর রহমান',
      nationality: 'BD',
      birthDate: '2005-03-14',
      currentRank: 'deckCadet',
      availabilityDate: '2027-02-01',
      phoneNumber: '+880 1700 000 000',
      contactEmail: 'tanvir@example.test',
      nearestAirport: 'Chattogram (CGP)',
      spokenLanguages: 'Bengali, English (good)',
      education: 'Bangladesh Marine Academy, 2026',
    },
    documents: [
      buildDocument({
        name: 'Passport',
        category: 'passport',
        number: 'A01234567',
        issuer: 'DIP Dhaka',
        expiryDate: '2036-05-31',
      }),
      buildDocument({
        name: 'Basic Training',
        category: 'stcw',
        number: 'BT-26-3120',
        issuer: 'বাংলাদেশ মেরিন একাডেমি',
        expiryDate: '2031-05-31',
      }),
      buildDocument(),
    ],
  });
}

function buildMasterDocument(index) {
  const { title, category } = DOCUMENT_CATALOGUE[index] ?? {
    title: `Company Safety Course ${index}`,
    category: 'other',
  };
  const issueDate = addDaysToDate('2021-11-20', index * 29);
  const noExpiry = index % 7 === 6;
  return buildDocument({
    name: title,
    category,
    number: `UA-${48100 + index}/${issueDate.slice(0, 4)}`,
    issuer: ISSUERS[index % ISSUERS.length],
    issueDate,
    expiryDate: noExpiry ? null : addDaysToDate(issueDate, 1826),
    noExpiry,
  });
}

function buildMasterVoyage(index) {
  const signOn = addDaysToDate('2026-09-30', -210 * index);
  return buildVoyage({
    vesselName: `${VESSEL_PREFIXES[index % 5]} ${VESSEL_SUFFIXES[index % 8]}`,
    imo: String(9300000 + index),
    vesselType: ['tanker', 'bulk', 'general'][index % 3],
    flag: ['LR', 'MH', 'PA', 'AG'][index % 4],
    rank: RANKS_NEWEST_FIRST[Math.floor(index / 10)],
    signOn,
    signOff: index === 0 ? null : addDaysToDate(signOn, 120 + index),
    company: ['Northstar Ship Management', 'Vận tải biển Đông'][index % 2],
    grossTonnage: 161000 - index * 3700,
    deadweightTonnage: 299000 - index * 7100,
    engineType: ['MAN B&W 6S60MC-C', 'Wärtsilä RT-flex58'][index % 2],
    enginePowerKw: 25000 - index * 450,
  });
}

/** Sixty documents and forty voyages, with Ukrainian and Vietnamese text. */
export function buildMasterCvSource() {
  return buildCvSource({
    profile: {
      displayName: 'Олексій Ґалаґан-Євтушенко',
      nationality: 'UA',
      birthDate: '1979-09-02',
      currentRank: 'master',
      availabilityDate: '2027-06-15',
      phoneNumber: '+380 67 000 00 00',
      contactEmail: 'oleksii@example.test',
      address: '12 Nguyễn Thị Minh Khai\nHải Phòng, Việt Nam',
      nearestAirport: 'Cát Bi (HPH)',
      spokenLanguages: 'Ukrainian, English (fluent), Vietnamese',
      education: 'Odesa Maritime Academy, MSc Navigation, 2003',
      nextOfKin: 'Nguyễn Thị Phượng (wife), +84 90 000 00 00',
    },
    documents: Array.from({ length: 60 }, (_, index) => buildMasterDocument(index)),
    voyages: Array.from({ length: 40 }, (_, index) => buildMasterVoyage(index)),
  });
}
