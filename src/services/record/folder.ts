import * as v from "valibot";
import type { Disk } from "./disk";

const SET_ASIDE = "~damaged";

export type Schema<T> = v.GenericSchema<unknown, T>;

/** The JSON entries under one key prefix, validated as they are read. */
export class Folder {
  constructor(
    readonly disk: Disk,
    private readonly prefix: string,
  ) {}

  folder(name: string): Folder {
    return new Folder(this.disk, `${this.prefix}${name}/`);
  }

  async names(): Promise<string[]> {
    const keys = await this.disk.keys(this.prefix);
    return keys
      .filter((key) => !key.endsWith(SET_ASIDE))
      .map((key) => key.slice(this.prefix.length));
  }

  /**
   * An invalid entry reads as missing. Where that is a loss, pass `recover`: once it has run, the
   * entry is set aside and the damage reported. A failure of the storage itself rejects.
   */
  async read<T>(
    name: string,
    schema: Schema<T>,
    recover?: () => Promise<void> | void,
  ): Promise<T | undefined> {
    const key = this.prefix + name;
    const text = await this.disk.read(key);
    if (text === null) return undefined;
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
    if (parsed.success) return parsed.output;
    if (recover) {
      await recover();
      await this.disk.write(key + SET_ASIDE, text);
      await this.disk.remove([key]);
      this.disk.damaged.set(true);
    }
    return undefined;
  }

  write(name: string, value: unknown): Promise<void> {
    return this.disk.write(this.prefix + name, JSON.stringify(value));
  }

  remove(names: readonly string[]): Promise<void> {
    return this.disk.remove(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    await this.disk.remove(await this.disk.keys(this.prefix));
  }

  /** Clears the folder for good. */
  destroy(): Promise<void> {
    this.disk.close(this.prefix);
    return this.clear();
  }
}
