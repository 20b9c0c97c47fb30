/** The subset of AsyncStorage that the app uses. An account's keys start with `users/{uid}/`. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** The keychain or keystore. Keys may contain only letters, digits, `.`, `-` and `_`. */
export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

interface StoredFile {
  name: string;
  byteCount: number;
}

/** The app's private files, by relative path. An account's files are under `users/{uid}`. */
export interface FileStorage {
  /** Resolves to `null` when no file exists at `path`. */
  readFile: (path: string) => Promise<Uint8Array | null>;
  /** Creates parent directories. An interrupted write leaves no partial file at `path`. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Succeeds when no file exists at `path`. */
  deleteFile: (path: string) => Promise<void>;
  /** Resolves to an empty list when `directory` does not exist. */
  listFiles: (directory: string) => Promise<StoredFile[]>;
  deleteDirectory: (directory: string) => Promise<void>;
}
