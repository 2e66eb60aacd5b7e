import { useSyncExternalStore } from "react";
import type { Observable } from "../services/observable";

export function useObservable<T>(source: Observable<T>): T {
  return useSyncExternalStore(source.subscribe, source.get);
}

/** Renders again only when this one field changes. */
export function useField<T, Key extends keyof T>(source: Observable<T>, key: Key): T[Key] {
  return useSyncExternalStore(source.subscribe, () => source.get()[key]);
}
