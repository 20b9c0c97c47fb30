/**
 * Labels of dates, by the role of the date. The OCR model reads Latin and Chinese script only;
 * documents in other scripts repeat each label in English, as STCW regulation I/2 requires.
 */
export const DATE_LABELS = {
  issue: `
    date of issue | date of issuance | date of issuing | issue date | issuance date
    issuing date | date issued | issued date | issued on | issued this | issued the | iss date
    dt of issue | doi | date and place of issue | place and date of issue | date place of issue
    issued at on | date of grant | grant date | granted on | date granted | date of award
    award date | awarded on | date awarded | awarded this | date of certification
    certification date | certified on | given this | given on | given under my hand
    conferred on | endorsed on | date of reissue | reissued on | released on | date of delivery
    delivery date | delivered on | date of release | tarikh keluar | date de délivrance
    délivré le | date d'émission | fecha de expedición | fecha de emisión | expedido el
    emitido el | data de emissão | emitido em | data di rilascio | rilasciato il
    ausstellungsdatum | ausgestellt am | datum van afgifte | afgiftedatum | afgegeven op
    utstedt | utstedelsesdato | udstedt | udstedelsesdato | utfärdat | data wydania
    wydano dnia | datum vydání | datum izdavanja | izdošanas datums | išdavimo data
    data eliberării | data emiterii | emis la | eliberat la | veriliş tarihi | düzenleme tarihi
    düzenlenme tarihi | tanggal dikeluarkan | tanggal pengeluaran | tanggal terbit
    tanggal penerbitan | diterbitkan | tarikh dikeluarkan | ngày cấp | cấp ngày
    petsa ng pagkakaloob | 签发日期 | 发证日期 | 發照日期 | 颁发日期 | 交付年月日
    fecha de otorgamiento | myönnetty | utfärdandedatum`,
  /** Words that usually, but not always, introduce the issue date. */
  weakIssue: `
    issued | issue | issuance | issued at | issued in | granted | awarded | given at | done at
    dated | signed on | signed this | date signed | date of signature | place and date
    date and place | date of approval | approved on | date of registration | registered on
    fait à | dado en | expedición | emisión | place date | renewed on | date of renewal
    date of revalidation | revalidated on | erteilt am | expedido en | report date
    date of report | date reported | reported on | afgegeven te | ausgestellt in`,
  expiry: `
    date of expiry | date of expiration | date of expire | expiry date | expiration date
    expire date | expired date | date expired | date expires | expired on | date of lapse
    in force to | effective up to | expiring date | exp date | expiry | expiration | expires
    expires on | expire on | expire | expiring | expiring on | exp | doe | valid until
    valid till | valid to | valid up to | valid thru | valid through | valid before
    validity until | validity till | validity up to | validity date | date of validity
    validity ends | validity expires | end of validity | validity end date
    last day of validity | not valid after | not valid beyond | invalid after | void after
    good until | good through | in force until | effective until | effective to | current until
    ceases to be valid | cease to be valid | lapses on | lapses | lapse on
    limitations indicated until | fit until | must not arrive after | enter before
    last date to arrive | use by | date d'expiration | valable jusqu'au | expire le
    fecha de vencimiento | fecha de expiración | fecha de caducidad | válido hasta
    válida hasta | vencimiento | vence | data de validade | válido até | data di scadenza
    scadenza | valido fino al | gültig bis | ablaufdatum | geldig tot | vervaldatum | gyldig til
    utløpsdato | udløbsdato | giltigt till | data ważności | ważne do | ważny do | ważna do
    data upływu ważności | termin ważności | platnost do | vrijedi do | datum isteka
    derīga līdz | galioja iki | kehtiv kuni | valabil până la | data expirării | expiră la
    geçerlilik tarihi | son geçerlilik tarihi | berlaku sampai | berlaku hingga | berlaku s/d
    tanggal habis berlaku | tarikh tamat | tarikh luput | date d'échéance | scade il | caduca el
    sah hingga | sah sehingga | có giá trị đến | ngày hết hạn | petsa ng pagkawalang bisa | 有效期至
    有效期截止 | 截止日期 | 失效日期 | 到期日 | 有效期限
    ceases | ceases to have effect
    have effect until | in effect until | runs out on | cannot be used after
    vigente hasta | fecha de término | data de vencimento | fin de validité | valevole fino al
    udløber | utløper | voimassa | viimeinen voimassaolopäivä | giltig t.o.m
    有効期間満了日 | must enter by | validity limited to | contract end date | limit of validity
    limite de validade | limite de validité | date de fin de validité | good thru
    valide jusqu'au`,
  /** The holder must act by this date. It is the expiry date if no other is printed. */
  renewal: `
    renewal due | renewal date | renew by | renew before | renewed by | renewed before
    due for renewal | revalidation due | revalidate by | revalidate before | revalidated by
    revalidated before | revalidation required by | next revalidation | refresher due
    refresher training due | refresher required by | refresher required before | refresh by
    next refresher | retraining due | recertification due | recertification date
    next examination | next examination due | date of next examination | next medical
    next medical examination | re-examination due | re-examination date | re-examination by
    due date | due on | due by | no later than | not later than | on or before
    renewed on or before | renewal | renewable | to be renewed | revalidation date | next due
    review date | review by | booster due | next dose | due | last date | ends on | ending on
    terminates on | termination date | revalidation is required before
    revalidation required before | revalidation is required by`,
  extension: `
    extended until | extended to | extended up to | extended till | revalidated until
    revalidated to | revalidated up to | renewed until | renewed up to | renewed till
    new expiry date | new date of expiry | prorogé jusqu'au | prorrogado hasta
    prorrogado até | verlängert bis | przedłużono do | prelungit până la | diperpanjang sampai
    diperpanjang hingga | gia hạn đến | 延期至 | validity extended | hereby extended for
    has been extended | extended for | extended by | renewed for | revalidated for | prolonged
    for a further | for another`,
  /** Introduces either a range or only its end. */
  validity: `
    validity | valid | period of validity | validity period | term of validity | valid from to
    valid from until | valid from till | date of issue expiry | issue expiry date | validité
    validez | vigencia | validade | validità | gültigkeit | valabilitate | masa berlaku
    thời hạn | 有效期`,
  validFrom: `
    valid from | validity from | valid since | valid as of | effective from | effective date
    effective | with effect from | in force from | date of effect | start of validity
    valable du | valable à partir du | válido desde | válido a partir de | gültig ab
    gültig vom | geldig van | gyldig fra | ważne od | valabil de la | berlaku dari
    có giá trị từ | 生效日期
    commences | commencement date | takes effect | validity begins`,
  rangeStart: 'from | du | vom | desde | dal | van',
  rangeEnd:
    'until | till | to | through | thru | up to | au | bis | hasta | tot | up to and including',
  /** The event that the document attests. It is the issue date if no other is printed. */
  event: `
    date of examination | examination date | date of medical examination | date of exam
    exam date | examined on | date of medical | date of physical | date of screening
    screened on | date examined | examined | date of assessment | assessment date | assessed on
    date of test | test date | tested on | collection date | date collected | date of collection
    sample taken | sample date | date of sampling
    date of vaccination | vaccination date | vaccinated on | date administered | date given
    date of completion | completion date | completed on | date completed | completed | passed on
    date passed | date achieved | date de l'examen | fecha del examen | fecha de reconocimiento
    data badania | data examenului | muayene tarihi | tanggal pemeriksaan | ngày khám | 体检日期
    检查日期
    vaccinated | achieved`,
  course: `
    course date | course dates | date of course | dates of course | training date
    training dates | date of training | training period | course period | course duration
    held from | held on | held | conducted from | conducted on | conducted | attended from
    attended on | attended | course from | training from | period from | during the period
    start date | end date | commenced | between | 培训日期`,
  unspecified: 'date | on | fecha | data | datum | dato | tarih | tanggal | ngày | 日期',
  birth: `
    date of birth | birth date | birthday | birth | born | born on | bom on | dob
    date and place of birth | place and date of birth
    date of birth of the holder of the certificate | date de naissance | né le | nacido el
    născut | fecha de nacimiento | data de nascimento | data di nascita | geburtsdatum
    geboren am | geboortedatum | fødselsdato | data urodzenia | datum narození | datum rođenja
    data nașterii | doğum tarihi | tanggal lahir | tarikh lahir | ngày sinh | kapanganakan
    出生日期`,
  unrelated: `
    printed | printed on | print date | date printed | generated on | downloaded on
    verified on | received on | date received | date of application | application date
    applied on | lodged on | date of payment | date paid | rev | revised | revision
    revision date | edition | version | amended on | adopted on | last updated
    date of first issue | first issued | first issued on | originally issued
    originally issued on | original issue date | date of original issue | date of last
    last test | last examination | previous examination | date of previous | sign on | sign off
    signed off | date of engagement | date of discharge | date of joining | date of arrival
    date of entry | date of departure | date of manufacture | expiry of any extension
    date of expiry of any extension`,
};

export type DateRole = keyof typeof DATE_LABELS;

// Korean, Croatian and Hungarian dates end in a full stop, which precedes the connector.
export const RANGE_CONNECTOR_PATTERN = /^\.? ?(?:[-–—~/&至到一]{1,2}|to|and|al?|s[/.]d\.?)$/i;
