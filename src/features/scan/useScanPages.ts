import { useState } from 'react';

import { MAX_PAGE_COUNT } from '../../lib/callables/extractDocument';

/** The pages of a scan that has not been saved. They exist only in memory. */
export function useScanPages() {
  const [pages, setPages] = useState<readonly Uint8Array[]>([]);
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);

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
  return { pages, retakeIndex, acceptedPageCount, addPages, removePage, setRetakeIndex };
}

export type ScanPages = ReturnType<typeof useScanPages>;
