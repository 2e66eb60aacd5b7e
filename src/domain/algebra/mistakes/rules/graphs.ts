import type { Quadratic } from "../../solvers/quadratics/coefficients";
import type { Point } from "../../solvers/problem";
import {
  equation,
  negation,
  product,
  quotient,
  rational,
  sum,
  tuple,
  variable,
} from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import type { MistakeId } from "../catalog";
import { listFaultyDiscriminants } from "./quadratics";
import type { Candidate } from "./rule";

/** A wrong slope and the mistake that gives it. */
export type FaultySlope = readonly [MistakeId, Expr];

const [X, Y, B] = [variable("x"), variable("y"), variable("b")];

function subtract(minuend: Expr, subtrahend: Expr): Expr {
  return sum([minuend, negation(subtrahend)]);
}

export function buildSlope([x1, y1]: Point, [x2, y2]: Point): Expr {
  return quotient(subtract(y2, y1), subtract(x2, x1));
}

export function buildLine(slope: Expr, [x, y]: Point): Relation {
  return equation(subtract(Y, y), product([slope, subtract(X, x)]));
}

function listValueCandidates(id: MistakeId, names: readonly string[], value: Expr): Candidate[] {
  const results = [value, ...names.map((name) => equation(variable(name), value))];
  return results.map((result) => ({ id, result }));
}

/** The line through `point`, and the equation in b that leads to it. */
function listLineCandidates(id: MistakeId, slope: Expr, point: Point): Candidate[] {
  const results = [
    buildLine(slope, point),
    equation(point[1], sum([product([slope, point[0]]), B])),
  ];
  return results.map((result) => ({ id, result }));
}

export function listFaultySlopesBetween(first: Point, second: Point): FaultySlope[] {
  const [[x1, y1], [x2, y2]] = [first, second];
  return [
    ["slope-run-over-rise", buildSlope([y1, x1], [y2, x2])],
    ["slope-mixed-order", negation(buildSlope(first, second))],
    ["slope-adds-coordinates", quotient(sum([y1, y2]), sum([x1, x2]))],
  ];
}

export function listFaultyPerpendicularSlopes(givenSlope: Expr): FaultySlope[] {
  return [
    ["perpendicular-sign-only", negation(givenSlope)],
    ["perpendicular-reciprocal-only", quotient(rational(1), givenSlope)],
  ];
}

/** Each way to write a wrong slope: alone, in y = mx + b, or as a line through one of `points`. */
export function listSlopeCandidates(
  [id, slope]: FaultySlope,
  points: readonly Point[],
): Candidate[] {
  return [
    ...listValueCandidates(id, ["m", "m_2"], slope),
    { id, result: equation(Y, sum([product([slope, X]), B])) },
    ...points.flatMap((point) => listLineCandidates(id, slope, point)),
  ];
}

/** Lines with the correct `slope` in which `point` was misused. */
export function listPointCandidates(slope: Expr, [x, y]: Point): Candidate[] {
  const signErrors: Point[] = [
    [negation(x), y],
    [x, negation(y)],
    [negation(x), negation(y)],
  ];
  return [
    ...listLineCandidates("point-as-intercept", slope, [rational(0), y]),
    ...signErrors.map((point): Candidate => ({
      id: "point-slope-sign",
      result: buildLine(slope, point),
    })),
    ...listLineCandidates("coordinates-swapped", slope, [y, x]),
  ];
}

export function listSwappedSlopeCandidates(slope: Expr, intercept: Expr): Candidate[] {
  const id = "slope-intercept-swapped";
  return [
    ...listValueCandidates(id, ["m"], intercept),
    ...listValueCandidates(id, ["b", "y"], slope),
    { id, result: tuple([rational(0), slope]) },
    { id, result: buildLine(intercept, [rational(0), slope]) },
  ];
}

export function listVertexCandidates({ a, b, c }: Quadratic, [h, k]: Point): Candidate[] {
  const id = "vertex-sign";
  const faultyH = b.div(a.mul(2));
  const valueAtFaultyH = a.mul(faultyH).add(b).mul(faultyH).add(c);
  return [
    ...listValueCandidates(id, ["x", "h"], negation(h)),
    { id, result: tuple([negation(h), k]) },
    { id, result: tuple([negation(h), rational(valueAtFaultyH)]) },
  ];
}

export function listDiscriminantCandidates(quadratic: Quadratic): Candidate[] {
  return listFaultyDiscriminants(quadratic).flatMap((value) =>
    listValueCandidates("discriminant-sign", ["D", "d"], rational(value)),
  );
}
