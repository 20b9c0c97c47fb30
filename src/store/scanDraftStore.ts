import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../lib/async/createSerialQueue';
import { getAccountPath } from '../lib/records/vaultPaths';
import { parseJsonOrNull } from '../lib/text/parseJsonOrNull';
import type { ImageState } from './imageStore';
import type { VaultContext } from './VaultContext';

/** `undefined` is the target of a scan that creates a new document. */
export type ScanTarget = { purpose: 'replace' | 'renew'; documentId: string } | undefined;

interface ScanDraft {
  target: ScanTarget;
  imageIds: string[];
}

/**
 * Encrypted copies of the pages of unsaved scans, one draft per target, so that the pages survive
 * the termination of the process. No record refers to these images, so they are never uploaded.
 */
export interface ScanDraftState {
  drafts: readonly ScanDraft[];
  loadDrafts: () => Promise<void>;
  /** Omits a page whose file is missing or unreadable. Never rejects. */
  readDraftPages: (target: ScanTarget) => Promise<Uint8Array[]>;
  /** Empty `pages` delete the draft. A failure is only logged, because the caller has the pages. */
  writeDraftPages: (target: ScanTarget, pages: readonly Uint8Array[]) => Promise<void>;
  deleteDraft: (target: ScanTarget) => Promise<void>;
}

export function createScanDraftStore(
  { services: { keyValueStorage, logger }, vaultSession }: VaultContext,
  { images }: { images: StoreApi<ImageState> },
) {
  const storageKey = `${getAccountPath(vaultSession.uid)}/scanDrafts`;
  const { saveImage, readImage, discardImages } = images.getState();
  const enqueueOperation = createSerialQueue();

  return createStore<ScanDraftState>((set, get) => {
    function findDraft(target: ScanTarget) {
      return get().drafts.find(
        (draft) =>
          draft.target?.purpose === target?.purpose &&
          draft.target?.documentId === target?.documentId,
      );
    }

    async function readPages(target: ScanTarget) {
      const imageIds = findDraft(target)?.imageIds ?? [];
      const pages = await Promise.all(imageIds.map((id) => readImage(id).catch(() => null)));
      return pages.filter((page) => page !== null);
    }

    async function replacePages(target: ScanTarget, pages: readonly Uint8Array[]) {
      const previousDraft = findDraft(target);
      if (!previousDraft && pages.length === 0) return;
      const drafts = get().drafts.filter((draft) => draft !== previousDraft);
      if (pages.length > 0) {
        drafts.push({ target, imageIds: await Promise.all(pages.map(saveImage)) });
      }
      await keyValueStorage.setItem(storageKey, JSON.stringify(drafts));
      set({ drafts });
      if (previousDraft) await discardImages(previousDraft.imageIds);
    }

    return {
      drafts: [],

      loadDrafts: async () => {
        const storedJson = await keyValueStorage.getItem(storageKey);
        set({ drafts: parseJsonOrNull<ScanDraft[]>(storedJson) ?? [] });
      },

      readDraftPages: (target) => enqueueOperation(() => readPages(target)),

      writeDraftPages: (target, pages) =>
        enqueueOperation(() => replacePages(target, pages)).catch((error: unknown) =>
          logger.logError(`Writing a scan draft of ${pages.length} pages failed`, error),
        ),

      deleteDraft: (target) => get().writeDraftPages(target, []),
    };
  });
}
