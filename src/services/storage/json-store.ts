import * as v from "valibot";
import type { BufferedStorage } from "./buffered-storage";

const CORRUPT_SUFFIX = "~corrupt";

export type Schema<T> = v.GenericSchema<unknown, T>;

export type CorruptionHandler = () => Promise<void> | void;

/** The JSON values under one key prefix, validated on read. */
export class JsonStore {
  constructor(
    private readonly storage: BufferedStorage,
    private readonly prefix: string,
  ) {}

  /** False while any write exists only in memory, so the source of a move must be kept. */
  isPersisted(): boolean {
    return !this.storage.isFull.get();
  }

  getChild(name: string): JsonStore {
    return new JsonStore(this.storage, `${this.prefix}${name}/`);
  }

  async listNames(): Promise<string[]> {
    const keys = await this.storage.listKeys(this.prefix);
    return keys
      .filter((key) => !key.endsWith(CORRUPT_SUFFIX))
      .map((key) => key.slice(this.prefix.length));
  }

  async read<T>(
    name: string,
    schema: Schema<T>,
    onCorrupt?: CorruptionHandler,
  ): Promise<T | undefined> {
    return (await this.readMany([name], schema, onCorrupt))[0];
  }

  /**
   * Omits missing and invalid values, and rejects if the storage fails. Pass `onCorrupt` unless the
   * values are a cache: it runs for each invalid value, which is then renamed and reported.
   */
  async readMany<T>(
    names: readonly string[],
    schema: Schema<T>,
    onCorrupt?: CorruptionHandler,
  ): Promise<T[]> {
    const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
    const values: T[] = [];
    for (const [key, json] of await this.storage.read(names.map((name) => this.prefix + name))) {
      const result = v.safeParse(jsonSchema, json);
      if (result.success) {
        values.push(result.output);
      } else if (onCorrupt) {
        await onCorrupt();
        await this.storage.write(key + CORRUPT_SUFFIX, json);
        await this.storage.remove([key]);
        this.storage.isCorrupt.set(true);
      }
    }
    return values;
  }

  write(name: string, value: unknown): Promise<void> {
    return this.storage.write(this.prefix + name, JSON.stringify(value));
  }

  async copyTo(destination: JsonStore): Promise<void> {
    for (const name of await this.listNames()) {
      const value = await this.read(name, v.unknown());
      if (value !== undefined) await destination.write(name, value);
    }
  }

  remove(names: readonly string[]): Promise<void> {
    return this.storage.remove(names.map((name) => this.prefix + name));
  }

  clear(): Promise<void> {
    return this.storage.removePrefix(this.prefix);
  }

  /** Clears the store and discards later writes, which a sync in progress may still make. */
  destroy(): Promise<void> {
    this.storage.blockPrefix(this.prefix);
    return this.clear();
  }
}
