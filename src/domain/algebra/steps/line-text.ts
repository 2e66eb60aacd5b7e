import { LIMITS } from "../limits";
import type { MathNode } from "../syntax/nodes";
import { print } from "../syntax/print";

const lineTexts = new WeakMap<MathNode, string>();

/** Memoized, because each line is compared with the one before it and the one after it. */
export function printLine(line: MathNode): string {
  const cached = lineTexts.get(line);
  if (cached) return cached;
  const text = print(line);
  lineTexts.set(line, text);
  return text;
}

/** A line is stored as `text` with two markers around each highlight, and must parse again. */
export function isLineTooLong(text: string, highlightCount: number): boolean {
  return text.length + 2 * highlightCount > LIMITS.characters;
}
