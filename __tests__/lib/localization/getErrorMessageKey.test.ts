import { TimeoutError } from '../../../src/lib/async/runWithTimeout';
import { CallableError } from '../../../src/lib/callables/CallableError';
import { getErrorMessageKey } from '../../../src/lib/localization/getErrorMessageKey';
import { UserFacingError } from '../../../src/lib/localization/UserFacingError';

it.each([
  [new UserFacingError('Write failed', 'errors.saveFailed'), 'errors.saveFailed'],
  [new TimeoutError('listRecords', 1000), 'errors.timeout'],
  [new CallableError('getAccount', 'timeout'), 'errors.timeout'],
  [new CallableError('getAccount', 'unreachable'), 'errors.unreachable'],
  [new TypeError('value is undefined'), null],
])('maps %p to %s', (error, expectedKey) => {
  expect(getErrorMessageKey(error)).toBe(expectedKey);
});
