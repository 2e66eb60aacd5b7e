import { tryMath } from "../../errors";
import { surdOf } from "../../exact/value";
import { holds } from "../../sets/truth";
import type { Statement } from "../problem";
import { createUnsupportedError } from "../step-writer";
import { getSides } from "./sides";

/**
 * Whether a statement with no variables is true. `holds` returns false for values that it cannot
 * compare, such as π or a nested root, so those are declined here.
 */
export function decideTruth(line: Statement): boolean {
  const isComparable = getSides(line).every((side) => {
    const outcome = tryMath(() => surdOf(side));
    return !outcome.ok || outcome.value !== undefined;
  });
  const isTrue = holds(line);
  if (!isTrue && !isComparable) throw createUnsupportedError();
  return isTrue;
}
