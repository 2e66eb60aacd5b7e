import { polynomialToExpr } from "../../exact/to-expression";
import { polynomialOf, sameValue } from "../../exact/value";
import { isBasicForm } from "../../steps/basic-forms";
import { rule, type Rewrite } from "../../steps/rule";
import { power, product, rational } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { writeTerm } from "../monomial";
import { contains, wholeIn, writerFor } from "../read";
import * as say from "../wording/factoring";

interface RepeatedFactor {
  readonly base: Expr;
  readonly multiplicity: bigint;
}

/** Everything that a term multiplies together, through any signs, powers and nesting. */
export function flattenFactors(expr: Expr, multiplicity = 1n): RepeatedFactor[] {
  if (expr.kind === "negation")
    return [{ base: rational(-1), multiplicity }, ...flattenFactors(expr.operand, multiplicity)];
  if (expr.kind === "product")
    return expr.factors.flatMap((factor) => flattenFactors(factor, multiplicity));
  const exponent = expr.kind === "power" && wholeIn(expr.exponent);
  return exponent
    ? flattenFactors(expr.base, multiplicity * exponent)
    : [{ base: expr, multiplicity }];
}

function writeRepeated({ base, multiplicity }: RepeatedFactor): Expr {
  return multiplicity === 1n ? base : power(base, rational(multiplicity));
}

/** True for (x + 2)(3x − 1). Basic forms are canonical, so their texts can be compared. */
function isProductOfDistinctBinomials(term: Expr): boolean {
  if (term.kind !== "product" || term.style !== "implicit") return false;
  const { factors } = term;
  return (
    factors.every((factor) => factor.kind === "sum" && isBasicForm(factor)) &&
    new Set(factors.map((factor) => print(factor))).size === factors.length
  );
}

function collectFactors(_: Expr, term: Expr): Rewrite | undefined {
  if (isProductOfDistinctBinomials(term) || !contains(term, "sum")) return undefined;
  const sums: RepeatedFactor[] = [];
  const singles: RepeatedFactor[] = [];
  let hasRepeat = false;
  for (const factor of flattenFactors(term)) {
    const earlier =
      factor.base.kind === "sum" && sums.find(({ base }) => sameValue(base, factor.base));
    if (earlier)
      sums[sums.indexOf(earlier)] = {
        ...earlier,
        multiplicity: earlier.multiplicity + factor.multiplicity,
      };
    else (factor.base.kind === "sum" ? sums : singles).push(factor);
    hasRepeat ||= !!earlier;
  }
  const monomial = sums.length > 0 && polynomialOf(product(singles.map(writeRepeated)));
  if (!monomial) return undefined;
  const after = writeTerm(polynomialToExpr(monomial, writerFor(term)), sums.map(writeRepeated));
  if (print(after) === print(term)) return undefined;
  return { after, reason: hasRepeat ? say.REPEATED_FACTOR : say.COLLECT_FACTORS, takesSign: true };
}

/** One monomial in front, and each other factor once. */
export const COLLECT_FACTORS = (["negation", "product", "power"] as const).map((kind) =>
  rule("collect-factors", kind, collectFactors),
);
