import type { IsoInstant } from '../dates/isoDate';

/** An id is one segment of a Firestore path. */
export const RECORD_ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

/** The fields that every record has inside its ciphertext. */
interface RecordMetadata {
  id: string;
  userId: string;
  /** The edit time on the device. It selects the winner of a conflict. */
  updatedAt: IsoInstant;
  deleted: boolean;
  deviceId: string;
  editId: string;
  /** Present on a conflict entry: the id of the record whose losing copy this is. */
  originalRecordId?: string;
}

/** The state of the local copy. It is stored beside the ciphertext and is never uploaded. */
export interface LocalRecordState {
  /** The server version that this copy derives from; `null` before the first push. */
  baseUpdatedAt: string | null;
  isPending: boolean;
}

/** A decrypted record, as stores and screens see it. */
export type VaultRecord<Content> = Content & RecordMetadata & LocalRecordState;
