import type { IsoDate } from '../dates/isoDate';
import { UserFacingError } from '../localization/UserFacingError';
import type { VoyageDates } from './voyageDates';

export type EndDateAction = 'signOff' | 'extend';

/** Returns the change that signs off or extends the active `voyage`. Throws for an invalid `date`. */
export function createEndDateChange(
  action: EndDateAction,
  voyage: VoyageDates,
  date: IsoDate,
  currentDate: IsoDate,
): Partial<VoyageDates> {
  if (action === 'extend') {
    if (date >= currentDate) return { plannedSignOff: date };
    throw new UserFacingError(
      `plannedSignOff ${date} precedes currentDate ${currentDate}`,
      'contract.extensionInPast',
    );
  }
  if (date < voyage.signOn) {
    throw new UserFacingError(
      `signOff ${date} precedes signOn ${voyage.signOn}`,
      'voyageErrors.endBeforeSignOn',
    );
  }
  if (date > currentDate) {
    throw new UserFacingError(
      `signOff ${date} is after currentDate ${currentDate}`,
      'contract.signOffInFuture',
    );
  }
  return { signOff: date };
}
