import type { ProblemOf } from "../../solvers/problem";
import { findPattern } from "../../solvers/sequences/pattern";
import { createUnsupportedError } from "../../solvers/step-writer";
import { power, product, rational, sum, variable } from "../../syntax/build";
import type { Expr, MathNode } from "../../syntax/nodes";
import { parseExpression } from "../../syntax/parse";
import { itemsOf } from "../../syntax/traverse";
import { getEqualSides } from "../judges/statements";
import { sameValue } from "../../exact/value";
import { createValueGoal, type Facts, type Goal, type Scope } from "./facts";

export function getSequenceFacts(
  { terms, question }: ProblemOf<"sequence">,
  answer: MathNode,
): Facts {
  const pattern = findPattern(terms);
  if (!pattern) throw createUnsupportedError();
  const [first, change] = [rational(pattern.first), rational(pattern.change)];
  const changeName = pattern.kind === "arithmetic" ? "d" : "r";
  const buildTerm = (position: Expr): Expr => {
    const offset = sum([position, rational(-1)]);
    return pattern.kind === "arithmetic"
      ? sum([first, product([change, offset])])
      : product([first, power(change, offset)]);
  };
  const createPositionScope =
    (n: Expr): Scope =>
    (name) => {
      if (name === "a_n") return buildTerm(n);
      if (name.startsWith("a_")) return buildTerm(parseExpression(name.slice(2)));
      return { a: first, n, [changeName]: change }[name];
    };

  const positions = [
    variable("n"),
    ...(question.kind === "term" ? [rational(question.position)] : []),
  ];
  const values = itemsOf(answer).flatMap((item) => getEqualSides(item).slice(-1));
  const createGoal = (value: Expr, index: number): Goal => {
    const position = question.kind === "term" ? question.position : terms.length + index + 1;
    if (question.kind === "term" || question.kind === "next") {
      return createValueGoal([`a_${position}`, "a_n"], value);
    }
    if (question.kind !== "rule") return createValueGoal([changeName], value);
    // Any explicit rule is an answer: 3 + 4(n − 1) need not be expanded.
    return (item) => getEqualSides(item).some((side) => sameValue(side, value));
  };
  return {
    variables: ["n"],
    givens: [],
    scopes: positions.map(createPositionScope),
    values: [...values, change, ...terms],
    goals: values.map(createGoal),
    isConsequence: () => false,
    expandCall: buildTerm,
  };
}
