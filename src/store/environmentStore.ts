import { createStore } from 'zustand/vanilla';

import type { IsoDate } from '../lib/dates/isoDate';
import { readLocalTimeZone, toLocalIsoDate } from '../lib/dates/localDate';
import { selectLanguage, type Language } from '../lib/localization/languages';
import type { AppServices } from '../services/AppServices';
import type { LifecycleState, Unsubscribe } from '../services/interfaces/device';

/** The device conditions that the app reacts to. */
export interface EnvironmentState {
  currentDate: IsoDate;
  /** Changes when the device's time zone does. */
  timeZoneOffsetMs: number;
  deviceLanguage: Language;
  isOnline: boolean;
  lifecycleState: LifecycleState;
  startMonitoring: () => Unsubscribe;
}

type EnvironmentServices = Pick<
  AppServices,
  'clock' | 'connectivity' | 'appLifecycle' | 'operatingSystem'
>;

// React Native has no event for a change of the date, the clock or the time zone.
const POLL_INTERVAL_MS = 30_000;

export function createEnvironmentStore({
  clock,
  connectivity,
  appLifecycle,
  operatingSystem,
}: EnvironmentServices) {
  function readSystemSettings() {
    const currentTime = clock.getCurrentTime();
    return {
      currentDate: toLocalIsoDate(currentTime),
      timeZoneOffsetMs: readLocalTimeZone().getOffsetMs(currentTime.getTime()),
      deviceLanguage: selectLanguage(operatingSystem.getLanguageTags()),
    };
  }

  return createStore<EnvironmentState>((set) => ({
    ...readSystemSettings(),
    isOnline: true,
    lifecycleState: 'active',

    startMonitoring: () => {
      const pollTimer = setInterval(() => set(readSystemSettings()), POLL_INTERVAL_MS);
      const unsubscribeConnectivity = connectivity.subscribe((isOnline) => set({ isOnline }));
      const unsubscribeLifecycle = appLifecycle.subscribe((lifecycleState) =>
        set({ ...readSystemSettings(), lifecycleState }),
      );
      return () => {
        clearInterval(pollTimer);
        unsubscribeConnectivity();
        unsubscribeLifecycle();
      };
    },
  }));
}
