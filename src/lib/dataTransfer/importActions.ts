import { pickChangedFields } from '../records/recordContent';
import type { AnyRecord, ListRecordType, RecordOfType, RecordType } from '../records/recordTypes';
import type { ExportedRecord } from './exportManifest';

/** `retained`: the local copy differs and is kept. `deleted`: the local copy is a tombstone. */
export type ImportAction = 'added' | 'updated' | 'unchanged' | 'retained' | 'deleted';

export interface ImportItem<Type extends RecordType> {
  action: ImportAction;
  /** The record to save if the action is applied. */
  record: ExportedRecord<Type>;
}

export function hasContentChanges(
  localRecord: AnyRecord,
  { id, updatedAt, ...content }: ExportedRecord<RecordType>,
): boolean {
  return Object.keys(pickChangedFields(localRecord, content)).length > 0;
}

export function selectImportAction(
  record: ExportedRecord<RecordType>,
  localRecord: AnyRecord | undefined,
  isSameAccount: boolean,
): ImportAction {
  if (!localRecord) return 'added';
  if (localRecord.deleted) return 'deleted';
  if (!hasContentChanges(localRecord, record)) return 'unchanged';
  // The exporting phone cannot have seen an unsynced edit. Sync resolves that as a conflict.
  if (isSameAccount && localRecord.isPending) return 'retained';
  return Date.parse(record.updatedAt) > Date.parse(localRecord.updatedAt) ? 'updated' : 'retained';
}

/**
 * Finds the local records that the user entered again manually: they have the key of an exported
 * record but another id. Returns them by the exported record's id.
 */
export function matchDuplicates<Type extends ListRecordType>(
  records: readonly ExportedRecord<Type>[],
  localRecords: readonly RecordOfType<Type>[],
  getKey: (record: ExportedRecord<Type>) => string,
): Map<string, RecordOfType<Type>> {
  const exportedIds = new Set(records.map(({ id }) => id));
  const localIds = new Set(localRecords.map(({ id }) => id));
  const candidates = new Map(
    localRecords.filter(({ id }) => !exportedIds.has(id)).map((record) => [getKey(record), record]),
  );
  const duplicates = new Map<string, RecordOfType<Type>>();
  for (const record of records.filter(({ id }) => !localIds.has(id))) {
    const key = getKey(record);
    const duplicate = candidates.get(key);
    if (duplicate) duplicates.set(record.id, duplicate);
    candidates.delete(key);
  }
  return duplicates;
}
