import type { Drawing, Rect } from "../typeset/paint";

/* A scene is a laid-out figure. Coordinates are in points from its top left corner, with y down. */

const SERIES_COLORS = ["series1", "series2", "series3", "series4"] as const;

export type SeriesColor = (typeof SERIES_COLORS)[number];

/** A role that the view resolves against the current theme. */
export type SceneColor = "ink" | "muted" | "grid" | "surface" | SeriesColor;

export interface Shape {
  /** SVG path data. */
  readonly path: string;
  readonly stroke?: SceneColor;
  readonly strokeWidth?: number;
  readonly dashed?: boolean;
  readonly fill?: SceneColor;
  readonly fillOpacity?: number;
}

export interface Label {
  readonly source: string;
  readonly drawing: Drawing;
  readonly fontSize: number;
  readonly color: SceneColor;
  readonly bounds: Rect;
}

/** Shapes are drawn in order, and labels above all shapes. */
export interface Layer {
  readonly shapes: readonly Shape[];
  readonly labels: readonly Label[];
}

export interface Scene extends Layer {
  readonly width: number;
  readonly height: number;
}

export interface Viewport {
  /** The available width. */
  readonly width: number;
  /** The size of tick labels. Other labels are proportional to it. */
  readonly fontSize: number;
}

export const TINT_OPACITY = 0.16;

export function getSeriesColor(index: number): SeriesColor {
  return SERIES_COLORS[index % SERIES_COLORS.length] ?? "series1";
}
