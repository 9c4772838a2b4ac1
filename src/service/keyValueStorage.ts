/** Accepts any number of keys per call. A value must stay under 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Returns the values in the order of `keys`, with null for a missing key. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** Writes all entries or none. Throws `StorageFullError` when the device is full. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
