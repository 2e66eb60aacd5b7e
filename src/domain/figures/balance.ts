import { chunk, range } from "es-toolkit";
import type { BalanceFigure, Pan, Point } from "../models/figure";
import { createSquare } from "./geometry";
import { anchorLabel, CENTER, createLabel } from "./labels";
import { TINT_OPACITY, type Layer, type Scene, type Viewport } from "./scene";
import { buildCirclePath, buildPolygonPath, buildRectPath, buildSegmentPath } from "./shapes";

const MAX_PAN_WIDTH = 130;
const PAN_GAP = 24;
const BOXES_PER_ROW = 4;
/** Rows of five are easy to count. */
const UNITS_PER_ROW = 5;
const ITEM_GAP = 3;
const POST_HEIGHT = 16;
const FULCRUM = { height: 28, halfWidth: 18 } as const;
const TILT_OFFSET = 10;

export interface BalanceOptions {
  /** Raises the left pan and lowers the right. */
  readonly tilted?: boolean;
  /** A balance whose height is kept, so that the scene does not resize as items are removed. */
  readonly sizedFor?: BalanceFigure;
}

function getStackHeight(count: number, perRow: number, panWidth: number): number {
  return Math.ceil(count / perRow) * (panWidth / perRow);
}

function getLoadHeight({ boxes, units }: Pan, panWidth: number): number {
  return (
    getStackHeight(boxes, BOXES_PER_ROW, panWidth) + getStackHeight(units, UNITS_PER_ROW, panWidth)
  );
}

/** The centres of `count` items, stacked in centred rows upward from `base`. */
function stackItems(count: number, perRow: number, panWidth: number, [x, y]: Point): Point[] {
  const size = panWidth / perRow;
  return chunk(range(count), perRow).flatMap((items, row) =>
    items.map((_, column): Point => [
      x + (column - (items.length - 1) / 2) * size,
      y - (row + 0.5) * size,
    ]),
  );
}

function layoutPan({ boxes, units }: Pan, panWidth: number, [x, y]: Point): Layer {
  const boxRadius = (panWidth / BOXES_PER_ROW - ITEM_GAP) / 2;
  const unitRadius = (panWidth / UNITS_PER_ROW - ITEM_GAP) / 2;
  const boxBase = y - ITEM_GAP / 2;
  const unitBase = boxBase - getStackHeight(boxes, BOXES_PER_ROW, panWidth);
  const boxCenters = stackItems(boxes, BOXES_PER_ROW, panWidth, [x, boxBase]);
  const unitCenters = stackItems(units, UNITS_PER_ROW, panWidth, [x, unitBase]);
  const boxPath = boxCenters
    .map((center) => buildRectPath(createSquare(center, boxRadius)))
    .join("");
  const unitPath = unitCenters.map((center) => buildCirclePath(center, unitRadius)).join("");
  const panPath =
    buildSegmentPath(x - panWidth / 2, y, x + panWidth / 2, y) +
    buildSegmentPath(x, y, x, y + POST_HEIGHT);
  const boxLabel = createLabel("x", 1.4 * boxRadius);
  const unitLabel = createLabel("1", 1.35 * unitRadius);
  const itemStyle = { strokeWidth: 1.5, fillOpacity: TINT_OPACITY };
  return {
    shapes: [
      { path: panPath, stroke: "muted", strokeWidth: 3 },
      { path: boxPath, stroke: "series1", fill: "series1", ...itemStyle },
      { path: unitPath, stroke: "series2", fill: "series2", ...itemStyle },
    ],
    labels: [
      ...boxCenters.map((center) => anchorLabel(boxLabel, center, CENTER)),
      ...unitCenters.map((center) => anchorLabel(unitLabel, center, CENTER)),
    ],
  };
}

export function layoutBalance(
  figure: BalanceFigure,
  { width }: Viewport,
  { tilted = false, sizedFor = figure }: BalanceOptions = {},
): Scene {
  const panWidth = Math.min(MAX_PAN_WIDTH, (width - PAN_GAP) / 2 - ITEM_GAP);
  const panY =
    TILT_OFFSET +
    ITEM_GAP +
    Math.max(getLoadHeight(sizedFor.left, panWidth), getLoadHeight(sizedFor.right, panWidth));
  const [centerX, beamY] = [width / 2, panY + POST_HEIGHT];
  const [arm, tilt] = [(panWidth + PAN_GAP) / 2, tilted ? TILT_OFFSET : 0];
  const left = layoutPan(figure.left, panWidth, [centerX - arm, panY - tilt]);
  const right = layoutPan(figure.right, panWidth, [centerX + arm, panY + tilt]);
  const height = beamY + FULCRUM.height;
  const fulcrum: Point[] = [
    [centerX, beamY],
    [centerX - FULCRUM.halfWidth, height],
    [centerX + FULCRUM.halfWidth, height],
  ];
  return {
    width,
    height,
    shapes: [
      { path: buildPolygonPath(fulcrum), fill: "muted" },
      {
        path: buildSegmentPath(centerX - arm, beamY - tilt, centerX + arm, beamY + tilt),
        stroke: "muted",
        strokeWidth: 4,
      },
      ...left.shapes,
      ...right.shapes,
    ],
    labels: [...left.labels, ...right.labels],
  };
}
