/** A value that changes, in the shape that React's `useSyncExternalStore` reads. */
export interface Observable<T> {
  readonly get: () => T;
  /** Returns the unsubscribe. */
  readonly subscribe: (listener: () => void) => () => void;
}

export interface Writable<T> extends Observable<T> {
  readonly set: (value: T) => void;
}

export function observable<T>(initial: T): Writable<T> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
