import type { Vocabulary } from '../vocabulary';

export const HINDI_QUESTION_WORDS: Vocabulary = {
  concepts: {
    expiry: `
      एक्सपाय* | समाप्त* | खत्म | ख़तम | वैधता | मियाद | वैलिडिटी | कब तक | khatam | khatm | khtm
      samapt | kab tak | डेट निकल* | तारीख निकल* | date nikal* | date nikl* | date sabse pehle
      डेट सबसे पहले
    `,
    end: 'समाप्त* | खत्म | ख़तम | पूरा | पूरी | khatam | khatm | khtm | pura | poora',
    when: 'कब तक | kab tak | कब | तारीख* | तिथि* | डेट | kab | tarikh | tareekh',
    expired: `
      एक्सपायर्ड | अमान्य | अवैध | डेट निकल गई | डेट निकल गयी | डेट निकल चुक* | तारीख निकल गई
      तारीख निकल चुक* | date nikal gay* | date nikal gai | date nikal chuk*
    `,
    valid: `
      वैध | मान्य | वैलिड | चलेगा | चलेगी | चालू | chalega | chalegi | chalenge | vaidh | manya
      chal jay* | चल जाए* | चल जाय* | चलेंगे
    `,
    noExpiry: 'आजीवन | स्थायी | कभी एक्सपायर नहीं | kabhi expire nahi*',
    renew: `
      रिन्यू* | रीन्यू* | नवीनी* | नवीकर* | नवीनकर* | बदल* | अपडेट | badal* | रिफ्रेशर* | दोबारा
      फिर से | बनवाना | बनवानी | सबसे ज़रूरी | dobara | dubara | phir se | banwana | sabse zaruri
      sabse jaruri
    `,
    number: 'नंबर | नम्बर | संख्या | क्रमांक | nambar',
    issuer: `
      किसने | किस ने | जारीकर्ता | कहाँ से | प्राधिकरण | संस्था* | kisne | kis ne | kaha se
      kahan se | किस डॉक्टर | किस अस्पताल | किस क्लिनिक
    `,
    issue: 'जारी | इश्यू | बना | बनवाया | jari | jaari | bana | banaya',
    missing: 'कमी | कम | गायब | मिसिंग | kami | kam',
    ready: `
      तैयार* | रेडी | पूरे हैं | ठीक हैं | taiyar | tayar | taiyaar | tayyar | theek hain
    `,
    signOff: `
      साइन ऑफ | साइनऑफ | साइन आफ | उतर* | घर | छुट्टी | utar* | utr* | ghar | chutti | रिलीवर
      रिलीफ
    `,
    onBoard: 'ऑनबोर्ड | ऑन बोर्ड',
    seaTime: `
      सी टाइम | सीटाइम | समुद्री सेवा | समुद्री समय | सी सर्विस | अनुभव | एक्सपीरियंस
      समुद्री अनुभव | anubhav | samudri seva
    `,
    promotion: `
      प्रमोशन | प्रोमोशन | पदोन्नति | तरक्की | अगल* रैंक | अगल* पद | tarakki | agl* rank
    `,
    revalidation: 'रीवैलिड* | रिवैलिड* | पुनर्वैध* | पुनर्मान्य* | पुनः सत्यापन | पुनः वैध*',
    overlap: `
      ओवरलैप* | टकरा* | दो बार | takra* | एक साथ | एक ही समय | एक ही तारीख* | डबल | क्लैश
      ek sath | ek saath
    `,
    outOfScope: `
      मौसम | तूफान | कीमत | फीस | शुल्क | खर्च* | सैलरी | वेतन | तनख्वाह | पैस* | टैक्स | कैसे
      कहाँ | नियम | कानून | फ्लाइट | खो | पत्नी | बीवी | नौकरी | क्यों | मतलब | चुटकुला | क्रिकेट
      मैच | फोन | mausam | kharch* | paisa | paise | kaise | kahan | kaha | niyam | naukri | kyu
      kyon | matlab | kho | biwi | cricket | tankha | आमतौर | आम तौर
    `,
    document: `
      दस्तावेज* | डॉक्यूमेंट* | डाक्यूमेंट* | डॉक्युमेंट* | सर्टिफिकेट* | प्रमाणपत्र*
      प्रमाण पत्र* | कागज* | पेपर* | लाइसेंस | कोर्स* | कार्ड | kagaz* | kagaj* | dastavej*
    `,
    otherDocument: 'ड्राइविंग | बीमा | आधार | पैन | aadhar | pan card | bima',
    possess: 'पास | paas | pas | mere pass',
    join: 'ज्वाइन* | जॉइन* | जोइन* | ज्वॉइन* | साइन ऑन | चढ़* | जाऊं* | chadh*',
    sail: `
      सेलिंग | सेल | काम | सेवा | समुद्र* | बिता* | kaam | samundar | samudra | bitay*
    `,
    contract: `
      कॉन्ट्रैक्ट* | कॉन्ट्रेक्ट* | कांट्रैक्ट* | कांट्रेक्ट* | अनुबंध* | यात्रा* | वॉयेज* | सफर
      safar | yatra*
    `,
    vessel: 'जहाज* | शिप* | पोत* | वेसल | jahaj* | jahaz* | jahaaz*',
    rank: 'रैंक | पद | पदों',
    type: 'प्रकार | टाइप | prakar',
    flag: 'फ्लैग | झंड* | ध्वज',
    help: 'मदद | नमस्ते | सहायता | madad | namaste',
    thanks: 'धन्यवाद | शुक्रिया | dhanyavad | shukriya',
    which: `
      कौन* | क्या क्या | कोई | किस | किन | किसे | कुछ | सूची | लिस्ट | kaun* | kon | konsa | konse
      konsi | kya kya | koi | kis | kise | kuch | किसी | किन्हीं | किसका | किसकी | किनकी | kisi
      kiska | kiski | फेहरिस्त | suchi
    `,
    all: 'सभी | सब | सारे | हर | दिखा* | sab | sabhi | sare | saare | har | dikha*',
    howMany: 'कितन* | kitn* | kitan* | और कितन* | aur kitn*',
    howLong: 'कितन* समय | कितन* टाइम | कब से | kitn* time | kitn* samay | kab se',
    can: 'सकत* | पाऊं* | sakt* | paunga',
    need: `
      चाहिए | जरूर* | आवश्यक* | chahiye | chaiye | zarur* | jarur* | zaroor* | jaroor*
    `,
    enough: 'पर्याप्त | काफी | योग्य | पात्र | kafi | kaafi',
    remaining: `
      बाकी | बच* | शेष | और कितन* | baki | baaki | bach* | aur kitn* | reh ga* | रह ग*
    `,
    total: 'कुल | टोटल | अब तक | मिलाकर | kul | ab tak | abhi tak',
    first: `
      सबसे पहले | पहला | पहली | सबसे जल्दी | sabse pehle | sabse pahle | pehla | pehli | pahla
      सबसे छोट* | sabse chot* | sabse chhot* | date sabse pehle | डेट सबसे पहले
    `,
    next: 'अगल* | आने वाल* | नए | नया | आगामी | agl* | aane wal* | naya | naye',
    last: `
      पिछल* | आखिरी | आखरी | अंतिम | लास्ट | pichl* | pichhl* | aakhri | akhri | aakhiri
    `,
    current: 'अभी | इस | वर्तमान | मौजूदा | abhi',
    soon: 'जल्द* | होने वाल* | jald* | hone wal* | hone val*',
    already: `
      चुक* | गया | गए | गई | गये | गयी | chuk* | gaya | gaye | gayi | gya | gye | hogaya
    `,
    filterPrefix: 'बतौर',
    stopWord: `
      के रूप में | के तौर पर | के हिसाब से | ke roop me* | ke taur par | ke hisab se
      ke hisaab se
    `,
    time: 'समय | टाइम | samay',
    acceptable: 'ठीक | सही | दिक्कत | समस्या | परेशानी | theek | thik | sahi | dikkat',
    currentRank: 'मौजूदा रैंक | वर्तमान रैंक | वर्तमान पद',
    possibleJoin: 'जाना | जाने | जा | शुरू | jana | jaana | jane | jaane | ja | jaa | shuru',
    possiblePromotion: 'बनने | बन | बनूंगा | banne | ban | banunga',
    longest: `
      सबसे लंब* | सबसे लम्ब* | सबसे बाद | सबसे देर | सबसे आखिर में | sabse lamb* | sabse baad
      sabse der
    `,
    shortest: 'सबसे छोट* | sabse chot* | sabse chhot*',
    unsupportedFilter: `
      छोड़कर | छोड़ कर | अलावा | बिना | सिवा* | chhodkar | chodkar | chod ke | alawa | bina
    `,
  },
  stopWords: `
    मैं मैंने मेरा मेरी मेरे मुझे हम अपना अपने अपनी का की के को से पर पे ने लिए लिये है हैं हूँ था
    थी थे हो होगा होगी होंगे होता होती होते होने होना हुआ हुई हुए क्या और या तो भी ही अगर कि नहीं
    ना यह ये वह वो इसका इसकी इसे उसका उसकी उसे सा सी रहा रही रहे रहेगा रहेगी रहेंगे कर करना करने
    करनी करूं करें करो किया किए किये करवाना कराना करवाने कराने करूंगा करता बताओ बताइए बताएं बता दो
    दें दीजिए कृपया जी भाई सर चेक नाम स्थिति जानकारी अवधि दौरान अंदर भीतर बीच वाला वाले वाली जाएगा
    जाएगी जाएंगे पड़ेगा अनुसार सबसे आपस अब दिया द्वारा साथ दूर पूरे एक दूसरे main mai maine mera
    meri mere mujhe muje hum apna apne ka ki ke ko se par pe ne liye lie hai hain h he hu hun hoon
    tha thi ho hoga hogi honge hota hoti hone hona hua hui hue kya aur ya toh bhi hi agar nahi
    nahin na ye yeh wo woh iska iski uska uski ise use sa si raha rahi rahe rha rhi rhe rahega
    rahegi rahenge kar karna karne karni karu karun karo kare kiya kiye karwana karana karunga
    batao bata bataiye btao do ji bhai yaar naam dauran andar beech wala wale wali jayega jayegi
    jayenge padega sabse ab diya saath door pure poore आप तुम हमारा हमारे मुझको मुझ इन उन इसमें
    उसमें इसके उसके इनमें जो जब तब वहाँ यहाँ लेकिन मगर यदि तथा एवं व फिर बस सिर्फ केवल बहुत ज्यादा
    थोड़ा लगभग करीब अच्छा हाँ होंगी होगें हों हूं होकर जाता जाती जाते जाएंगी जायेगा जाए जाये
    रहूँगा रहने रहना रह चल चाहता चाहूंगा देख* जांच* जानना पता बताना बताइये बताये बोलो दे देना
    दीजिये लेना लिया मिला मिलेगा लगेगा लगेंगे लगा पड़ेंगे पड़ेगी करवा* करा* कंपनी एजेंट ऑफिस विवरण
    डिटेल स्टेटस हिसाब तौर रूप वक्त दर्ज रिकॉर्ड मौजूद उपलब्ध बारे aap tum mujhko mereko merko un
    isme usme iske uske jo jab tab lekin magar phir fir bas sirf bahut zyada jyada thoda lagbhag
    accha acha haan han hy hei hoge hongi hote jata jati jaega jaegi rahunga rehna dekho dekh
    dekhna pata batana bataye bolo de dena liya mila milega lagega lagenge padenge kr krna krne
    krni kru karwa karwane karaun karein baare bare hisab hisaab waqt nhi nai mene k bhej* भेज*
    chal reh milegi मिलेगी zara जरा रुकूं* रुकना टल हुये ruku rukna आएगा आएगी aayega aayegi aa
  `,
};
