export type StorageEntry = readonly [key: string, value: string];

/** The subset of AsyncStorage that the app uses. Only a single `setItem` is atomic on both platforms. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [key: string, value: string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiSet: (entries: readonly StorageEntry[]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}
