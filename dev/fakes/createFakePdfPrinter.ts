import { utf8ToBytes } from '@noble/hashes/utils.js';

/** The output is a PDF signature followed by `html`. It is not a valid PDF. */
export function createFakePdfPrinter() {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    printToPdf: async (html: string): Promise<Uint8Array> => {
      printedHtml.push(html);
      return utf8ToBytes(`%PDF-1.7\n${html}`);
    },
  };
}
