import type { RankCode } from './ranks';

/** Abbreviations and other English names. Matching ignores case and punctuation. */
export const RANK_ALIASES: Record<RankCode, string> = {
  master: 'Captain | Capt | Cpt | MST | MSTR | Master Mariner',
  chiefOfficer:
    'C/O | C/Off | Ch Off | Ch Officer | Chief Off | Chief Mate | Ch Mate | C/M | First Mate | 1st Mate',
  secondOfficer: '2/O | 2/Off | 2nd Off | 2nd Officer | Second Mate | 2nd Mate | 2/M',
  thirdOfficer: '3/O | 3/Off | 3rd Off | 3rd Officer | Third Mate | 3rd Mate | 3/M',
  deckCadet: 'D/C | D/Cadet | D/CDT | Cadet Deck | Deck Apprentice | Apprentice Mate',
  bosun: 'BSN | Boatswain | Bosn',
  pumpman: 'P/Man | PMN',
  ableSeafarer: 'A/B | AB | Able Seaman | Able-Bodied Seaman | AB Seaman | Able Seafarer Deck',
  ordinarySeafarer: 'O/S | OS | Ordinary Seaman',
  chiefEngineer: 'C/E | C/Eng | Ch Eng | Ch Engr | Ch Engineer | Chief Eng | Chief Engr',
  secondEngineer:
    '2/E | 2/Eng | 2nd Eng | 2nd Engr | 2nd Engineer | 1AE | First Assistant Engineer',
  thirdEngineer:
    '3/E | 3/Eng | 3rd Eng | 3rd Engr | 3rd Engineer | 2AE | Second Assistant Engineer',
  fourthEngineer:
    '4/E | 4/Eng | 4th Eng | 4th Engr | 4th Engineer | 3AE | Third Assistant Engineer',
  engineCadet:
    'E/C | E/Cadet | E/CDT | Eng Cadet | Cadet Engine | Engineer Cadet | TME | Trainee Marine Engineer',
  fitter: 'FTR | Engine Fitter',
  motorman: 'M/M | MM | M/Man | MTM | Able Seafarer Engine',
  oiler: 'OLR',
  wiper: 'WPR',
  electroTechnicalOfficer: 'ETO | E/O | Electrical Officer | Electrical Engineer | El Eng',
  electroTechnicalRating: 'ETR | Electrician',
  electroTechnicalCadet: 'ETO Cadet | Electrical Cadet | Trainee ETO',
  chiefCook: 'C/Ck | C/Cook | Ch Cook',
  secondCook: '2/Ck | 2/Cook | 2nd Cook',
  steward: 'STW | STWD | Stewardess',
  messman: 'MSM | Messboy',
};
