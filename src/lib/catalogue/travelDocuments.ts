import { splitPhrases } from '../text/splitPhrases';
import type { CatalogueDefinitions } from './catalogueDefinition';

export const TRAVEL_DOCUMENTS = {
  passport: {
    title: 'Passport',
    category: 'passport',
    aliases: splitPhrases(`
      PP | Passeport | Pasaporte | Pașaport | Pasaport | Paszport | Paspor | Reisepass | Паспорт
      Hộ chiếu | 护照 | पासपोर्ट | পাসপোর্ট | ගමන් බලපත්‍රය | နိုင်ငံကူးလက်မှတ်
    `),
  },
  seamansBook: {
    title: "Seaman's Book",
    category: 'seamansBook',
    aliases: splitPhrases(`
      CDC | SIRB | SRB | Discharge Book | Continuous Discharge Certificate | Seafarer's Book
      Seafarer's Record Book | Seafarer's Identification and Record Book | Seaman's Record Book
      Seaman's Discharge Book | Seaman's Passport | Seafarer's Passport | Seamen's Book
      Seamanbook | Sea Service Record Book | Mariner's Pocket Ledger | Carnet de marinar
      Buku Pelaut | Sổ thuyền viên | Książeczka żeglarska | Gemiadamı cüzdanı
      Libreta de embarque | Livret professionnel maritime | Послужна книжка моряка
      Паспорт моряка | 海员证 | 船员服务簿
    `),
  },
  seafarerIdentityDocument: {
    title: "Seafarer's Identity Document",
    category: 'seamansBook',
    aliases: splitPhrases(`
      SID | BSID | Seafarer's ID | Seafarer's Identity Card | Seaman's Identity Card
      Seaman's Identity Document | Pièce d'identité des gens de mer | Посвідчення особи моряка
    `),
  },
  usCrewVisa: {
    title: 'US C1/D Visa',
    category: 'visa',
    aliases: splitPhrases(`
      C1/D | C-1/D | C1D | US Visa | U.S. Visa | USA Visa | US Crew Visa | United States Visa
      American Visa | US C1/D B1/B2 Visa
    `),
  },
  usVisitorVisa: {
    title: 'US B1/B2 Visa',
    category: 'visa',
    aliases: ['B1/B2', 'B-1/B-2', 'B1 OCS'],
  },
  schengenVisa: {
    title: 'Schengen Visa',
    category: 'visa',
    aliases: ['Schengen', 'Type C Visa', 'Шенген', '申根'],
  },
  australianCrewVisa: {
    title: 'Australian Maritime Crew Visa',
    category: 'visa',
    aliases: splitPhrases(`
      MCV | 988 | Subclass 988 | Maritime Crew Visa | Australian Visa | Australia Visa
    `),
  },
  otherVisa: {
    title: 'Entry Visa',
    category: 'visa',
    aliases: ['Entry Permit'],
    fallbackAliases: splitPhrases(`
      Visa | eVisa | Viză | Visum | Visto | Віза | Thị thực | 签证 | वीज़ा | वीजा | ভিসা | වීසා
      ဗီဇာ
    `),
  },
} satisfies CatalogueDefinitions;
