import type { SkillContent } from "../../authoring/types";
import { formTemplates } from "./forms";
import { lesson } from "./lesson";
import { patternTemplates } from "./patterns";
import { slopeInterceptTemplates } from "./slope-intercept";

export const writingLines: SkillContent = {
  id: "writing-lines",
  summary: "Write a line’s equation from a graph, points, a table or a pattern.",
  keywords: [
    "equation of a line",
    "point-slope form",
    "line through two points",
    "parallel",
    "perpendicular",
    "negative reciprocal",
    "direct variation",
    "constant of variation",
    "arithmetic sequence",
    "common difference",
    "nth term",
  ],
  extraKeys: ["y", "n", "+", "=", "(", ")"],
  lesson,
  templates: [...slopeInterceptTemplates, ...formTemplates, ...patternTemplates],
};
