import { LIMITS } from "../limits";
import { memoizeByIdentity } from "../memoize";
import type { MathNode } from "../syntax/nodes";
import { print } from "../syntax/print";

/** Memoized, because each line is compared with the one before it and the one after it. */
export const printLine = memoizeByIdentity((line: MathNode): string => print(line));

/** A line is stored as `text` with two markers around each highlight, and must parse again. */
export function isLineTooLong(text: string, highlightCount: number): boolean {
  return text.length + 2 * highlightCount > LIMITS.characters;
}
