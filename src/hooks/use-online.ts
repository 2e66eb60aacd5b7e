import { useServices } from "./services-context";
import { useObservable } from "./use-observable";

export function useOnline(): boolean {
  return useObservable(useServices().online);
}
