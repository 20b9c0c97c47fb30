import type { Vocabulary } from '../vocabulary';

export const ENGLISH_MODIFIER_WORDS: Vocabulary = {
  concepts: {
    which: `
      which | what | any | anything | list | something | whatever | wat | wht | wich
      which ticket | any ticket | which of my ticket | any of my ticket
    `,
    all: `
      all | everything | every | each | history | show | summary | overview | record
      all my ticket | all ticket
    `,
    when: `
      when | date | what date | which date | what day | which day | what year | what month
      how soon | wen | whn | whens | last date | doi | how old | when did i complete
      when did i finish | when did i pass | when did i attend
    `,
    howMany: `
      how many | how much | count | number of document | number of day | amount | calculate
      percent* | number of ship | number of vessel | number of voyage | number of contract
    `,
    howLong: `
      how long | how much time | how much longer | time left | duration | how far | how close
      how much of | how near
    `,
    can: 'can | could | able | allowed | possible | may i',
    need: `
      need | needed | requir* | must | necessary | mandatory | have to | do i have to | i have to
      should i get
    `,
    enough: 'enough | sufficient | meet',
    remaining: `
      left | remain* | to go | more | balance | how much longer | time left | countdown | pending
      do i have left | how far | how close | how much of | gap | shortfall | deficit | how near
    `,
    total: `
      total | overall | altogether | in all | so far | sum | accumulated | cumulative | combined
    `,
    first: `
      first | earliest | soonest | 1st to | closest | nearest expir* | order | shortest
      least validity | goe first | least time left | least time | fewest day | renew* 1st
      start my career | where did i start my career
    `,
    next: 'next | upcoming | coming | new | future | following | goe next | go next',
    last: `
      last | previous | latest | recent | recently | past | prior | former | prev
    `,
    current: `
      current | currently | now | this | present | presently | am i on | at the moment
      is my ship | is my vessel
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
      to date | what does | what do you have on | what do you know | no , | no i | for the flight
      for my flight | for a flight | should i book | to book
    `,
    acceptable: `
      ok | okay | good | fine | alright | problem | any issue | sorted | trouble | stopping
      stop me | blocking | prevent* | holding me back
    `,
    howFar: 'how far | how close | how near',
    progress: 'progress | status',
    longest: `
      longest | furthest | farthest | most validity | last longest | last the longest
      expir* the last | last to expir* | last one to expir* | latest expir* | expir* latest
      expir* the latest | run out last | expire last | expiring last
    `,
    shortest: 'shortest',
    possibleOutOfScope: 'flight | job',
    unsupportedFilter: `
      exclud* | except | without | other than | apart from | besides | minus | not on | not as
      not counting | not including | second last | second to last | 2nd last | biggest | largest
      smallest | average | between contract | between ship
    `,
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
    shifted pushed shud shld chk showing anymore jab shot tentative pl wanna whats dunno
  `,
};
