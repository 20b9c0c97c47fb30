import type { Vocabulary } from '../vocabulary';

export const ENGLISH_QUESTION_WORDS: Vocabulary = {
  concepts: {
    expiry: `
      expir* | exp | expy | validity | valid until | valid till | valid upto | valid up to
      good until | good till | run out | running out | lapse | lapsing | due | deadline
      nearest expir* | die | dying | go out of date | going out of date | expir* the last
      last to expir* | last one to expir* | latest expir* | expir* latest | expir* the latest
      run out last | last date | goe next | go next | goe first | least time left | least time
      fewest day | expire last | expiring last | wont last | will not last | doesnt last | go out
    `,
    expired: `
      expired | lapsed | overdue | out of date | outdated | invalid | not valid | no longer valid
      ran out | has run out | have run out | past due | dead | past its date | past their date
      past expir* | past their expir* | no good | not good anymore | past the date | past date
      red | finished already | already finished | already over | already gone | not current
    `,
    valid: `
      valid | in date | up to date | not expired | unexpired | still good | still ok | in force
      active | cover | covered | updated | usable | survive | outlast | alive | last from
      last me | hold good
    `,
    noExpiry: `
      no expir* | never expir* | not expire | dont expire | doesnt expire | without expir*
      without an expir* | non expiring | lifetime | for life | unlimited | permanent
    `,
    renew: `
      renew* | refresh* | redo | update | updating | extend | replace | reissue | urgent*
      priorit* | attention | take care of | sort out | fix | get a new | worry | worried | retake
      resit | re do | repeat | critical | action | need doing | renew* 1st | redone | to do list
      todo | tackle | cant wait | to get done
    `,
    number: 'number | no | nr | num | serial | nbr | # | reference | ref',
    issuer: `
      issuer | who | whom | authority | issuing | issued by | place of issue | clinic | hospital
      doctor | institute | training centre | training center | centre | center | school | academy
      embassy | provider | administration | organisation | organization | where did i get
      where did i do | where did i take | where was | who is the issuer | who is the issuing
      where | poi | which country issued | what country issued | which doc signed
      which doctor signed
    `,
    issue: `
      issue | issued | issuance | obtain* | did i get | did i do | did i take | gave | given
      taken | where did i get | where did i do | where did i take | where was | doi | how old
      when did i complete | when did i finish | when did i pass | when did i attend
    `,
    missing: 'missing | lack* | short of | dont have | do not have | incomplete | short',
    ready: `
      ready | readiness | prepared | good to go | all set | in order | fit to | ok to | okay to
      ok for | okay for | good for | good to | fine for | cleared | clear to | fit for
      legal to sail | legal to join
    `,
    signOff: `
      sign* off | signoff | sign out | disembark* | go home | going home | get home | get off
      getting off | pay off | paying off | relief | relieved | repatriation | leave the ship
      leave the vessel | crew change | eoc | vacation | last day | been at home | been home
      been ashore | been on leave | been on vacation | day ashore | day at home | till home
      until home | out of here | till i finish | until i finish | reliever | fly home
      flying home | on leave | my leave | next leave | payoff | due off | stuck here
    `,
    onBoard: `
      on board | onboard | aboard | joined | signed on | still on this ship | still on this vessel
      while on this ship | while im on this ship
    `,
    seaTime: `
      sea time | seatime | sea service | seaservice | sea day | sailing time | service time
      time at sea | day at sea | month at sea | year at sea | experience | seagoing | sea going
      sea exp | sailing day | tanker time | add up all | been a seafarer | been a seaman
    `,
    promotion: `
      promot* | next rank | higher rank | upgrad* | qualif* | eligib* | move up | step up
      next ticket* | next licence | next license | next coc | higher licence | higher license
      advancement | rank up | next level | mate exam | master exam | time for my next
    `,
    revalidation: `
      revalid* | re valid* | reval | i 11 | stcw i 11 | regulation i 11
      12 month in the last 5 year | 12 month in 5 year | 12 month in 5 year rule
      12 month in last 5 year | keep my coc | keep my licence | keep my license | keep my ticket*
      12 month in the past 5 year | 12 month in the past five year
      12 month in the last five year
    `,
    overlap: `
      overlap* | over lap* | clash* | conflict* | double count* | counted twice | count twice
      same time | same date | intersect* | duplicate* | double book* | coincide | collide
      at once | two ship at | twice | double entr* | cross each other | cross over | crossing
      counted double
    `,
    outOfScope: `
      weather | forecast | storm | price | cost | fee | charge for | expensive | cheap* | salary
      wage | pay | paid | earn* | money | tax | dollar | how do i | how can i | how to
      how much to | how much for | how long does it take | where can | where do i | where to
      where should | nearest | procedure | process | rule | regulation | law | legal* | convention
      marpol | solas | colreg | air ticket* | plane ticket* | flight ticket* | hotel | vacanc*
      stolen | wife | husband | son | daughter | friend | brother | father | joke | recipe
      football | translate | delete | export | password | phone | birthday | birth | address
      meaning | stand for | explain | define | difference | why | best | recommend* | maximum
      minimum | what happen | imo | tonnage | subscription | cv | resume | appointment | penalty
      overtime | rest hour | write | leave day | eta | speed | location | normally | usually
      generally | typically | in general | who is | what is a | what is an | what is stcw
      crew member | how many crew | apply online | can i get | which countr* | latest news
      reminder | set a remind* | book me | book a | book an | how long does a | how long is a
      how long are | how long to get | with an expired | with expired | without a | which company
      which agency | does it mean | can i renew online | online | sign for me | cook a | score
      bitcoin | exchange rate | capital of | song | poem | movie | pain | sick | headache | tide
      distance | nautical mile | fuel | ballast | arrive | arrival | how often | pension | loan
      bonus | where i can | how i can | how do you | how does | step to | should i accept
      will i pass | send to | email | under mlc | mlc say | per mlc | how old am | renew last
      renewed last | last renewed | last vacation | last leave | send my | extend my contract
      extend the contract | contract extension | change my | edit my | rename | renewal take
      ship safety cert* | ship certificate | hiring | lost | lose
    `,
    document: `
      document | doc | cert | certificate | certification | paper | paperwork | credential | card
      vault | licence | license | ticket | endorsement | course | training | cop | docu
      qualification | tickets | all my ticket | all ticket | which ticket | any ticket
      which of my ticket | any of my ticket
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
      career | start my career | where did i start my career
    `,
    contract: `
      contract | voyage | trip | tour | assignment | hitch | rotation | stint | number of voyage
      number of contract | tenure
    `,
    vessel: `
      vessel | ship | boat | mv | mt | vsl | carrier | number of ship | number of vessel
      is my ship | is my vessel
    `,
    rank: 'rank | position | capacity | rankwise | breakdown | break down',
    type: 'type | kind | breakdown | break down | ship category | vessel category',
    flag: 'flag | flagged | registry',
    help: `
      help | hello | hi | hey | good morning | good day | good evening | what can you do
      what can i ask | who are you | what can you answer
    `,
    thanks: 'thank | thank you | thx | cheers',
    time: 'time',
    currentRank: 'current rank | present rank | this rank | my rank | in rank',
    possibleJoin: 'start | starting | begin | return | offer | offered | fly | flying',
    copula: 'be',
    possiblePromotion: 'become | becoming | toward | sit for | progress to',
    vesselSubtype: 'oil | oil tanker | ro ro',
    possibleIssuer: `
      where is | where are | where my | where did i put | where did i leave | where did i keep
    `,
    pronoun: 'it | they',
    possibleRank: 'officer | engineer | chief',
  },
};
