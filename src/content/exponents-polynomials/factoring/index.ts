import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { patternTemplates } from "./patterns";
import { trinomialTemplates } from "./trinomials";

export const factoring: SkillContent = {
  id: "factoring",
  summary: "Undo multiplication: write a polynomial as a product of simpler factors.",
  keywords: [
    "GCF",
    "greatest common factor",
    "factoring trinomials",
    "difference of squares",
    "perfect square trinomial",
    "factor by grouping",
    "AC method",
    "diamond problems",
    "factor completely",
  ],
  extraKeys: ["+", "(", ")"],
  lesson,
  templates: [...patternTemplates, ...trinomialTemplates],
};
