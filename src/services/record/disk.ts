import type { KeyValueStorage } from "../device";
import { observable } from "../observable";

/** Storage on which a write that fails stays readable in memory, and is tried again later. */
export class Disk {
  /** True while something is held only in memory. */
  readonly full = observable(false);
  /** True once something that the learner would miss has been found unreadable. */
  readonly damaged = observable(false);

  private readonly unsaved = new Map<string, string>();
  private readonly closedPrefixes: string[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  async keys(prefix: string): Promise<string[]> {
    const keys = new Set([...(await this.storage.getAllKeys()), ...this.unsaved.keys()]);
    return [...keys].filter((key) => key.startsWith(prefix));
  }

  async read(key: string): Promise<string | null> {
    return this.unsaved.get(key) ?? this.storage.getItem(key);
  }

  async write(key: string, text: string): Promise<void> {
    if (this.closedPrefixes.some((prefix) => key.startsWith(prefix))) return;
    if (await this.save(key, text)) await this.retry();
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    keys.forEach((key) => this.unsaved.delete(key));
    await this.storage.multiRemove(keys);
    await this.retry();
  }

  /** Drops later writes under the prefix, which a sync that is still under way may make. */
  close(prefix: string): void {
    this.closedPrefixes.push(prefix);
  }

  private async save(key: string, text: string): Promise<boolean> {
    try {
      await this.storage.setItem(key, text);
      this.unsaved.delete(key);
      return true;
    } catch {
      this.unsaved.set(key, text);
      this.full.set(true);
      return false;
    }
  }

  private async retry(): Promise<void> {
    for (const [key, text] of this.unsaved) {
      if (!(await this.save(key, text))) return;
    }
    this.full.set(false);
  }
}
