import { addDaysToDate, addMonthsToDate } from '../../src/lib/dates/dateArithmetic';
import type { IsoDate } from '../../src/lib/dates/isoDate';
import { createBlankDocument } from '../../src/lib/documents/createBlankDocument';
import {
  DEFAULT_ALERT_WINDOW_DAYS,
  type DocumentCategory,
} from '../../src/lib/documents/documentFields';
import type { DocumentContent } from '../../src/lib/documents/vaultDocument';
import { DEFAULT_PROFILE_CONTENT } from '../../src/lib/profile/profile';
import { getDemoRecordId } from './getDemoRecordId';

type DocumentRow = [
  category: DocumentCategory,
  name: string,
  number: string,
  issuer: string,
  ageInDays: number,
  validityMonths: number | null,
];

// The numbers, the clinic, the training centre and the company are fictional.
const AUTHORITY = 'Romanian Naval Authority';
const CLINIC = 'Tomis Maritime Clinic, Constanța';
const TRAINING_CENTRE = 'Pontus Maritime Training Centre';
const FLAG_REGISTRY = 'Republic of the Marshall Islands';
const COMPANY = 'Northstrand Tankers';

const EXPIRING_MEDICAL_ROW: DocumentRow = [
  'medical',
  'Seafarer Medical Certificate',
  'MED-48213',
  CLINIC,
  668,
  24,
];
const ARCHIVED_MEDICAL_ROW: DocumentRow = [
  'medical',
  'Seafarer Medical Certificate',
  'MED-31877',
  CLINIC,
  1380,
  24,
];
const UNREVIEWED_ROW: DocumentRow = [
  'stcw',
  'Polar Waters Training',
  'PW-00931',
  TRAINING_CENTRE,
  118,
  60,
];

// prettier-ignore
const SCANNED_ROWS: DocumentRow[] = [
  ['passport', 'Passport', '058214763', 'Romania', 1510, 120],
  ['seamansBook', "Seaman's Book", 'CT-27415', AUTHORITY, 840, 60],
  ['coc', 'Certificate of Competency (OOW Deck)', 'CC-104582', AUTHORITY, 610, 60],
  ['coc', 'GMDSS Operator Certificate', 'GOC-22871', AUTHORITY, 610, 60],
  ['stcw', 'Basic Training', 'BT-77120', TRAINING_CENTRE, 870, 60],
  ['stcw', 'Advanced Fire Fighting', 'AFF-30945', TRAINING_CENTRE, 1690, 60],
  ['visa', 'US C1/D Visa', 'R4471902', 'US Embassy, Bucharest', 1802, 60],
  ['visa', 'Australian Maritime Crew Visa', '1579402266', 'Department of Home Affairs', 1108, 36],
];

