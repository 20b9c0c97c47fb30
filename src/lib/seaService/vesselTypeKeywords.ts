import { splitPhrases } from '../text/splitPhrases';
import type { VesselType } from './voyage';

/** Lower-case English words that identify a type within a description such as "LNG carrier". */
export const VESSEL_TYPE_KEYWORDS: Record<VesselType, readonly string[]> = {
  tanker: splitPhrases(`
    tanker | tankers | crude | chemical | chem | product | products | gas
    lng | lpg | vlcc | ulcc | vlgc | suezmax | aframax`),
  bulk: splitPhrases(`
    bulk | bulker | bulkers | bc | ore | vloc
    capesize | kamsarmax | supramax | ultramax | handymax | handysize`),
  container: splitPhrases('container | containers | containership | boxship | feeder | teu'),
  offshore: splitPhrases(`
    offshore | ahts | aht | psv | osv | dsv | sov
    errv | supply | fpso | drillship | rig | jackup`),
  passenger: splitPhrases('passenger | cruise | ferry | ropax | pax'),
  general: splitPhrases(`
    general | gc | gencargo | drycargo
    multipurpose | mpp | heavylift | coaster`),
  other: splitPhrases(`
    roro | car | vehicle | vehicles | pcc | pctc | reefer
    livestock | tug | dredger | yacht | research | fishing`),
};
