/** The part of AsyncStorage that the app uses, so that pure code can be handed it or a stand-in. */
export type KeyValue = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Neither of these is atomic, and neither takes an empty list. */
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** Enough for values that are read and written one at a time. */
export type Slots = Pick<KeyValue, 'getItem' | 'setItem' | 'removeItem'>;
