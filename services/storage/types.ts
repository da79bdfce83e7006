/** The part of AsyncStorage that we rely on. Only a single `setItem` is atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface BulkStore extends KeyValueStore {
  /** Far quicker than one at a time. After a kill or a failure, any of the values may have been written. */
  setMany(values: Record<string, string>): Promise<void>;
}
