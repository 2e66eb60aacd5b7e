import { compact } from "es-toolkit";
import type { NumberLineFigure, Point } from "../models/figure";
import { AXIS_INSET, createHorizontalScale, layoutHorizontalAxis } from "./horizontal-axis";
import { ABOVE, anchorLabel, clampLabel, countOverlaps, createLabel, NAME_SCALE } from "./labels";
import type { Label, Scene, Shape, Viewport } from "./scene";
import { buildPolylinePath, createArrowhead, createMarker } from "./shapes";

const ENDPOINT_RADIUS = 7;
/** The height above the axis at which labels and jumps start. */
const CLEARANCE = 11;
const MAX_JUMP_HEIGHT = 44;

function getJumpHeight(startX: number, endX: number): number {
  return Math.min(MAX_JUMP_HEIGHT, 6 + 0.2 * Math.abs(endX - startX));
}

function createJump(startX: number, endX: number, y: number): Shape[] {
  const control: Point = [(startX + endX) / 2, y - 2 * getJumpHeight(startX, endX)];
  return [
    {
      path: `M${startX} ${y}Q${control.join(" ")} ${endX} ${y}`,
      stroke: "series2",
      strokeWidth: 2,
    },
    createArrowhead(control, [endX, y], "series2", 7),
  ];
}

/** An undefined end is unbounded: the interval runs to that end of the axis, with an arrowhead. */
function createInterval(
  startX: number | undefined,
  endX: number | undefined,
  y: number,
  width: number,
): Shape[] {
  const arrowLength = 12;
  const left: Point = [AXIS_INSET, y];
  const right: Point = [width - AXIS_INSET, y];
  const path = buildPolylinePath([
    [startX ?? left[0] + arrowLength, y],
    [endX ?? right[0] - arrowLength, y],
  ]);
  return compact([
    { path, stroke: "series1", strokeWidth: 5 },
    startX === undefined && createArrowhead(right, left, "series1", arrowLength),
    endX === undefined && createArrowhead(left, right, "series1", arrowLength),
  ]);
}

function shiftLabel(label: Label, offsetY: number): Label {
  return { ...label, bounds: { ...label.bounds, y: label.bounds.y + offsetY } };
}

/** Raises each label until it clears those before it. */
function stackLabels(labels: readonly Label[]): Label[] {
  const stacked: Label[] = [];
  for (let label of labels) {
    const obstacles = stacked.map(({ bounds }) => bounds);
    while (countOverlaps(label, obstacles) > 0) label = shiftLabel(label, -4);
    stacked.push(label);
  }
  return stacked;
}

export function layoutNumberLine(figure: NumberLineFigure, viewport: Viewport): Scene {
  const { axis, points = [], intervals = [], jumps = [] } = figure;
  const { width, fontSize } = viewport;
  const toX = createHorizontalScale(axis, viewport);
  const endpoints = [...points, ...compact(intervals.flatMap(({ from, to }) => [from, to]))];
  const labelGap =
    CLEARANCE + Math.max(0, ...jumps.map(({ from, to }) => getJumpHeight(toX(from), toX(to))));

  // Labels are placed against an axis at y = 0, because their height decides where the axis goes.
  const names = stackLabels(
    endpoints.flatMap(({ at, label }) => {
      if (!label) return [];
      const name = anchorLabel(
        createLabel(label, fontSize * NAME_SCALE, "series1"),
        [toX(at), 0],
        ABOVE,
        labelGap,
      );
      return clampLabel(name, { ...name.bounds, x: 0, width });
    }),
  );
  const y = AXIS_INSET + Math.max(labelGap, ...names.map(({ bounds }) => -bounds.y));
  const { height, shapes, labels } = layoutHorizontalAxis(axis, viewport, y);
  return {
    width,
    height,
    shapes: [
      ...shapes,
      ...intervals.flatMap(({ from, to }) =>
        createInterval(from && toX(from.at), to && toX(to.at), y, width),
      ),
      ...jumps.flatMap(({ from, to }) => createJump(toX(from), toX(to), y - CLEARANCE)),
      ...endpoints.map(({ at, open }) =>
        createMarker([toX(at), y], "series1", { open, radius: ENDPOINT_RADIUS }),
      ),
    ],
    labels: [...labels, ...names.map((name) => shiftLabel(name, y))],
  };
}
