import type { FileSharer, PdfPrinter } from '../../src/services/interfaces/fileExchange';

/** Downloads a shared or viewed file. Its bytes are in memory only, so nothing needs deletion. */
export const previewFileSharer: FileSharer = {
  createOutgoingFile: async (fileName, mimeType) => {
    const chunks: BlobPart[] = [];

    async function downloadFile() {
      const blob = new Blob(chunks, { type: mimeType });
      if (blob.size === 0) return;
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    }

    return {
      appendBytes: async (bytes) => void chunks.push(bytes.slice()),
      openShareSheet: downloadFile,
      openInViewer: downloadFile,
      deleteFile: async () => {},
    };
  },
  deleteFilesCreatedBefore: async () => {},
};

/** A page cannot read printed output, so this opens the print dialog and resolves to no bytes. */
export const previewPdfPrinter: PdfPrinter = {
  printToPdf: async (html) => {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
    return new Uint8Array();
  },
};
