export interface ImageState {
  /** Increases when a download makes an image available, so that a view can read it again. */
  downloadCount: number;
  /** Encrypts a JPEG or PDF to a new file, queues its upload and resolves to its id. */
  saveImage: (bytes: Uint8Array) => Promise<string>;
  /** Resolves to the decrypted bytes, or to `null` when the image is not on this phone. */
  readImage: (imageId: string) => Promise<Uint8Array | null>;
  /** Resolves to the plaintext size of each image on this phone, by id, without decrypting. */
  listImageSizes: () => Promise<ReadonlyMap<string, number>>;
  /** Deletes images that `saveImage` wrote for a record whose save then failed. */
  discardImages: (imageIds: readonly string[]) => Promise<void>;
  /** Removes every image of this account from the `MediaStore`, for account deletion. */
  removeRemoteImages: () => Promise<void>;
}
