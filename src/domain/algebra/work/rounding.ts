import { agrees, placesOf, roundsTo } from "../checking/shapes/numbers";
import { tryMath } from "../errors";
import { constant } from "../exact/polynomial";
import { rationalOf, surdOf } from "../exact/value";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { childrenOf, mapExpressions, signChoices } from "../syntax/traverse";

/** After a plain "=", a decimal with fewer places is more often a slip than a rounded value. */
const MIN_UNMARKED_PLACES = 2;

function listOutermostValues(node: MathNode): Expr[] {
  return isExpr(node) ? signChoices(node) : childrenOf(node).flatMap(listOutermostValues);
}

function isRoundingOf(decimal: Expr, exact: Expr, minPlaces: number): boolean {
  const places = placesOf(decimal) ?? 0;
  if (places < minPlaces || decimal === exact) return false;
  const [written, outcome] = [rationalOf(decimal), tryMath(() => surdOf(exact))];
  if (!written || !outcome.ok || !outcome.value) return false;
  return roundsTo(outcome.value, written, places) || agrees(constant(written), outcome.value);
}

/**
 * Replaces each decimal in `line` that is a correct rounding of a value in `answer`, or elsewhere in
 * `line`, with that value. Returns undefined when there is none.
 */
export function restoreExactValues(
  line: MathNode,
  answer: MathNode | undefined,
  isMarkedApproximate: boolean,
): MathNode | undefined {
  const exactValues = [...(answer ? [answer] : []), line].flatMap(listOutermostValues);
  const minPlaces = isMarkedApproximate ? 1 : MIN_UNMARKED_PLACES;
  let hasReplaced = false;
  const restore = (expr: Expr): Expr => {
    if (expr.kind === "plusMinus") return { ...expr, operand: restore(expr.operand) };
    const exact = exactValues.find((value) => isRoundingOf(expr, value, minPlaces));
    hasReplaced ||= exact !== undefined;
    return exact ?? expr;
  };
  const restored = mapExpressions(line, restore);
  return hasReplaced ? restored : undefined;
}
