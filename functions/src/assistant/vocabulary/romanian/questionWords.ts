import type { Vocabulary } from '../vocabulary';

export const ROMANIAN_QUESTION_WORDS: Vocabulary = {
  concepts: {
    expiry: `
      expir* | valabilitat* | scaden* | termen* | pana cand e valabil* | pana cand este valabil*
      iese din termen | ies din termen | expira ultim* | pica
    `,
    expired: `
      expirat* | nu mai e valabil* | nu mai este valabil* | nu mai sunt valabil* | nevalabil*
      depasit* | iesit* din valabilitate | iesit* din termen | nu mai sunt bun* | nu mai e bun*
      nu mai este bun*
    `,
    valid: `
      valabil* | valid* | in termen | la zi | acoper* | tine | tin | mai e bun* | mai este bun*
    `,
    noExpiry: `
      nu expira | fara expirare | fara termen | fara data de expirare | nelimitat* | pe viata
      permanent*
    `,
    renew: `
      reinno* | reino* | innoi* | innoiesc | prelung* | refac* | schimb* | reface | urgent*
      actualiz*
    `,
    number: 'numar* | nr | seria | serie',
    issuer: `
      cine | emitent* | autoritat* | clinica | institut* | centru* | unde am facut | unde a fost
    `,
    issue: 'emis* | eliber* | emiter* | obtinut*',
    missing: 'lips*',
    ready: `
      pregatit* | gata | in regula | in ordine | apt de | apt pentru | ok cu | ok pentru
    `,
    signOff: `
      debarc* | cobor* | acasa | plec de pe nava | plec acasa | dau jos | schimbul
      schimb de echipaj | inlocuitor* | scap de aici
    `,
    onBoard: 'la bord | m am imbarcat | m am ambarcat | am urcat',
    seaTime: `
      stagiu* | stagii* | vechime* | vechimi* | timp* pe mare | timp* de mare | zile de mare
      zile pe mare | luni de mare | luni pe mare | experient* | servici* pe mare
      zile de ambarcare | luni de ambarcare | stagiu* de ambarcare | stagiu* de imbarcare
    `,
    promotion: `
      promov* | avans* | urmator* grad* | grad* urmator* | urmatoarea functie | functia urmatoare
      grad* superior | brevet* urmator*
    `,
    revalidation: 'revalid* | reconfirm*',
    overlap: `
      suprapu* | intersect* | conflict* | de doua ori | incalec* | acelasi timp | aceeasi perioada
      dubl* | coincid*
    `,
    outOfScope: `
      vremea | meteo | furtun* | cost* | pret* | taxa | taxe | salari* | bani | castig* | platit*
      unde pot | unde se | unde fac | unde gasesc | unde imi | cum pot | cum se | cum obtin
      cum fac | cum imi | procedur* | reguli* | lege* | zbor* | avion* | pierdut* | soti* | gluma
      banc | meci* | angaj* | inseamna | telefon* | de ce e | euro | valutar | de obicei
      in general | ce este | unde
    `,
    document: `
      document* | act | acte* | actul | certificat* | hartii* | brevet* | curs* | atestat*
      adeverint* | andors* | licent*
    `,
    otherDocument: 'permis* | conducere | asigurar* | buletin* | cazier*',
    possess: 'am | detin* | exista | posed',
    join: 'imbarc* | ambarc* | plec* | urc | urca | urcare*',
    sail: `
      navig* | lucrat | pe mare | stat | petrecut | servit | facut | acumulat | strans | adunat
    `,
    contract: 'contract* | voiaj* | cursa | calatori*',
    vessel: 'nava | nave* | navei | vapor* | vapoare* | vas | vasul | vase*',
    rank: 'functi* | grad* | rang*',
    type: 'tip | tipul | tipuri*',
    flag: 'pavilion* | steag*',
    help: 'ajutor | salut* | buna ziua | ce poti | ajuta',
    thanks: 'multumesc | mersi | multumiri',
    which: 'ce | care | vreun* | vreo | ceva | lista | listeaza',
    all: 'toate | tot | totul | fiecare | arata* | istoric*',
    when: 'cand | data | ce data | pana cand',
    howMany: 'cat | cate | cati | cata',
    howLong: 'cat timp | cata vreme | de cand | cat mai | durata',
    can: 'pot | putea | voie',
    need: 'nevoie | trebui* | necesar* | obligatori*',
    enough: 'suficient* | destul* | ajunge | indeplinesc | imi ajung | imi ajunge',
    remaining: 'ramas* | raman* | mai am | cat mai | mai sunt | mai stau',
    total: 'total* | pana acum | cumulat*',
    first: `
      prim* | intai | ordine* | cel mai curand | cel mai repede | cel mai devreme | cel mai scurt*
      cea mai scurt*
    `,
    next: 'urmato* | viito* | urmeaza | nou | noul | noua nava',
    last: 'ultim* | anterio* | precedent* | trecut*',
    current: 'actual* | curent* | acum | acest* | aceast* | asta | prezent',
    soon: 'curand | aproape | pe cale',
    already: 'deja',
    end: 'termin* | sfarsit* | inchei* | final*',
    filterPrefix: 'ca | pe | cu | sub | la',
    stopWord: `
      cum stau | cum sta | cum ramane | ce zici | zi mi | cum se numeste | cum se numea
      cum se cheama | cum se chema
    `,
    time: 'timp | timpul',
    acceptable: 'problema | probleme | in regula',
    currentRank: 'functia actuala | functia curenta | gradul actual',
    possibleJoin: 'incep* | merg*',
    copula: 'fi | fiu',
    possiblePromotion: 'ajung | devin | deveni',
    vesselSubtype: 'chimic*',
    longest: `
      cel mai lung* | cea mai lung* | cel mai tarziu | cel mai mult timp
      cea mai mare valabilitate | expira ultim*
    `,
    shortest: 'cel mai scurt* | cea mai scurt*',
    unsupportedFilter: 'fara | except* | in afara de | penultim*',
  },
  stopWords: `
    eu mie imi mi ma m meu mea mei mele meau este e sunt era fost fi fie va vor voi o un una unui
    unei a al ai ale au are avea avut si sau dar iar daca sa se s l le il ii i isi pentru pt prin
    despre catre spre intre mai inca nu da oare cumva deci doar te rog spune verifica vreau vrea
    as stiu afla poti cel cea cei cele acel timpului perioada exact cam bun buna bune bine
    situatia starea detalii numele numeste numea cheama chema marinar marinaresc maritim maritima
    mare port portul fac face iau dat cum moment momentul aia ala acelea niste fiu respectiv
    datele ul ului uri urile ar aș ati ne ni ti tu spui spuneti zici verifici verificati stii
    stiti doresc aflu vad vedea oricare orice nimic niciun nicio alt alta alte altele atunci apoi
    aici acolo foarte chiar totusi inclusiv aproximativ circa minim maxim putin mult multe mic
    vechi veche lung intreg intreaga intregul toata fiind avand aveam eram fii facute inregistrat
    inregistrate salvat salvate seif aplicatie compania firma agentia agentul propus oferit chemat
    posibil calitate dintre printre privind legat referitor cazul caz intr dintr lor sale ei el ea
    ele acela aceea trimit* oara ori scrie indica mentioneaza conditi* cerint* perioad* stau stam
    sta muta mutat amana amanat
  `,
};
