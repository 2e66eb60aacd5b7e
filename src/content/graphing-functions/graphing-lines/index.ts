import type { SkillContent } from "../../authoring/types";
import { comparingTemplates } from "./comparing";
import { equationTemplates } from "./equations";
import { lesson } from "./lesson";
import { pointTemplates } from "./points";

export const graphingLines: SkillContent = {
  id: "graphing-lines",
  summary: "Go from an equation to its line, using the slope and the intercepts.",
  keywords: [
    "y-intercept",
    "x-intercept",
    "slope-intercept form",
    "y = mx + b",
    "standard form",
    "coordinate plane",
    "ordered pair",
    "plot points",
    "origin",
    "quadrant",
    "horizontal and vertical lines",
    "linear function",
  ],
  extraKeys: ["y", "+", "=", "(", ")", ","],
  lesson,
  templates: [...pointTemplates, ...equationTemplates, ...comparingTemplates],
};
