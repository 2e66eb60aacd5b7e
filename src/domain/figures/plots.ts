import { range } from "es-toolkit";
import type { Graph, Plot, Point } from "../models/figure";
import { formatNumber } from "./format-number";
import {
  clipPolygon,
  clipPolyline,
  getCorners,
  getHalfPlanes,
  interpolatePoint,
  samplePolyline,
  type HalfPlane,
} from "./geometry";
import { getRegionDepth, isDashed, traceGraph, type Line } from "./graphs";
import { ABOVE, ALL_DIRECTIONS, BELOW, LEFT, RIGHT, type Direction } from "./labels";
import type { PlaneFrame } from "./plane-frame";
import { getSeriesColor, TINT_OPACITY, type SceneColor, type Shape } from "./scene";
import { buildPolygonPath, buildPolylinePath, createArrowhead, createMarker } from "./shapes";

/** A label that may go in any of `directions` from any of `anchors`, in order of preference. */
export interface LabelRequest {
  readonly source: string;
  readonly color: SceneColor;
  readonly anchors: readonly Point[];
  readonly directions: readonly Direction[];
  /** A ring distinguishes the number of a graph from a tick label. */
  readonly circled?: boolean;
}

export interface PlotLayout {
  readonly shapes: readonly Shape[];
  /** Polylines that labels should not cover. */
  readonly outlines: readonly (readonly Point[])[];
  readonly labelRequests: readonly LabelRequest[];
}

const STROKE_WIDTH = 2.5;
const HATCH_SPACING = 12;
const LABEL_ANCHOR_SPACING = 24;
/** Keeps a point that is on the edge of the grid inside it despite rounding. */
const CLIP_TOLERANCE = 0.01;

function clipToFrame(points: readonly Point[], { area, toScene }: PlaneFrame): Point[][] {
  const halfPlanes = getHalfPlanes(area).map(
    (getDepth): HalfPlane =>
      (point) =>
        getDepth(point) + CLIP_TOLERANCE,
  );
  return clipPolyline(points.map(toScene), halfPlanes);
}

function createEndArrowheads(
  polyline: readonly Point[],
  color: SceneColor,
  { x, area }: PlaneFrame,
): Shape[] {
  // Without negative inputs, a graph starts at the vertical axis instead of continuing past it.
  const continues = ([tipX]: Point): boolean => x.min < 0 || tipX > area.x + CLIP_TOLERANCE;
  return [polyline.slice(0, 2).reverse(), polyline.slice(-2)].flatMap(([tail, tip]) =>
    tail && tip && continues(tip) ? createArrowhead(tail, tip, color, 7) : [],
  );
}

/** The shading of an inequality. With `hatched`, the stripes' direction alternates with `index`. */
export function layoutRegion(
  line: Line,
  index: number,
  hatched: boolean,
  { area, toData }: PlaneFrame,
): Shape[] {
  const color = getSeriesColor(index);
  const region: HalfPlane = (point) => getRegionDepth(line, toData(point));
  const tint: Shape = {
    path: buildPolygonPath(clipPolygon(getCorners(area), region)),
    fill: color,
    fillOpacity: TINT_OPACITY,
  };
  if (!hatched) return [tint];

  const [top, bottom] = [area.y, area.y + area.height];
  const [startY, endY] = index % 2 === 0 ? [top, bottom] : [bottom, top];
  const stripes = range(area.x - area.height, area.x + area.width, HATCH_SPACING).flatMap((x) =>
    clipPolyline(
      [
        [x, startY],
        [x + area.height, endY],
      ],
      [...getHalfPlanes(area), region],
    ),
  );
  return [tint, { path: stripes.map(buildPolylinePath).join(""), stroke: color, strokeWidth: 0.6 }];
}

export function layoutGraph(graph: Graph, index: number, frame: PlaneFrame): PlotLayout {
  const color = getSeriesColor(index);
  const outlines = clipToFrame(traceGraph(graph, frame), frame);
  const anchors = outlines
    .flatMap((outline) => samplePolyline(outline, LABEL_ANCHOR_SPACING))
    .reverse();
  return {
    shapes: [
      {
        path: outlines.map(buildPolylinePath).join(""),
        stroke: color,
        strokeWidth: STROKE_WIDTH,
        dashed: isDashed(graph),
      },
      ...outlines.flatMap((outline) => createEndArrowheads(outline, color, frame)),
    ],
    outlines,
    labelRequests: graph.label
      ? [
          {
            source: graph.label,
            color,
            anchors,
            directions: ALL_DIRECTIONS,
            circled: /^\d$/.test(graph.label),
          },
        ]
      : [],
  };
}

export function layoutPath(
  points: readonly Point[],
  color: SceneColor,
  frame: PlaneFrame,
): PlotLayout {
  const outlines = clipToFrame(points, frame);
  const path = outlines.map(buildPolylinePath).join("");
  return {
    shapes: [{ path, stroke: color, strokeWidth: STROKE_WIDTH }],
    outlines,
    labelRequests: [],
  };
}

export function layoutPoint(
  { at, open, label }: Extract<Plot, { kind: "point" }>,
  color: SceneColor,
  frame: PlaneFrame,
): PlotLayout {
  const center = frame.toScene(at);
  return {
    shapes: [createMarker(center, color, { open })],
    outlines: [],
    labelRequests: label
      ? [{ source: label, color: "ink", anchors: [center], directions: ALL_DIRECTIONS }]
      : [],
  };
}

export function layoutSlopeTriangle(from: Point, to: Point, { toScene }: PlaneFrame): PlotLayout {
  const [run, rise] = [to[0] - from[0], to[1] - from[1]];
  const [start, corner, end] = [toScene(from), toScene([to[0], from[1]]), toScene(to)];
  const requestLabel = (length: number, vertex: Point, outward: Direction): LabelRequest[] => {
    if (length === 0) return [];
    const anchors = [0.5, 0.3, 0.7].map((ratio) => interpolatePoint(corner, vertex, ratio));
    return [{ source: formatNumber(length), color: "series2", anchors, directions: [outward] }];
  };
  return {
    shapes: [{ path: buildPolylinePath([start, corner, end]), stroke: "series2", strokeWidth: 2 }],
    outlines: [[start, corner, end]],
    labelRequests: [
      ...requestLabel(run, start, rise < 0 ? ABOVE : BELOW),
      ...requestLabel(rise, end, run < 0 ? LEFT : RIGHT),
    ],
  };
}
