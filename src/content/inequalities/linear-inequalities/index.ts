import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { readingTemplates } from "./reading";
import { solvingTemplates } from "./solving";

export const linearInequalities: SkillContent = {
  id: "linear-inequalities",
  summary: "Read, write and solve inequalities, and know when the symbol flips.",
  keywords: [
    "inequality",
    "greater than",
    "less than",
    "at least",
    "at most",
    "flip the sign",
    "reverse the symbol",
    "open and closed circles",
    "number line",
  ],
  extraKeys: ["+", "<", ">", "≤", "≥"],
  lesson,
  templates: [...readingTemplates, ...solvingTemplates],
};
