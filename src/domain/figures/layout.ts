import type { Figure, TableFigure } from "../models/figure";
import { layoutAreaModel } from "./area-model";
import { layoutBalance } from "./balance";
import { layoutBoxPlot, layoutDotPlot } from "./distributions";
import { convertScatterPlot } from "./graphs";
import { layoutNumberLine } from "./number-line";
import { layoutPlane } from "./plane";
import type { Scene, Viewport } from "./scene";

/** A table is made of views, so that its text wraps. Every other figure is one drawing. */
export type DrawnFigure = Exclude<Figure, TableFigure>;

const TICK_FONT_SIZE = 13;
/** Larger labels would leave a narrow phone no room for the figure itself. */
const MAX_FONT_SCALE = 1.5;

export function createViewport(width: number, fontScale: number): Viewport {
  return { width, fontSize: TICK_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE) };
}

export function layoutFigure(figure: DrawnFigure, viewport: Viewport): Scene {
  switch (figure.kind) {
    case "number-line":
      return layoutNumberLine(figure, viewport);
    case "plane":
      return layoutPlane(figure, viewport);
    case "scatter-plot":
      return layoutPlane(convertScatterPlot(figure), viewport);
    case "area-model":
      return layoutAreaModel(figure, viewport);
    case "balance":
      return layoutBalance(figure, viewport);
    case "dot-plot":
      return layoutDotPlot(figure, viewport);
    case "box-plot":
      return layoutBoxPlot(figure, viewport);
  }
}
