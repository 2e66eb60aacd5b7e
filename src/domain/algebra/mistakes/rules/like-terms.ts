import { multiplyTerms } from "../../exact/polynomial";
import { termToExpr } from "../../exact/to-expression";
import { rational } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import type { ExpressionRule, RuleTable } from "./rule";
import {
  areLikeTerms,
  combineMonomials,
  isConstant,
  splitFactors,
  type MonomialTerm,
} from "./terms";

function hasImplicitCoefficient({ expr }: MonomialTerm): boolean {
  const { top, bottom } = splitFactors(expr);
  return bottom.length === 0 && !top.some(isConstant);
}

function combineLikeVariableTerms(
  expr: Expr,
  combine: (first: MonomialTerm, second: MonomialTerm) => Expr[],
): Expr[] {
  return combineMonomials(expr, (first, second) =>
    first.powers.length > 0 && areLikeTerms(first, second) ? combine(first, second) : [],
  );
}

/** 2x + 3 → 5x, 2x + 3y → 5xy, and 2 + 3√5 → 5√5 */
function combineUnlikeTerms(expr: Expr): Expr[] {
  return combineMonomials(expr, (first, second) => {
    if (areLikeTerms(first, second)) return [];
    const coefficient = first.coefficient.add(second.coefficient);
    return [first, second, multiplyTerms(first, second)]
      .filter(({ powers, radicand }) => powers.length > 0 || radicand > 1n)
      .map((term) => termToExpr({ ...term, coefficient }));
  });
}

/** 4x + x → 4x */
function dropBareVariable(expr: Expr): Expr[] {
  return combineLikeVariableTerms(expr, (first, second) => [
    ...(hasImplicitCoefficient(second) ? [first.expr] : []),
    ...(hasImplicitCoefficient(first) ? [second.expr] : []),
  ]);
}

/** 2x + 5x → 7x², and x + x → x² */
function addExponentsOfLikeTerms(expr: Expr): Expr[] {
  return combineLikeVariableTerms(expr, (first, second) => {
    const multiplied = multiplyTerms(first, second);
    const coefficient = first.coefficient.add(second.coefficient);
    const areBare = [first, second].every(hasImplicitCoefficient) && coefficient.equals(2);
    return [
      termToExpr({ ...multiplied, coefficient }),
      ...(areBare ? [termToExpr(multiplied)] : []),
    ];
  });
}

/** 7x − 2x → 5, and 7x − x → 7 */
function subtractVariables(expr: Expr): Expr[] {
  return combineLikeVariableTerms(expr, (first, second) => {
    if (first.coefficient.gt(0) && second.coefficient.gt(0)) return [];
    const removesVariable = hasImplicitCoefficient(second) && second.coefficient.lt(0);
    return [
      rational(first.coefficient.add(second.coefficient)),
      ...(removesVariable ? [rational(first.coefficient)] : []),
    ];
  });
}

export const LIKE_TERM_RULES: RuleTable<ExpressionRule> = [
  ["bare-variable-counts-zero", dropBareVariable],
  ["like-terms-add-exponents", addExponentsOfLikeTerms],
  ["subtraction-removes-variable", subtractVariables],
  ["combine-unlike-terms", combineUnlikeTerms],
];
