import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { reasoningTemplates } from "./reasoning";
import { solvingTemplates } from "./solving";
import { storyTemplates } from "./stories";

export const systemsElimination: SkillContent = {
  id: "systems-elimination",
  summary: "Add or subtract two equations so that one letter disappears.",
  keywords: [
    "elimination method",
    "addition method",
    "linear combination",
    "add or subtract equations",
    "cancel a variable",
    "equivalent systems",
  ],
  extraKeys: ["(", ")", ",", "None", "All"],
  lesson,
  templates: [...solvingTemplates, ...reasoningTemplates, ...storyTemplates],
};
