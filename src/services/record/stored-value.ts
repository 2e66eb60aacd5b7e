import { isEqual } from "es-toolkit/predicate";
import { observable, type Observable, type Writable } from "../observable";
import { oneAtATime } from "../one-at-a-time";
import type { Folder, Schema } from "./folder";

interface Entry<T> {
  readonly name: string;
  readonly schema: Schema<T>;
  readonly initial: T;
  /** Stands in for a damaged entry. Leave it out for a cache, whose loss is not worth a warning. */
  readonly whenDamaged?: T;
}

/** One entry. A change is applied to what is stored now, so it keeps another tab's changes. */
export class StoredValue<T> implements Observable<T> {
  private readonly shown: Writable<T>;
  private readonly inTurn = oneAtATime();
  private stored: T;
  private changesWaiting = 0;

  constructor(
    private readonly folder: Folder,
    private readonly entry: Entry<T>,
  ) {
    this.stored = entry.initial;
    this.shown = observable(entry.initial);
  }

  readonly get = (): T => this.shown.get();

  readonly subscribe = (listener: () => void): (() => void) => this.shown.subscribe(listener);

  load(): Promise<T> {
    return this.inTurn(async () => {
      await this.read();
      this.show();
      return this.get();
    });
  }

  /** The change shows at once, and is saved when the promise resolves. */
  update(change: (value: T) => T): Promise<void> {
    this.changesWaiting++;
    this.shown.set(change(this.get()));
    return this.inTurn(async () => {
      // If the storage cannot be read just now, the last value read is the best there is.
      await this.read().catch(() => undefined);
      const before = this.stored;
      this.stored = change(before);
      this.changesWaiting--;
      this.show();
      if (!isEqual(before, this.stored)) await this.folder.write(this.entry.name, this.stored);
    });
  }

  private async read(): Promise<void> {
    const { name, schema, initial, whenDamaged } = this.entry;
    let damaged = false;
    const recover = whenDamaged ? () => void (damaged = true) : undefined;
    this.stored = (await this.folder.read(name, schema, recover)) ?? this.stored;
    if (!damaged || !whenDamaged) return;
    if (this.stored === initial) this.stored = whenDamaged;
    await this.folder.write(name, this.stored);
  }

  private show(): void {
    if (this.changesWaiting === 0 && !isEqual(this.stored, this.get())) this.shown.set(this.stored);
  }
}
