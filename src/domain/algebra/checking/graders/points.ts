import { holds } from "../../sets/truth";
import type { Expr, MathNode } from "../../syntax/nodes";
import { parse } from "../../syntax/parse";
import { itemsOf, variablesOf } from "../../syntax/traverse";
import { firstFault } from "../shapes/simplified";
import type { CheckResult } from "../../../models/answer";
import { byForm, INCORRECT, namedValue, wrongKind, type Grader } from "./grader";
import { arithmeticFault, numberIn, sameNumber } from "./numbers";

type Point = readonly [Expr, Expr];

const A_PAIR = "Enter a pair of numbers, like (x, y).";

/** Labelled coordinates may come in either order. `names` gives the order of the key's labels. */
function toPoint(items: readonly MathNode[], names: readonly string[]): Point {
  const [first, second, ...more] = items;
  if (!first || !second || more.length > 0) throw wrongKind(A_PAIR);
  const [x, y] = [numberIn(first, A_PAIR), numberIn(second, A_PAIR)];
  const [firstName, secondName] = items.map((item) => namedValue(item)?.name);
  if (!firstName && !secondName) return [x, y];
  if (!firstName || !secondName || firstName === secondName) throw wrongKind(A_PAIR);
  const isReversed = names.includes(firstName) ? firstName !== names[0] : firstName > secondName;
  return isReversed ? [y, x] : [x, y];
}

function readPoints(node: MathNode, names: readonly string[] = []): Point[] {
  const items = itemsOf(node);
  const tuples = items.filter((item) => item.kind === "tuple");
  if (tuples.length < items.length) return [toPoint(items, names)];
  return tuples.map((point) => toPoint(point.items, names));
}

function samePoint(given: Point, wanted: Point): boolean {
  return sameNumber(given[0], wanted[0]) && sameNumber(given[1], wanted[1]);
}

function byCoordinates(points: readonly Point[]): CheckResult {
  const fault = firstFault(points.flat(), arithmeticFault);
  return byForm(fault && "Work each coordinate out to a single number.");
}

export const gradePair: Grader = (typed, expected) => {
  const names = variablesOf(expected);
  const [given, expectedPoints] = [readPoints(typed, names), readPoints(expected, names)];
  const areSame =
    given.every((point) => expectedPoints.some((key) => samePoint(point, key))) &&
    expectedPoints.every((key) => given.some((point) => samePoint(point, key)));
  return areSame ? byCoordinates(given) : INCORRECT;
};

export const gradeAnyPair: Grader = (typed, expected, key) => {
  if (!key.condition) return gradePair(typed, expected, key);
  const condition = parse(key.condition);
  const named = variablesOf(condition).sort();
  const [across = "x", up = "y"] = named.length === 2 ? named : [];
  const given = readPoints(typed);
  const fits = ([x, y]: Point): boolean =>
    holds(
      condition,
      new Map([
        [across, x],
        [up, y],
      ]),
    );
  return given.every(fits) ? byCoordinates(given) : INCORRECT;
};
