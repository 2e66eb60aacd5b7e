import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { reasoningTemplates } from "./reasoning";
import { solvingTemplates } from "./solving";

export const systemsSubstitution: SkillContent = {
  id: "systems-substitution",
  summary: "Find the point that fits two equations, on a graph or by substituting.",
  keywords: [
    "system of equations",
    "simultaneous equations",
    "substitution method",
    "point of intersection",
    "where lines cross",
    "number of solutions",
    "inconsistent",
    "dependent",
  ],
  extraKeys: ["(", ")", ",", "None", "All"],
  lesson,
  templates: [...reasoningTemplates, ...solvingTemplates],
};
