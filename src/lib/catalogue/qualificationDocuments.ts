import { splitPhrases } from '../text/splitPhrases';
import type { CatalogueDefinitions } from './catalogueDefinition';

export const OPEN_REGISTRY_NAMES = splitPhrases(`
  Panama | Panamanian | Liberia | Liberian | Marshall Islands | RMI | Malta | Maltese | Bahamas
  Cyprus | Antigua | Bermuda | Cayman | Isle of Man | Vanuatu | Belize | Palau | Barbados
`);

function listRegistryAliases(documentNames: string[]): string[] {
  return OPEN_REGISTRY_NAMES.flatMap((registryName) =>
    documentNames.map((documentName) => `${registryName} ${documentName}`),
  );
}

export const QUALIFICATION_DOCUMENTS = {
  certificateOfCompetency: {
    title: 'Certificate of Competency',
    category: 'coc',
    aliases: splitPhrases(`
      CoC | Certificate of Competence | Certificat de competență
      Giấy chứng nhận khả năng chuyên môn | Sertifikat Keahlian | 适任证书
    `),
    fallbackAliases: splitPhrases(`
      Licence | License | Ticket | Brevet | Диплом | OOW | EOOW
      Officer in Charge of a Navigational Watch | Officer in Charge of an Engineering Watch
      Officer of the Watch | Master Mariner | Master Unlimited | Chief Mate | Second Mate
      Chief Engineer | Second Engineer | Electro-Technical Officer | MEO Class
    `),
  },
  merchantMarinerCredential: {
    title: 'Merchant Mariner Credential',
    category: 'coc',
    aliases: ['MMC'],
  },
  gmdssOperator: {
    title: 'GMDSS Operator Certificate',
    category: 'coc',
    aliases: splitPhrases(`
      GMDSS | GOC | ROC | General Operator's Certificate | Restricted Operator's Certificate
      GMDSS Radio Operator | GMDSS Certificate of Competency
      Global Maritime Distress and Safety System
    `),
  },
  flagEndorsement: {
    title: 'Flag Endorsement',
    category: 'flagEndorsement',
    aliases: [
      ...splitPhrases(`
      FSE | CEC | CoR | Flag State Endorsement | Flag Licence | Flag License
      Certificate of Recognition | Certificate of Equivalent Competency
      Endorsement Attesting the Recognition | Endorsement of Recognition
      Refrendo de reconocimiento
    `),
      ...listRegistryAliases(['Endorsement', 'Licence', 'License']),
    ],
    fallbackAliases: ['Endorsement', 'Endoso', 'Refrendo'],
  },
  receiptOfApplication: {
    title: 'Certificate of Receipt of Application',
    category: 'flagEndorsement',
    aliases: splitPhrases(`
      CRA | Acknowledgement of Application | Confirmation of Application
      Transitory Certificate
    `),
  },
  flagSeamansBook: {
    title: "Flag Seaman's Book",
    category: 'seamansBook',
    aliases: [
      ...splitPhrases(`
      Flag Book | Flag CDC | Flag State Seaman's Book | Flag State Seafarer's Record Book
      Flag Discharge Book
    `),
      ...listRegistryAliases([
        'Book',
        'CDC',
        'SIRB',
        "Seaman's Book",
        "Seaman's Record Book",
        "Seafarer's Identification and Record Book",
      ]),
    ],
  },
  deckWatchRating: {
    title: 'Rating Forming Part of a Navigational Watch',
    category: 'stcw',
    aliases: splitPhrases(`
      RFPNW | Navigational Watch Rating | Deck Watch Rating | Deck Rating | II/4
    `),
    fallbackAliases: ['Watch Rating', 'Watchkeeping'],
  },
  engineWatchRating: {
    title: 'Rating Forming Part of an Engineering Watch',
    category: 'stcw',
    aliases: splitPhrases(`
      RFPEW | Engine Watch Rating | Engine Room Watch Rating | Engine Rating | III/4
      Rating Forming Part of a Watch in a Manned Engine Room
      Rating Forming Part of an Engine Room Watch
    `),
  },
  ableSeafarerDeck: {
    title: 'Able Seafarer Deck',
    category: 'stcw',
    aliases: ['ASD', 'AB Deck', 'Able Seaman', 'Able Bodied Seaman', 'II/5'],
    fallbackAliases: ['AB', 'Able Seafarer'],
  },
  ableSeafarerEngine: {
    title: 'Able Seafarer Engine',
    category: 'stcw',
    aliases: ['ASE', 'AB Engine', 'III/5'],
  },
  electroTechnicalRating: {
    title: 'Electro-Technical Rating',
    category: 'stcw',
    aliases: ['ETR', 'Electrotechnical Rating', 'III/7'],
  },
} satisfies CatalogueDefinitions;
