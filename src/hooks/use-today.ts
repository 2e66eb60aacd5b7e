import type { DayKey } from "../domain/models/day";
import { useServices } from "./services-context";
import { useField } from "./use-observable";

/** The local day, which rolls over at midnight with the app open. */
export function useToday(): DayKey {
  return useField(useServices().today, "day");
}
