import { speakRow } from "../typeset/speech";
import type { Cursor } from "./cursor";

function getSlotName({ structure, slot }: NonNullable<Cursor["inside"]>): string {
  if (structure.kind !== "fraction") return structure.kind;
  return slot === 0 ? "numerator" : "denominator";
}

/** The cursor's position for a screen reader. Undefined at the end of the entry, its default. */
export function describeCursor({ after, inside }: Cursor): string | undefined {
  if (!inside && after.length === 0) return undefined;
  const slot = inside ? ` in the ${getSlotName(inside)}` : "";
  const neighbor = after.length > 0 ? ` before ${speakRow(after.slice(0, 1))}` : "";
  return `Cursor${slot}${neighbor}`;
}
