import type { IsoDate } from '../lib/dates/isoDate';
import { useAppStore } from './useAppStore';

/** Returns the device's local date. The component re-renders when the date changes. */
export function useCurrentDate(): IsoDate {
  return useAppStore('environment', (state) => state.currentDate);
}
