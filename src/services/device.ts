import type { Observable } from "./observable";

export interface KeyValueStorage {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** What the services need from the phone or the browser. */
export interface Device {
  readonly storage: KeyValueStorage;
  readonly online: Observable<boolean>;
  readonly inForeground: Observable<boolean>;
  /** Calls back when another browser tab has written to the storage; returns the unsubscribe. */
  readonly onWriteElsewhere: (listener: () => void) => () => void;
  /** A random id of letters and digits. */
  readonly newId: () => string;
  /** The name of the device's time zone. */
  readonly timezone: () => string;
}
