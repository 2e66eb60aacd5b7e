import { memoize } from "es-toolkit";
import { sameValue } from "../../../../src/domain/algebra/exact/value";
import { equivalent } from "../../../../src/domain/algebra/sets/equivalence";
import { isExpr } from "../../../../src/domain/algebra/syntax/nodes";
import { parse } from "../../../../src/domain/algebra/syntax/parse";
import { readMarkup } from "../../../../src/domain/typeset/markup";
import { floatValue } from "../../../support/float-value";

/* What solvers use to read a question as a student sees it. */

const TOLERANCE = 1e-9;

const COMPARE = {
  "=": (gap) => Math.abs(gap) < TOLERANCE,
  "!=": (gap) => Math.abs(gap) >= TOLERANCE,
  "<": (gap) => gap < -TOLERANCE,
  "<=": (gap) => gap < TOLERANCE,
  ">": (gap) => gap > TOLERANCE,
  ">=": (gap) => gap > -TOLERANCE,
};

const LIMIT_PHRASES = [
  [/at most|no more than/, "<="],
  [/at least|no less than/, ">="],
  [/less than/, "<"],
  [/more than/, ">"],
];

/** Solvers evaluate one formula at hundreds of points. */
const parseCached = memoize((source) => parse(source));

export function readLimitComparator(stem) {
  return LIMIT_PHRASES.find(([pattern]) => pattern.test(stem))[1];
}

export function formulasIn(markup) {
  return readMarkup(markup)
    .flat()
    .filter((span) => span.kind === "math")
    .map((span) => span.source.replace(/[⟦⟧]/g, ""));
}

/** Every number in the prose and the math, in order. A minus that subtracts is not its sign. */
export function numbersIn(markup) {
  const found = markup.match(/(?:(?<![\w)])-)?\d+(?:,\d{3})*(?:\.\d+)?/g) ?? [];
  return found.map((digits) => Number(digits.replace(/,/g, "")));
}

/** The value of an expression, in floating point. */
export function valueAt(source, values = {}) {
  return floatValue(parseCached(source), values);
}

function isTrue(node, values) {
  if (node.kind === "phrase") return node.phrase !== "no solution";
  if (node.kind === "list") {
    return node.items[node.joiner === "or" ? "some" : "every"]((item) => isTrue(item, values));
  }
  const sides = node.sides.map((side) => floatValue(side, values));
  return node.comparators.every((sign, at) => COMPARE[sign](sides[at] - sides[at + 1]));
}

/** Whether an equation, an inequality or a list of them is true, in floating point. */
export function holdsAt(source, values = {}) {
  return isTrue(parseCached(source), values);
}

/** The whole numbers from `min` to `max` that pass a test: solving by trying them all. */
export function integersWhere(test, min = -200, max = 200) {
  return Array.from({ length: max - min + 1 }, (_, at) => min + at).filter((value) => test(value));
}

/** Whether two expressions have the same value, or two statements the same solutions. */
export function sameMath(first, second) {
  const [a, b] = [parse(first), parse(second)];
  if (a.kind === "tuple" || b.kind === "tuple") {
    return a.kind === b.kind && a.items.every((item, at) => sameValue(item, b.items[at]));
  }
  return isExpr(a) || isExpr(b) ? isExpr(a) && isExpr(b) && sameValue(a, b) : equivalent(a, b);
}

/** Solves any question made by `spotTheError`. */
export function firstWrongLine({ formulas: [problem, ...lines] }) {
  return `Line ${lines.findIndex((line) => !sameMath(problem, line)) + 1}`;
}

/** Solves any question made by `whichStepIsNext`. */
export function lineThatFollows({ formulas }) {
  return (choice) => sameMath(formulas.at(-1), formulasIn(choice)[0]);
}

/** Passes the inequality that is true exactly where a number line is shaded. */
export function shadedOnNumberLine({ figure: { intervals } }) {
  const isPast = (end, gap) => !end || gap(end.at) > 0 || (gap(end.at) === 0 && !end.open);
  const isShaded = (x) =>
    intervals.some(({ from, to }) => isPast(from, (at) => x - at) && isPast(to, (at) => at - x));
  const differs = (answer, x) => holdsAt(answer, { x }) !== isShaded(x);
  return (answer) => integersWhere((halves) => differs(answer, halves / 2), -40, 40).length === 0;
}
