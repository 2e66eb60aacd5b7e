import { isEqual } from "es-toolkit/predicate";
import { createMutex } from "../mutex";
import { observable, type Observable, type Writable } from "../observable";
import type { JsonStore, Schema } from "./json-store";

interface StoredValueOptions<T> {
  readonly name: string;
  readonly schema: Schema<T>;
  readonly initialValue: T;
  /** Replaces a corrupt value. Omit it for a cache, whose corruption is not reported. */
  readonly fallbackValue?: T;
}

/** One observable value. An update is a read-modify-write, so it keeps another tab's changes. */
export class StoredValue<T> implements Observable<T> {
  private readonly runExclusive = createMutex();
  /** `persistedValue` with the pending updates applied. */
  private readonly optimisticValue: Writable<T>;
  private persistedValue: T;
  private pendingUpdateCount = 0;

  constructor(
    private readonly store: JsonStore,
    private readonly options: StoredValueOptions<T>,
  ) {
    this.persistedValue = options.initialValue;
    this.optimisticValue = observable(options.initialValue);
  }

  readonly get = (): T => this.optimisticValue.get();

  readonly subscribe = (listener: () => void): (() => void) =>
    this.optimisticValue.subscribe(listener);

  load(): Promise<T> {
    return this.runExclusive(async () => {
      await this.readValue();
      this.publishValue();
      return this.get();
    });
  }

  /** `get` reflects the update immediately. `updater` runs twice, so it must be pure. */
  update(updater: (value: T) => T): Promise<void> {
    this.pendingUpdateCount++;
    this.optimisticValue.set(updater(this.get()));
    return this.runExclusive(async () => {
      // After a failed read, the update applies to the last value that was read.
      await this.readValue().catch(() => undefined);
      const previousValue = this.persistedValue;
      this.persistedValue = updater(previousValue);
      this.pendingUpdateCount--;
      this.publishValue();
      if (isEqual(previousValue, this.persistedValue)) return;
      await this.store.write(this.options.name, this.persistedValue);
    });
  }

  private async readValue(): Promise<void> {
    const { name, schema, initialValue, fallbackValue } = this.options;
    let isCorrupt = false;
    const markCorrupt = (): void => {
      isCorrupt = true;
    };
    const value = await this.store.read(name, schema, fallbackValue ? markCorrupt : undefined);
    this.persistedValue = value ?? this.persistedValue;
    if (!isCorrupt || !fallbackValue) return;
    if (this.persistedValue === initialValue) this.persistedValue = fallbackValue;
    await this.store.write(name, this.persistedValue);
  }

  private publishValue(): void {
    if (this.pendingUpdateCount > 0 || isEqual(this.persistedValue, this.get())) return;
    this.optimisticValue.set(this.persistedValue);
  }
}
