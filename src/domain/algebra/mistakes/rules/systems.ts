import { combinations } from "es-toolkit";
import { sideOpposite } from "../../checking/shapes/equations";
import { add, fromTerms, symbolsOf } from "../../exact/polynomial";
import { polynomialToExpr } from "../../exact/to-expression";
import { allLinks } from "../../sets/equivalence";
import { differenceOf, type Link } from "../../sets/links";
import type { Values } from "../../solvers/problem";
import { equation, negation, power, product, sum } from "../../syntax/build";
import type { Expr, MathNode } from "../../syntax/nodes";
import {
  mapChildren,
  mapExpressions,
  someNode,
  substitute,
  termsOf,
  variablesOf,
} from "../../syntax/traverse";
import type { Candidate } from "./rule";
import { joinFactors, splitFactors } from "./terms";

const MAX_EQUATION_COUNT = 5;

/** Substitutes as text would: 2y with y = x + 1 gives 2x + 1, and x² with x = −3 gives −3². */
function pasteValues(expr: Expr, values: Values, splitsProducts: boolean): Expr {
  const getValue = (part?: Expr): Expr | undefined =>
    part?.kind === "variable" ? values.get(part.name) : undefined;
  const base = expr.kind === "power" ? getValue(expr.base) : undefined;
  if (expr.kind === "power" && base?.kind === "negation") {
    return negation(power(base.operand, expr.exponent));
  }
  const factors = splitFactors(expr);
  const value = getValue(factors.top[factors.top.length - 1]);
  if (expr.kind === "variable") return value ?? expr;
  if (value?.kind === "sum" || (value?.kind === "negation" && splitsProducts && factors.top[1])) {
    const coefficient = substitute(
      joinFactors({ ...factors, top: factors.top.slice(0, -1) }),
      values,
    );
    const [first = value, ...rest] = termsOf(value);
    return sum(rest.length > 0 ? [product([coefficient, first]), ...rest] : [coefficient, value]);
  }
  return mapChildren(expr, (child) => pasteValues(child, values, splitsProducts));
}

export function listBracketlessSubstitutions(line: MathNode, values: Values): Candidate[] {
  if (values.size === 0) return [];
  return [false, true].map((splitsProducts) => ({
    id: "substitute-without-brackets",
    result: mapExpressions(line, (expr) => pasteValues(expr, values, splitsProducts)),
  }));
}

function substituteIsolated(isolated: Link, { left, right }: Link): Candidate[] {
  const target = equation(left, right);
  return variablesOf(target).flatMap((name) => {
    const value = sideOpposite(isolated, name);
    return value ? listBracketlessSubstitutions(target, new Map([[name, value]])) : [];
  });
}

/** Eliminates a variable by adding or subtracting, with the opposite operation in other columns. */
function combineUnevenly(first: Link, second: Link): Candidate[] {
  const upper = differenceOf(first).top;
  const lowerTerms = [...differenceOf(second).top.values()];
  return [1, -1].flatMap((sign) =>
    lowerTerms.flatMap((flipped): Candidate[] => {
      const signed = lowerTerms.map((term) => ({
        ...term,
        coefficient: term.coefficient.mul(term === flipped ? -sign : sign),
      }));
      const combined = add(upper, fromTerms(signed));
      if (symbolsOf(upper).length !== 2 || symbolsOf(combined).length !== 1) return [];
      const terms = [...combined.values()];
      const left = polynomialToExpr(fromTerms(terms.filter(({ powers }) => powers.length > 0)));
      const right = polynomialToExpr(fromTerms(terms.filter(({ powers }) => powers.length === 0)));
      return [{ id: "combine-equations-unevenly", result: equation(left, negation(right)) }];
    }),
  );
}

/** Faulty substitutions and eliminations between the `accepted` equations of a system. */
export function listSystemCandidates(accepted: readonly MathNode[]): Candidate[] {
  const equations = accepted
    .filter((item) => !someNode(item, ({ kind }) => kind === "plusMinus"))
    .flatMap(allLinks);
  // The latest equations, and the two that the problem states.
  const pool = [
    ...new Set([...equations.slice(0, MAX_EQUATION_COUNT - 2), ...equations.slice(-2)]),
  ];
  return combinations(pool, 2).flatMap(([first, second]) =>
    first && second
      ? [
          ...substituteIsolated(first, second),
          ...substituteIsolated(second, first),
          ...combineUnevenly(first, second),
          ...combineUnevenly(second, first),
        ]
      : [],
  );
}
