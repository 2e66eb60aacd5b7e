import { sideOpposite } from "../../checking/shapes/equations";
import { allLinks, sameFormula } from "../../sets/equivalence";
import type { Link } from "../../sets/links";
import type { ProblemOf } from "../../solvers/problem";
import { power, rational } from "../../syntax/build";
import type { MathNode } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { expressionsIn, variablesOf } from "../../syntax/traverse";
import { isFullySimplified, splitChain, substituteLine } from "../judges/statements";
import type { Facts } from "./facts";

/** Rewrites r = ±√A as r² = A. */
function removeSquareRoot(link: Link): Link {
  const radical = link.right.kind === "negation" ? link.right.operand : link.right;
  if (radical.kind !== "root" || link.comparator !== "=") return link;
  return { ...link, left: power(link.left, rational(radical.index)), right: radical.radicand };
}

/** The facts of a formula, or of an inequality in two variables, to be solved for one variable. */
export function getFormulaFacts(problem: ProblemOf<"solve">, answer?: MathNode): Facts {
  const { statement, unknown, values = new Map() } = problem;
  const given = substituteLine(statement, values);
  const expected = (answer ? allLinks(answer) : []).map(({ right }) => right);
  const isAnswer = (item: MathNode): boolean =>
    splitChain(item)
      .flatMap(allLinks)
      .flatMap((link) => sideOpposite(link, unknown) ?? [])
      .some(
        (value) =>
          isFullySimplified(value) ||
          expected.some((own) => expressionsIn(value).length <= expressionsIn(own).length),
      );
  return {
    variables: variablesOf(statement),
    unknown,
    givens: [given],
    scopes: [(name) => values.get(name)],
    values: expected.filter((value) => !print(value).includes("±")),
    goals: [isAnswer],
    isConsequence: (link) =>
      allLinks(given).some((own) =>
        sameFormula(removeSquareRoot(own), removeSquareRoot(link), unknown),
      ),
  };
}
