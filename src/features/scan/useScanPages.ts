import { useEffect, useState } from 'react';

import { useVaultStore } from '../../hooks/useVaultStore';
import { MAX_PAGE_COUNT } from '../../lib/callables/extractDocument';
import type { ScanTarget } from '../../store/scanDraftStore';

/** The pages of a scan that has not been saved. They are restored from its draft and copied to it. */
export function useScanPages(target: ScanTarget) {
  const readDraftPages = useVaultStore('scanDrafts', (state) => state.readDraftPages);
  const writeDraftPages = useVaultStore('scanDrafts', (state) => state.writeDraftPages);
  const [isRestored, setIsRestored] = useState(false);
  const [pages, setPages] = useState<readonly Uint8Array[]>([]);
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);

  useEffect(() => {
    void readDraftPages(target).then((draftPages) => {
      setPages(draftPages);
      setIsRestored(true);
    });
  }, [readDraftPages, target]);

  useEffect(() => {
    if (isRestored) void writeDraftPages(target, pages);
  }, [isRestored, pages, target, writeDraftPages]);

  /** Appends `newPages`, or replaces the page at `retakeIndex` with the first of them. */
  function addPages(newPages: readonly Uint8Array[]) {
    setPages((currentPages) =>
      retakeIndex === null
        ? [...currentPages, ...newPages].slice(0, MAX_PAGE_COUNT)
        : currentPages.map((page, index) => (index === retakeIndex ? (newPages[0] ?? page) : page)),
    );
    setRetakeIndex(null);
  }

  function removePage(pageIndex: number) {
    setPages((currentPages) => currentPages.filter((_page, index) => index !== pageIndex));
    setRetakeIndex(null);
  }

  const acceptedPageCount = retakeIndex === null ? MAX_PAGE_COUNT - pages.length : 1;
  return {
    isRestored,
    pages,
    retakeIndex,
    acceptedPageCount,
    addPages,
    removePage,
    setRetakeIndex,
  };
}

export type ScanPages = ReturnType<typeof useScanPages>;
