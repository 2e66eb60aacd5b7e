import type { LineFacts, Point, Problem } from "../../solvers/problem";
import { rational } from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { toAssignment, toGraphEquation, toPoint, isEquation, isNumeric } from "../items";
import type { Item, Reading, Request } from "../request";

const FORMS = ["slope-intercept", "point-slope", "standard"] as const;
const DIRECTIONS = ["parallel", "perpendicular", "horizontal", "vertical", "undefined"] as const;

interface Givens {
  readonly points: Point[];
  readonly slopes: Expr[];
  readonly intercepts: Expr[];
  readonly equations: Relation[];
}

/** Groups `items` by their role in defining a line. Undefined if any item has no role. */
function sortGivens(items: readonly Item[]): Givens | undefined {
  const givens: Givens = { points: [], slopes: [], intercepts: [], equations: [] };
  for (const { node, label } of items) {
    const point = toPoint(node);
    const [letter, value] = toAssignment(node) ?? [];
    const graph = isEquation(node) && toGraphEquation(node);
    if (point && label === "y-intercept") {
      if (print(point[0]) !== "0") return undefined;
      givens.intercepts.push(point[1]);
    } else if (point) givens.points.push(point);
    else if (value && letter === "m") givens.slopes.push(value);
    else if (value && letter === "b") givens.intercepts.push(value);
    else if (graph) givens.equations.push(graph);
    else if (!isNumeric(node)) return undefined;
    else if (label === "slope") givens.slopes.push(node);
    else if (label === "y-intercept") givens.intercepts.push(node);
    else if (label === "x-intercept") givens.points.push([node, rational(0)]);
    else return undefined;
  }
  return givens;
}

function readLineFacts({ cues, items }: Request): LineFacts | undefined {
  const givens = sortGivens(items);
  const [direction, otherDirection] = DIRECTIONS.filter((cue) => cues.has(cue));
  if (!givens || otherDirection || items.length > 2) return undefined;
  const [point, secondPoint] = givens.points;
  const [slope] = givens.slopes;
  const [intercept] = givens.intercepts;
  const [equation] = givens.equations;
  // A slope that is mentioned and not given is what the question asks for.
  if (cues.has("slope") && !slope && direction !== "undefined") return undefined;

  if (direction === "parallel" || direction === "perpendicular") {
    return equation && point && { kind: direction, to: equation, point };
  }
  if (direction) {
    const kind = direction === "horizontal" ? direction : "vertical";
    return point && items.length === 1 ? { kind, point } : undefined;
  }
  if (slope && intercept) return { kind: "slope-intercept", slope, intercept };
  if (point && intercept) return { kind: "two-points", points: [[rational(0), intercept], point] };
  const isLabelled = items.some(({ label }) => label === "x-intercept");
  if (cues.has("y-intercept") || (cues.has("x-intercept") && !isLabelled)) return undefined;
  if (slope && point) return { kind: "point-slope", slope, point };
  if (point && secondPoint) return { kind: "two-points", points: [point, secondPoint] };
  const isRewrite = items.length === 1 && FORMS.some((form) => cues.has(form));
  return equation && isRewrite ? { kind: "equation", equation } : undefined;
}

function readLine(request: Request): Problem | undefined {
  const facts = readLineFacts(request);
  const [form = "slope-intercept", otherForm] = FORMS.filter((cue) => request.cues.has(cue));
  return facts && !otherForm ? { task: "line", facts, form } : undefined;
}

function readSlopeBetween({ items }: Request): Problem | undefined {
  const [from, to] = items.map(({ node }) => toPoint(node));
  return from && to && items.length === 2
    ? { task: "slope-between", points: [from, to] }
    : undefined;
}

export const LINE_READINGS: readonly Reading[] = [
  { needs: ["slope"], allows: ["line", "evaluate", "solve", "rule"], read: readSlopeBetween },
  {
    needs: ["line", "equation", "parallel", "perpendicular", ...FORMS],
    allows: ["slope", "x-intercept", "y-intercept", "solve", ...DIRECTIONS],
    read: readLine,
  },
];
