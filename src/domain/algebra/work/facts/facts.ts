import { sameValue } from "../../exact/value";
import type { Candidate } from "../../mistakes/rules/rule";
import type { Link } from "../../sets/links";
import type { Point } from "../../solvers/problem";
import type { Expr, MathNode, Phrase } from "../../syntax/nodes";
import { itemsOf, signChoices, variablesOf } from "../../syntax/traverse";
import { getEqualSides, isFullySimplified } from "../judges/statements";

/** Returns the value of a conventional variable such as m, b or x_1, if it has one. */
export type Scope = (name: string) => Expr | undefined;

/** Tests whether an item, already known to be true, states one required part of the answer. */
export type Goal = (item: MathNode) => boolean;

/** What is true in a problem whose work is a set of separate claims instead of one chain. */
export interface Facts {
  /** The free variables, in coordinate order. */
  readonly variables: readonly string[];
  /** The variable that the work isolates, if any. */
  readonly unknown?: string;
  /** The equations that the problem states. */
  readonly givens: readonly MathNode[];
  /** The possible meanings of the conventional variables. A claim must hold in one of them. */
  readonly scopes?: readonly Scope[];
  /** The values and phrases that may stand alone on a line. */
  readonly values?: readonly Expr[];
  readonly phrases?: readonly Phrase[];
  readonly goals: readonly Goal[];
  /** `accepted` holds the earlier items and the givens, latest first. */
  isConsequence(link: Link, accepted: readonly MathNode[]): boolean;
  isValidPoint?(point: Point): boolean;
  /** The meaning of function notation such as f(2). */
  expandCall?(argument: Expr): Expr;
  /** Faulty results that follow from the problem's data and from the `accepted` items. */
  listCandidates?(accepted: readonly MathNode[]): Candidate[];
}

export function createScope(values: Readonly<Record<string, Expr | undefined>>): Scope {
  return (name) => values[name];
}

/** The points of an engine answer, written either as "(1, 2), (3, 4)" or as "x=1, y=2". */
export function listPoints(answer: MathNode): Point[] {
  const items = itemsOf(answer);
  const assigned = items.flatMap((item) => (item.kind === "relation" ? [item.sides[1]] : []));
  const tuples = items.flatMap((item) => (item.kind === "tuple" ? [item.items] : []));
  return [assigned, ...tuples].flatMap(([x, y]): Point[] => (x && y ? [[x, y]] : []));
}

export function isSamePoint(first: readonly Expr[], second: Point): boolean {
  return second.every((coordinate, index) => sameValue(coordinate, first[index] ?? coordinate));
}

/** Met by `value` in simplest form, alone or labelled with one of `names`. */
export function createValueGoal(names: readonly string[], value: Expr): Goal {
  return (item) => {
    const sides = getEqualSides(item);
    const isResult = (side: Expr): boolean =>
      variablesOf(side).join() === variablesOf(value).join() && isFullySimplified(side);
    const hasOtherLabel = sides.some(
      (side) => side.kind === "variable" && !names.includes(side.name) && !isResult(side),
    );
    const isUnsolved = sides.some(
      (side) => side.kind !== "variable" && variablesOf(side).some((name) => names.includes(name)),
    );
    return (
      !hasOtherLabel &&
      !isUnsolved &&
      sides
        .filter(isResult)
        .flatMap(signChoices)
        .some((side) => sameValue(side, value))
    );
  };
}

export function createPointGoal(point: Point): Goal {
  return (item) =>
    item.kind === "tuple" && item.items.every(isFullySimplified) && isSamePoint(item.items, point);
}

export function createEitherGoal(...goals: Goal[]): Goal {
  return (item) => goals.some((goal) => goal(item));
}

export function isPhrase(item: MathNode): boolean {
  return item.kind === "phrase";
}
