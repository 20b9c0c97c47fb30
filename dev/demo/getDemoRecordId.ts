import uuid from 'react-native-uuid';

import type { ListRecordType } from '../../src/lib/records/recordTypes';

/** The ids are deterministic, so that repeating an interrupted seed creates no duplicates. */
export function getDemoRecordId(type: ListRecordType, index: number): string {
  return uuid.v5(`keelbook:demo/${type}/${index}`, uuid.URL) as string;
}
