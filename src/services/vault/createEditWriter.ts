import { mapInBatches } from '../../lib/async/mapInBatches';
import { createUuid } from '../../lib/crypto/createUuid';
import { MAX_DOCUMENT_COUNT } from '../../lib/documents/vaultDocument';
import { UserFacingError } from '../../lib/localization/UserFacingError';
import type { RecordCopy } from '../../lib/records/recordCodec';
import { DEFAULT_CONTENT, type AnyRecord } from '../../lib/records/recordTypes';
import { RECORD_ID_PATTERN } from '../../lib/records/vaultRecord';
import type { VaultSession } from '../../lib/records/VaultSession';
import { MAX_VOYAGE_COUNT } from '../../lib/seaService/voyage';
import type { Edit } from '../../lib/sync/edits';
import type { AppServices } from '../AppServices';
import type { LocalVault } from './createLocalVault';

// firestore.rules refuses a longer ciphertext.
const MAX_CIPHERTEXT_LENGTH = 65_536;
const RECORD_LIMITS = [
  { type: 'document', maxCount: MAX_DOCUMENT_COUNT, messageKey: 'records.tooManyDocuments' },
  { type: 'voyage', maxCount: MAX_VOYAGE_COUNT, messageKey: 'records.tooManyVoyages' },
] as const;

/** Returns a function that saves and queues the result of `planEdits` in one storage write. */
export function createEditWriter(
  { clock, random }: Pick<AppServices, 'clock' | 'random'>,
  { uid, deviceId }: VaultSession,
  localVault: LocalVault,
  onEdit: () => void,
) {
  function isAddition({ type, id, deleted, originalRecordId }: Edit) {
    const currentRecord = localVault.findRecord(type, id);
    return !deleted && !originalRecordId && (!currentRecord || currentRecord.deleted);
  }

  function assertWithinLimits(edits: readonly Edit[]) {
    for (const { type, maxCount, messageKey } of RECORD_LIMITS) {
      const addedCount = edits.filter((edit) => edit.type === type && isAddition(edit)).length;
      const recordCount = localVault.countLiveRecords(type) + addedCount;
      if (addedCount > 0 && recordCount > maxCount) {
        throw new UserFacingError(`${type} count ${recordCount} exceeds ${maxCount}`, messageKey);
      }
    }
  }

  function encryptEdit(edit: Edit): RecordCopy {
    const { type, id, content, deleted, baseUpdatedAt, updatedAt, originalRecordId } = edit;
    if (!RECORD_ID_PATTERN.test(id)) {
      throw new Error(`Record id ${JSON.stringify(id)} does not match ${RECORD_ID_PATTERN}`);
    }
    const copy = localVault.codec.encryptRecord(type, {
      ...(deleted ? {} : DEFAULT_CONTENT[type]),
      ...content,
      ...(originalRecordId && { originalRecordId }),
      id,
      userId: uid,
      updatedAt: updatedAt ?? clock.getCurrentTime().toISOString(),
      deleted,
      deviceId,
      editId: createUuid(random),
      baseUpdatedAt,
      isPending: true,
    });
    if (copy.ciphertext.length > MAX_CIPHERTEXT_LENGTH) {
      const message = `Ciphertext length ${copy.ciphertext.length} exceeds ${MAX_CIPHERTEXT_LENGTH}`;
      throw new UserFacingError(message, 'records.tooLarge');
    }
    return copy;
  }

  return async function saveEdits(planEdits: () => Edit[]): Promise<AnyRecord[]> {
    const { savedCopies } = await localVault.applyChanges(async () => {
      const edits = planEdits();
      assertWithinLimits(edits);
      return { savedCopies: await mapInBatches(edits, encryptEdit) };
    });
    if (savedCopies.length > 0) onEdit();
    return savedCopies.map(({ record }) => record);
  };
}
