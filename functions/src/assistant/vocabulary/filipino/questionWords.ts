import type { Vocabulary } from '../vocabulary';

export const FILIPINO_QUESTION_WORDS: Vocabulary = {
  concepts: {
    expiry: `
      mapaso | mapapaso | pagkapaso | magpapaso | mageexpire | magexpire | maeexpire | maexpire
      eexpire | nageexpire | mawawalan ng bisa | hanggang kailan | hanggang kelan | paexpire
      huling mageexpire | huling mag e expire | huling mag expire | huling mapapaso
    `,
    when: `
      hanggang kailan | hanggang kelan | kailan | kelan | kailang | petsa* | anong petsa
    `,
    expired: `
      paso | pasong | napaso | expired* | nagexpire | naexpire | nag expire | na expire
      expire na | wala* bisa | wala nang bisa | hindi na valid | di na valid | lipas | lagpas*
      lampas*
    `,
    valid: 'bisa | balido | valid pa | aabot | abot | tatagal | buhay',
    noExpiry: 'walang expir* | hindi nag e expire | hindi nageexpire | panghabambuhay',
    renew: `
      irenew | irerenew | magrenew | magrerenew | marenew | rerenew* | iparenew | ipaparenew
      ayusin | asikasuhin | aasikasuhin | palitan | uunahin | unahin | lakarin | lalakarin
      ulitin | uulitin
    `,
    number: 'numero*',
    issuer: `
      sino* | saan ko kinuha | saan kinuha | saan ko nakuha | saan galing | saan inisyu
      saan na issue | ahensya* | saan ako nagpamedical
    `,
    issue: `
      isyu | inisyu | nagisyu | naisyu | nagissue | inissue | naissue | nagbigay | ibinigay
      kinuha | nakuha | naglabas
    `,
    missing: 'kulang | kakulangan | wala pa',
    ready: `
      handa* | nakahanda | kumpleto | kompleto | ayos na | ok na | okay na | ok ba | ayos ba
    `,
    signOff: `
      baba | bababa | bumaba | pagbaba | makababa | makakababa | uwi | uuwi | umuwi | uwian
      makauwi | makakauwi | paguwi | kapalitan | karelyebo | dating ng kapalitan | bakasyon
    `,
    onBoard: 'nakasakay | nakasampa | nasa barko',
    seaTime: `
      karanasan | serbisyo | oras sa dagat | panahon sa dagat | araw sa dagat | serbisyo sa dagat
    `,
    promotion: `
      mapromote | mapopromote | mapropromote | popromote | promosyon | umangat | makaangat
      aangat | susunod na ranggo | tumaas | pagtaas
    `,
    revalidation: 'marevalidate | irevalidate | magrevalidate',
    overlap: `
      nagoverlap | nagooverlap | ooverlap | magkasabay | nagsabay | sabay | nagkakasabay
      magkapatong | nagkapatong | nagpapatong | patong | nagsasapawan | sapaw | nagkakapatong
      nagbabanggaan | nagkasabay | sabay sabay | nagkasapaw | nagbanggaan | nagtutugma | doble
      nadoble
    `,
    outOfScope: `
      magkano | presyo | bayad | sahod | sweldo | suweldo | pera | bagyo | ulan | uulan
      lagay ng panahon | ang panahon | paano | pano | saan pwede | saan puwede | saan ako pwede
      saan ako puwede | saan mag* | saan ako mag* | saan kumuha | saan makaka* | batas | patakaran
      nawala | nawawala ang | asawa | misis | anak | bakit | ibig sabihin | ulam | eroplano
      karaniwan | kadalasan | sino ang kapitan | saan
    `,
    document: `
      dokumento* | papel* | sertipiko* | sertipikasyon | lisensya* | lisensiya* | kurso*
    `,
    possess: 'meron* | mayroon* | may | hawak | nabakunahan | bakunado',
    join: `
      sampa | sasampa | sumampa | pagsampa | makasampa | makakasampa | sakay | sasakay | sumakay
      pagsakay | makasakay | makakasakay | alis | aalis | umalis | makaalis | makakaalis | magjoin
      magjojoin | jojoin
    `,
    sail: `
      naglayag | paglalayag | nagbarko | nagbabarko | nagtrabaho | dagat | laot | nasakyan
      sinakyan | nasampahan | sinampahan | naipon | nagsilbi
    `,
    contract: 'kontrata* | biyahe* | byahe*',
    vessel: 'barko* | bapor',
    rank: 'ranggo* | posisyon* | pwesto',
    type: 'uri | klase*',
    flag: 'bandila* | bandera* | watawat',
    help: 'tulong | kumusta | kamusta | magandang araw | kaya mong gawin',
    thanks: 'salamat',
    which: `
      ano | anong | anu | anung | alin | aling | listahan | ilista | may mga | meron bang
      mayroon bang
    `,
    all: 'lahat | bawat | kada | ipakita | pakita',
    howMany: 'ilan | ilang | gaano | gano | ilan pa | nakailan | nakailang',
    howLong: 'katagal | tagal | kahaba | katagal pa | matagal',
    can: `
      pwede* | puwede* | pede* | maaari* | kaya ko | makakasampa | makakasakay | makakaalis
    `,
    need: 'kailangan* | kelangan* | kinakailangan*',
    enough: 'sapat | pasok | abot na',
    remaining: `
      natitira* | natira* | nalalabi* | tira | araw pa | buwan pa | ilan pa | na lang | nalang
      katagal pa
    `,
    total: 'kabuuan* | lahat lahat | suma',
    first: `
      una | unang | mauuna* | pinakauna* | pinakamalapit | pinakamaaga* | uunahin | unahin
      pinakamaikli* | pinakamaiksi*
    `,
    next: 'susunod | sunod | kasunod | darating | paparating | bagong',
    last: 'huli | huling | nakaraan* | dati* | pinakahuli*',
    current: 'ngayon* | kasalukuyan* | ito | itong | dito | ngayon',
    soon: 'malapit | lapit | paexpire',
    end: 'matapos | matatapos | tapos | katapusan | pagtatapos | magtatapos',
    filterPrefix: 'bilang | sa',
    stopWord: `
      paano naman | pano naman | paano kung | pano kung | kumusta ang | kamusta ang | ano naman
      paano yung | pano yung | paano ang | pano ang | paano ung | pano ung
    `,
    acceptable: 'problema | aberya | pasado | maayos | ayos',
    currentRank: 'kasalukuyang ranggo',
    time: 'oras',
    possibleJoin: 'simula | magsisimula | babalik',
    copula: 'mag',
    possiblePromotion: 'maging',
    longest: `
      pinakamahaba* | pinakamatagal* | huling mageexpire | huling mag e expire | huling mag expire
      huling mapapaso
    `,
    shortest: 'pinakamaikli* | pinakamaiksi*',
    unsupportedFilter: 'maliban | bukod sa | hindi kasama | di kasama',
  },
  stopWords: `
    ako akong ko kong akin aking ang yung yong iyong ung mga ba bang po ho pa pang naman nga lang
    din rin daw raw eh e at o pero kung kapag pag ay si ni nang para kay nasa mag ma nag i ipa
    paki pakicheck pakitingnan pakisabi tingnan sabihin alamin malaman gusto sana kaya dapat nito
    niyan nyan nun noon noong nung niya nya iyon yun yan iyan siya sya mo hindi di wala talaga
    muna ulit loob habang buong buo may pangalan lagay estado detalye boss kabayan pre tol oo opo
    karami kalayo kalapit nagawa gamitin magagamit nakalagay naka panahon kasi bale nako kami tayo
    namin natin ninyo niyo nyo ka ikaw sila nila kanya ganun ganon ganito diyan dyan doon dun
    nandito andito pala yata ata siguro baka lamang man pati saka tsaka dahil kahit sakali tungkol
    ukol ayon base mismo halos mas pinaka masyado medyo lalo agad palang parin uli yang tong gawin
    gagawin ginawa kunin kukunin kumuha tignan titingnan makita sabi sinabi tanong itanong alam
    nai ipinasa ilagay nilagay mangyari nangyari magiging naging nagkaroon kumpanya kompanya
    opisina ahente marino seaman iba ibang isat bagay mismong eksakto eksaktong bandang bako koba
    pahingi pakibigay ibigay bigay patingin pakilista tinawagan tumawag ilipat nalipat malipat
    iurong naurong gawing nagpa magpa
  `,
};
