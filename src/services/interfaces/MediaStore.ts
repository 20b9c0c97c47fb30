/** Remote storage for the signed-in user's encrypted images. `id` is the image's UUID. */
export interface MediaStore {
  /** Replaces any object stored under `id`. */
  put: (id: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves to `null` when no object is stored under `id`; rejects on a transport failure. */
  get: (id: string) => Promise<Uint8Array | null>;
  /** Succeeds when no object is stored under `id`. */
  remove: (id: string) => Promise<void>;
}
