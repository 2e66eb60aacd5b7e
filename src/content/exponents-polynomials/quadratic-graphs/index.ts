import type { SkillContent } from "../../authoring/types";
import { applicationTemplates } from "./applications";
import { equationTemplates } from "./equations";
import { graphTemplates } from "./graphs";
import { lesson } from "./lesson";
import { transformationTemplates } from "./transformations";

export const quadraticGraphs: SkillContent = {
  id: "quadratic-graphs",
  summary: "Find a parabola’s vertex, zeros and range, and connect its graph to its equation.",
  keywords: [
    "graphing quadratics",
    "quadratic functions",
    "vertex",
    "vertex form",
    "axis of symmetry",
    "maximum or minimum",
    "zeros",
    "transformations",
    "parent function",
    "projectile motion",
    "linear-quadratic systems",
  ],
  extraKeys: ["y", "+", "=", "(", ")", ",", "≤", "≥"],
  lesson,
  templates: [
    ...graphTemplates,
    ...transformationTemplates,
    ...equationTemplates,
    ...applicationTemplates,
  ],
};
