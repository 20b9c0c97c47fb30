import isDeepEqual from 'fast-deep-equal';

import type { AnyRecord } from './recordTypes';

/** Returns every field of `record` except its metadata, including fields unknown to this app. */
export function getContent(record: AnyRecord): object {
  const {
    id,
    userId,
    updatedAt,
    deleted,
    deviceId,
    editId,
    originalRecordId,
    baseUpdatedAt,
    isPending,
    ...content
  } = record;
  return content;
}

export function hasEqualContent(firstRecord: AnyRecord, secondRecord: AnyRecord): boolean {
  if (firstRecord.deleted || secondRecord.deleted) {
    return firstRecord.deleted === secondRecord.deleted;
  }
  return isDeepEqual(getContent(firstRecord), getContent(secondRecord));
}

/** Returns the defined fields of `changes` whose values differ from those of `record`. */
export function pickChangedFields(record: object, changes: object): object {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([name, value]) => value !== undefined && !isDeepEqual(value, Reflect.get(record, name)),
    ),
  );
}
