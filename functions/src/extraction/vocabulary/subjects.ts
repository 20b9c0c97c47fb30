import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';

/** Words that say which document or record a number or a date belongs to. */
export const SUBJECTS = {
  self: `
    this certificate | this document | this endorsement | this book | this visa | this licence
    this license | this card | this credential | this medical certificate | present certificate
    this confirmation | this award | duly recognized | lawful holder`,
  certificate: `
    certificate | cert | certification | certificate of proficiency | cop | diploma | credential
    attestation | certificate serial | certificate reference | certificate registration
    unique certificate | certificate identification | certificate control | certificat
    certificado | certificato | certificaat | zertifikat | zeugnis | bescheinigung | sertifikat
    sertifika | belge | sijil | świadectwo | świadectwa | zaświadczenia | svjedodžbe
    giấy chứng nhận | icv | icvp | 证书 | 证明`,
  document: 'document | doc | documento | card | booklet | 证件',
  serial: 'serial | series | sl | sr | s/n | seri | folio',
  reference: `
    reference | ref | our ref | control | registration | reg | register | registry | report
    record | unique | verification`,
  passport: `
    passport | ppt | travel document | passeport | pasaporte | passaporte | passaporto
    reisepass | paspoort | pașaport | pasaport | paszport | paszportu | paspor | pasu | hộ chiếu
    护照`,
  book: `
    book | seaman's book | seafarer's book | discharge book | record book | cdc | sirb | srb
    dis a | continuous discharge certificate | carnet de marinar | buku pelaut | libreta
    cüzdan | sổ thuyền viên | 海员证`,
  identityDocument: "sid | bsid | seafarer's identity document",
  competency: `
    certificate of competency | certificate of competence | coc | brevet | título | dyplom
    dyplomu | goc | mmc`,
  licence: 'licence | license | lic | licencia',
  endorsement: `
    endorsement | recognition | certificate of recognition
    certificate of equivalent competency | endorsement certificate | certificate of endorsement
    cec | cra | refrendo | endoso`,
  visa: 'visa | evisa | visa grant | grant | permit | sticker | foil | visum | visto | 签证',
  medical: 'medical certificate | medical | health certificate | peme',
  /** Another document, which may have dates of its own. */
  otherDocument: `
    national certificate | national coc | national certificate of competency | national licence
    national license | national | original certificate | foreign certificate | underlying
    underlying certificate | recognized certificate | certificate recognized | home certificate
    previous | previous certificate | previous passport | previous book | old passport
    replaces | supersedes | replaces certificate | supersedes certificate | approval
    approval certificate | accreditation | authorization | iso | iso 9001 | quality management
    batch | lot | form | format | formular | protocol | decree | circular | resolution | receipt
    o.r | invoice | application | national id | national identity | id card | identity card
    identity document | identification document | medical licence | medical license | pilot
    pilotage | omb | colour vision | color vision | colour vision test | color vision test
    x-ray | primary certificate | parent certificate | base certificate | physician's licence
    physician's certificate | doctor's licence | practitioner's licence | centre licence
    quality system | qr code | link | kit | reagent | my commission | verification code`,
  /** A person, an organization or a record that has a number but no validity. */
  otherRecord: `
    provider | centre | center | mti | course | class | session | blank | stock | printing
    order | act | regulation | notice | model | page | item | transaction
    transaction reference | file | case | client | customer | identity | identification
    personal | nic | nid | nric | pesel | cnp | cnic | dni | insurance | seaman card | practice
    charity | hospital | clinic | laboratory | sample | specimen | test | issue | revision
    version | policy | account | contact | tax | social security | indos | srn | fin | sds
    seafarer | seafarer's registration | mariner | student | candidate | delegate | learner
    applicant | trainee | employee | patient | roll | vantage | membership | doctor | physician
    practitioner | examiner | instructor | m.d | prc | gmc | ptr | medical council | imo
    official | tel | telephone | phone | mobile | fax | box | plot | street | road | jalan
    room | company | co reg | vat | 印刷 | 身份证`,
};

export type Subject = keyof typeof SUBJECTS;

type OwnershipRow = Partial<Record<DocumentCategory, number>> & { default: number };

const OWNERSHIP: Record<Subject, OwnershipRow> = {
  self: { default: 1 },
  certificate: { default: 1, flagEndorsement: 0.65, passport: 0.3, visa: 0.3 },
  document: { default: 0.85, passport: 1, seamansBook: 1 },
  serial: { default: 0.8 },
  reference: { default: 0.7, visa: 0.35, passport: 0 },
  passport: { default: 0, passport: 1, seamansBook: 0.35 },
  book: { default: 0, seamansBook: 1 },
  identityDocument: { default: 0, seamansBook: 0.9 },
  competency: { default: 0, coc: 1 },
  licence: { default: 0.4, coc: 0.95, flagEndorsement: 0.65, medical: 0 },
  endorsement: { default: 0.75, flagEndorsement: 1 },
  visa: { default: 0, visa: 1, other: 0.7 },
  medical: { default: 0, medical: 1 },
  otherDocument: { default: 0 },
  otherRecord: { default: 0 },
};

/** Returns the likelihood, 0 to 1, that `subject` names the scanned document of `category`. */
export function getOwnership(subject: Subject, category: DocumentCategory): number {
  return OWNERSHIP[subject][category] ?? OWNERSHIP[subject].default;
}

/** Returns false for the words that qualify a number but do not name a document. */
export function isDocumentSubject(subject: Subject): boolean {
  return !['serial', 'reference', 'document', 'otherRecord'].includes(subject);
}
