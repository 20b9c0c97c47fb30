import { GrpcStatus, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { hasErrorCode } from '../firebaseAdmin';

export const PURGE_PAGE_SIZE = 200;

/** Deletes the document unless it was written after `snapshot` was read. Returns whether it did. */
export async function deleteIfUnchanged(snapshot: QueryDocumentSnapshot): Promise<boolean> {
  try {
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) return false;
    throw error;
  }
}

/** Returns the number of deleted documents. */
export async function deleteMatchingDocuments(query: Query): Promise<number> {
  let deletedCount = 0;
  for (;;) {
    const page = await query.select().limit(PURGE_PAGE_SIZE).get();
    const results = await Promise.all(page.docs.map(deleteIfUnchanged));
    deletedCount += results.filter((isDeleted) => isDeleted).length;
    if (page.size < PURGE_PAGE_SIZE) return deletedCount;
  }
}
