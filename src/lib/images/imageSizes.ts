/** The plaintext size of each image on this phone, by image id. */
export type ImageSizes = ReadonlyMap<string, number>;

export function sumImageSizes(imageIds: readonly string[], imageSizes: ImageSizes): number {
  return imageIds.reduce((sum, imageId) => sum + (imageSizes.get(imageId) ?? 0), 0);
}
