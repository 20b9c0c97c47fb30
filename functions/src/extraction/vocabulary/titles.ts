import type { CatalogueId } from '../../../../src/lib/catalogue/documentCatalogue';

/** Titles that issuers print but that users do not type, in addition to the catalogue's aliases. */
export const PRINTED_TITLES: Partial<Record<CatalogueId, string>> = {
  seamansBook: `
    seaman's identification and record book | seafarer's discharge book | seaman's identity book
    seafarer's service book | seaman's service book | seagoing service record
    continuous certificate of discharge | seaman's card | seefahrtbuch | monsterboekje
    seaman's identification book | seafarer's identification book`,
  certificateOfCompetency: `
    endorsement attesting the issue of a certificate | licence of competence
    license of competence | merchant marine officer | officer's licence | competency certificate
    befähigungszeugnis | vaarbevoegdheidsbewijs`,
  gmdssOperator: "radio operator's certificate | radio operator's licence | general operator",
  flagEndorsement: `
    endorsement certificate | certificate of endorsement | recognition endorsement
    recognition of a certificate | recognition certificate
    endorsement of a foreign certificate | officer endorsement | stcw endorsement`,
  receiptOfApplication: 'receipt of application | confirmation of receipt of application',
  medicalFitness: `
    medical certificate | health certificate | fitness certificate
    certificate of medical fitness | certificate of fitness | certificate of health
    medical report | fitness for sea service | fitness for service at sea | seafarer's medical
    declaration of medical fitness | certificat médical | certificat d'aptitude médicale
    seediensttauglichkeitszeugnis | geneeskundige verklaring`,
  yellowFever: 'certificate of vaccination or prophylaxis',
  schengenVisa:
    'états schengen | schengener staaten | estados schengen | stati schengen | schengen states',
  otherVisa: `
    visa | crew visa | transit visa | seaman's visa | electronic visa | visa grant notice
    travel authorization | travel authority | landing permit`,
  survivalCraft:
    'survival craft & rescue boats other than fast rescue boats | other than fast rescue boats',
  basicOilChemicalTanker:
    'basic training in oil and chemical tanker | basic training for oil & chemical tanker',
  designatedSecurityDuties: 'seafarers with designated security duties',
  shipsCook: `
    certificate of competency as ship's cook | certificate of competency for ship's cook
    ship's cook certificate of competency`,
};

/** Wording that identifies a document even in its running text. */
export const IDENTIFYING_STATEMENTS: Partial<Record<CatalogueId, string>> = {
  flagEndorsement: 'this endorsement | endorsement no | endorsement number',
  certificateOfCompetency: 'this certificate of competency',
  otherVisa: 'this visa | visa number | visa type | type of visa | number of entries',
  receiptOfApplication: 'certificate of receipt of application',
  medicalFitness: 'fit for sea duty | fit for sea service | fit for lookout duties | visual acuity',
  australianCrewVisa: 'subclass 988',
  passport: 'country code | code of issuing state | this passport',
};

export const RECOGNITION_STATEMENTS = `
  is duly recognized | attesting the recognition | is hereby recognized | hereby recognizes
  recognizes the certificate | in recognition of | national certificate | foreign certificate`;

/** When a page matches an entry and one of its refinements, the refinement names the document. */
export const REFINEMENTS: Partial<Record<CatalogueId, CatalogueId[]>> = {
  otherVisa: ['usCrewVisa', 'usVisitorVisa', 'schengenVisa', 'australianCrewVisa'],
  ecdisGeneric: ['ecdisTypeSpecific'],
  medicalFitness: ['offshoreMedical'],
  flagEndorsement: ['receiptOfApplication'],
};

export const BASIC_TRAINING_MODULES: CatalogueId[] = [
  'personalSurvivalTechniques',
  'firePreventionAndFireFighting',
  'elementaryFirstAid',
  'personalSafetyAndSocialResponsibilities',
];

export const TITLE_CUES = {
  /** Precedes the name of a course. */
  course: `
    successfully completed | satisfactorily completed | has completed | has attended
    has participated in | has passed | completion of | has undergone | has been trained in
    standard of competence in | course title | course name | name of course | title of course
    training course in | for completing | took part in | module`,
  /** Precedes the name of the holder. */
  holder: `
    certify that | certifies that | certified that | awarded to | presented to | issued to
    confirm that | confirms that`,
  /** Part of the caption of a signature. */
  signature: 'signature | signed by | signatory | assinatura',
  /** A heading that does not say what is certified. */
  genericTitle: `
    certificate | certificate of completion | certificate of training
    certificate of proficiency | certificate of attendance | certificate of achievement
    certificate of participation | training certificate | course certificate
    course completion certificate | diploma | attestation | certificado | certificat
    sertifikat | specimen | original | copy`,
};

/** Words of which any document that belongs in the vault contains at least one. */
export const DOCUMENT_WORDS = `
  certificate | certify | certifies | certified | certification | diploma | licence | license
  permit | credential | identity | identification | membership | training | course | vaccination
  date of issue | date of expiry | expiry | expiration | valid until | expires`;

export const CAPACITIES = `
  Master | Chief Mate | Chief Officer | Second Mate | Second Officer | Third Mate
  Third Officer | Chief Engineer | Second Engineer | Third Engineer | Fourth Engineer
  Electro-Technical Officer | Officer in Charge of a Navigational Watch
  Officer in Charge of an Engineering Watch | GMDSS General Operator | GMDSS Radio Operator`;

export const GWO_MODULES = `
  Sea Survival | First Aid | Enhanced First Aid | Fire Awareness | Manual Handling
  Working at Heights | Advanced Rescue`;
