import { minBy, range } from "es-toolkit";
import type { BalanceFigure, PlaneFigure, Playground, Plot, Point } from "../../models/figure";
import type { Markup } from "../../typeset/markup";
import { formatNumber, formatPoint } from "../format-number";

export type GraphState = Exclude<Playground, BalanceFigure>;
type LineState = Extract<GraphState, { kind: "line" }>;
type ParabolaState = Extract<GraphState, { kind: "parabola" }>;

export interface Parameter {
  readonly symbol: string;
  readonly name: string;
  /** Math source. */
  readonly value: string;
  /** The states one step down and up. Undefined at the end of the range. */
  readonly decreased?: GraphState;
  readonly increased?: GraphState;
}

export interface Handle {
  readonly position: Point;
  /** The valid state that puts the handle nearest to `target`. */
  readonly moveTo: (target: Point) => GraphState;
}

/** Everything that a graph playground shows for one state. */
export interface GraphModel {
  readonly figure: PlaneFigure;
  readonly equation: string;
  readonly caption: Markup;
  readonly parameters: readonly Parameter[];
  readonly handles: readonly Handle[];
}

const AXIS = { min: -8, max: 8 } as const;
const MAX_OFFSET = 4;
const OFFSETS = range(-MAX_OFFSET, MAX_OFFSET + 1);
const SLOPES = [-4, -3, -2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2, 3, 4];
const STRETCHES = [-3, -2, -1, -0.5, 0.5, 1, 2, 3];
/** The slope handle is about this many units from the intercept's, so the two never overlap. */
const HANDLE_DISTANCE = 4;

function formatHalves(value: number): string {
  return Number.isInteger(2 * value) && !Number.isInteger(value)
    ? `${2 * value}/2`
    : formatNumber(value);
}

function formatCoefficient(value: number): string {
  const magnitude = Math.abs(value);
  const digits = Number.isInteger(magnitude) ? String(magnitude) : `(${formatHalves(magnitude)})`;
  return `${value < 0 ? "-" : ""}${magnitude === 1 ? "" : digits}`;
}

function formatAddend(value: number): string {
  return value === 0 ? "" : `${value > 0 ? "+" : ""}${value}`;
}

function snapOffset(value: number): number {
  return findNearest(OFFSETS, (offset) => offset - value);
}

function findNearest(options: readonly number[], getError: (option: number) => number): number {
  return minBy(options, (option) => Math.abs(getError(option))) ?? 0;
}

function createParameter(
  symbol: string,
  name: string,
  value: number,
  options: readonly number[],
  createState: (value: number) => GraphState,
): Parameter {
  const lower = options.filter((option) => option < value).pop();
  const higher = options.find((option) => option > value);
  return {
    symbol,
    name,
    value: formatHalves(value),
    decreased: lower === undefined ? undefined : createState(lower),
    increased: higher === undefined ? undefined : createState(higher),
  };
}

function createPlane(plots: readonly Plot[]): PlaneFigure {
  return { kind: "plane", x: AXIS, y: AXIS, plots };
}

function buildLineModel(state: LineState): GraphModel {
  const { slope, intercept } = state;
  const run =
    Math.abs(slope) <= 1 ? HANDLE_DISTANCE : Math.floor(HANDLE_DISTANCE / Math.abs(slope)) || 1;
  const start: Point = [0, intercept];
  const end: Point = [run, intercept + slope * run];
  const course =
    slope === 0
      ? "is flat"
      : `goes ${slope > 0 ? "up" : "down"} $${formatNumber(Math.abs(slope * run))}$ for every $${run}$ across`;
  const moveEnd = ([x, y]: Point): LineState => {
    const angle = Math.atan2(y - intercept, Math.max(x, 0));
    return { ...state, slope: findNearest(SLOPES, (option) => Math.atan(option) - angle) };
  };
  return {
    figure: createPlane([
      { kind: "line", a: -slope, b: 1, c: intercept },
      { kind: "slope-triangle", from: start, to: end },
    ]),
    equation:
      slope === 0 ? `y=${intercept}` : `y=${formatCoefficient(slope)}x${formatAddend(intercept)}`,
    caption: `The line ${course}. It crosses the $y$-axis at $${intercept}$.`,
    parameters: [
      createParameter("m", "Slope", slope, SLOPES, (value) => ({ ...state, slope: value })),
      createParameter("b", "y-intercept", intercept, OFFSETS, (value) => ({
        ...state,
        intercept: value,
      })),
    ],
    handles: [
      { position: start, moveTo: ([, y]) => ({ ...state, intercept: snapOffset(y) }) },
      { position: end, moveTo: moveEnd },
    ],
  };
}

function buildParabolaModel(state: ParabolaState): GraphModel {
  const { a, vertex } = state;
  const [h, k] = vertex;
  const base = h === 0 ? "x" : `(x${formatAddend(-h)})`;
  return {
    figure: createPlane([{ kind: "parabola", a, vertex }]),
    equation: `y=${formatCoefficient(a)}${base}^2${formatAddend(k)}`,
    caption: `The parabola opens ${a > 0 ? "up" : "down"}. Its vertex is $${formatPoint(vertex)}$.`,
    parameters: [
      createParameter("a", "Stretch", a, STRETCHES, (value) => ({ ...state, a: value })),
      createParameter("h", "Left or right", h, OFFSETS, (value) => ({
        ...state,
        vertex: [value, k],
      })),
      createParameter("k", "Down or up", k, OFFSETS, (value) => ({ ...state, vertex: [h, value] })),
    ],
    handles: [
      {
        position: vertex,
        moveTo: ([x, y]) => ({ ...state, vertex: [snapOffset(x), snapOffset(y)] }),
      },
    ],
  };
}

export function buildGraphModel(state: GraphState): GraphModel {
  return state.kind === "line" ? buildLineModel(state) : buildParabolaModel(state);
}
