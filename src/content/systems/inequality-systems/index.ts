import type { SkillContent } from "../../authoring/types";
import { constraintTemplates } from "./constraints";
import { graphTemplates } from "./graphs";
import { lesson } from "./lesson";
import { pointTemplates } from "./points";

export const inequalitySystems: SkillContent = {
  id: "inequality-systems",
  summary: "Read and write shaded graphs, and find the points that fit two inequalities.",
  keywords: [
    "system of inequalities",
    "graphing linear inequalities",
    "shading",
    "dashed or solid line",
    "boundary line",
    "half-plane",
    "test point",
    "feasible region",
    "constraint",
  ],
  extraKeys: ["y", "+", "<", ">", "≤", "≥", "(", ")", ","],
  lesson,
  templates: [...graphTemplates, ...pointTemplates, ...constraintTemplates],
};