// prettier-ignore
const UNSCANNED_ROWS: DocumentRow[] = [
  ['medical', 'Drug and Alcohol Test', 'DA-90412', CLINIC, 110, 12],
  ['medical', 'Yellow Fever Vaccination', 'YF-11804', CLINIC, 3320, null],
  ['seamansBook', "Seafarer's Identity Document", 'SID-640217', AUTHORITY, 840, 60],
  ['seamansBook', "Marshall Islands Seaman's Book", 'MH-882140', FLAG_REGISTRY, 590, 60],
  ['flagEndorsement', 'Marshall Islands Flag Endorsement', 'MH-E-530981', FLAG_REGISTRY, 590, 59],
  ['flagEndorsement', 'Liberia Flag Endorsement', 'LR-1730266', 'Republic of Liberia', 560, 58],
  ['visa', 'China Entry Visa', 'K7720418', 'Chinese Embassy, Bucharest', 125, 24],
  ['stcw', 'Personal Survival Techniques', 'PST-77121', TRAINING_CENTRE, 870, 60],
  ['stcw', 'Fire Prevention and Fire Fighting', 'FF-77122', TRAINING_CENTRE, 868, 60],
  ['stcw', 'Survival Craft and Rescue Boats', 'SC-41066', TRAINING_CENTRE, 1660, 60],
  ['stcw', 'Fast Rescue Boats', 'FRB-08314', TRAINING_CENTRE, 1120, 60],
  ['stcw', 'Medical First Aid', 'MFA-52770', TRAINING_CENTRE, 2450, null],
  ['stcw', 'Medical Care', 'MC-19358', TRAINING_CENTRE, 365, 60],
  ['stcw', 'Ship Security Officer', 'SSO-14492', TRAINING_CENTRE, 1130, null],
  ['stcw', 'Security Awareness', 'SA-60735', TRAINING_CENTRE, 3330, null],
  ['stcw', 'Designated Security Duties', 'DSD-60736', TRAINING_CENTRE, 3328, null],
  ['stcw', 'Basic Oil and Chemical Tanker Training', 'OCT-25109', AUTHORITY, 380, 60],
  ['stcw', 'Advanced Oil Tanker Training', 'AOT-12683', AUTHORITY, 1540, 60],
  ['stcw', 'Advanced Chemical Tanker Training', 'ACT-09417', AUTHORITY, 855, 60],
  ['stcw', 'ECDIS', 'EC-33852', TRAINING_CENTRE, 2470, null],
  ['stcw', 'Radar/ARPA', 'RA-29140', TRAINING_CENTRE, 2480, null],
  ['stcw', 'Bridge Resource Management', 'BRM-18526', TRAINING_CENTRE, 620, 60],
  ['stcw', 'Dangerous Goods (HAZMAT)', 'DG-07793', TRAINING_CENTRE, 1140, 60],
  ['other', 'ECDIS Type-Specific Training', 'TS-40218', TRAINING_CENTRE, 1360, null],
  ['other', "Seafarer's Employment Agreement", 'SEA-2291', COMPANY, 104, 8],
  ['other', 'Sea Service Letter', 'SSL-1874', COMPANY, 170, null],
  ['other', 'Enclosed Space Entry', 'ESE-05561', TRAINING_CENTRE, 135, 60],
];

function buildDocument(row: DocumentRow, currentDate: IsoDate): DocumentContent {
  const [category, name, number, issuer, ageInDays, validityMonths] = row;
  const issueDate = addDaysToDate(currentDate, -ageInDays);
  return {
    ...createBlankDocument(DEFAULT_PROFILE_CONTENT),
    category,
    name,
    number,
    issuer,
    issueDate,
    expiryDate: validityMonths === null ? null : addMonthsToDate(issueDate, validityMonths),
    noExpiry: validityMonths === null,
    alertWindowDays: DEFAULT_ALERT_WINDOW_DAYS[category],
  };
}

/** Returns a blank document whose extraction result has the fields of `printedDocument`. */
function buildUnreviewedScan(printedDocument: DocumentContent): DocumentContent {
  const { name, category, number, issuer, issueDate, expiryDate, noExpiry } = printedDocument;
  const fieldConfidence = {
    name: 0.9,
    category: 0.9,
    number: 0.5,
    issuer: 0.8,
    issueDate: 0.9,
    expiryDate: 0.9,
    noExpiry: 0.9,
  };
  return {
    ...createBlankDocument(DEFAULT_PROFILE_CONTENT),
    imageIds: printedDocument.imageIds,
    extractionState: 'needsReview',
    extractionResult: {
      fields: { name, category, number, issuer, issueDate, expiryDate, noExpiry },
      fieldConfidence,
      ambiguousFields: [],
      confidence: Math.min(...Object.values(fieldConfidence)),
    },
  };
}

/** `saveScan` stores an image of its argument and resolves to the image id. */
export async function buildDemoDocuments(
  currentDate: IsoDate,
  saveScan: (document: DocumentContent) => Promise<string>,
): Promise<(DocumentContent & { id: string })[]> {
  async function buildScannedDocument(row: DocumentRow): Promise<DocumentContent> {
    const document = buildDocument(row, currentDate);
    return { ...document, imageIds: [await saveScan(document)] };
  }

  const archivedAt = new Date(addMonthsToDate(currentDate, -21)).toISOString();
  return [
    { ...(await buildScannedDocument(ARCHIVED_MEDICAL_ROW)), archivedAt },
    {
      ...(await buildScannedDocument(EXPIRING_MEDICAL_ROW)),
      predecessorId: getDemoRecordId('document', 0),
    },
    buildUnreviewedScan(await buildScannedDocument(UNREVIEWED_ROW)),
    ...(await Promise.all(SCANNED_ROWS.map(buildScannedDocument))),
    ...UNSCANNED_ROWS.map((row) => buildDocument(row, currentDate)),
  ].map((document, index) => ({ ...document, id: getDemoRecordId('document', index) }));
}
