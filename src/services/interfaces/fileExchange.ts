export type PickedFileType = 'pdf' | 'csv' | 'zip';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
  /** Deletes the picker's plaintext copy. The caller must call it after reading. */
  deleteCopy: () => Promise<void>;
}

export interface FilePicker {
  /**
   * Resolves to up to `maxCount` gallery images as compressed JPEGs, or to none on cancellation.
   * Rejects when an image cannot be decoded. Leaves no plaintext file.
   */
  pickImages: (maxCount: number) => Promise<Uint8Array[]>;
  /** Resolves to `null` on cancellation. */
  pickFile: (fileType: PickedFileType) => Promise<PickedFile | null>;
}

/** A plaintext file in the cache directory, written incrementally and passed to another app. */
export interface OutgoingFile {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  openShareSheet: () => Promise<void>;
  openInViewer: () => Promise<void>;
  deleteFile: () => Promise<void>;
}

export interface FileSharer {
  /** `fileName` must not contain a path separator. */
  createOutgoingFile: (fileName: string, mimeType: string) => Promise<OutgoingFile>;
  /** The receiving app may still be reading after the sheet closes, so deletion is deferred. */
  deleteFilesCreatedBefore: (cutoffTime: Date) => Promise<void>;
}

export interface PdfPrinter {
  /** Renders `html` to A4 pages and leaves no plaintext file. */
  printToPdf: (html: string) => Promise<Uint8Array>;
}
