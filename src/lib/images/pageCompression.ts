interface ImageDimensions {
  width: number;
  height: number;
}

// About 170 dots per inch for an A4 page that fills the frame.
const MAX_SIDE_PIXELS = 2000;
const TARGET_BYTE_COUNT = 300_000;
const PREFERRED_JPEG_QUALITIES = [0.75, 0.6];
const MIN_JPEG_QUALITY = 0.45;

/** Returns the dimensions at which a page is stored. A small image is not enlarged. */
export function calculatePageDimensions({ width, height }: ImageDimensions): ImageDimensions {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
  const scaleSide = (pixelCount: number) => Math.max(1, Math.round(pixelCount * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Lowers the quality until the JPEG fits the target size, but not below `MIN_JPEG_QUALITY`. */
export async function encodePage(
  encodeJpeg: (quality: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  for (const quality of PREFERRED_JPEG_QUALITIES) {
    const jpegBytes = await encodeJpeg(quality);
    if (jpegBytes.length <= TARGET_BYTE_COUNT) return jpegBytes;
  }
  return encodeJpeg(MIN_JPEG_QUALITY);
}
