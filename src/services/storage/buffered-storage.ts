import { uniq } from "es-toolkit/array";
import type { KeyValueStorage } from "../device";
import { createMutex } from "../mutex";
import { observable } from "../observable";

/** Key-value storage that buffers a failed write in memory, serves reads from it and retries it. */
export class BufferedStorage {
  /** True while a value exists only in the buffer. */
  readonly isFull = observable(false);
  /** True once a value that is not a cache has failed validation. */
  readonly isCorrupt = observable(false);

  private readonly runExclusive = createMutex();
  private readonly buffer = new Map<string, string>();
  private readonly blockedPrefixes: string[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  async listKeys(prefix: string): Promise<string[]> {
    const keys = [...this.buffer.keys(), ...(await this.storage.getAllKeys())];
    return uniq(keys.filter((key) => key.startsWith(prefix)));
  }

  /** Maps each of `keys` that has a value to that value, with one native call. */
  async read(keys: readonly string[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    if (keys.length === 0) return values;
    const buffered = new Map(this.buffer);
    for (const [key, stored] of await this.storage.multiGet(keys)) {
      const value = buffered.get(key) ?? stored;
      if (typeof value === "string") values.set(key, value);
    }
    return values;
  }

  /** Never rejects: a failure sets `isFull`. */
  write(key: string, value: string): Promise<void> {
    return this.runExclusive(async () => {
      if (this.blockedPrefixes.some((prefix) => key.startsWith(prefix))) return;
      if (await this.tryWrite(key, value)) await this.flushBuffer();
    });
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.runExclusive(() => this.removeKeys(keys));
  }

  removePrefix(prefix: string): Promise<void> {
    return this.runExclusive(async () => {
      const keys = await this.listKeys(prefix);
      if (keys.length > 0) await this.removeKeys(keys);
    });
  }

  /** Discards all later writes under `prefix`. */
  blockPrefix(prefix: string): void {
    this.blockedPrefixes.push(prefix);
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.buffer.delete(key));
    await this.storage.multiRemove(keys);
    await this.flushBuffer();
  }

  private async tryWrite(key: string, value: string): Promise<boolean> {
    try {
      await this.storage.setItem(key, value);
      this.buffer.delete(key);
      return true;
    } catch {
      this.buffer.set(key, value);
      this.isFull.set(true);
      return false;
    }
  }

  private async flushBuffer(): Promise<void> {
    for (const [key, value] of this.buffer) {
      if (!(await this.tryWrite(key, value))) return;
    }
    this.isFull.set(false);
  }
}
