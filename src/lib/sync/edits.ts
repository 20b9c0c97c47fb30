// Sync rule 1: edits. See docs/sync.md.
import type { IsoInstant } from '../dates/isoDate';
import { UserFacingError } from '../localization/UserFacingError';
import { getContent, pickChangedFields } from '../records/recordContent';
import type { AnyRecord, RecordType } from '../records/recordTypes';
import { createConflictEntry } from './conflicts';
import type { ServerVersion } from './remoteRecord';

/** A save or a delete, before it receives its `editId`. */
export interface Edit {
  type: RecordType;
  id: string;
  content: object;
  deleted: boolean;
  baseUpdatedAt: ServerVersion | null;
  /** The edit time of an imported record or a conflict entry. Defaults to the current time. */
  updatedAt?: IsoInstant;
  /** Present on a conflict entry. */
  originalRecordId?: string;
}

interface EditTarget {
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

/** Returns whether `content` reverts or replaces a field that changed after the user opened it. */
function overwritesUnseenChange(target: EditTarget, content: object): boolean {
  const sourceRecord = selectSourceRecord(target);
  if (sourceRecord.deleted) return false;
  const unseenChanges = pickChangedFields(target.openedRecord, getContent(sourceRecord));
  return Object.keys(pickChangedFields(content, unseenChanges)).length > 0;
}

/** The push cannot detect a conflict with this device's own copy, so that entry is planned here. */
function planEdits(target: EditTarget, content: object, deleted: boolean): Edit[] {
  const { type } = target;
  const sourceRecord = selectSourceRecord(target);
  const { baseUpdatedAt } = sourceRecord;
  const edit = { type, id: sourceRecord.id, content, deleted, baseUpdatedAt };
  if (!overwritesUnseenChange(target, content)) return [edit];

  const { id, originalRecordId, updatedAt } = createConflictEntry(sourceRecord);
  return [
    edit,
    { ...planCreation(type, id, getContent(sourceRecord)), originalRecordId, updatedAt },
  ];
}

export function planReplacement(target: EditTarget, content: object): Edit[] {
  return planEdits(target, content, false);
}

export function planUpdate(target: EditTarget, changes: object): Edit[] {
  const sourceRecord = selectSourceRecord(target);
  if (sourceRecord.deleted) {
    throw new UserFacingError(`Record ${sourceRecord.id} is deleted`, 'records.alreadyDeleted');
  }
  const content = {
    ...getContent(sourceRecord),
    ...pickChangedFields(target.openedRecord, changes),
  };
  if (!overwritesUnseenChange(target, content)) return planReplacement(target, content);
  // Fields depend on each other, as expiryDate and noExpiry do, so all of `changes` wins a conflict.
  return planReplacement(target, { ...content, ...pickChangedFields(content, changes) });
}

/** The tombstone retains only `imageIds`, so that any device can later remove those images. */
export function planDeletion(target: EditTarget): Edit[] {
  const { imageIds } = target.currentRecord ?? target.openedRecord;
  return planEdits(target, imageIds ? { imageIds } : {}, true);
}
