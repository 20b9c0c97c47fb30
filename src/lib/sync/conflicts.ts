// Sync rule 5: conflicts. See docs/sync.md.
import type { RecordCopy } from '../records/recordCodec';
import { hasEqualContent } from '../records/recordContent';
import type { AnyRecord, RecordOfType, RecordType } from '../records/recordTypes';

interface ConflictOfType<Type extends RecordType> {
  /** The id of `losingRecord`. */
  id: string;
  type: Type;
  recordId: string;
  /** The copy in use. It is a tombstone, or `null` once purged, if the record is deleted. */
  currentRecord: RecordOfType<Type> | null;
  losingRecord: RecordOfType<Type>;
  /** Every conflict entry of the record whose content equals that of `losingRecord`. */
  entries: AnyRecord[];
}

export type Conflict = { [Type in RecordType]: ConflictOfType<Type> }[RecordType];

/** Returns whether `localRecord` was edited later. The server's copy wins a tie. */
export function isLaterEdit(localRecord: AnyRecord, serverRecord: AnyRecord): boolean {
  return Date.parse(localRecord.updatedAt) > Date.parse(serverRecord.updatedAt);
}

export function createConflictEntry(losingRecord: AnyRecord): AnyRecord {
  return {
    ...losingRecord,
    id: losingRecord.editId,
    originalRecordId: losingRecord.originalRecordId ?? losingRecord.id,
  };
}

/** Omits an entry that equals its record, and merges equal entries into one conflict. */
export function listConflicts(
  entryCopies: Iterable<RecordCopy>,
  findRecord: (type: RecordType, id: string) => AnyRecord | undefined,
): Conflict[] {
  const conflictsByRecordId = new Map<string, Conflict[]>();
  for (const { type, record: entry } of entryCopies) {
    const recordId = entry.originalRecordId ?? entry.id;
    const currentRecord = findRecord(type, recordId) ?? null;
    if (currentRecord && hasEqualContent(entry, currentRecord)) continue;

    const conflicts = conflictsByRecordId.get(recordId) ?? [];
    const equalConflict = conflicts.find(({ losingRecord }) =>
      hasEqualContent(losingRecord, entry),
    );
    if (equalConflict) {
      equalConflict.entries.push(entry);
    } else {
      const conflict = { id: entry.id, type, recordId, currentRecord, losingRecord: entry };
      conflicts.push({ ...conflict, entries: [entry] } as Conflict);
      conflictsByRecordId.set(recordId, conflicts);
    }
  }
  return [...conflictsByRecordId.values()].flat();
}

/** Returns `null` when the record is deleted. */
export function getLiveRecord({ currentRecord }: Conflict): RecordOfType<RecordType> | null {
  return currentRecord && !currentRecord.deleted ? currentRecord : null;
}
