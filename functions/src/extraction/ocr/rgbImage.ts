export const CHANNEL_COUNT = 3;

export interface RgbImage {
  /** Interleaved 8-bit RGB values in row-major order. */
  pixels: Uint8Array;
  width: number;
  height: number;
}
