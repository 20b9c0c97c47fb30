import type { Vocabulary } from '../vocabulary';

export const BENGALI_QUESTION_WORDS: Vocabulary = {
  concepts: {
    expiry: `
      মেয়াদ* | এক্সপায়* | শেষ হ* | ফুরা* | ফুরি* | ভ্যালিডিটি | meyad* | mead | miyad | sesh ho*
      shesh ho* | মেয়াদ শেষ | meyad sesh | meyad shesh | কবে শেষ | কখন শেষ | kobe sesh
      kobe shesh | শেষ কবে | sesh kobe | ডেট যাবে | ডেট চলে যা* | ডেট পার | ডেট শেষ | date jabe
      date sesh | date shesh
    `,
    end: `
      শেষ হ* | সমাপ্ত* | sesh ho* | shesh ho* | কবে শেষ | কখন শেষ | kobe sesh | kobe shesh
      শেষ কবে | sesh kobe
    `,
    expired: `
      মেয়াদোত্তীর্ণ | মেয়াদ উত্তীর্ণ | এক্সপায়ার্ড | মেয়াদ নেই | মেয়াদ নাই | অবৈধ | বাতিল
      শেষ হয়েছে | চলে গেছে | চলে গিয়েছে | পার হয়ে গেছে | পেরিয়ে গেছে | ডেট ফেল | chole geche
      chole gese | par hoye geche
    `,
    valid: 'বৈধ* | ভ্যালিড | কার্যকর | চলবে | boidho | cholbe',
    noExpiry: 'আজীবন | স্থায়ী | মেয়াদহীন | মেয়াদবিহীন',
    renew: 'নবায়ন* | রিনিউ* | রিনু* | হালনাগাদ | আপডেট | জরুরি | nobayon',
    number: 'নম্বর* | নাম্বার* | নং | nombor | nambar',
    issuer: `
      কে | কারা | কর্তৃপক্ষ* | কোথা থেকে | প্রতিষ্ঠান* | ইস্যুকারী | প্রদানকারী | ke | kotha theke
      কোন ডাক্তার* | কোন হাসপাতাল* | কোন ক্লিনিক*
    `,
    issue: 'ইস্যু* | দিয়েছে | প্রদান | জারি | diyeche | dise',
    missing: 'ঘাটতি | অভাব | কম | মিসিং | নেই | বাদ | kom',
    ready: `
      প্রস্তুত* | রেডি | তৈরি | ঠিক আছে | ঠিকঠাক | prostut | toiri | thik ache | thik ase
    `,
    signOff: `
      সাইন অফ* | সাইনঅফ* | নামব* | নামার | নামতে | বাড়ি | bari | nambo | namar | namte | রিলিভার*
      রিলিফ
    `,
    onBoard: `
      অনবোর্ড | জাহাজে আছি | jahaje achi | jahaje asi | জাহাজে থাকতে | জাহাজে থাকা*
      jahaje thakte
    `,
    seaTime: `
      সি টাইম* | সী টাইম* | সিটাইম* | সি সার্ভিস* | সী সার্ভিস* | সমুদ্র* সেবা* | সমুদ্রসেবা*
      সমুদ্র* সময়* | সামুদ্রিক | অভিজ্ঞতা* | সমুদ্র* চাকরি* | oviggota
    `,
    promotion: 'পদোন্নতি* | প্রমোশন* | প্রোমোশন* | পরবর্তী পদ* | পরের র‍্যাঙ্ক*',
    revalidation: 'রিভ্যালিড* | রিভেলিড* | পুনর্বৈধ* | পুনঃবৈধ* | পুনর্নবীকরণ*',
    overlap: `
      ওভারল্যাপ* | একই সময়* | একই তারিখ* | সংঘর্ষ* | সাংঘর্ষিক | মিলে | দুইবার | একসাথে | একসঙ্গে
      এক সাথে | এক সঙ্গে | একটার উপর | ডাবল | দুবার | eksathe | ek sathe
    `,
    outOfScope: `
      আবহাওয়া* | ঝড়* | দাম | খরচ* | ফি | টাকা* | বেতন* | কিভাবে | কীভাবে | কোথায় | নিয়ম*
      আইন* | ফ্লাইট* | হারি* | স্ত্রী* | কেন | মানে | কৌতুক | ক্রিকেট* | খেলা* | ফোন* | ডলার*
      abohawa | khoroch | taka | beton | kivabe | kibhabe | kothay | keno | dam | সাধারণত
    `,
    document: `
      ডকুমেন্ট* | কাগজ* | সার্টিফিকেট* | সনদ* | নথি* | দলিল* | পেপার* | লাইসেন্স* | কোর্স*
      কার্ড* | kagoj* | sonod*
    `,
    otherDocument: 'ড্রাইভিং | বীমা* | বিমা | এনআইডি* | nid',
    possess: 'কাছে | কি আছে | আছে কি | আছে | ache | ase | kache',
    join: `
      জয়েন* | যোগ* | সাইন অন* | উঠ* | ওঠ* | যাব | যাবো | যাচ্ছি | uth* | jabo | jog
    `,
    sail: `
      কাজ | সমুদ্র* | সাগর* | চাকরি | সেইল* | ছিলাম | কাটি* | সার্ভিস* | kaj | chilam | silam
      somudr* | sagor*
    `,
    contract: `
      চুক্তি* | কন্ট্রাক্ট* | কন্ট্র্যাক্ট* | কনট্রাক্ট* | যাত্রা* | ভয়েজ* | সমুদ্রযাত্রা* | সফর*
      chukti*
    `,
    vessel: 'জাহাজ* | শিপ* | ভেসেল* | jahaj* | jahaz* | জাহাজে আছি | jahaje achi | jahaje asi',
    rank: 'পদ | পদে | পদবি* | র‍্যাঙ্ক* | র‍্যাংক* | পদমর্যাদা*',
    type: 'ধরন* | ধরণ* | টাইপ* | প্রকার*',
    flag: 'পতাকা* | ফ্ল্যাগ*',
    help: 'সাহায্য | হ্যালো | সালাম | আসসালামু আলাইকুম | নমস্কার | salam',
    thanks: 'ধন্যবাদ | dhonnobad',
    which: `
      কোন* | কী কী | কি কি | কিছু* | তালিকা* | কিসের | kon | konta* | kongul* | kono | konti
      ki ki | kichu | লিস্ট* | talika
    `,
    all: 'সব* | সকল | সমস্ত | প্রতি* | দেখা* | sob | shob | dekha*',
    when: `
      কবে | কখন | তারিখ* | কত তারিখ* | kobe | kokhon | tarikh | কবে শেষ | কখন শেষ | kobe sesh
      kobe shesh | শেষ কবে | sesh kobe
    `,
    howMany: `
      কত | কতো | কয়* | কতটা | কতটি | কতটুকু | কতগুল* | koto | koy | koyta | kotota | kototuku
      kotogul* | আর কত* | ar koto* | r koto*
    `,
    howLong: 'কতদিন* | কতোদিন* | কত সময় | কয়দিন | কতক্ষণ | কতদূর | kotodin | koydin',
    can: 'পারব* | পারি | parbo | pari',
    need: 'দরকার* | প্রয়োজন* | লাগবে | dorkar | lagbe | proyojon | লাগে | lage',
    enough: 'যথেষ্ট | পর্যাপ্ত | যোগ্য | jothesto',
    remaining: 'বাকি | বাকী | অবশিষ্ট | আর কত* | baki | ar koto* | r koto*',
    total: 'মোট | সর্বমোট | টোটাল | সব মিলিয়ে | এ পর্যন্ত | এখন পর্যন্ত | mot',
    first: 'প্রথম* | সবার আগে | সবচেয়ে আগে | prothom* | sobar age | সবচেয়ে ছোট | sobcheye choto',
    next: `
      পরবর্তী | পরের | আগামী | সামনে* | এরপর* | নতুন | porer | agami | samne* | erpor | notun
    `,
    last: `
      শেষ | সর্বশেষ | আগের | গত | লাস্ট | বিগত | sesh | shesh | ager | goto | sorboshesh
    `,
    current: 'এখন | বর্তমান* | এই | চলতি | ekhon | ei | bortoman',
    soon: 'শীঘ্র* | শিগগির* | তাড়াতাড়ি | দ্রুত | shiggiri | taratari',
    already: `
      গেছে | গিয়েছে | হয়েছে | ইতিমধ্যে* | ইতোমধ্যে* | geche | gese | hoyeche | hoise
    `,
    time: 'সময় | somoy',
    acceptable: 'ঠিক | সমস্যা* | thik | somossa',
    currentRank: 'বর্তমান পদ* | বর্তমান র‍্যাঙ্ক*',
    possibleJoin: 'যেতে | যাওয়ার | শুরু | jete',
    possiblePromotion: 'হতে | হওয়ার জন্য | hote',
    longest: `
      সবচেয়ে লম্বা | সবচেয়ে দীর্ঘ | দীর্ঘতম | সবচেয়ে পরে | সবার শেষে | সবার পরে
      সবচেয়ে দেরিতে | সবচেয়ে বেশি দিন | sobcheye lomba | sobar pore
    `,
    shortest: 'সবচেয়ে ছোট | sobcheye choto',
    unsupportedFilter: 'ছাড়া | বাদে | বাদ দিয়ে | ব্যতীত | chara | bade',
  },
  stopWords: `
    আমি আমার আমাকে আমাদের কি কী কিনা না নাকি আর ও এবং বা যদি তাহলে তো যে এর এ র তে টা টি টার টির
    গুলো গুলোর এটা এটি এটার এটির ওটা ওটার সেটা সেটার তার হবে হয় হয়ে হচ্ছে হলো হল হলে হওয়ার
    হয়েছিল যাবে যাচ্ছে আছি ছিল থাকবে থাকতে করতে করা করব করবো করার করে করেছি করেছে করছি করছে করলে
    করি করুন করো দিতে দেব দেবো দিচ্ছি দিলে দেওয়ার দাও জন্য হিসেবে হিসাবে অনুযায়ী অনুসারে সাথে
    সঙ্গে সময়ে নাম অবস্থা তথ্য খবর বলুন বলো বলেন জানতে জানান চাই দয়া একটু ভাই উচিত এখনো এখনও আরও
    আরো পুরো ভিতরে চেক সবচেয়ে চলাকালীন ami amar amake ki kina na naki ar r o ba jodi er e te ta
    ti tar gulo gula eta etar ota otar hobe hoy hoye hocche holo howar jabe achi asi chilo silo
    thakbe korte kora korbo korar kore korechi korsi koreche korse korchi korle dite dibo jonno
    jonne hisebe hishebe hisabe onujayi sathe nam obostha bolo bolen bolun vai bhai uchit ekhono
    aro আপনি তুমি আমায় আমারটা এগুলো এগুলোর ওগুলো সেগুলো এটাতে তা সেই ওই যা যেগুলো যেটা যখন তখন
    কিন্তু অথবা তবে তাই শুধু খুব বেশি অন্তত প্রায় আচ্ছা হ্যাঁ কিংবা কেমন ব্যাপারে বিষয়ে সম্পর্কে
    হব হবো হই হয়নি হওয়া হয়েছি যায় যাওয়া থাকে থাকা থাকব থাকবো রয়েছে রয়ে করেছিল করেছিলাম
    করানো করাতে করলাম নিতে নেওয়া পেতে পাব পাবো পেয়েছি বল বলবেন বলতে জানাও জানি দেওয়া দিয়ে
    নিয়ে ধরে চলছে চলা কোম্পানি এজেন্ট অফিস বিস্তারিত স্ট্যাটাস হিসাব রেকর্ড* ভল্ট* একে অপরের
    একটার একটা একটি আরেকটার apni tumi egulo ja jokhon kintu tahole tobe shudhu khub beshi accha
    kemon hobo hoyni hoyse jay thake thakbo royeche korlam nite pabo bol janao jante chai dao diye
    niye ektu ekta kii ফির* দুইটা দুটি দুটো করবে korbe ভিত্তিতে dekho থাকি থাকলে পিছিয়ে পড়ে
    পড়েছে পড়ছে thaki thakle আসবে gular
  `,
};
