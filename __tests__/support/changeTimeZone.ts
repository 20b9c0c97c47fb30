import { registerCleanup } from './cleanupTasks';

const { DateTimeFormat } = Intl;

/** As on Hermes, `Intl` follows the change while the methods of `Date` keep the previous zone. */
export function changeTimeZone(timeZone) {
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
  registerCleanup(() => constructorSpy.mockRestore());
}
