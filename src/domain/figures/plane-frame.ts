import { clamp, isEqual } from "es-toolkit";
import type { Axis, PlaneFigure, Point } from "../models/figure";
import type { Rect } from "../typeset/paint";
import { hasOverlap } from "./geometry";
import { ABOVE, anchorLabel, BELOW, createLabel, LEFT, NAME_SCALE, RIGHT } from "./labels";
import type { Label, Layer, Viewport } from "./scene";
import { buildPolylinePath, buildSegmentPath, createArrowhead } from "./shapes";
import {
  createScale,
  createTickLabel,
  getTickValues,
  measureTickLabels,
  MIN_TICK_SPACING,
} from "./ticks";

export type Axes = Pick<PlaneFigure, "x" | "y">;

/** The geometry of a coordinate plane in a scene. */
export interface PlaneFrame extends Axes {
  readonly width: number;
  readonly height: number;
  /** The rectangle that the grid covers. */
  readonly area: Rect;
  readonly toScene: (point: Point) => Point;
  readonly toData: (point: Point) => Point;
}

/** Leaves room for a stem and the keypad on a small phone. A grid with many rows may be taller. */
const PREFERRED_GRID_HEIGHT = 216;
const MAX_GRID_HEIGHT = 280;
const MIN_CELL_SIZE = 15;
const MAX_CELL_SIZE = 34;
/** Below this width or height, square cells leave too little room for labels. */
const MIN_SQUARE_GRID_SIZE = 120;

/** How far each axis extends past the grid. */
const OVERHANG = 11;
const LABEL_GAP = 6;

/** Cells are square where both axes share a scale, so that slopes look true. */
function getGridSize({ x, y }: Axes, maxWidth: number): Pick<Rect, "width" | "height"> {
  const { step = 1 } = x;
  const [xSpan, ySpan] = [x.max - x.min, y.max - y.min];
  const maxHeight = clamp(
    (MIN_CELL_SIZE * ySpan) / (y.step ?? 1),
    PREFERRED_GRID_HEIGHT,
    MAX_GRID_HEIGHT,
  );
  const unit = Math.min(maxWidth / xSpan, maxHeight / ySpan, MAX_CELL_SIZE / step);
  const isSquare =
    step === (y.step ?? 1) && !x.label && unit * Math.min(xSpan, ySpan) >= MIN_SQUARE_GRID_SIZE;
  if (isSquare) return { width: unit * xSpan, height: unit * ySpan };
  return { width: maxWidth, height: Math.min(maxHeight, maxWidth) };
}

/** The value at which the other axis crosses `axis`. */
function getCrossing({ min, max }: Axis): number {
  return clamp(0, min, max);
}

/** The margin that labels of `labelSize` need where they extend past the minimum of `axis`. */
function getLabelMargin(axis: Axis, labelSize: number): number {
  const crossingOffset = createScale(axis, 0, MIN_SQUARE_GRID_SIZE)(getCrossing(axis));
  return labelSize + LABEL_GAP + 1 - crossingOffset;
}

export function createPlaneFrame({ x, y }: Axes, { width, fontSize }: Viewport): PlaneFrame {
  const xLabelSize = measureTickLabels(x, fontSize);
  const yLabelSize = measureTickLabels(y, fontSize);
  const nameMargin = OVERHANG + LABEL_GAP + 0.8 * fontSize;
  const left = Math.max(OVERHANG, xLabelSize.width / 2, getLabelMargin(x, yLabelSize.width));
  const right = Math.max(nameMargin, xLabelSize.width / 2);
  const bottom = Math.max(OVERHANG, yLabelSize.height / 2, getLabelMargin(y, xLabelSize.height));
  const size = getGridSize({ x, y }, width - left - right);
  const area = { x: (left + width - right - size.width) / 2, y: nameMargin, ...size };

  const toSceneX = createScale(x, area.x, area.x + area.width);
  const toSceneY = createScale(y, area.y + area.height, area.y);
  const toDataX = createScale({ min: area.x, max: area.x + area.width }, x.min, x.max);
  const toDataY = createScale({ min: area.y, max: area.y + area.height }, y.max, y.min);
  return {
    x,
    y,
    width,
    height: area.y + area.height + bottom,
    area,
    toScene: (point) => [toSceneX(point[0]), toSceneY(point[1])],
    toData: (point) => [toDataX(point[0]), toDataY(point[1])],
  };
}

type Segment = [start: Point, end: Point];

export function getAxisSegments({ x, y, area, toScene }: PlaneFrame): [x: Segment, y: Segment] {
  const [originX, originY] = toScene([getCrossing(x), getCrossing(y)]);
  return [
    [
      [area.x, originY],
      [area.x + area.width + OVERHANG, originY],
    ],
    [
      [originX, area.y + area.height],
      [originX, area.y - OVERHANG],
    ],
  ];
}

/** The grid, both axes and their names. */
export function layoutGrid(frame: PlaneFrame, fontSize: number): Layer {
  const { x, y, area, toScene } = frame;
  const [right, bottom] = [area.x + area.width, area.y + area.height];
  const gridPaths = [
    ...getTickValues(x, area.width, MIN_TICK_SPACING)
      .map((value) => toScene([value, 0])[0])
      .map((lineX) => buildSegmentPath(lineX, area.y, lineX, bottom)),
    ...getTickValues(y, area.height, MIN_TICK_SPACING)
      .map((value) => toScene([0, value])[1])
      .map((lineY) => buildSegmentPath(area.x, lineY, right, lineY)),
  ];
  const [xAxis, yAxis] = getAxisSegments(frame);
  return {
    shapes: [
      { path: gridPaths.join(""), stroke: "grid", strokeWidth: 1 },
      {
        path: buildPolylinePath(xAxis) + buildPolylinePath(yAxis),
        stroke: "muted",
        strokeWidth: 1.5,
      },
      createArrowhead(...xAxis, "muted", 5),
      createArrowhead(...yAxis, "muted", 5),
    ],
    labels: [
      anchorLabel(createLabel("x", fontSize * NAME_SCALE), xAxis[1], RIGHT, LABEL_GAP - 1),
      anchorLabel(createLabel("y", fontSize * NAME_SCALE), yAxis[1], ABOVE, LABEL_GAP - 1),
    ],
  };
}

/** Numbers along both axes. None lies on the other axis or on another number. */
export function layoutTickLabels({ x, y, area, toScene }: PlaneFrame, fontSize: number): Label[] {
  const [crossingX, crossingY] = [getCrossing(x), getCrossing(y)];
  const xSpacing = measureTickLabels(x, fontSize).width + 0.4 * fontSize;
  const ySpacing = measureTickLabels(y, fontSize).height + 0.75 * fontSize;
  const xLabels = getTickValues(x, area.width, xSpacing)
    .filter((value) => value !== crossingX || crossingY === y.min)
    .map((value) =>
      anchorLabel(createTickLabel(value, fontSize), toScene([value, crossingY]), BELOW, LABEL_GAP),
    );
  const xBounds = xLabels.map(({ bounds }) => bounds);
  // Identical axes are numbered identically.
  const isSymmetric = isEqual(x, y);
  const yLabels = getTickValues(
    y,
    area.height,
    isSymmetric ? Math.max(xSpacing, ySpacing) : ySpacing,
  )
    .filter((value) => value !== crossingY || crossingX === x.min)
    .map((value) =>
      anchorLabel(createTickLabel(value, fontSize), toScene([crossingX, value]), LEFT, LABEL_GAP),
    )
    .filter((label) => !xBounds.some((bounds) => hasOverlap(label.bounds, bounds)));
  return [...xLabels, ...yLabels];
}
