import type { Page } from 'playwright-core';

/** Returns the visible words that continue on a second line because their container is too narrow. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    // Burmese and Chinese lines break without a space, so they are not checked.
    const wordPattern = /[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Deva}\p{sc=Beng}\p{sc=Sinh}]{2,}/gu;
    const brokenWords: string[] = [];
    const textWalker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (textWalker.nextNode()) {
      const textNode = textWalker.currentNode;
      if (textNode.parentElement?.closest('[aria-hidden=true]:not([dir])')) continue;
      for (const { 0: word, index } of (textNode.textContent ?? '').matchAll(wordPattern)) {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
