// Sync rule 1: edits. See docs/sync.md.
import { UserFacingError } from '../localization/getErrorMessageKey';
import { getContent, pickChangedFields } from '../records/recordContent';
import type { AnyRecord, RecordType } from '../records/recordTypes';
import type { ServerVersion } from './remoteRecord';

/** A save or a delete, before it receives its `editId` and edit time. */
export interface Edit {
  type: RecordType;
  id: string;
  content: object;
  deleted: boolean;
  baseUpdatedAt: ServerVersion | null;
}

export interface EditTarget {
  type: RecordType;
  /** The copy that the user opened. */
  openedRecord: AnyRecord;
  /** The copy that the local vault holds now. */
  currentRecord: AnyRecord | undefined;
}

/**
 * Returns the base of the opened copy, so that the push detects an edit that the user has not seen.
 * A pending edit with an older base has such a conflict outstanding, so that base is retained.
 */
function selectBase({ openedRecord, currentRecord }: EditTarget): ServerVersion | null {
  const hasOlderPendingBase =
    currentRecord?.isPending &&
    (currentRecord.baseUpdatedAt ?? '') < (openedRecord.baseUpdatedAt ?? '');
  return hasOlderPendingBase ? currentRecord.baseUpdatedAt : openedRecord.baseUpdatedAt;
}

export function planCreation(type: RecordType, id: string, content: object): Edit {
  return { type, id, content, deleted: false, baseUpdatedAt: null };
}

export function planReplacement(target: EditTarget, content: object): Edit {
  const { type, openedRecord } = target;
  return { type, id: openedRecord.id, content, deleted: false, baseUpdatedAt: selectBase(target) };
}

/**
 * Applies the changed fields to the opened copy, or to the current copy if `deviceId` wrote it: a
 * device never conflicts with itself, so its edit in between would otherwise be reverted.
 */
export function planUpdate(target: EditTarget, changes: object, deviceId: string): Edit {
  const { openedRecord, currentRecord } = target;
  const sourceRecord = currentRecord?.deviceId === deviceId ? currentRecord : openedRecord;
  if (sourceRecord.deleted) {
    throw new UserFacingError(`Record ${openedRecord.id} is deleted`, 'records.alreadyDeleted');
  }
  const changedFields = pickChangedFields(openedRecord, changes);
  return planReplacement(target, { ...getContent(sourceRecord), ...changedFields });
}

/** The tombstone retains only `imageIds`, so that any device can later remove those images. */
export function planDeletion(target: EditTarget): Edit {
  const { imageIds } = target.currentRecord ?? target.openedRecord;
  return { ...planReplacement(target, imageIds ? { imageIds } : {}), deleted: true };
}
