import type { Vocabulary } from '../vocabulary';

export const ENGLISH_QUESTION_WORDS: Vocabulary = {
  concepts: {
    expiry: `
      expir* | exp | expy | validity | valid until | valid till | valid upto | valid up to
      good until | good till | run out | running out | lapse | lapsing | due | deadline
      nearest expir* | die | dying | go out of date | going out of date
    `,
    expired: `
      expired | lapsed | overdue | out of date | outdated | invalid | not valid | no longer valid
      ran out | has run out | have run out | past due | dead | past its date | past their date
      past expir* | past their expir*
    `,
    valid: `
      valid | in date | up to date | not expired | unexpired | still good | still ok | in force
      active | cover | covered | updated | usable | survive | outlast
    `,
    noExpiry: `
      no expir* | never expir* | not expire | dont expire | doesnt expire | without expir*
      without an expir* | non expiring | lifetime | for life | unlimited | permanent
    `,
    renew: `
      renew* | refresh* | redo | update | updating | extend | replace | reissue | urgent*
      priorit* | attention | take care of | sort out | fix | get a new | worry | worried
    `,
    number: 'number | no | nr | num | serial | nbr | #',
    issuer: `
      issuer | who | whom | authority | issuing | issued by | place of issue | clinic | hospital
      doctor | institute | training centre | training center | centre | center | school | academy
      embassy | provider | administration | organisation | organization | where did i get
      where did i do | where did i take | where was | who is the issuer | who is the issuing
      where
    `,
    issue: `
      issue | issued | issuance | obtain* | did i get | did i do | did i take | gave | given
      taken | where did i get | where did i do | where did i take | where was
    `,
    missing: 'missing | lack* | short of | dont have | do not have | incomplete | short',
    ready: `
      ready | readiness | prepared | good to go | all set | in order | fit to | ok to | okay to
      ok for | okay for | good for | good to | fine for | cleared | clear to | fit for
    `,
    signOff: `
      sign* off | signoff | sign out | disembark* | go home | going home | get home | get off
      getting off | pay off | paying off | relief | relieved | repatriation | leave the ship
      leave the vessel | crew change | eoc | vacation | last day | been at home | been home
      been ashore | been on leave | been on vacation | day ashore | day at home
    `,
    onBoard: 'on board | onboard | aboard | joined | signed on',
    seaTime: `
      sea time | seatime | sea service | seaservice | sea day | sailing time | service time
      time at sea | day at sea | month at sea | year at sea | experience | seagoing | sea going
      sea exp | sailing day | tanker time
    `,
    promotion: `
      promot* | next rank | higher rank | upgrad* | qualif* | eligib* | move up | step up
      next ticket | next licence | next license | next coc | higher licence | higher license
      advancement | rank up | next level
    `,
    revalidation: `
      revalid* | re valid* | reval | i 11 | stcw i 11 | regulation i 11
      12 month in the last 5 year
    `,
    overlap: `
      overlap* | over lap* | clash* | conflict* | double count* | counted twice | count twice
      same time | same date | intersect* | duplicate* | double book* | coincide | collide
      at once | two ship at | twice | double entr*
    `,
    outOfScope: `
      weather | forecast | storm | price | cost | fee | charge for | expensive | cheap* | salary
      wage | pay | paid | earn* | money | tax | dollar | how do i | how can i | how to
      how much to | how much for | how long does it take | where can | where do i | where to
      where should | nearest | procedure | process | rule | regulation | law | legal* | convention
      marpol | solas | colreg | flight | air ticket | plane ticket | hotel | job | vacanc*
      hiring | lost | lose | stolen | wife | husband | son | daughter | friend | brother | father
      joke | recipe | football | translate | delete | export | password | phone | birthday | birth
      address | meaning | stand for | explain | define | difference | why | best | recommend*
      maximum | minimum | what happen | imo | tonnage | subscription | cv | resume | appointment
      penalty | overtime | rest hour | write | leave day | eta | speed | location | normally
      usually | generally | typically | in general | who is | what is a | what is an
      what is stcw | crew member | how many crew | apply online | can i get | which countr*
      latest news | reminder | set a remind* | book me | book a | book an | how long does a
      how long is a | how long are | how long to get | with an expired | with expired | without a
      which company | which agency | does it mean | can i renew online | online | sign for me
      cook a | score | bitcoin | exchange rate | capital of | song | poem | movie | pain | sick
      headache | tide | distance | nautical mile | fuel | ballast | arrive | arrival | how often
      how old | pension | loan | bonus | where i can | how i can | how do you | how does | step to
      should i accept | will i pass | send to | email | under mlc | mlc say | per mlc
    `,
    document: `
      document | doc | cert | certificate | certification | paper | paperwork | credential | card
      vault | licence | license | ticket | endorsement | course | training | cop | docu
      qualification
    `,
    otherDocument: `
      driving | driver | insurance | twic | covid | cholera | typhoid | hepatitis | polio | crane
      welding | national id | residence | work permit | police clearance | nbi | indos | oec
      owwa | aadhaar | marlin | ces | credit | bank
    `,
    possess: `
      do i have | have i got | i have | do i hold | i hold | do i own | is there | are there
      have i | got | possess | holding | on file | do i still have | do i already have
      i have on file | have on file
    `,
    join: `
      join | joining | sign on | signing on | signon | embark* | board | boarding | deploy*
      depart* | go to sea | back to sea | going to sea | go on board | going on board | go onboard
      going onboard | ship out | lineup | line up | lined up | leaving | rejoin* | me back
      go back | going back
    `,
    sail: `
      sail* | serve | served | service | work | worked | working | at sea | spent | spend | logged
      career
    `,
    contract: `
      contract | voyage | trip | tour | assignment | hitch | rotation | stint | number of voyage
      number of contract
    `,
    vessel: `
      vessel | ship | boat | mv | mt | vsl | carrier | number of ship | number of vessel
    `,
    rank: 'rank | position | capacity | rankwise | breakdown | break down',
    type: 'type | kind | breakdown | break down',
    flag: 'flag | flagged | registry',
    help: `
      help | hello | hi | hey | good morning | good day | good evening | what can you do
      what can i ask | who are you | what can you answer
    `,
    thanks: 'thank | thank you | thx | cheers',
    which: `
      which | what | any | anything | list | something | whatever | wat | wht | wich
    `,
    all: `
      all | everything | every | each | history | show | summary | overview | record
    `,
    when: `
      when | date | what date | which date | what day | which day | what year | what month
      how soon | wen | whn | whens
    `,
    howMany: `
      how many | how much | count | number of document | number of day | amount | calculate
      percent* | number of ship | number of vessel | number of voyage | number of contract
    `,
    howLong: `
      how long | how much time | how much longer | time left | duration | how far | how close
      how much of
    `,
    can: 'can | could | able | allowed | possible | may i',
    need: `
      need | needed | requir* | must | necessary | mandatory | have to | do i have to | i have to
      should i get
    `,
    enough: 'enough | sufficient | meet',
    remaining: `
      left | remain* | to go | more | balance | how much longer | time left | countdown | pending
      do i have left | how far | how close | how much of | gap | shortfall | deficit
    `,
    total: `
      total | overall | altogether | in all | so far | sum | accumulated | cumulative | combined
    `,
    first: `
      first | earliest | soonest | 1st to | closest | nearest expir* | order | shortest
      least validity
    `,
    next: 'next | upcoming | coming | new | future | following',
    last: `
      last | previous | latest | recent | recently | past | prior | former | prev
    `,
    current: `
      current | currently | now | this | present | presently | am i on | at the moment
    `,
    soon: `
      soon | about to | near | nearly | nearing | shortly | close to | almost | going to
    `,
    already: 'already | yet',
    end: 'end | ending | finish* | over | complet* | end of | done',
    filterPrefix: 'as | on | with | under | in | at',
    stopWord: `
      what about | how about | what is the | what the | what is my | what my | what if
      where do i stand | can you | could you | need to know | tell me | let me know | as of
      a lot | do i have left | at least | at all | by the way | in case | first of all | on hand
      to date | what does | what do you have on | what do you know | no , | no i
    `,
    acceptable: `
      ok | okay | good | fine | alright | problem | any issue | sorted | trouble | stopping
      stop me | blocking | prevent* | holding me back
    `,
    time: 'time',
    currentRank: 'current rank | present rank | this rank | my rank | in rank',
    distance: 'how far | how close',
    start: 'start | starting | begin | return | offer | offered | fly | flying',
    become: 'become | becoming | toward | sit for | progress to',
    progress: 'progress | status',
    vesselSubtype: 'oil | oil tanker | ro ro',
    unsupportedFilter: `
      exclud* | except | without | other than | apart from | besides | minus | not on | not as
      not counting | not including | second last | second to last | 2nd last | longest
    `,
    rankGroup: 'officer | engineer | chief',
  },
  stopWords: `
    i im ive id ill me my mine myself we our you your u it its that these those they them their
    there here a an the is are am was were be been being do does did has have had having will
    would shall should may might to for and or but if so also too then than about into within
    during while per between around approx approximately please pls plz kindly sir bro mate yes
    not dont isnt just only still again really exactly actually even ever tell give check know see
    look find get go going gonna want wanted like say said confirm verify let make use got detail
    info information state standing situation name called long much many far up out off away sea
    sat seafarer seaman marine maritime other some thing item stuff else one both whole entire
    full company agent agency office port plan planned planning expected scheduled saved stored
    added entered right correct wise based according most quick quickly asap whether stay keep
    take reach come period set home exam fit apply applying instead rather sure wondering thinking
    maybe think remind upload uploaded less least crewing manning back gone went log logbook
    anywhere once upon via onto amongst among including include regarding concerning asking asked
    asks told says calling keen curious unsure remember forgot forget forgotten correctly properly
    roughly precisely exact accurate very quite bit little lot big old older own same such nothing
    none neither either whose cant wont havent hasnt arent didnt doesnt hows theres thats put kept
    bring doing gets getting made making seem looks looking run build built gain gained clocked
    racked earned covering lasting app keelbook system account file scanned scan listed recorded
    registered available existing original copy physical official personal professional relevant
    important hmm oh well dear boss buddy man guys ur r n b4 abt tnx because although though
    otherwise anyway gimme add adds enter profile mistake error accidentally sit hw sleep fetch
    pull display share provide read send thatd budget suppose supposing assuming assume imagine
    ran usual eh mlc heading against head clock meant change changed move moved postponed delayed
    shifted pushed
  `,
};
