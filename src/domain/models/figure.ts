import type { Markup } from "../typeset/markup";

/* Figures are plain data. A string is math in the parser's syntax unless its type says Markup. */

export type Point = readonly [x: number, y: number];

export interface Axis {
  readonly min: number;
  readonly max: number;
  /** Ticks and grid lines are at the multiples of `step`; 1 when left out. */
  readonly step?: number;
  /** Plain words, such as "Hours". */
  readonly label?: string;
}

export interface Endpoint {
  readonly at: number;
  readonly open?: boolean;
  /** Math shown above the mark: a letter, or an exact value such as 7/3. */
  readonly label?: string;
}

export interface NumberLineFigure {
  readonly kind: "number-line";
  readonly axis: Axis;
  readonly points?: readonly Endpoint[];
  /** A missing end runs on for ever. */
  readonly intervals?: readonly { readonly from?: Endpoint; readonly to?: Endpoint }[];
  readonly jumps?: readonly { readonly from: number; readonly to: number }[];
}

/** A line or curve. Where a plane has several, those without a `label` get a circled number. */
export type Graph = { readonly label?: string } & (
  | /** ax + by = c. With a comparator it is a shaded region, dashed when strict. */
    {
      readonly kind: "line";
      readonly a: number;
      readonly b: number;
      readonly c: number;
      readonly comparator?: "<" | "<=" | ">" | ">=";
    }
    /** y = a(x − h)² + k, or y = a|x − h| + k. */
  | { readonly kind: "parabola" | "absolute"; readonly a: number; readonly vertex: Point }
  /** y = start · factor^x. */
  | { readonly kind: "exponential"; readonly start: number; readonly factor: number }
);

export type Plot =
  | Graph
  /** Straight segments that join the points. All paths of a plane are pieces of one function. */
  | { readonly kind: "path"; readonly points: readonly Point[] }
  | { readonly kind: "point"; readonly at: Point; readonly open?: boolean; readonly label?: string }
  /** The run and then the rise from one point to another, each with its length. */
  | { readonly kind: "slope-triangle"; readonly from: Point; readonly to: Point };

export interface PlaneFigure {
  readonly kind: "plane";
  readonly x: Axis;
  readonly y: Axis;
  readonly plots: readonly Plot[];
  /** Shown above the plane, for a question that compares the two. */
  readonly table?: TableFigure;
}

export interface TableFigure {
  readonly kind: "table";
  readonly head: readonly Markup[];
  readonly rows: readonly (readonly Markup[])[];
  /** The first cell of each row is a heading too, as in a two-way table. */
  readonly rowHeads?: boolean;
}

/** A null side or cell is the unknown, drawn as a question mark. */
export interface AreaModelFigure {
  readonly kind: "area-model";
  readonly top: readonly (string | null)[];
  readonly side: readonly (string | null)[];
  readonly cells: readonly (readonly (string | null)[])[];
}

export interface Pan {
  /** Boxes that each weigh x. */
  readonly boxes: number;
  readonly units: number;
}

export interface BalanceFigure {
  readonly kind: "balance";
  readonly left: Pan;
  readonly right: Pan;
}

export interface DotPlotFigure {
  readonly kind: "dot-plot";
  readonly axis: Axis;
  readonly values: readonly number[];
}

export interface BoxPlotFigure {
  readonly kind: "box-plot";
  readonly axis: Axis;
  readonly summary: readonly [min: number, q1: number, median: number, q3: number, max: number];
}

export interface ScatterPlotFigure {
  readonly kind: "scatter-plot";
  readonly x: Axis;
  readonly y: Axis;
  readonly points: readonly Point[];
  readonly fit?: { readonly slope: number; readonly intercept: number };
}

export type Figure =
  | NumberLineFigure
  | PlaneFigure
  | TableFigure
  | AreaModelFigure
  | BalanceFigure
  | DotPlotFigure
  | BoxPlotFigure
  | ScatterPlotFigure;

/** A figure to play with, and where it starts. */
export type Playground =
  | { readonly kind: "line"; readonly slope: number; readonly intercept: number }
  | { readonly kind: "parabola"; readonly a: number; readonly vertex: Point }
  | BalanceFigure;
