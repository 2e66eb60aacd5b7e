import { sortBy } from "es-toolkit";
import type { PlaneFigure } from "../models/figure";
import type { Rect } from "../typeset/paint";
import { createSquare, samplePolyline } from "./geometry";
import { getGraphs, getKeyPoints } from "./graphs";
import {
  anchorLabel,
  clampLabel,
  countOverlaps,
  createLabel,
  NAME_SCALE,
  padLabel,
  selectPlacement,
} from "./labels";
import {
  createPlaneFrame,
  getAxisSegments,
  layoutGrid,
  layoutTickLabels,
  type PlaneFrame,
} from "./plane-frame";
import {
  layoutGraph,
  layoutPath,
  layoutPoint,
  layoutRegion,
  layoutSlopeTriangle,
  type LabelRequest,
  type PlotLayout,
} from "./plots";
import { getSeriesColor, type Label, type Scene, type Shape, type Viewport } from "./scene";
import { buildRectPath, createMarker, MARKER_RADIUS } from "./shapes";

const LABEL_GAP = MARKER_RADIUS + 2;
const OBSTACLE_SPACING = 5;
/** Small enough that a point on an axis does not displace its own tick label. */
const KEY_POINT_RADIUS = 3.5;
/** A square, in ems, centred on a digit. */
const CIRCLED_EXTENT = { width: 1.3, ascent: 0.98, descent: 0.32 };

function createRing({ bounds: { x, y, width }, color }: Label): Shape {
  return createMarker([x + width / 2, y + width / 2], color, { open: true, radius: width / 2 });
}

/** Erases the grid behind `labels`, where a grid line could be misread as a minus sign. */
function createGridMask(labels: readonly Label[]): Shape {
  const paths = labels.map(({ bounds: { x, y, width, height } }) =>
    buildRectPath({ x: x - 2, y: y - 1, width: width + 4, height: height + 2 }),
  );
  return { path: paths.join(""), fill: "surface" };
}

function layoutRegions({ plots }: PlaneFigure, frame: PlaneFrame): Shape[] {
  const regions = getGraphs(plots).flatMap((graph, index) =>
    graph.kind === "line" && graph.comparator ? { graph, index } : [],
  );
  return regions.flatMap(({ graph, index }) =>
    layoutRegion(graph, index, regions.length > 1, frame),
  );
}

/** In drawing order: points go above everything else. */
function layoutPlots({ plots }: PlaneFigure, frame: PlaneFrame): PlotLayout[] {
  const graphs = getGraphs(plots);
  const pathColor = getSeriesColor(graphs.length);
  const pointColor = graphs.length > 0 ? "ink" : pathColor;
  return [
    ...plots.flatMap((plot) =>
      plot.kind === "slope-triangle" ? layoutSlopeTriangle(plot.from, plot.to, frame) : [],
    ),
    ...graphs.map((graph, index) => layoutGraph(graph, index, frame)),
    ...plots.flatMap((plot) =>
      plot.kind === "path" ? layoutPath(plot.points, pathColor, frame) : [],
    ),
    ...plots.flatMap((plot) => (plot.kind === "point" ? layoutPoint(plot, pointColor, frame) : [])),
  ];
}

function listPlacements(
  { source, color, anchors, directions, circled }: LabelRequest,
  fontSize: number,
  area: Rect,
): Label[] {
  const label = circled
    ? padLabel(createLabel(source, fontSize, color), CIRCLED_EXTENT)
    : createLabel(source, fontSize * NAME_SCALE, color);
  return anchors.flatMap((anchor) =>
    directions.map((direction) =>
      clampLabel(anchorLabel(label, anchor, direction, LABEL_GAP), area),
    ),
  );
}

export function layoutPlane(figure: PlaneFigure, viewport: Viewport): Scene {
  const frame = createPlaneFrame(figure, viewport);
  const { width, height } = frame;
  const grid = layoutGrid(frame, viewport.fontSize);
  const tickLabels = layoutTickLabels(frame, viewport.fontSize);
  const layouts = layoutPlots(figure, frame);
  const keyPoints = getKeyPoints(figure.plots).map((point) =>
    createSquare(frame.toScene(point), KEY_POINT_RADIUS),
  );
  const marks = [
    ...keyPoints,
    ...tickLabels.map(({ bounds }) => bounds),
    ...[...getAxisSegments(frame), ...layouts.flatMap(({ outlines }) => outlines)]
      .flatMap((outline) => samplePolyline(outline, OBSTACLE_SPACING))
      .map((point) => createSquare(point, 1)),
  ];

  // The labels with the fewest possible positions choose first.
  const requests = sortBy(
    layouts.flatMap(({ labelRequests }) => labelRequests),
    [({ anchors, directions }) => anchors.length * directions.length],
  );
  const names = [...grid.labels];
  const rings: Shape[] = [];
  for (const request of requests) {
    const candidates = listPlacements(request, viewport.fontSize, { x: 0, y: 0, width, height });
    const name = selectPlacement(
      candidates,
      [...keyPoints, ...names.map(({ bounds }) => bounds)],
      marks,
    );
    if (name) names.push(name);
    if (name && request.circled) rings.push(createRing(name));
  }

  // A tick label can be inferred from its neighbours, so it yields to a key point or a name.
  const occupied = [...keyPoints, ...names.map(({ bounds }) => bounds)];
  const visibleTickLabels = tickLabels.filter((label) => countOverlaps(label, occupied) === 0);
  return {
    width,
    height,
    shapes: [
      ...grid.shapes,
      createGridMask(visibleTickLabels),
      ...layoutRegions(figure, frame),
      ...layouts.flatMap(({ shapes }) => shapes),
      ...rings,
    ],
    labels: [...visibleTickLabels, ...names],
  };
}
