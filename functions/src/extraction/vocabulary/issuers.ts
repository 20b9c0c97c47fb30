/** Words that occur in the names of issuers. */
export const ORGANIZATION_WORDS = {
  administration: `
    authority | administration | agency | directorate | coast guard | secretariat | registry
    bureau | commission | administrator | inspectorate | maritime office | shipping office
    marine department | mercantile marine | department of shipping | department of marine
    deputy ministry | transport malta | transport canada | home affairs | home office
    immigration | embassy | consulate | high commission | marina | amsa | autoridad
    autoritatea | autorité | dirección general | direktorat | sjøfartsdirektoratet
    urząd morski | bundesamt | müdürlüğü | harbour master | harbor master
    direction générale | direction interrégionale | direção-geral | kesyahbandaran | 海事局
    direction interrégionale de la mer | direction de la mer | affaires maritimes | diretoria
    capitania | capitaneria | prefectura | søfartsstyrelsen | transportstyrelsen | jabatan laut`,
  government:
    'ministry | department | government | ministerio | ministère | kementerian | bakanlığı',
  provider: `
    institute | institution | academy | college | university | school | polytechnic | centre
    center | foundation | association | society | federation | clinic | clinics | polyclinic
    hospital | laboratory | laboratories | diagnostic | diagnostics | surgery | medical practice
    health services | medical services | occupational health | port health | maritime training
    marine training | offshore training | training services | safety services | instituto
    institut | academia | akademi | akademia | centro | centrul | centrum | escuela | politeknik
    clínica | klinik | rumah sakit`,
  company: `
    ltd | limited | inc | llc | pte | pvt | gmbh | b.v | a/s | s.a | srl | sdn bhd | corp
    ltda | corporation | company | services | group`,
};

/** Labels of the field that names the issuing office, by the category of the document. */
export const OFFICE_LABELS = {
  passport: `
    authority | autorité | autoridad | autoridade | autorità | autoritatea | behörde | instantie
    myndighet | organ wydający | kantor yang mengeluarkan`,
  visa: `
    issued at | issued in | place of issue | délivré à | expedido en | ausgestellt in
    afgegeven te | rilasciato a | 签发地点`,
};

/** Precedes the name of an organization that oversees the issuer. */
export const OVERSIGHT_CUES = `
  approved by | accredited by | recognized by | authorized by | licensed by | certified by
  on behalf of | under the authority of | affiliated to | member of | approved | accreditation
  signature | employer`;
