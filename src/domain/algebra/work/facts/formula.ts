import { sideOpposite } from "../../checking/shapes/equations";
import { allLinks, sameFormula } from "../../sets/equivalence";
import type { Link } from "../../sets/links";
import { holds } from "../../sets/truth";
import type { ProblemOf } from "../../solvers/problem";
import { equation, power, rational } from "../../syntax/build";
import type { MathNode } from "../../syntax/nodes";
import { expressionsIn, signChoices, variablesOf } from "../../syntax/traverse";
import {
  isEqualityChain,
  isFullySimplified,
  splitChain,
  substituteLine,
} from "../judges/statements";
import type { Facts } from "./facts";

/** Rewrites r = ±√A as r² = A. */
function removeSquareRoot(link: Link): Link {
  const radical = link.right.kind === "negation" ? link.right.operand : link.right;
  if (radical.kind !== "root" || link.comparator !== "=") return link;
  return { ...link, left: power(link.left, rational(radical.index)), right: radical.radicand };
}

/** The facts of a formula, or of an inequality in two variables, to be solved for one variable. */
export function getFormulaFacts(problem: ProblemOf<"solve">, answer: MathNode): Facts {
  const { statement, unknown, values = new Map() } = problem;
  const given = substituteLine(statement, values);
  const expected = allLinks(answer).flatMap(({ right }) => signChoices(right));
  const isAnswer = (item: MathNode): boolean =>
    splitChain(item)
      .flatMap(allLinks)
      .flatMap((link) => sideOpposite(link, unknown) ?? [])
      .some(
        (value) =>
          isFullySimplified(value) ||
          expected.some((own) => expressionsIn(value).length <= expressionsIn(own).length),
      );
  const isSatisfiedByAnswer = ({ left, comparator, right }: Link): boolean => {
    const claim = equation(left, right);
    return (
      comparator === "=" &&
      isEqualityChain(given) &&
      !holds(claim) &&
      expected.some((value) => holds(claim, new Map([[unknown, value]])))
    );
  };
  return {
    variables: variablesOf(statement),
    unknown,
    givens: [given],
    scopes: [(name) => values.get(name)],
    values: isEqualityChain(given) ? expected : [],
    goals: [isAnswer],
    isConsequence: (link) =>
      isSatisfiedByAnswer(link) ||
      allLinks(given).some((own) =>
        sameFormula(removeSquareRoot(own), removeSquareRoot(link), unknown),
      ),
  };
}
