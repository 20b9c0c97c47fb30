import type { VesselType } from './voyage';

/** Lower-case English words that identify a type within a description such as "LNG carrier". */
export const VESSEL_TYPE_KEYWORDS: Record<VesselType, readonly string[]> = {
  tanker:
    'tanker tankers crude chemical chem product products gas lng lpg vlcc ulcc vlgc suezmax aframax'.split(
      ' ',
    ),
  bulk: 'bulk bulker bulkers bc ore vloc capesize kamsarmax supramax ultramax handymax handysize'.split(
    ' ',
  ),
  container: 'container containers containership boxship feeder teu'.split(' '),
  offshore: 'offshore ahts aht psv osv dsv sov errv supply fpso drillship rig jackup'.split(' '),
  passenger: 'passenger cruise ferry ropax pax'.split(' '),
  general: 'general gc gencargo drycargo multipurpose mpp heavylift coaster'.split(' '),
  other:
    'roro car vehicle vehicles pcc pctc reefer livestock tug dredger yacht research fishing'.split(
      ' ',
    ),
};
