import type { KeyValueStorage } from "../../src/services/device";

/** An in-memory AsyncStorage that counts its traffic and can be made to fail. */
export class MemoryStorage implements KeyValueStorage {
  isFull = false;
  isUnreadable = false;
  writeCount = 0;
  readCharacterCount = 0;
  /** Called after each key changes: every point at which the process could be killed. */
  onChange: () => void = () => undefined;

  readonly values: Map<string, string>;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.values = new Map(entries);
  }

  findKeys(substring: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.isUnreadable) throw new Error("SQLITE_IOERR");
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      this.readCharacterCount += value?.length ?? 0;
      return [key, value];
    });
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error("SQLITE_FULL");
    this.writeCount++;
    this.values.set(key, value);
    this.onChange();
  }

  /** Not atomic, as on iOS and the web. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.values.delete(key);
      this.onChange();
    }
  }
}
