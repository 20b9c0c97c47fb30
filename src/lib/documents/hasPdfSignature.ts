// PDF readers accept the signature anywhere in this many leading bytes.
const PDF_HEADER_BYTE_COUNT = 1024;

export function hasPdfSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTE_COUNT)).includes('%PDF-');
}
