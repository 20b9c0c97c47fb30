// Sync rule 1: edits. See docs/sync.md.
import type { IsoInstant } from '../dates/isoDate';
import { UserFacingError } from '../localization/getErrorMessageKey';
import { getContent, pickChangedFields } from '../records/recordContent';
import type { AnyRecord, RecordType } from '../records/recordTypes';
import type { ServerVersion } from './remoteRecord';

/** A save or a delete, before it receives its `editId`. */
export interface Edit {
  type: RecordType;
  id: string;
  content: object;
  deleted: boolean;
  baseUpdatedAt: ServerVersion | null;
  /** The edit time of an imported record. Defaults to the current time. */
  updatedAt?: IsoInstant;
}

export interface EditTarget {
  type: RecordType;
  /** The copy that the user opened. */
  openedRecord: AnyRecord;
  /** The copy that the local vault holds now. */
  currentRecord: AnyRecord | undefined;
  /** The device that makes the edit. */
  deviceId: string;
}

/**
 * Returns the copy that an edit derives from. It is the opened copy, so that the push detects an
 * edit that the user has not seen, unless this device wrote the current copy: a device never
 * conflicts with itself, so its edit in between would be reverted.
 */
function selectSourceRecord({ openedRecord, currentRecord, deviceId }: EditTarget): AnyRecord {
  return currentRecord?.deviceId === deviceId ? currentRecord : openedRecord;
}

export function planCreation(type: RecordType, id: string, content: object): Edit {
  return { type, id, content, deleted: false, baseUpdatedAt: null };
}

export function planReplacement(target: EditTarget, content: object): Edit {
  const { id, baseUpdatedAt } = selectSourceRecord(target);
  return { type: target.type, id, content, deleted: false, baseUpdatedAt };
}

export function planUpdate(target: EditTarget, changes: object): Edit {
  const sourceRecord = selectSourceRecord(target);
  if (sourceRecord.deleted) {
    throw new UserFacingError(`Record ${sourceRecord.id} is deleted`, 'records.alreadyDeleted');
  }
  const changedFields = pickChangedFields(target.openedRecord, changes);
  return planReplacement(target, { ...getContent(sourceRecord), ...changedFields });
}

/** The tombstone retains only `imageIds`, so that any device can later remove those images. */
export function planDeletion(target: EditTarget): Edit {
  const { imageIds } = target.currentRecord ?? target.openedRecord;
  return { ...planReplacement(target, imageIds ? { imageIds } : {}), deleted: true };
}
