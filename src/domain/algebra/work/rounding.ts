import Fraction from "fraction.js";
import { PLACES_THAT_COUNT, placesOf, roundsTo } from "../checking/shapes/numbers";
import { tryMath } from "../errors";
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
  const halfPlace = new Fraction(10).pow(-places).div(2).mul(written.s);
  const truncationCenter = written.add(halfPlace);
  return (
    roundsTo(outcome.value, written, places) ||
    (places >= PLACES_THAT_COUNT && roundsTo(outcome.value, truncationCenter, places))
  );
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
